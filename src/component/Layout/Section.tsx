import type {ReactNode} from 'react';
import {View} from 'react-native';
import Text from '~/component/Text';

type Props = {
  title: string;
  detail?: string;
  action?: ReactNode;
  children?: ReactNode;
};

const Section = ({title, detail, action, children}: Props) => (
  <View className="gap-3 pt-2">
    <View className="flex-row items-center gap-3">
      <View className="flex-1 gap-0.5">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {detail ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {action}
    </View>
    {children}
  </View>
);

export default Section;
