import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FIXED_TEXT_SCALE} from '~/component/large-text';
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
        <View key={step} accessible className="flex-row items-center gap-3">
          <View className="h-6 w-6 items-center justify-center rounded-full bg-accent-tint">
            <Text
              variant="caption"
              tone="accent"
              maxFontSizeMultiplier={FIXED_TEXT_SCALE}>
              {index + 1}
            </Text>
          </View>
          <Text variant="small" className="flex-1">
            {t(`pix.steps.${step}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
};

export default PixSteps;
