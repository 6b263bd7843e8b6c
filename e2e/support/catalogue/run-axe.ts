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
  const newTexts = [...document.body.querySelectorAll('*')].filter(
    element =>
      showsText(element) &&
      element.checkVisibility() &&
      !passed.has(lookOf(element)),
  );
  const options = {iframes: false, preload: false, selectors: false};
  const violations: Axe.Result[] = [];

  if (!contrastOnly) {
    const others = await axe.run({
      ...options,
      rules: {'color-contrast': {enabled: false}},
      resultTypes: ['violations'],
    });
    violations.push(...others.violations);
  }
  if (newTexts.length > 0) {
    const contrast = await axe.run(newTexts, {
      ...options,
      runOnly: ['color-contrast'],
      elementRef: true,
    });
    contrast.passes[0]?.nodes.forEach(({element}) =>
      passed.add(lookOf(element!)),
    );
    violations.push(...contrast.violations);
  }
  return violations;
};
