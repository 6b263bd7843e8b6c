import type {Message} from '@vairolar/core/api/messages/chat';
import {map} from 'nanostores';
import {removeDraft} from '~/store/drafts';
import {savedAtom} from '~/store/saved-atom';

/** A message gets its number from the server. */
export type Unsent = Omit<Message, 'number'>;

export const $outbox = savedAtom<Unsent[]>('outbox', [], {vault: 'secret'});

/** Ids on their way. Anything else in the outbox has failed, as all of it has after a restart. */
export const $sending = map<Record<string, true | undefined>>({});

export const chatDraftName = (tableId: string) => `chat-${tableId}`;

const removeWhere = (isDone: (unsent: Unsent) => boolean) => {
  if ($outbox.get().some(isDone)) {
    $outbox.set($outbox.get().filter(unsent => !isDone(unsent)));
  }
};

export const addToOutbox = (unsent: Unsent) =>
  $outbox.set([...$outbox.get(), unsent]);

export const removeFromOutbox = (messages: {id: string}[]) =>
  removeWhere(unsent => messages.some(({id}) => id === unsent.id));

export const forgetUnsent = (tableId: string) => {
  removeWhere(unsent => unsent.tableId === tableId);
  removeDraft(chatDraftName(tableId));
};
