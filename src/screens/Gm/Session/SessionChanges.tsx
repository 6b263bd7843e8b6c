import CalendarDots from '@phosphor-icons/core/assets/regular/calendar-dots.svg';
import {useNavigation} from '@react-navigation/native';
import type {GmSession} from '@vairolar/core/api/tables/gm';
import type {TableCard} from '@vairolar/core/api/tables/tables';
import {useTranslation} from 'react-i18next';
import Section from '~/component/Layout/Section';
import LinkRow from '~/component/Rows/LinkRow';
import RowGroup from '~/component/Rows/RowGroup';
import CancelRow from '~/screens/Gm/Session/CancelRow';

type Props = {table: TableCard; session: GmSession; following: number};

const SessionChanges = ({table, session, following}: Props) => {
  const {t} = useTranslation('gm');
  const navigation = useNavigation();
  const {id: sessionId, tableId, actions} = session;
  const canMove = actions.includes('move');
  const canCancel = actions.includes('cancel');
  const hasEnded = session.status !== 'scheduled';

  return (
    (canMove || canCancel) && (
      <Section title={t(hasEnded ? 'session.didNotHappen' : 'session.change')}>
        <RowGroup>
          {canMove && (
            <LinkRow
              icon={CalendarDots}
              label={t('screens.MoveSession')}
              onPress={() =>
                navigation.navigate('MoveSession', {tableId, sessionId})
              }
            />
          )}
          {canCancel && (
            <CancelRow table={table} sessionId={sessionId} following={0} />
          )}
          {canCancel && !hasEnded && following > 0 && (
            <CancelRow
              table={table}
              sessionId={sessionId}
              following={following}
            />
          )}
        </RowGroup>
      </Section>
    )
  );
};

export default SessionChanges;
