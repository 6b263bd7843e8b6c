import {MAX_UNREAD} from '@vairolar/core/api/messages/chat';
import type {Language} from '@vairolar/core/language';
import type {Context} from '../../context';
import {noticesToWord, wordNotice} from '../../notices/wording';
import {PAGE_SIZE, pageOf} from '../page';

export const readInbox = async (
  {db}: Context,
  userId: string,
  language: Language,
  after?: number,
) => {
  const rows = await noticesToWord(db)
    .where('n.userId', '=', userId)
    .where('n.number', '<', after ?? Number.MAX_SAFE_INTEGER)
    .orderBy('n.number', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const someUnread = db
    .selectFrom('notices')
    .select('userId')
    .where('userId', '=', userId)
    .where(eb => eb.not(eb.ref('read')))
    .limit(MAX_UNREAD);
  const {unread} = await db
    .selectFrom(someUnread.as('someUnread'))
    .select(eb => eb.fn.countAll<number>().as('unread'))
    .executeTakeFirstOrThrow();
  const {items, next} = pageOf(rows, row => row.number);
  return {items: items.map(row => wordNotice(row, language)), next, unread};
};
