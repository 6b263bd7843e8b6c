import type Axe from 'axe-core';

declare const axe: typeof Axe & {passedLooks?: Set<string>};

/**
 * Runs inside the page. Contrast costs more than all other rules together, so a text is
 * let off once another has passed on this page in the same colours, type and nesting.
 */
export const runAxe = async (contrastOnly: boolean) => {
  const looks = new Map<Element, string>();
  const lookOf = (element: Element): string => {
    if (!looks.has(element)) {
      const {color, background, opacity, fontSize, fontWeight} =
        getComputedStyle(element);
      const around = element.parentElement && lookOf(element.parentElement);
      looks.set(
        element,
        [
          element.classList,
          color,
          background,
          opacity,
          fontSize,
          fontWeight,
          around,
        ].join(),
      );
    }
    return looks.get(element)!;
  };
  const showsText = (element: Element) =>
    element.matches('input, textarea, select') ||
    [...element.childNodes].some(
      node => node instanceof Text && node.data.trim(),
    );

  const passed = (axe.passedLooks ??= new Set());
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
    return [];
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

  results.passes
    .find(({id}) => id === 'color-contrast')
    ?.nodes.forEach(({element}) => passed.add(lookOf(element!)));
  return results.violations;
};
