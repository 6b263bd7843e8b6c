import {addDays} from 'date-fns/addDays';
import {subHours} from 'date-fns/subHours';
import {areEstranged} from '../../db/trust/blocks';
import {stopWaiting, updateMembership} from '../../db/tables/seats';
import type {Work} from '../../db/transaction';
import {tell} from '../../notices/tell';
import {duesOf, type Due} from '../../rules/tables/dues';
import {whyNotRequest} from '../../rules/tables/seats';
import {
  mayHaveArrivedBy,
  openSeats,
  type Member,
  type TableState,
} from '../../rules/tables/table-state';
import {endMembership} from '../seats/end-membership';
import {fileRequest} from '../seats/file-request';
import {AT_ONCE, type Duties} from './duty';

const REQUEST_LIFE_DAYS = 14;

const remindToPay = async (
  work: Work,
  {table}: TableState,
  member: Member,
  due: Due,
) => {
  await updateMembership(work.db, member.id, {remindedDueAt: due.at});
  if (due.session && work.now < due.at) {
    await tell(work, [member.userId], 'payment_due', {
      tableId: table.id,
      sessionId: due.session.id,
      amountCents: table.priceCents,
      dueAt: due.at,
    });
  }
};

const awaitsProvider = ({sessions}: TableState, member: Member, due: Due) =>
  sessions.some(session =>
    session.payments.some(
      payment =>
        payment.userId === member.userId && mayHaveArrivedBy(payment, due.at),
    ),
  );

const paymentDuties = (state: TableState, member: Member): Duties => {
  const [due] = duesOf(state, member);
  if (!due) {
    return [];
  }
  return [
    member.remindedDueAt?.getTime() !== due.at.getTime() && {
      at: subHours(due.at, member.securedAt ? 24 : 6),
      run: work => remindToPay(work, state, member, due),
    },
    !awaitsProvider(state, member, due) && {
      at: due.at,
      run: work => endMembership(work, state, member, 'lapsed'),
    },
  ];
};

const expireRequests = async (work: Work, state: TableState) => {
  const requests = await work.db
    .selectFrom('memberships')
    .selectAll()
    .where('tableId', '=', state.table.id)
    .where('status', '=', 'requested')
    .where('createdAt', '<=', state.table.oldestRequestAt)
    .execute();
  for (const request of requests) {
    await endMembership(work, state, request, 'expired');
  }
};

const offerSeat = async (work: Work, state: TableState, userId: string) => {
  const {id: tableId, gmId} = state.table;
  await stopWaiting(work.db, tableId, userId);
  if (!(await areEstranged(work.db, userId, gmId))) {
    await fileRequest(work, state, {userId, fromWaitlist: true});
    await tell(work, [userId], 'waitlist_offer', {tableId});
  }
};

export const seatDuties = (state: TableState): Duties => {
  const {oldestRequestAt, firstWaitingId, offersOut} = state.table;
  return [
    ...state.members.flatMap(member => paymentDuties(state, member)),
    oldestRequestAt && {
      at: addDays(oldestRequestAt, REQUEST_LIFE_DAYS),
      run: work => expireRequests(work, state),
    },
    firstWaitingId !== null &&
      openSeats(state) > (offersOut ?? 0) &&
      !whyNotRequest(state, firstWaitingId) && {
        at: AT_ONCE,
        run: work => offerSeat(work, state, firstWaitingId),
      },
  ];
};
