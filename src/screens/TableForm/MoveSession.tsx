import CalendarX from '@phosphor-icons/core/assets/regular/calendar-x.svg';
import {useTranslation} from 'react-i18next';
import Button from '~/component/Button/Button';
import Page from '~/component/Layout/Page';
import EmptyState from '~/component/States/EmptyState';
import WithTable from '~/screens/TableForm/WithTable';
import MoveSessionForm from '~/screens/TableForm/Schedule/MoveSessionForm';
import type {ScreenProps} from '~/types/routes';

const MoveSession = ({navigation, route}: ScreenProps<'MoveSession'>) => {
  const {t} = useTranslation('tableForm');
  const {tableId, sessionId} = route.params;
  return (
    <WithTable tableId={tableId} needs="edit">
      {table => {
        const session = table.sessions.find(({id}) => id === sessionId);
        return session?.actions.includes('move') ? (
          <MoveSessionForm table={table} session={session} />
        ) : (
          <Page>
            <EmptyState
              icon={CalendarX}
              title={t('move.tooLate')}
              text={t('move.tooLateText')}>
              <Button
                label={t('move.addInstead')}
                onPress={() => navigation.replace('AddSessions', {tableId})}
              />
            </EmptyState>
          </Page>
        );
      }}
    </WithTable>
  );
};

export default MoveSession;
