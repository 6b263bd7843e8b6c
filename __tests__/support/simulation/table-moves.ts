import * as v from 'valibot';
import {newTableForm} from '@vairolar/core/api/tables/table-form';
import {
  acceptRequest,
  declineRequest,
} from '../../../server/src/flows/seats/answer-request';
import {
  leaveTable,
  removePlayer,
} from '../../../server/src/flows/seats/end-seat';
import {requestSeat} from '../../../server/src/flows/seats/request-seat';
import {joinWaitlist} from '../../../server/src/flows/seats/waitlist';
import {addSessions} from '../../../server/src/flows/sessions/add-sessions';
import {cancelSession} from '../../../server/src/flows/sessions/cancel-session';
import {confirmSession} from '../../../server/src/flows/sessions/confirm-session';
import {moveSession} from '../../../server/src/flows/sessions/move-session';
import {runAnyway} from '../../../server/src/flows/sessions/run-anyway';
import {skipSession} from '../../../server/src/flows/sessions/skip-session';
import {closeOwnTable} from '../../../server/src/flows/tables/close-table';
import {createTable} from '../../../server/src/flows/tables/create-table';
import {editTable} from '../../../server/src/flows/tables/edit-table';
import {HOME, tableForm} from '../server/forms';
import {after} from '../server/scenes';
import {DAY} from '../server/world';

export const is =
  (...statuses) =>
  row =>
    statuses.includes(row.status);

const rollForm = ({dice, ctx}) =>
  v.parse(
    newTableForm,
    tableForm({
      id: dice.uuid(),
      seats: 2 + dice.upTo(3),
      minPlayers: dice.pick([null, null, 2]),
      priceCents: dice.pick([0, 7, 1999, 2505, 4990, 5000, 200_000]),
      ...(dice.chance(0.3) && {place: HOME}),
      schedule: {
        firstDate: after(ctx.clock.now(), dice.upTo(3) * DAY).slice(0, 10),
        time: dice.pick(['09:00', '19:00', '23:30']),
        repeat: 'weekly',
        count: dice.pick([1, 1, 2]),
      },
    }),
  );

const asGm = id => ({id, timeZone: 'America/Sao_Paulo'});

/** A member with one of their table's sessions, the sooner the likelier. */
export const seatedAt = fits => play => {
  const session = play.dice.favour(play.sessions, fits);
  const members = play.memberships.filter(
    row => row.table_id === session?.table_id,
  );
  const member = play.dice.favour(members, is('accepted'));
  const first = play.sessions.find(
    other => other.table_id === session?.table_id && fits(other),
  );
  return (
    member && {
      userId: member.user_id,
      sessionId: (first && play.dice.chance(0.7) ? first : session).id,
    }
  );
};

export const one = (kind, fits) => play => play.dice.favour(play[kind], fits);

const liveTable = one('tables', is('open', 'full'));
const ended = is('awaiting_confirmation', 'disputed');

const requestAt = status => play =>
  play.dice.favour(play.memberships.filter(is('requested')), row =>
    play.tables.filter(is(status)).some(({id}) => id === row.table_id),
  );
const accept = ({ctx}, row) => acceptRequest(ctx, row.gm_id, row.id);

/** Each move is [weight, what it acts on, what it does]. With nothing to act on it is not made. */
export const TABLE_MOVES = {
  create: [
    60,
    // A table for each GM, so that every story has both fees and both payout methods.
    ({gms, tables}) =>
      gms.find(gm =>
        tables.filter(is('open', 'full')).every(({gm_id}) => gm_id !== gm.id),
      ),
    (play, gm) => createTable(play.ctx, asGm(gm.id), rollForm(play)),
  ],
  edit: [
    4,
    liveTable,
    (play, table) =>
      editTable(play.ctx, asGm(table.gm_id), table.id, rollForm(play)),
  ],
  close: [
    1,
    liveTable,
    ({ctx}, table) => closeOwnTable(ctx, table.gm_id, table.id),
  ],
  addSessions: [
    14,
    liveTable,
    (play, table) =>
      addSessions(play.ctx, table.gm_id, table.id, rollForm(play).schedule),
  ],
  request: [
    60,
    one('tables', table => table.listed),
    ({ctx, dice, players}, table) =>
      requestSeat(ctx, dice.pick(players).id, table.id),
  ],
  wait: [
    20,
    one('tables', is('full')),
    ({ctx, dice, players}, table) =>
      joinWaitlist(ctx, dice.pick(players).id, table.id),
  ],
  accept: [200, requestAt('open'), accept],
  acceptWhenFull: [15, requestAt('full'), accept],
  decline: [
    10,
    one('memberships', is('requested')),
    ({ctx}, row) => declineRequest(ctx, row.gm_id, row.id),
  ],
  leave: [
    3,
    one('memberships', is('accepted', 'requested')),
    ({ctx}, row) => leaveTable(ctx, row.user_id, row.id),
  ],
  remove: [
    2,
    one('memberships', is('accepted')),
    ({ctx}, row) => removePlayer(ctx, row.gm_id, row.id),
  ],
  skip: [
    7,
    seatedAt(is('scheduled')),
    ({ctx}, {userId, sessionId}) => skipSession(ctx, userId, sessionId),
  ],
  skipWhenPaid: [
    12,
    one('payments', is('held')),
    ({ctx}, payment) => skipSession(ctx, payment.user_id, payment.session_id),
  ],
  move: [
    4,
    one('sessions', is('scheduled')),
    (play, session) => {
      const {firstDate: date, time} = rollForm(play).schedule;
      return moveSession(play.ctx, session.gm_id, session.id, {
        date,
        time,
        scope: play.dice.pick(['one', 'following']),
      });
    },
  ],
  cancel: [
    3,
    one('sessions', session => !session.settled_at),
    ({ctx, dice}, session) =>
      cancelSession(
        ctx,
        session.gm_id,
        session.id,
        dice.pick(['one', 'one', 'following']),
      ),
  ],
  cancelInDispute: [
    8,
    one('sessions', is('disputed')),
    ({ctx}, session) => cancelSession(ctx, session.gm_id, session.id, 'one'),
  ],
  runAnyway: [
    4,
    one('sessions', is('scheduled')),
    ({ctx}, session) => runAnyway(ctx, session.gm_id, session.id),
  ],
  gmConfirms: [
    20,
    one('sessions', ended),
    ({ctx}, session) => confirmSession(ctx, session.gm_id, session.id),
  ],
  playerConfirms: [
    50,
    seatedAt(ended),
    ({ctx}, {userId, sessionId}) => confirmSession(ctx, userId, sessionId),
  ],
};
