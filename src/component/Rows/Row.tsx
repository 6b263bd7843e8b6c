import type {ReactNode} from 'react';
import {View} from 'react-native';
import Icon from '~/component/Icons/Icon';
import {useLargeText} from '~/component/large-text';
import Text from '~/component/Text';
import type {Drawing} from '~/types/icon';

export type RowProps = {
  label: string;
  detail?: string;
  icon?: Drawing;
  /** In place of an icon: an avatar or an emblem. */
  leading?: ReactNode;
  value?: string;
  danger?: boolean;
  /** Drawn at the end of the row. */
  children?: ReactNode;
};

const Row = ({
  label,
  detail,
  icon,
  leading,
  value,
  danger,
  children,
}: RowProps) => {
  // Large text needs the width: the icon goes, and the value moves under the label.
  const largeText = useLargeText();
  return (
    <View className="min-h-14 flex-row items-center gap-3 px-4 py-2.5">
      {icon && !largeText && (
        <Icon as={icon} size={22} tone={danger ? 'bad' : 'muted'} />
      )}
      {!icon && leading}
      <View className="flex-1">
        <Text tone={danger ? 'bad' : 'ink'}>{label}</Text>
        {detail ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : null}
        {value && largeText ? <Text variant="strong">{value}</Text> : null}
      </View>
      {value && !largeText ? (
        <Text variant="strong" className="max-w-[50%] text-right">
          {value}
        </Text>
      ) : null}
      {children}
    </View>
  );
};

export default Row;
