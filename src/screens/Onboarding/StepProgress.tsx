import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FIXED_TEXT_SCALE} from '~/component/large-text';
import Text from '~/component/Text';

type Props = {step: number; total: number};

const StepProgress = ({step, total}: Props) => {
  const {t} = useTranslation('onboarding');
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('progress', {step, total})}
      className="flex-1 flex-row items-center gap-1.5 pl-1 pr-3">
      {Array.from({length: total}, (_, index) => (
        <View
          key={index}
          className={`h-1.5 flex-1 rounded-full ${index < step ? 'bg-accent' : 'bg-line'}`}
        />
      ))}
      <Text
        variant="label"
        tone="muted"
        maxFontSizeMultiplier={FIXED_TEXT_SCALE}
        className="pl-1.5">{`${step}/${total}`}</Text>
    </View>
  );
};

export default StepProgress;
