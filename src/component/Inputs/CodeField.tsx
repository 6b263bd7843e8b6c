import type {ComponentProps} from 'react';
import {StyleSheet} from 'react-native';
import TextField from '~/component/Inputs/TextField';

/** For an e-mailed code. It has no length limit, so that "012 345" can be pasted. */
const CodeField = (props: ComponentProps<typeof TextField>) => (
  <TextField
    inputMode="numeric"
    autoComplete="one-time-code"
    maxFontSizeMultiplier={1.5}
    style={styles.digits}
    {...props}
  />
);

const styles = StyleSheet.create({
  digits: {
    fontFamily: 'Sora-SemiBold',
    fontSize: 28,
    letterSpacing: 10,
    textAlign: 'center',
    minHeight: 60,
  },
});

export default CodeField;
