import {sql} from 'kysely';
import type {Context} from '../../context';
import type {Db, Row} from '../../db/connection';
import {readMe} from './people';

const WHOLE_ROWS = [
  'memberships',
  'waitlist',
  'swipes',
  'attendance',
  'notices',
  'messages',
  'readMarks',
  'calendarResets',
  'alerts',
  'alertPauses',
  'recordEntries',
  'reviews',
  'questions',
] as const;

const WHOLE_GM_ROWS = [
  'gameTables',
  'pins',
  'wallets',
  'payouts',
  'transfers',
] as const;

const PAYMENT = [
  'id',
  'tableId',
  'sessionId',
  'amountCents',
  'feeCents',
  'status',
  'heldAt',
  'settledAt',
] as const;

// Who blocked or reported this user, and which operator acted, is those people's own business.
const asUser = (db: Db, id: string) => ({
  ...Object.fromEntries(
    WHOLE_ROWS.map(table => [
      table,
      db.selectFrom(table).selectAll().where('userId', '=', id),
    ]),
  ),
  avatars: db
    .selectFrom('avatars')
    .select(['id', sql<string>`encode(jpeg, 'base64')`.as('jpeg')])
    .where('userId', '=', id),
  tokens: db.selectFrom('tokens').select('lastUsedAt').where('userId', '=', id),
  blocks: db.selectFrom('blocks').selectAll().where('blockerId', '=', id),
  reports: db
    .selectFrom('reports')
    .select(['subject', 'subjectId', 'kind', 'reason', 'status', 'createdAt'])
    .where('reporterId', '=', id),
  operatorActions: db
    .selectFrom('operatorActions')
    .select(['kind', 'tableId', 'sessionId', 'amountCents', 'createdAt'])
    .where('userId', '=', id)
    .where('kind', '<>', 'dismiss_report'),
});

const asPayer = (db: Db, id: string) => {
  const payments = db.selectFrom('payments').where('userId', '=', id);
  const about = (table: 'cardAttempts' | 'arrivals' | 'refunds' | 'disputes') =>
    db
      .selectFrom(table)
      .selectAll()
      .where('paymentId', 'in', payments.select('id'));
  return {
    payments: payments.select([
      ...PAYMENT,
      'method',
      'failure',
      'providerRef',
      'createdAt',
    ]),
    cardAttempts: about('cardAttempts'),
    arrivals: about('arrivals'),
    refunds: about('refunds'),
    disputes: about('disputes'),
  };
};

const asGm = (db: Db, id: string) => {
  const tableIds = db
    .selectFrom('gameTables')
    .select('id')
    .where('gmId', '=', id);
  const received = db
    .selectFrom('payments')
    .where('gmId', '=', id)
    .where('heldAt', 'is not', null);
  return {
    ...Object.fromEntries(
      WHOLE_GM_ROWS.map(table => [
        table,
        db.selectFrom(table).selectAll().where('gmId', '=', id),
      ]),
    ),
    tableSecrets: db
      .selectFrom('tableSecrets')
      .selectAll()
      .where('tableId', 'in', tableIds),
    sessions: db
      .selectFrom('sessions')
      .select([
        'id',
        'tableId',
        'startsAt',
        'durationMin',
        'status',
        'gmConfirmedAt',
        'cancelReason',
      ])
      .where('tableId', 'in', tableIds),
    sessionChanges: db
      .selectFrom('sessionChanges')
      .innerJoin('sessions', 'sessions.id', 'sessionChanges.sessionId')
      .selectAll('sessionChanges')
      .where('tableId', 'in', tableIds),
    paymentsReceived: received.select(PAYMENT),
    disputesReceived: db
      .selectFrom('disputes')
      .select([
        'paymentId',
        'kind',
        'status',
        'answer',
        'decision',
        'createdAt',
      ])
      .where('paymentId', 'in', received.select('id')),
    reviewsReceived: db
      .selectFrom('reviews')
      .select(['tableId', 'stars', 'body', 'createdAt'])
      .where('gmId', '=', id)
      .where('removedAt', 'is', null),
    answers: db
      .selectFrom('questions')
      .select(['tableId', 'answer', 'published', 'answeredAt'])
      .where('tableId', 'in', tableIds)
      .where('answer', 'is not', null),
  };
};

export const readOwnData = async (ctx: Context, user: Row<'users'>) => {
  const lists: Record<string, object[]> = {};
  for (const queriesFor of [asUser, asPayer, asGm]) {
    for (const [name, query] of Object.entries(queriesFor(ctx.db, user.id))) {
      lists[name] = await query.execute();
    }
  }
  const {timeZone, lastActiveAt} = user;
  return {
    exportedAt: ctx.clock.now(),
    account: {...(await readMe(ctx, user)), timeZone, lastActiveAt},
    ...lists,
  };
};
