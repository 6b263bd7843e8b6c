import {Pressable, type PressableProps} from 'react-native';

type Props = Omit<PressableProps, 'onPress'> & {onPress?: () => unknown};

/** The base of everything that can be tapped: a button that dims under the finger. */
const Touchable = ({className = '', onPress, ...rest}: Props) => (
  <Pressable
    role="button"
    className={`active:opacity-70 ${className}`}
    onPress={() => {
      onPress?.();
    }}
    {...rest}
  />
);

export default Touchable;
