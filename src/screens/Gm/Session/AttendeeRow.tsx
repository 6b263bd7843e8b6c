import Scales from '@phosphor-icons/core/assets/regular/scales.svg';
import {useNavigation} from '@react-navigation/native';
import type {Attendee, GmSession} from '@vairolar/core/api/tables/gm';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Mark} from '~/api/tables/gm-api';
import Button from '~/component/Button/Button';
import Chip from '~/component/Chip';
import {useLargeText} from '~/component/large-text';
import Text from '~/component/Text';
import AttendanceMarks from '~/screens/Gm/Session/AttendanceMarks';
import PaymentLine from '~/screens/Gm/Session/PaymentLine';
import {STATUS_TONES} from '~/screens/Gm/Session/status-tones';
import PersonLink from '~/screens/Trust/Person/PersonLink';
import {formatInstant} from '~/utils/dates';
import {personName} from '~/utils/labels';

type Props = {
  session: GmSession;
  attendee: Attendee;
  mark: Mark;
  onMark: (mark: Mark) => void;
};

const AttendeeRow = ({session, attendee, mark, onMark}: Props) => {
  const {t} = useTranslation('gm');
  const navigation = useNavigation();
  const largeText = useLargeText();
  const {player, status, payment, dueAt, unpaidAtStart, actions} = attendee;
  const canMark = actions.includes('mark_attendance');
  const statusShownElsewhere =
    (canMark && (status === 'present' || status === 'absent')) ||
    (unpaidAtStart && status === 'unpaid');
  const notes = [
    unpaidAtStart
      ? t('attendance.notExpected')
      : dueAt &&
        t('members.dueBy', {when: formatInstant(dueAt, session.utcOffsetMin)}),
    attendee.confirmed && t('attendance.confirmed'),
  ].filter(Boolean);

  return (
    <View className="gap-2 px-4 py-3">
      <PersonLink person={player}>
        <View className="flex-row flex-wrap gap-1.5">
          {!statusShownElsewhere && (
            <Chip
              tone={STATUS_TONES[status]}
              label={t(`attendance.statuses.${status}`)}
            />
          )}
          {unpaidAtStart && (
            <Chip tone="warn" label={t('attendance.unpaidAtStart')} />
          )}
          {!attendee.seated && <Chip label={t('attendance.former')} />}
        </View>
        {notes.length > 0 && (
          <Text variant="small" tone="muted">
            {notes.join('\n')}
          </Text>
        )}
      </PersonLink>
      {(payment || canMark) && (
        <View className={`gap-2 ${largeText ? 'pl-0' : 'pl-14'}`}>
          {payment && (
            <PaymentLine
              name={personName(player)}
              payment={payment}
              canRefund={actions.includes('refund')}
            />
          )}
          {canMark && (
            <AttendanceMarks
              name={personName(player)}
              value={mark}
              onChange={onMark}
            />
          )}
          {payment?.disputed && (
            <Button
              variant="danger"
              icon={Scales}
              label={t('attendance.seeDispute')}
              onPress={() =>
                navigation.navigate('DisputeCase', {paymentId: payment.id})
              }
            />
          )}
        </View>
      )}
    </View>
  );
};

export default AttendeeRow;
