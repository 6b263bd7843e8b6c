/** What phone libraries say about running in a browser. None applies to a phone. */
const BROWSER_ONLY_WARNINGS = [
  'Animated: `useNativeDriver` is not supported',
  'could not find scrollable ref',
  'props.pointerEvents is deprecated',
  '"shadow*" style props are deprecated',
  'TouchableWithoutFeedback is deprecated',
];

export const muteLibraryWarnings = () => {
  const warn = console.warn;
  console.warn = (message, ...details) => {
    if (
      !BROWSER_ONLY_WARNINGS.some(known => String(message).startsWith(known))
    ) {
      warn(message, ...details);
    }
  };
};
