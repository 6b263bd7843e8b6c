import type {Db, Row} from '../connection';

type Report = Row<'reports'>;

const profileOf = (db: Db, {accusedId}: Report) =>
  db
    .selectFrom('users')
    .select(['displayName as body', 'avatarId'])
    .where('id', '=', accusedId)
    .executeTakeFirst();

const tableTextsOf = async (db: Db, {tableId}: Report) => {
  const texts = await db
    .selectFrom('gameTables')
    .select(['title', 'description', 'contentNotes', 'bring', 'district'])
    .where('id', '=', tableId)
    .executeTakeFirstOrThrow();
  return {body: Object.values(texts).filter(Boolean).join('\n\n')};
};

const answerOf = (db: Db, {subjectId, accusedId}: Report) =>
  db
    .selectFrom('questions')
    .select('answer as body')
    .where('id', '=', subjectId)
    .where('userId', '<>', accusedId)
    .executeTakeFirst();

const READERS = {
  user: profileOf,
  table: tableTextsOf,
  session: tableTextsOf,
  question: answerOf,
  message: null,
  review: null,
};

/** The part of a report's subject that the accused can edit, as it is now. */
export const editableContent = async (
  db: Db,
  report: Report,
): Promise<{body?: string | null; avatarId?: string | null}> =>
  (await READERS[report.subject]?.(db, report)) ?? {};
