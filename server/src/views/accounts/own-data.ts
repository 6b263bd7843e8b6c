import {sql} from 'kysely';
import type {Context} from '../../context';
import type {Db, Row} from '../../db/connection';
import type {DB} from '../../db/schema';
import {jsonList, type List} from './json-list';
import {readMe} from './people';

type Lists = Record<string, List>;
type Keys = {[Table in keyof DB]?: (keyof DB[Table])[]};

const USER_TABLES: Keys = {
  memberships: ['number'],
  waitlist: ['number'],
  swipes: ['tableId'],
  attendance: ['sessionId'],
  notices: ['number'],
  messages: ['tableId', 'number'],
  readMarks: ['tableId'],
  calendarResets: ['userId'],
  alerts: ['number'],
  alertPauses: ['userId'],
  recordEntries: ['role', 'countedAt', 'tableId'],
  reviews: ['number'],
  questions: ['number'],
};

const GM_TABLES: Keys = {
  gameTables: ['createdAt', 'id'],
  pins: ['id'],
  wallets: ['gmId'],
  payouts: ['number'],
  transfers: ['id'],
};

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

const wholeRows = (db: Db, tables: Keys, owner: string, id: string): Lists =>
  Object.fromEntries(
    Object.entries(tables).map(([table, key]) => [
      table,
      [
        db
          .selectFrom(table as keyof DB)
          .selectAll()
          .where(sql.ref(owner), '=', id),
        ...key,
      ],
    ]),
  );

// Who blocked or reported this user, and which operator acted, is those people's own business.
const asUser = (db: Db, id: string): Lists => ({
  ...wholeRows(db, USER_TABLES, 'userId', id),
  avatars: [
    db
      .selectFrom('avatars')
      .select(['id', sql<string>`encode(jpeg, 'base64')`.as('jpeg')])
      .where('userId', '=', id),
    'id',
  ],
  tokens: [
    db.selectFrom('tokens').select('lastUsedAt').where('userId', '=', id),
    'hash',
  ],
  blocks: [
    db.selectFrom('blocks').selectAll().where('blockerId', '=', id),
    'blockedId',
  ],
  reports: [
    db
      .selectFrom('reports')
      .select(['subject', 'subjectId', 'kind', 'reason', 'status', 'createdAt'])
      .where('reporterId', '=', id),
    'number',
  ],
  operatorActions: [
    db
      .selectFrom('operatorActions')
      .select(['kind', 'tableId', 'sessionId', 'amountCents', 'createdAt'])
      .where('userId', '=', id)
      .where('kind', '<>', 'dismiss_report'),
    'number',
  ],
});

const asPayer = (db: Db, id: string): Lists => {
  const payments = db.selectFrom('payments').where('userId', '=', id);
  const about = (table: 'cardAttempts' | 'arrivals' | 'disputes') =>
    db
      .selectFrom(table)
      .selectAll()
      .where('paymentId', 'in', payments.select('id'));
  return {
    payments: [
      payments.select([
        ...PAYMENT,
        'method',
        'failure',
        'providerRef',
        'createdAt',
      ]),
      'number',
    ],
    cardAttempts: [about('cardAttempts'), 'paymentId'],
    arrivals: [about('arrivals'), 'endToEndId'],
    refunds: [
      db
        .selectFrom('refunds')
        .select(['id', 'paymentId', 'endToEndId', 'providerRef', 'externalRef'])
        .select(['amountCents', 'reason', 'status', 'failure'])
        .select(['createdAt', 'doneAt'])
        .where('paymentId', 'in', payments.select('id')),
      'id',
    ],
    disputes: [about('disputes'), 'id'],
  };
};

const asGm = (db: Db, id: string): Lists => {
  const tableIds = db
    .selectFrom('gameTables')
    .select('id')
    .where('gmId', '=', id);
  const received = db
    .selectFrom('payments')
    .where('gmId', '=', id)
    .where('heldAt', 'is not', null);
  return {
    ...wholeRows(db, GM_TABLES, 'gmId', id),
    tableSecrets: [
      db
        .selectFrom('tableSecrets')
        .selectAll()
        .where('tableId', 'in', tableIds),
      'tableId',
    ],
    sessions: [
      db
        .selectFrom('sessions')
        .select(['id', 'tableId', 'startsAt', 'durationMin'])
        .select(['status', 'gmConfirmedAt', 'cancelReason'])
        .where('tableId', 'in', tableIds),
      'tableId',
      'id',
    ],
    sessionChanges: [
      db
        .selectFrom('sessionChanges')
        .innerJoin('sessions', 'sessions.id', 'sessionChanges.sessionId')
        .selectAll('sessionChanges')
        .where('tableId', 'in', tableIds),
      'sessionChanges.id',
    ],
    paymentsReceived: [received.select(PAYMENT), 'number'],
    disputesReceived: [
      db
        .selectFrom('disputes')
        .select(['paymentId', 'kind', 'status'])
        .select(['answer', 'decision', 'createdAt'])
        .where('paymentId', 'in', received.select('id')),
      'id',
    ],
    reviewsReceived: [
      db
        .selectFrom('reviews')
        .select(['tableId', 'stars', 'body', 'createdAt'])
        .where('gmId', '=', id)
        .where('removedAt', 'is', null),
      'number',
    ],
    answers: [
      db
        .selectFrom('questions')
        .select(['tableId', 'answer', 'published', 'answeredAt'])
        .where('tableId', 'in', tableIds)
        .where('answer', 'is not', null),
      'number',
    ],
  };
};

export const readOwnAccount = async (ctx: Context, user: Row<'users'>) => {
  const {timeZone, lastActiveAt} = user;
  return {
    exportedAt: ctx.clock.now(),
    account: {...(await readMe(ctx, user)), timeZone, lastActiveAt},
  };
};

/** One JSON object, in pieces: the fields of `head`, and then a list for each subject. */
export async function* ownDataJson(
  {db}: Context,
  userId: string,
  head: object,
) {
  yield JSON.stringify(head).slice(0, -1);
  for (const listsOf of [asUser, asPayer, asGm]) {
    for (const [name, list] of Object.entries(listsOf(db, userId))) {
      yield `,"${name}":`;
      yield* jsonList(...list);
    }
  }
  yield '}';
}
