import {useTranslation} from 'react-i18next';
import {
  useAgenda,
  useOwnRequests,
  usePastSessions,
} from '~/api/tables/agenda-api';
import {useGmsToRate} from '~/api/trust/reviews-api';
import ListPage from '~/component/Layout/ListPage';
import Section from '~/component/Layout/Section';
import RowGroup from '~/component/Rows/RowGroup';
import {agendaRows, type AgendaRow} from '~/screens/Agenda/agenda-rows';
import NoSeats from '~/screens/Agenda/NoSeats';
import PastCard from '~/screens/Agenda/PastCard';
import SeatCard from '~/screens/Agenda/SeatCard';
import WaitsCard from '~/screens/Agenda/WaitsCard';
import RateRow from '~/screens/Trust/Reviews/RateRow';
import {useNow} from '~/store/clock';

const MyTables = () => {
  const {t} = useTranslation('agenda');
  const now = useNow();
  const agenda = useAgenda();
  const requests = useOwnRequests();
  const past = usePastSessions();
  const toRate = useGmsToRate();

  // With no seat, only the requests can tell whether the screen is really empty.
  const data =
    agenda.data?.tables.length === 0 && requests.loading
      ? undefined
      : agenda.data;
  const query = {
    ...past,
    ...agenda,
    data,
    error: agenda.error ?? requests.error ?? past.error,
    refresh: async () => {
      await Promise.all(
        [agenda, requests, past, toRate].map(part => part.refresh()),
      );
    },
  };
  const rows =
    data &&
    agendaRows(data, {
      hasRequests: Boolean(requests.data?.items.length),
      hasGmsToRate: Boolean(toRate.data?.items.length),
      past: past.data?.items ?? [],
      now,
    });

  const renderRow = (row: AgendaRow) => {
    switch (row.kind) {
      case 'heading':
        return <Section title={t(`headings.${row.id}`)} />;
      case 'table':
        return <SeatCard key={row.id} table={row.table} now={now} />;
      case 'session':
        return <PastCard key={row.id} session={row.session} />;
      case 'waits':
        return (
          <WaitsCard
            waitlists={data?.waitlists ?? []}
            requests={requests}
            now={now}
          />
        );
      case 'toRate':
        return (
          <RowGroup>
            {toRate.data?.items.map(item => (
              <RateRow key={item.tableId} {...item} />
            ))}
          </RowGroup>
        );
      case 'noSeats':
        return <NoSeats />;
    }
  };

  return (
    <ListPage
      query={query}
      items={rows}
      keyOf={row => row.id}
      kindOf={row => row.kind}
      renderItem={renderRow}
      empty={null}
    />
  );
};

export default MyTables;
