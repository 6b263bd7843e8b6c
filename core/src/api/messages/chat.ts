import * as v from 'valibot';
import {endpoint} from '../../endpoint';
import {afterNumber, byId, instant, listOf, uuid} from '../../fields/common';
import {paragraphs} from '../../fields/text';
import {person} from '../accounts/accounts';

export const MAX_MESSAGE_LENGTH = 2000;

/** Unread messages and notices are counted no further. */
export const MAX_UNREAD = 100;

export const message = v.object({
  id: v.string(),
  tableId: v.string(),
  /** Counts a table's messages from 1, with no gaps. */
  number: v.number(),
  userId: v.string(),
  author: person,
  body: v.string(),
  createdAt: instant,
});
export type Message = v.InferOutput<typeof message>;

/** What `message.send` carries. */
export const newMessage = v.object({
  id: v.nullish(uuid),
  tableId: uuid,
  body: paragraphs(1, MAX_MESSAGE_LENGTH),
});
export type NewMessage = v.InferOutput<typeof newMessage>;

const messagePage = v.object({
  ...listOf(message).entries,
  /** The table's newest number. One that a page leaves out is hidden, not lost. */
  lastNumber: v.number(),
  /** Those at this table whose messages the reader has blocked. */
  blockedIds: v.array(v.string()),
  table: v.object({title: v.string(), gmId: v.string()}),
});
export type MessagePage = v.InferOutput<typeof messagePage>;

export const listMessages = endpoint({
  method: 'GET',
  path: '/tables/:id/messages',
  summary: "A table's chat, newest first; `since` stops above that number",
  params: byId,
  query: v.object({after: afterNumber, since: afterNumber}),
  reply: messagePage,
});

export const markMessagesRead = endpoint({
  method: 'POST',
  path: '/tables/:id/messages/read',
  summary: 'Mark a message and all before it as read',
  params: byId,
  body: v.object({
    upToNumber: v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
  }),
});

const chat = v.object({
  tableId: v.string(),
  lastNumber: v.number(),
  unread: v.number(),
});
export type Chat = v.InferOutput<typeof chat>;

export const listChats = endpoint({
  method: 'GET',
  path: '/chats',
  summary: "The viewer's chats, with how much of each is unread",
  reply: listOf(chat),
});
