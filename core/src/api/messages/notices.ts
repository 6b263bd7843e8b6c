import * as v from 'valibot';
import {endpoint} from '../../endpoint';
import {afterNumber, instant, listOf, uuid} from '../../fields/common';
import {NOTICE_TOPICS} from '../accounts/accounts';

const noticeScreen = v.picklist([
  'table',
  'manage_table',
  'manage_session',
  'checkout',
  'my_tables',
  'payments',
  'payouts',
  'dispute',
  'questions',
  'inbox',
]);
export type NoticeScreen = v.InferOutput<typeof noticeScreen>;

const notice = v.object({
  id: v.string(),
  kind: v.string(),
  /** Null for notices that cannot be muted. */
  topic: v.nullable(v.picklist(NOTICE_TOPICS)),
  title: v.string(),
  body: v.string(),
  /** What a tap opens, with the ids below. */
  screen: noticeScreen,
  tableId: v.nullable(v.string()),
  sessionId: v.nullable(v.string()),
  paymentId: v.nullable(v.string()),
  read: v.boolean(),
  createdAt: instant,
});
export type Notice = v.InferOutput<typeof notice>;

export const listNotices = endpoint({
  method: 'GET',
  path: '/notices',
  summary: 'The inbox, newest first',
  query: v.object({after: afterNumber}),
  reply: v.object({...listOf(notice).entries, unread: v.number()}),
});

export const markNoticesRead = endpoint({
  method: 'POST',
  path: '/notices/read',
  summary: 'Mark a notice and all before it as read',
  body: v.object({upToId: uuid}),
});

const reminder = v.object({
  sessionId: v.string(),
  /** The kind of the notice that will be sent at that time. */
  kind: v.string(),
  at: instant,
});
export type Reminder = v.InferOutput<typeof reminder>;

export const listReminders = endpoint({
  method: 'GET',
  path: '/me/reminders',
  summary:
    "The viewer's next reminders, soonest first, for a phone to schedule",
  reply: listOf(reminder),
});
