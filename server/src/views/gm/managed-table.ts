import type {Context} from '../../context';
import {anyOf} from '../../db/any-of';
import type {Db} from '../../db/connection';
import {loadTableState} from '../../db/tables/table-state';
import {duesOf} from '../../rules/tables/dues';
import {
  attendanceOf,
  hasPaid,
  openSessions,
  playerIds,
  type Member,
  type TableState,
} from '../../rules/tables/table-state';
import type {Viewer} from '../../rules/accounts/viewer';
import {countUnanswered} from '../trust/questions';
import {ownCard} from './own-card';
import {readPlayers} from './players';
import {toGmSession} from './sessions';

const NO_RECORD = {sessions: 0, skipped: 0, absent: 0};

const countTurnouts = (db: Db, state: TableState) =>
  db
    .selectFrom('sessions as s')
    .innerJoin('attendance as a', 'a.sessionId', 's.id')
    .select(({fn}) => [
      'a.userId',
      fn.countAll<number>().as('sessions'),
      fn.count<number>('a.skippedAt').as('skipped'),
      fn.countAll<number>().filterWhere('a.mark', '=', 'absent').as('absent'),
    ])
    .where('s.tableId', '=', state.table.id)
    .where('s.status', '<>', 'cancelled')
    .where('a.userId', '=', anyOf(playerIds(state)))
    .where(eb => eb('s.started', '=', true).or('a.skippedAt', 'is not', null))
    .groupBy('a.userId')
    .execute();

const countWaiting = (db: Db, tableId: string) =>
  db
    .selectFrom('waitlist')
    .select(eb => eb.fn.countAll<number>().as('waiting'))
    .where('tableId', '=', tableId)
    .executeTakeFirstOrThrow();

const seatOf = (state: TableState, member: Member) => {
  const sessions = openSessions(state);
  const [next] = sessions;
  return {
    membershipId: member.id,
    paidAhead: sessions.filter(session => hasPaid(session, member.userId))
      .length,
    dueAt: duesOf(state, member)[0]?.at ?? null,
    skipsNext: Boolean(next && attendanceOf(next, member.userId)?.skippedAt),
  };
};

export const readManagedTable = async (
  ctx: Context,
  gm: Viewer,
  tableId: string,
) => {
  const {db, clock} = ctx;
  const card = await ownCard(ctx, gm, tableId);
  const state = await loadTableState(db, clock.now(), tableId);
  const [players, records, {waiting}, unansweredAt] = await Promise.all([
    readPlayers(ctx, playerIds(state)),
    countTurnouts(db, state),
    countWaiting(db, tableId),
    countUnanswered(db, gm.id, [tableId]),
  ]);
  return {
    ...card,
    waiting,
    unanswered: unansweredAt(tableId),
    sessions: state.sessions.map(session => toGmSession(state, gm, session)),
    members: players.flatMap(player =>
      state.members
        .filter(member => member.userId === player.id)
        .map(member => ({
          ...seatOf(state, member),
          player,
          record: records.find(({userId}) => userId === player.id) ?? NO_RECORD,
        })),
    ),
  };
};
