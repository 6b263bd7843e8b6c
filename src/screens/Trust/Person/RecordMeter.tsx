import type {PersonRecord} from '@vairolar/core/api/trust/people';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Text from '~/component/Text';

type Props = {as: 'gm' | 'player'; record: PersonRecord};

/** One pip for each session that counts, filled for those kept. */
const RecordMeter = ({as, record}: Props) => {
  const {t} = useTranslation('trust');
  return (
    <View className="gap-2 p-4">
      <Text variant="strong">
        {record ? t(`record.${as}.kept`, {...record}) : t(`record.${as}.new`)}
      </Text>
      {record && (
        <View aria-hidden className="flex-row gap-1">
          {Array.from({length: record.total}, (_, index) => (
            <View
              key={index}
              className={`h-2.5 flex-1 rounded-full border ${index < record.kept ? 'border-accent bg-accent' : 'border-edge bg-card'}`}
            />
          ))}
        </View>
      )}
      <Text variant="small" tone="muted">
        {record ? t(`record.${as}.how`) : t('record.newHow')}
      </Text>
    </View>
  );
};

export default RecordMeter;
