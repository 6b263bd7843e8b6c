import {addDays} from 'date-fns/addDays';
import {compareAsc} from 'date-fns/compareAsc';
import type {Context} from '../../context';
import type {Db} from '../../db/connection';
import {loadTableStates} from '../../db/tables/table-state';
import {hadPlayers} from '../../rules/tables/confirmation';
import {quorumOf} from '../../rules/tables/quorum';
import {whyNot} from '../../rules/tables/session-actions';
import {
  openSessions,
  type Session,
  type TableState,
} from '../../rules/tables/table-state';
import type {Viewer} from '../../rules/accounts/viewer';
import {countUnanswered} from '../trust/questions';
import {countRequests} from './requests';
import {toGmSession} from './sessions';

const MAX_TABLES = 100;
const MAX_DISPUTES = 50;
const QUORUM_NOTICE_DAYS = 3;

/** Those with the nearest deadline come first, should a GM have more than are read. */
const activeTableIds = async (db: Db, gmId: string) => {
  const tables = await db
    .selectFrom('gameTables as t')
    .select('id')
    .where('gmId', '=', gmId)
    .where(eb =>
      eb('closedAt', 'is', null).or(
        eb.exists(
          eb
            .selectFrom('sessions as s')
            .select('s.id')
            .whereRef('s.tableId', '=', 't.id')
            .where('s.settledAt', 'is', null),
        ),
      ),
    )
    .orderBy('wakeAt')
    .orderBy('createdAt', 'desc')
    .limit(MAX_TABLES)
    .execute();
  return tables.map(table => table.id);
};

// Not read from the tables' states: a dispute outlives its session's cancellation.
const unansweredDisputes = (db: Db, gmId: string) =>
  db
    .selectFrom('payments as p')
    .innerJoin('disputes as d', 'd.paymentId', 'p.id')
    .innerJoin('gameTables as t', 't.id', 'p.tableId')
    .select(['d.paymentId', 'p.amountCents', 'p.tableId', 't.title'])
    .where('p.gmId', '=', gmId)
    .where('p.heldAt', 'is not', null)
    .where('p.settledAt', 'is', null)
    .where('d.status', '=', 'open')
    .where('d.answeredAt', 'is', null)
    .orderBy('d.createdAt')
    .limit(MAX_DISPUTES)
    .execute();

const isShortSoon = (state: TableState, session: Session) => {
  const quorum = quorumOf(state, session);
  return Boolean(
    quorum?.cutOffAt &&
    quorum.players < quorum.minPlayers &&
    quorum.cutOffAt <= addDays(state.now, QUORUM_NOTICE_DAYS),
  );
};

const needsConfirming = (state: TableState, session: Session) =>
  !whyNot('confirm', state, session, state.table.gmId) && hadPlayers(session);

const isRunningOut = (state: TableState) =>
  !state.table.closedAt &&
  openSessions(state).length <= (state.table.repeat === 'none' ? 0 : 1);

const about = ({table}: TableState) => ({
  tableId: table.id,
  title: table.title,
});

export const readTasks = async ({db, clock}: Context, gm: Viewer) => {
  const tableIds = await activeTableIds(db, gm.id);
  const [states, requestsAt, unansweredAt, disputes] = await Promise.all([
    loadTableStates(db, clock.now(), tableIds),
    countRequests(db, tableIds),
    countUnanswered(db, gm.id, tableIds),
    unansweredDisputes(db, gm.id),
  ]);
  states.sort((a, b) => a.table.title.localeCompare(b.table.title));

  const sessionTasks = <Kind extends string>(
    kind: Kind,
    applies: typeof isShortSoon,
  ) =>
    states
      .flatMap(state =>
        state.sessions
          .filter(session => applies(state, session))
          .map(session => ({
            ...about(state),
            kind,
            session: toGmSession(state, gm, session),
          })),
      )
      .sort((a, b) => compareAsc(a.session.startsAt, b.session.startsAt));

  const answerTasks = <Kind extends string>(
    kind: Kind,
    countAt: typeof requestsAt,
  ) =>
    states
      .filter(({table}) => !table.closedAt && countAt(table.id) > 0)
      .map(state => ({...about(state), kind, count: countAt(state.table.id)}));

  return [
    ...disputes.map(dispute => ({...dispute, kind: 'answer_dispute' as const})),
    ...sessionTasks('short_of_quorum', isShortSoon),
    ...sessionTasks('confirm_session', needsConfirming),
    ...answerTasks('answer_requests', requestsAt),
    ...answerTasks('answer_questions', unansweredAt),
    ...states.filter(isRunningOut).map(state => ({
      ...about(state),
      kind: 'add_sessions' as const,
      count: openSessions(state).length,
    })),
  ];
};
