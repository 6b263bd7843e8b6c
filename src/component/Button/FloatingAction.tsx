import {useContext, type ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Button from '~/component/Button/Button';
import {PageErrors} from '~/component/Layout/use-error-scroll';

type Props = Omit<ComponentProps<typeof Button>, 'size' | 'className'>;

// A tinted button would merge with a banner of its tint that scrolls behind it.
const OUTLINES: Partial<Record<NonNullable<Props['variant']>, string>> = {
  tonal: 'border border-accent',
  danger: 'border border-bad',
};

/** A screen's main action. It stays above the home bar and rides the keyboard. */
const FloatingAction = ({onPress, ...button}: Props) => {
  const {bottom} = useSafeAreaInsets();
  const errors = useContext(PageErrors);
  const outline =
    button.variant && !button.disabled ? OUTLINES[button.variant] : undefined;
  const press = () => {
    // An error left from the last try may be out of sight.
    errors?.showFirst();
    onPress();
  };

  return (
    <KeyboardStickyView
      offset={{opened: bottom}}
      style={[styles.dock, {paddingBottom: bottom + 16}]}>
      {/* Keeps half lines of the page from showing under the button. */}
      <View className="absolute inset-x-0 bottom-0 top-7 bg-page" />
      <View className="w-full max-w-2xl self-center px-4">
        <Button
          fixed
          size="large"
          className={outline}
          onPress={press}
          {...button}
        />
      </View>
    </KeyboardStickyView>
  );
};

const styles = StyleSheet.create({
  dock: {position: 'absolute', left: 0, right: 0, bottom: 0},
});

export default FloatingAction;
