import {useTranslation} from 'react-i18next';
import Stepper from '~/component/Inputs/Stepper';
import {formatDuration} from '~/utils/dates';

type Props = {value: number; onChange: (minutes: number) => void};

const DurationField = (field: Props) => {
  const {t} = useTranslation('tableForm');
  return (
    <Stepper
      {...field}
      label={t('when.duration')}
      min={30}
      max={720}
      step={30}
      format={formatDuration}
    />
  );
};

export default DurationField;
