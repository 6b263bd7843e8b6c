import {useAttendance, useRequests} from '~/api/tables/gm-api';
import Page from '~/component/Layout/Page';
import QueryView from '~/component/States/QueryView';
import Requests from '~/screens/Gm/Requests/Requests';
import Attendees from '~/screens/Gm/Session/Attendees';
import ConfirmSession from '~/screens/Gm/Session/ConfirmSession';
import QuorumCard from '~/screens/Gm/Session/QuorumCard';
import SessionChanges from '~/screens/Gm/Session/SessionChanges';
import SessionHeading from '~/screens/Gm/Session/SessionHeading';
import SessionOutlook from '~/screens/Gm/Session/SessionOutlook';
import type {ScreenProps} from '~/types/routes';

const ManageSession = ({route}: ScreenProps<'ManageSession'>) => {
  const {tableId, sessionId} = route.params;
  const query = useAttendance(sessionId);
  const requests = useRequests(tableId);
  const shown = query.data?.session;

  return (
    <Page
      onRefresh={() => Promise.all([query.refresh(), requests.refresh()])}
      action={
        shown?.actions.includes('confirm') && <ConfirmSession session={shown} />
      }>
      <QueryView query={query}>
        {({table, session, attendees, following}) => (
          <>
            <SessionHeading table={table} session={session} />
            <SessionOutlook session={session} />
            <QuorumCard table={table} session={session} />
            <Attendees session={session} attendees={attendees} />
            {session.status === 'scheduled' && !session.started && (
              <Requests table={table} query={requests} />
            )}
            <SessionChanges
              table={table}
              session={session}
              following={following}
            />
          </>
        )}
      </QueryView>
    </Page>
  );
};

export default ManageSession;
