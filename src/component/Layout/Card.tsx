import type {ReactNode} from 'react';
import {View} from 'react-native';
import Touchable from '~/component/Button/Touchable';

type Props = {
  children: ReactNode;
  /** A card that can be tapped must hold no other control. */
  onPress?: () => void;
  className?: string;
};

const Card = ({children, onPress, className = ''}: Props) => {
  const classes = `gap-3 rounded-xl bg-card p-4 ${className}`;
  return onPress ? (
    <Touchable onPress={onPress} className={classes}>
      {children}
    </Touchable>
  ) : (
    <View className={classes}>{children}</View>
  );
};

export default Card;
