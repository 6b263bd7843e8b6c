import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Mark} from '~/api/tables/gm-api';
import Chip from '~/component/Chip';
import {STATUS_TONES} from '~/screens/Gm/Session/status-tones';

const MARKS = ['present', 'absent'] as const;

type Props = {name: string; value: Mark; onChange: (mark: Mark) => void};

/** Pressing the mark that is on takes it off. */
const AttendanceMarks = ({name, value, onChange}: Props) => {
  const {t} = useTranslation('gm');
  return (
    <View
      role="group"
      aria-label={t('attendance.markName', {name})}
      className="flex-row flex-wrap gap-2">
      {MARKS.map(mark => (
        <Chip
          key={mark}
          label={t(`attendance.statuses.${mark}`)}
          tone={STATUS_TONES[mark]}
          selected={value === mark}
          onPress={() => onChange(value === mark ? 'expected' : mark)}
        />
      ))}
    </View>
  );
};

export default AttendanceMarks;
