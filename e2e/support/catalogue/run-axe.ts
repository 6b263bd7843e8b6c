import type Axe from 'axe-core';

declare const axe: typeof Axe;

type Job = {contrastOnly: boolean; passedLooks: string};

/**
 * Runs inside the page. Contrast costs more than all other rules together, so a text is
 * let off once another has passed in the same type, on the same grounds.
 */
export const runAxe = async ({contrastOnly, passedLooks}: Job) => {
  const grounds = new Map<Element | null, string>([[null, '']]);
  const groundOf = (element: Element): string => {
    if (!grounds.has(element)) {
      const {backgroundColor, backgroundImage, opacity} =
        getComputedStyle(element);
      const paint = [backgroundColor, backgroundImage, opacity].join();
      const own =
        paint === 'rgba(0, 0, 0, 0),none,1'
          ? ''
          : `${paint} ${element.classList};`;
      grounds.set(element, own + groundOf(element.parentElement!));
    }
    return grounds.get(element)!;
  };
  const lookOf = (text: Element) => {
    const {color, fontSize, fontWeight} = getComputedStyle(text);
    return [text.classList, color, fontSize, fontWeight, groundOf(text)].join();
  };
  const showsText = (element: Element) =>
    element.matches('input, textarea, select') ||
    [...element.childNodes].some(
      node => node instanceof Text && node.data.trim(),
    );

  const passed = new Set(passedLooks.split('\n'));
  // Axe cannot tell the contrast of what lies under a sheet, and lets off what is disabled.
  const front = [
    ...document.querySelectorAll('[aria-modal]:not([aria-hidden=true] *)'),
  ].at(-1);
  const newTexts = [
    ...(
      document.querySelector('dialog[open]') ??
      front ??
      document.body
    ).querySelectorAll('*'),
  ].filter(
    element =>
      showsText(element) &&
      element.checkVisibility() &&
      !element.closest('[aria-disabled=true]') &&
      !passed.has(lookOf(element)),
  );
  if (contrastOnly && newTexts.length === 0) {
    return {violations: [], newLooks: []};
  }

  newTexts.forEach(text => text.toggleAttribute('data-new-look', true));
  axe.configure({rules: [{id: 'color-contrast', selector: '[data-new-look]'}]});
  const results = await axe.run({
    runOnly: contrastOnly ? ['color-contrast'] : undefined,
    iframes: false,
    preload: false,
    selectors: false,
    elementRef: true,
  });
  newTexts.forEach(text => text.removeAttribute('data-new-look'));

  const contrast = results.passes.find(({id}) => id === 'color-contrast');
  return {
    violations: results.violations,
    newLooks: contrast?.nodes.map(({element}) => lookOf(element!)) ?? [],
  };
};
