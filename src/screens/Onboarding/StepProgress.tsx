import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

type Props = {step: number; total: number};

const StepProgress = ({step, total}: Props) => {
  const {t} = useTranslation('onboarding');
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('progress', {step, total})}
      className="flex-1 flex-row gap-1.5 pl-1 pr-3">
      {Array.from({length: total}, (_, index) => (
        <View
          key={index}
          className={`h-1.5 flex-1 rounded-full ${index < step ? 'bg-accent' : 'bg-line'}`}
        />
      ))}
    </View>
  );
};

export default StepProgress;
