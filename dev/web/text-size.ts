import {Dimensions, type TextProps} from 'react-native';

type Fiber = {return: Fiber | null; type: unknown; memoizedProps: TextProps};

let fontScale = 1;
let enlargements: Animation[] = [];

/** react-native-web keeps the props that limit scaling out of the page, so React is asked for them. */
const scalingPropsOf = (element: Element) => {
  const own: Fiber | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber'),
  )?.[1];
  const props: TextProps = {};
  for (
    let wrapper = own?.return;
    wrapper && typeof wrapper.type !== 'string';
    wrapper = wrapper.return
  ) {
    Object.assign(props, wrapper.memoizedProps);
  }
  return props;
};

const holdsText = (element: Element) =>
  element.matches('input, textarea, [dir=auto]') ||
  [...element.childNodes].some(node => node instanceof Text);

const enlargeAll = () => {
  enlargements.forEach(enlargement => enlargement.cancel());
  const texts = [
    ...document.body.querySelectorAll(
      'div, span, a, h1, h2, h3, input, textarea',
    ),
  ]
    .filter(element => fontScale !== 1 && holdsText(element))
    .map(element => {
      const {fontSize, lineHeight} = getComputedStyle(element);
      const props = scalingPropsOf(element);
      // An animation overrides the styles without touching what React wrote.
      const scaleBy = (scale: number) =>
        element.animate(
          {
            fontSize: `calc(${fontSize} * ${scale})`,
            ...(lineHeight !== 'normal' && {
              lineHeight: `calc(${lineHeight} * ${scale})`,
            }),
          },
          {fill: 'forwards'},
        );
      const largest =
        props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
      const scale = Math.min(fontScale, largest ?? fontScale);
      return {element, scaleBy, scale, shrinks: props.adjustsFontSizeToFit};
    });
  enlargements = texts.map(({scaleBy, scale}) => scaleBy(scale));
  for (const {element, scaleBy, scale, shrinks} of texts) {
    if (shrinks && element.scrollWidth > element.clientWidth) {
      enlargements.push(
        scaleBy((scale * (element.clientWidth - 1)) / element.scrollWidth),
      );
    }
  }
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
    visualViewport?.dispatchEvent(new Event('resize'));
    enlargeAll();
    if (scale === 1) {
      newText.disconnect();
    } else {
      newText.observe(document.body, {subtree: true, childList: true});
    }
  };
};
