import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Card from '~/component/Layout/Card';
import Text from '~/component/Text';

const STEPS = ['copy', 'paste', 'return'] as const;

const PixSteps = () => {
  const {t} = useTranslation('payments');
  return (
    <Card>
      <Text role="heading" variant="strong">
        {t('pix.waiting')}
      </Text>
      {STEPS.map((step, index) => (
        <View key={step} accessible className="flex-row items-start gap-3">
          <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-accent-tint px-1">
            <Text variant="caption" tone="accent">
              {index + 1}
            </Text>
          </View>
          <Text variant="small" className="flex-1 pt-0.5">
            {t(`pix.steps.${step}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
};

export default PixSteps;
