import type {ReactNode} from 'react';
import {View} from 'react-native';
import Logo from '~/assets/brand/logo.svg';
import Icon from '~/component/Icons/Icon';
import Text from '~/component/Text';
import type {Drawing} from '~/types/icon';

type Props = {
  title: string;
  text?: string;
  icon?: Drawing;
  /** Buttons for the next step. */
  children?: ReactNode;
};

const EmptyState = ({title, text, icon = Logo, children}: Props) => (
  <View className="items-center gap-2 rounded-xl border border-dashed border-edge px-4 py-8">
    <View className="mb-2 rounded-full bg-accent-tint p-4">
      <Icon as={icon} size={32} tone="accent" />
    </View>
    <Text role="heading" variant="heading" className="text-center">
      {title}
    </Text>
    {text ? (
      <Text variant="small" tone="muted" className="text-center">
        {text}
      </Text>
    ) : null}
    {children ? (
      <View className="w-full max-w-xs gap-2 pt-3">{children}</View>
    ) : null}
  </View>
);

export default EmptyState;
