import {tablesRunBy} from '../../db/tables/tables-of';
import type {Work} from '../../db/transaction';

const OWN_ROWS = [
  'avatars',
  'swipes',
  'readMarks',
  'calendarResets',
  'alerts',
  'alertPauses',
  'recordEntries',
] as const;

const ownRows = ({db}: Work, userId: string) => [
  ...OWN_ROWS.map(table => db.deleteFrom(table).where('userId', '=', userId)),
  db.deleteFrom('blocks').where('blockerId', '=', userId),
  db
    .deleteFrom('exhibits')
    .where(
      'reportId',
      'in',
      db.selectFrom('reports').select('id').where('accusedId', '=', userId),
    ),
];

const tablesAndPlaces = ({db}: Work, gmId: string) => [
  db.deleteFrom('pins').where('gmId', '=', gmId),
  db.deleteFrom('tableSecrets').where('tableId', 'in', tablesRunBy(db, gmId)),
  db
    .updateTable('gameTables')
    .set(eb => ({
      // A title may name its GM, but players' receipts still need one.
      title: eb
        .selectFrom('gameSystems')
        .select('name')
        .whereRef('gameSystems.id', '=', 'gameTables.systemId'),
      description: '',
      contentNotes: '',
      bring: '',
      district: null,
      pinLat: null,
      pinLng: null,
    }))
    .where('gmId', '=', gmId),
];

// Emptied rather than deleted, since reports and payments refer to these rows.
const freeText = ({db, now}: Work, userId: string) => {
  const question = {body: '', answer: null, published: false, removedAt: now};
  const paymentsAs = (party: 'userId' | 'gmId') =>
    db
      .selectFrom('payments')
      .select('id')
      .where(party, '=', userId)
      .where('heldAt', 'is not', null);
  return [
    db
      .updateTable('memberships')
      .set({message: null})
      .where('userId', '=', userId),
    db
      .updateTable('memberships')
      .set({message: null})
      .where('tableId', 'in', tablesRunBy(db, userId)),
    db.updateTable('questions').set(question).where('userId', '=', userId),
    db
      .updateTable('questions')
      .set(question)
      .where('tableId', 'in', tablesRunBy(db, userId)),
    db.updateTable('reviews').set({body: ''}).where('userId', '=', userId),
    db
      .updateTable('reviews')
      .set({body: '', removedAt: now})
      .where('gmId', '=', userId),
    db
      .updateTable('disputes')
      .set({reason: ''})
      .where('paymentId', 'in', paymentsAs('userId')),
    db
      .updateTable('disputes')
      .set({answer: null})
      .where('paymentId', 'in', paymentsAs('gmId')),
    db
      .updateTable('reports')
      .set({reason: ''})
      .where('reporterId', '=', userId)
      .where('status', '<>', 'open'),
  ];
};

/** Erases what a deleted user kept or wrote, chat aside. Doing it again does no harm. */
export const eraseTraces = async (work: Work, userId: string) => {
  for (const queriesFor of [ownRows, tablesAndPlaces, freeText]) {
    for (const query of queriesFor(work, userId)) {
      await query.execute();
    }
  }
};

/** A warning of a new destination stays until it is mailed, in case a thief deleted the account. */
export const eraseNotices = ({db}: Work, userId: string) =>
  db
    .deleteFrom('notices')
    .where('userId', '=', userId)
    .where(eb =>
      eb('kind', '<>', 'destination_changed').or('mailAt', 'is', null),
    )
    .execute();
