import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useLargeText} from '~/component/large-text';
import Card from '~/component/Layout/Card';
import Text from '~/component/Text';

type Props = {
  portrait: ReactNode;
  author: string;
  detail: string;
  title?: string;
  text: string | null;
};

const CaseEntry = ({portrait, author, detail, title, text}: Props) => {
  const largeText = useLargeText();
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        {!largeText && portrait}
        <View className="flex-1">
          <Text role="heading" variant="strong">
            {author}
          </Text>
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        </View>
      </View>
      {title || text ? (
        <View className="gap-0.5">
          {title ? <Text variant="strong">{title}</Text> : null}
          <Text selectable>{text}</Text>
        </View>
      ) : null}
    </Card>
  );
};

export default CaseEntry;
