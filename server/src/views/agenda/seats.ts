import type {Context} from '../../context';
import {estrangedFrom} from '../../db/trust/blocks';
import {loadTableStates} from '../../db/tables/table-state';
import {openSessions} from '../../rules/tables/table-state';
import type {Viewer} from '../../rules/accounts/viewer';
import {readCards} from '../tables/cards';
import {nextPaymentOf, sessionsAsSeenBy} from '../tables/sessions';
import {toWhereabouts} from '../tables/whereabouts';

const MAX_SEATS_SHOWN = 100;
const UPCOMING_SHOWN = 4;

export const readSeatedTables = async (ctx: Context, viewer: Viewer) => {
  const {db, clock} = ctx;
  const seats = await db
    .selectFrom('memberships as m')
    .innerJoin('gameTables as t', 't.id', 'm.tableId')
    .innerJoin('tableSecrets as secrets', 'secrets.tableId', 't.id')
    .leftJoin('sessions as head', 'head.id', 't.headSessionId')
    .selectAll('secrets')
    .select('m.id as membershipId')
    .where('m.userId', '=', viewer.id)
    .where('m.status', '=', 'accepted')
    .where('t.gmId', 'not in', estrangedFrom(db, viewer.id))
    .orderBy('head.startsAt')
    .orderBy('m.number')
    .limit(MAX_SEATS_SHOWN)
    .execute();
  if (seats.length === 0) {
    return [];
  }
  const tableIds = seats.map(seat => seat.tableId);
  const [cards, states] = await Promise.all([
    readCards(ctx, viewer, tableIds),
    loadTableStates(db, clock.now(), tableIds),
  ]);

  return seats.flatMap(({membershipId, ...secrets}) => {
    const card = cards.find(({id}) => id === secrets.tableId);
    const state = states.find(({table}) => table.id === secrets.tableId);
    if (!card || !state) {
      return [];
    }
    const sessions = openSessions(state).map(sessionsAsSeenBy(state, viewer));
    const nextPayment = nextPaymentOf(sessions);
    return {
      ...card,
      ...toWhereabouts(card, secrets),
      membershipId,
      nextPayment,
      upcoming: sessions.filter(
        ({id}, index) =>
          index < UPCOMING_SHOWN || id === nextPayment?.sessionId,
      ),
      upcomingCount: sessions.length,
    };
  });
};

export const readEndedSeats = async ({db}: Context, userId: string) => ({
  items: await db
    .selectFrom('memberships')
    .select(['id', 'tableId'])
    .where('userId', '=', userId)
    .where('status', '=', 'left')
    .where('acceptedAt', 'is not', null)
    .orderBy('endedAt', 'desc')
    .limit(MAX_SEATS_SHOWN)
    .execute(),
  next: null,
});
