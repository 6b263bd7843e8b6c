import type {
  Agenda,
  PastSession,
  SeatedTable,
} from '@vairolar/core/api/tables/agenda';
import {pressingPayment} from '~/screens/Table/Seat/main-action';

type Heading = 'needsYou' | 'upcoming' | 'waiting' | 'past';

type Single = 'waits' | 'noSeats' | 'toRate';

export type AgendaRow =
  | {kind: 'heading'; id: Heading}
  | {kind: 'table'; id: string; table: SeatedTable}
  | {kind: 'session'; id: string; session: PastSession}
  | {kind: Single; id: string};

const under = (id: Heading, rows: AgendaRow[]): AgendaRow[] =>
  rows.length > 0 ? [{kind: 'heading', id}, ...rows] : [];

const tableRow = (table: SeatedTable): AgendaRow => ({
  kind: 'table',
  id: table.id,
  table,
});

const sessionRow = (session: PastSession): AgendaRow => ({
  kind: 'session',
  id: session.id,
  session,
});

const onlyIf = (shown: boolean, kind: Single): AgendaRow[] =>
  shown ? [{kind, id: kind}] : [];

/** What needs the player comes first, and nothing is listed twice. */
export const agendaRows = (
  {tables, waitlists, toConfirm}: Agenda,
  {
    hasRequests,
    hasGmsToRate,
    past,
    now,
  }: {
    hasRequests: boolean;
    hasGmsToRate: boolean;
    past: PastSession[];
    now: Date;
  },
) => {
  const toPay = tables.filter(table => pressingPayment(table, now));
  const waits = hasRequests || waitlists.length > 0;
  return [
    ...under('needsYou', [
      ...toPay.map(tableRow),
      ...toConfirm.map(sessionRow),
    ]),
    ...onlyIf(tables.length === 0 && !waits, 'noSeats'),
    ...under(
      'upcoming',
      tables.filter(table => !toPay.includes(table)).map(tableRow),
    ),
    ...under('waiting', onlyIf(waits, 'waits')),
    ...under('past', [
      ...onlyIf(hasGmsToRate, 'toRate'),
      ...past
        .filter(({id}) => !toConfirm.some(session => session.id === id))
        .map(sessionRow),
    ]),
  ];
};
