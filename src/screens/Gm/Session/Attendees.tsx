import BeerStein from '@phosphor-icons/core/assets/regular/beer-stein.svg';
import Checks from '@phosphor-icons/core/assets/regular/checks.svg';
import type {Attendee, GmSession} from '@vairolar/core/api/tables/gm';
import {useTranslation} from 'react-i18next';
import Button from '~/component/Button/Button';
import Section from '~/component/Layout/Section';
import RowGroup from '~/component/Rows/RowGroup';
import EmptyState from '~/component/States/EmptyState';
import AttendeeRow from '~/screens/Gm/Session/AttendeeRow';
import {useMarks} from '~/screens/Gm/Session/use-marks';

type Props = {session: GmSession; attendees: Attendee[]};

const isExpected = ({status, actions}: Attendee) =>
  actions.includes('mark_attendance') &&
  (status === 'paid' || status === 'accepted');

const Attendees = ({session, attendees}: Props) => {
  const {t} = useTranslation('gm');
  const {started} = session;
  const isCancelled = session.status === 'cancelled';
  const {markOf, setMark} = useMarks(session.id);
  const unmarked = attendees.filter(
    attendee => isExpected(attendee) && markOf(attendee) === 'expected',
  );

  if (attendees.length === 0) {
    return isCancelled ? null : (
      <EmptyState
        icon={BeerStein}
        title={t('attendance.nobody')}
        text={t(started ? 'attendance.nobodyThen' : 'attendance.nobodyYet')}
      />
    );
  }
  const stage = started ? 'after' : 'before';
  return (
    <Section
      title={t(`attendance.${isCancelled ? 'payments' : stage}`)}
      detail={
        started && !isCancelled && session.heldCents > 0
          ? t('attendance.hint')
          : undefined
      }>
      {unmarked.length > 1 && (
        <Button
          variant="tonal"
          icon={Checks}
          label={t('attendance.markRest', {total: unmarked.length})}
          onPress={() =>
            unmarked.forEach(attendee => setMark(attendee, 'present'))
          }
        />
      )}
      <RowGroup>
        {attendees.map(attendee => (
          <AttendeeRow
            key={attendee.player.id}
            session={session}
            attendee={attendee}
            mark={markOf(attendee)}
            onMark={mark => setMark(attendee, mark)}
          />
        ))}
      </RowGroup>
    </Section>
  );
};

export default Attendees;
