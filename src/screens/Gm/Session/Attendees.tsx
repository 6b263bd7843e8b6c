import BeerStein from '@phosphor-icons/core/assets/regular/beer-stein.svg';
import Checks from '@phosphor-icons/core/assets/regular/checks.svg';
import type {Attendee, GmSession} from '@vairolar/core/api/tables/gm';
import {useTranslation} from 'react-i18next';
import {markAttendance} from '~/api/tables/gm-api';
import {useAction} from '~/api/use-action';
import Button from '~/component/Button/Button';
import Section from '~/component/Layout/Section';
import RowGroup from '~/component/Rows/RowGroup';
import EmptyState from '~/component/States/EmptyState';
import AttendeeRow from '~/screens/Gm/Session/AttendeeRow';

type Props = {session: GmSession; attendees: Attendee[]};

const isUnmarked = ({status, actions}: Attendee) =>
  actions.includes('mark_attendance') &&
  (status === 'paid' || status === 'accepted');

const Attendees = ({session, attendees}: Props) => {
  const {t} = useTranslation('gm');
  const {started} = session;
  const isCancelled = session.status === 'cancelled';
  const unmarked = attendees.filter(isUnmarked);
  const markRest = useAction(() =>
    Promise.all(
      unmarked.map(({player}) =>
        markAttendance(session.id, player.id, 'present'),
      ),
    ),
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
          busy={markRest.busy}
          onPress={markRest.run}
        />
      )}
      <RowGroup>
        {attendees.map(attendee => (
          <AttendeeRow
            key={attendee.player.id}
            session={session}
            attendee={attendee}
          />
        ))}
      </RowGroup>
    </Section>
  );
};

export default Attendees;
