import type {InferResult} from 'kysely';
import type {Bilingual, Language} from '@vairolar/core/language';
import {formatCents} from '@vairolar/core/rules/money';
import type {Db} from '../db/connection';
import {shownZone} from '../rules/zones';
import {formatInstant} from './format-instant';
import {kindNamed} from './kinds/kinds';

export const DELETED_USER: Bilingual = {
  pt: 'Usuário excluído',
  en: 'Deleted user',
};

/** Notices with the names and zones that their text needs. */
export const noticesToWord = (db: Db) =>
  db
    .selectFrom('notices as n')
    .innerJoin('users as reader', 'reader.id', 'n.userId')
    .leftJoin('users as actor', 'actor.id', 'n.actorId')
    .leftJoin('gameTables as t', 't.id', 'n.tableId')
    .selectAll('n')
    .select([
      'reader.email',
      'reader.displayName as readerName',
      'reader.language',
      'reader.timeZone',
      'reader.mutedTopics',
      'actor.displayName as actorName',
      't.title as tableTitle',
      't.format as tableFormat',
      't.timeZone as tableZone',
    ]);

type Unworded = InferResult<ReturnType<typeof noticesToWord>>[number];

export const wordNotice = (row: Unworded, language: Language) => {
  const kind = kindNamed(row.kind);
  const zone = shownZone(
    {
      format: row.tableFormat ?? 'online',
      timeZone: row.tableZone ?? row.timeZone,
    },
    row,
  );
  const time = (instant: Date | null) =>
    instant ? formatInstant(instant, zone, language) : '';
  const [title, body] = kind[language]({
    table: row.tableTitle ?? '',
    actor: row.actorName ?? DELETED_USER[language],
    when: time(row.startsAt),
    due: time(row.dueAt),
    amount: formatCents(row.amountCents ?? 0, language),
    count: row.count ?? 1,
    note: row.note ?? '',
  });
  const {id, tableId, sessionId, paymentId, read, createdAt} = row;
  const {topic, screen} = kind;
  return {
    id,
    kind: row.kind,
    topic,
    screen,
    title,
    body,
    tableId,
    sessionId,
    paymentId,
    read,
    createdAt,
  };
};
