import type {Session} from '@vairolar/core/api/tables/sessions';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Text from '~/component/Text';
import PastActions from '~/screens/Table/Sessions/PastActions';
import SessionChips from '~/screens/Table/Sessions/SessionChips';
import UpcomingActions from '~/screens/Table/Sessions/UpcomingActions';
import {tableTimeOf} from '~/screens/Table/table-labels';
import {formatDuration, formatInstant} from '~/utils/dates';

type Props = {session: Session};

const SessionRow = ({session}: Props) => {
  const {t} = useTranslation('table');
  const {startsAt, status, mine, cancelReason} = session;
  const when = formatInstant(startsAt, session.utcOffsetMin);
  const note =
    cancelReason === 'quorum'
      ? t('quorum.missed')
      : tableTimeOf(startsAt, session);
  const upcoming = status === 'scheduled';

  return (
    <View role="group" aria-label={when} className="gap-2 px-4 py-3">
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text
            variant="strong"
            tone={status === 'cancelled' ? 'muted' : 'ink'}>
            {when}
          </Text>
          <Text variant="small" tone="muted">
            {formatDuration(session.durationMin)}
          </Text>
        </View>
        {note ? (
          <Text variant="small" tone="muted">
            {note}
          </Text>
        ) : null}
      </View>
      <SessionChips session={session}>
        {mine && upcoming && <UpcomingActions session={session} when={when} />}
        {mine && !upcoming && session.started && (
          <PastActions session={session} />
        )}
      </SessionChips>
    </View>
  );
};

export default SessionRow;
