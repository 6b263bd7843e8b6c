import type {Insertable} from 'kysely';
import {anyOf} from '../db/any-of';
import type {Row} from '../db/connection';
import type {Notices} from '../db/schema';
import type {Work} from '../db/transaction';
import type {Kind} from './kinds/kinds';
import {userRoom} from './rooms';
import {noticesToWord, wordNotice} from './wording';

type About = Omit<Insertable<Notices>, 'userId' | 'kind' | 'createdAt'>;

export const aboutSession = ({id, tableId, startsAt}: Row<'sessions'>) => ({
  tableId,
  sessionId: id,
  startsAt,
});

export const aboutPayment = ({
  id,
  tableId,
  sessionId,
  amountCents,
}: Row<'payments'>) => ({
  tableId,
  sessionId,
  paymentId: id,
  amountCents,
});

/** Writes a notice to each inbox with the change that caused it. The socket and e-mail follow. */
export const tell = async (
  work: Work,
  userIds: string[],
  kind: Kind,
  about: About = {},
) => {
  if (userIds.length === 0) {
    return;
  }
  const {now} = work;
  const written = await work.db
    .insertInto('notices')
    .values(
      userIds.map(userId => ({
        ...about,
        userId,
        kind,
        createdAt: now,
        mailAt: now,
      })),
    )
    .returning('id')
    .execute();
  work.afterCommit(async ({db, io, wake}) => {
    wake('mail');
    const ids = written.map(notice => notice.id);
    for (const row of await noticesToWord(db)
      .where('n.id', '=', anyOf(ids))
      .execute()) {
      const notice = wordNotice(row, row.language);
      io.to(userRoom(row.userId)).emit('notice.new', {
        ...notice,
        createdAt: notice.createdAt.toISOString(),
      });
    }
  });
};
