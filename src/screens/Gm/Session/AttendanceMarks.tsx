import type {Attendee} from '@vairolar/core/api/tables/gm';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {markAttendance} from '~/api/tables/gm-api';
import {useAction} from '~/api/use-action';
import Chip from '~/component/Chip';
import {STATUS_TONES} from '~/screens/Gm/Session/status-tones';
import {personName} from '~/utils/labels';

const MARKS = ['present', 'absent'] as const;

type Props = {sessionId: string; attendee: Attendee};

/** Pressing the mark that is on takes it off. */
const AttendanceMarks = ({sessionId, attendee: {player, status}}: Props) => {
  const {t} = useTranslation('gm');
  const {run} = useAction(markAttendance);
  return (
    <View
      role="group"
      aria-label={t('attendance.markName', {name: personName(player)})}
      className="flex-row flex-wrap gap-2">
      {MARKS.map(mark => (
        <Chip
          key={mark}
          label={t(`attendance.statuses.${mark}`)}
          tone={STATUS_TONES[mark]}
          selected={status === mark}
          onPress={() =>
            run(sessionId, player.id, status === mark ? 'expected' : mark)
          }
        />
      ))}
    </View>
  );
};

export default AttendanceMarks;
