import Copy from '@phosphor-icons/core/assets/regular/copy.svg';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import IconButton from '~/component/Button/IconButton';
import Text from '~/component/Text';
import {whereaboutsOf, type Located} from '~/screens/Table/table-labels';
import {copyText} from '~/utils/copy-text';

type Props = {table: Located; lines?: number};

const WhereaboutsRow = ({table, lines}: Props) => {
  const {t} = useTranslation('table');
  const text = whereaboutsOf(table);
  return (
    <View className="flex-row items-center gap-3 px-4 py-3">
      <View className="flex-1 gap-0.5">
        <Text variant="caption" tone="muted">
          {t(`whereabouts.${table.format}.title`)}
        </Text>
        <Text selectable={!lines} variant="small" numberOfLines={lines}>
          {text}
        </Text>
      </View>
      <IconButton
        icon={Copy}
        label={t(`whereabouts.${table.format}.copy`)}
        onPress={() => copyText(text, t(`whereabouts.${table.format}.copied`))}
      />
    </View>
  );
};

export default WhereaboutsRow;
