import type {Page} from '@playwright/test';
import {unreadableTexts} from './unreadable-texts';

const shownElements = () =>
  [...document.body.querySelectorAll('*')].filter(
    (element): element is HTMLElement =>
      element instanceof HTMLElement &&
      element.checkVisibility({
        visibilityProperty: true,
        opacityProperty: true,
      }) &&
      !element.closest('[aria-hidden=true], [inert]'),
  );

const misfitBoxes = (elements: HTMLElement[]) => {
  const roles = [
    'button',
    'link',
    'checkbox',
    'radio',
    'switch',
    'tab',
    'slider',
    'menuitem',
    'option',
  ];
  const controls = [
    'a[href], button, input, select, textarea',
    ...roles.map(role => `[role=${role}]`),
  ].join();

  const hasText = (element: Element) =>
    [...element.childNodes].some(
      node => node instanceof Text && node.data.trim(),
    );
  const scrollsSideways = (element: Element | null): boolean =>
    element !== null &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      scrollsSideways(element.parentElement));

  const faults: string[] = [];
  if (document.documentElement.scrollWidth > window.innerWidth) {
    faults.push('overflow: the page scrolls sideways');
  }
  // One may have gone since they were listed.
  for (const element of elements.filter(one => one.checkVisibility())) {
    const isControl = element.matches(controls);
    if (!isControl && !hasText(element)) {
      continue;
    }
    const name =
      (element.ariaLabel ?? element.innerText).slice(0, 50) || element.tagName;
    const {display, textOverflow} = getComputedStyle(element);

    // WCAG lets off a link inside a sentence.
    const {offsetWidth, offsetHeight} = element.closest('label') ?? element;
    if (
      isControl &&
      display !== 'inline' &&
      Math.min(offsetWidth, offsetHeight) < 44
    ) {
      faults.push(
        `small target: "${name}" is ${offsetWidth} × ${offsetHeight}`,
      );
    }

    const {left, right} = element.getBoundingClientRect();
    const sticksOut = left < -1 || right > window.innerWidth + 1;
    const spills =
      !isControl &&
      textOverflow !== 'ellipsis' &&
      element.clientWidth > 1 &&
      element.scrollWidth > element.clientWidth + 1;
    if ((sticksOut || spills) && !scrollsSideways(element)) {
      faults.push(`overflow: "${name}"`);
    }
  }
  return faults;
};

/** Targets under 44 points, whatever runs off the side, and text that is cut off or overlaps. */
export const layoutFaults = async (page: Page) => {
  const elements = await page.evaluateHandle(shownElements);
  return [
    ...(await elements.evaluate(misfitBoxes)),
    ...(await elements.evaluate(unreadableTexts)),
  ];
};
