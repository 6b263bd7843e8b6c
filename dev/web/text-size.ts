import {flushSync} from 'react-dom';
import {Dimensions, type TextProps} from 'react-native';

type Fiber = {
  return: Fiber | null;
  alternate: Fiber | null;
  type: unknown;
  memoizedProps: TextProps;
};

let fontScale = 1;
let enlargements: Animation[] = [];

const keptByReact = (element: Element, name: string) =>
  Object.entries(element).find(([key]) =>
    key.startsWith(`__react${name}`),
  )?.[1];

/** react-native-web keeps the props that limit scaling out of the page, so React is asked for them. */
const largestScaleOf = (element: Element) => {
  const either: Fiber | undefined = keptByReact(element, 'Fiber');
  const current =
    either?.memoizedProps === keptByReact(element, 'Props')
      ? either
      : either?.alternate;
  const props: TextProps = {};
  for (
    let wrapper = current?.return;
    wrapper && typeof wrapper.type !== 'string';
    wrapper = wrapper.return
  ) {
    Object.assign(props, wrapper.memoizedProps);
  }
  return props.allowFontScaling === false
    ? 1
    : (props.maxFontSizeMultiplier ?? Infinity);
};

const holdsText = (element: Element) =>
  element.matches('input, textarea, [dir=auto]') ||
  [...element.childNodes].some(node => node instanceof Text);

const enlargedSizesOf = (element: Element) => {
  const {fontSize, lineHeight} = getComputedStyle(element);
  const scale = Math.min(fontScale, largestScaleOf(element));
  return {
    fontSize: `calc(${fontSize} * ${scale})`,
    ...(lineHeight !== 'normal' && {
      lineHeight: `calc(${lineHeight} * ${scale})`,
    }),
  };
};

const enlargeAll = () => {
  enlargements.forEach(enlargement => enlargement.cancel());
  enlargements = [
    ...document.body.querySelectorAll(
      'div, span, a, h1, h2, h3, input, textarea',
    ),
  ]
    .filter(element => fontScale !== 1 && holdsText(element))
    // All are measured first, or nested text would inherit an enlarged size.
    .map(element => ({element, sizes: enlargedSizesOf(element)}))
    // An animation overrides the styles without touching what React wrote.
    .map(({element, sizes}) => element.animate(sizes, {fill: 'forwards'}));
};

/** Stands in for the phone's text size, which scales type and leaves boxes alone. Call it before the app starts. */
export const createTextSizeSetting = () => {
  // The renderer always reports a scale of 1, and later listeners get the same object.
  Dimensions.addEventListener('change', ({window}) => {
    window.fontScale = fontScale;
  });
  const newText = new MutationObserver(enlargeAll);

  return (scale: number) => {
    fontScale = scale;
    flushSync(() => visualViewport?.dispatchEvent(new Event('resize')));
    enlargeAll();
    if (scale === 1) {
      newText.disconnect();
    } else {
      newText.observe(document.body, {subtree: true, childList: true});
    }
  };
};
