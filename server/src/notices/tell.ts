import {sql, type Insertable} from 'kysely';
import type {Context} from '../context';
import {anyOf} from '../db/any-of';
import type {Row} from '../db/connection';
import type {Notices} from '../db/schema';
import type {Work} from '../db/transaction';
import {kindNamed, type Kind} from './kinds/kinds';
import {tokenRoom} from './rooms';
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

/** Speaks to each live token, so that a socket that outlived its sign-out hears nothing. */
const announce = async ({db, io}: Context, noticeIds: string[]) => {
  const rows = await noticesToWord(db)
    .select(
      sql<
        Buffer[]
      >`array(select hash from tokens where user_id = n.user_id)`.as(
        'tokenHashes',
      ),
    )
    .where('n.id', '=', anyOf(noticeIds))
    .execute();
  // To Socket.IO an empty list of rooms means everyone.
  for (const row of rows.filter(({tokenHashes}) => tokenHashes.length > 0)) {
    io.to(row.tokenHashes.map(tokenRoom)).emit('notice.new', {
      ...wordNotice(row, row.language),
      createdAt: row.createdAt.toISOString(),
    });
  }
};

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
        ...(kindNamed(kind).isBulk ? {bulkMailAt: now} : {mailAt: now}),
      })),
    )
    .returning('id')
    .execute();
  work.afterCommit(async ctx => {
    ctx.wake('mail');
    const ids = written.map(notice => notice.id);
    await announce(ctx, ids);
  });
};
