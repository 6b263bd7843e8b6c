import type {Db} from '../../db/connection';
import {notFound, tableIdOf} from '../../db/find';
import type {ReportSubject} from '../../db/schema';

type Finder = (
  db: Db,
  id: string,
  reporterId: string,
) => Promise<{accusedId: string; tableId?: string; wasSeen: boolean}>;

const gmIdOf = async (db: Db, tableId: string) => {
  const {gmId} = await db
    .selectFrom('gameTables')
    .select('gmId')
    .where('id', '=', tableId)
    .executeTakeFirstOrThrow(notFound);
  return gmId;
};

const hadSeat = async (
  db: Db,
  tableId: string,
  userId: string,
  since = new Date(0),
) =>
  Boolean(
    await db
      .selectFrom('memberships')
      .select('id')
      .where('userId', '=', userId)
      .where('tableId', '=', tableId)
      .where('acceptedAt', 'is not', null)
      .where(eb => eb('endedAt', 'is', null).or('endedAt', '>=', since))
      .executeTakeFirst(),
  );

const postById = (db: Db, kind: 'messages' | 'reviews', id: string) =>
  db
    .selectFrom(kind)
    .select(['userId as accusedId', 'tableId', 'createdAt'])
    .where('id', '=', id)
    .where('removedAt', 'is', null)
    .executeTakeFirstOrThrow(notFound);

/**
 * Who answers for each kind of subject, and whether the reporter has seen it.
 * Leaving a table or being blocked takes away nobody's right to report what they saw there.
 */
export const FIND_SUBJECT: Record<ReportSubject, Finder> = {
  user: async (db, id) => {
    const {displayName} = await db
      .selectFrom('users')
      .select('displayName')
      .where('id', '=', id)
      .executeTakeFirstOrThrow(notFound);
    return {accusedId: id, wasSeen: displayName !== null};
  },

  table: async (db, tableId) => ({
    accusedId: await gmIdOf(db, tableId),
    tableId,
    wasSeen: true,
  }),

  session: async (db, id, reporterId) => {
    const tableId = await tableIdOf(db, 'sessions', id);
    return {
      accusedId: await gmIdOf(db, tableId),
      tableId,
      wasSeen: await hadSeat(db, tableId, reporterId),
    };
  },

  message: async (db, id, reporterId) => {
    const {accusedId, tableId, createdAt} = await postById(db, 'messages', id);
    const wasSeen =
      (await gmIdOf(db, tableId)) === reporterId ||
      (await hadSeat(db, tableId, reporterId, createdAt));
    return {accusedId, tableId, wasSeen};
  },

  review: async (db, id) => ({
    ...(await postById(db, 'reviews', id)),
    wasSeen: true,
  }),

  // The GM reports who asked. Anyone else reports the GM, who answered it or chose to show it.
  question: async (db, id, reporterId) => {
    const {userId, tableId, published} = await db
      .selectFrom('questions')
      .selectAll()
      .where('id', '=', id)
      .where('removedAt', 'is', null)
      .executeTakeFirstOrThrow(notFound);
    const gmId = await gmIdOf(db, tableId);
    return {
      accusedId: reporterId === gmId ? userId : gmId,
      tableId,
      wasSeen: published || [gmId, userId].includes(reporterId),
    };
  },
};
