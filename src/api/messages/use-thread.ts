import {
  listMessages,
  type Message,
  type MessagePage,
} from '@vairolar/core/api/messages/chat';
import {useCallback, useEffect, useRef, useState} from 'react';
import {addressOf, call} from '~/api/call';
import {useSocketEvent} from '~/api/socket';
import {useAction} from '~/api/use-action';
import {useLoader} from '~/api/use-loader';
import {
  EMPTY_THREAD,
  firstNumberOf,
  lastPageOf,
  withHidden,
  withMessage,
  withNewest,
  withOlder,
  type Newest,
} from '~/store/messages/chat-thread';
import {removeFromOutbox} from '~/store/messages/outbox';
import {readCached, writeCached} from '~/store/query-cache';

const KEPT_FOR_OFFLINE = 50;
/** Past this, the chat starts again from its newest page and the rest loads on scroll. */
const LONGEST_GAP = 500;
/** A burst arrives out of order, so most gaps close by themselves. */
const GAP_PATIENCE_MS = 700;

const pageAt = (
  tableId: string,
  query: {after?: string; since?: string} = {},
) => ({
  params: {id: tableId},
  query,
});

const reachBackTo = async (
  tableId: string,
  newest: MessagePage,
  upTo: number,
) => {
  let page = newest;
  while (page.next && firstNumberOf(page) > upTo + 1) {
    const gap = await call(
      listMessages,
      pageAt(tableId, {after: page.next, since: String(upTo)}),
    );
    page = {
      ...page,
      items: [...page.items, ...gap.items],
      next: gap.next ?? String(upTo + 1),
    };
  }
  return {...page, continues: true};
};

/** A table's messages, in order and live. Whatever was missed is fetched. */
export const useThread = (tableId: string) => {
  const key = addressOf(listMessages, pageAt(tableId));
  const [thread, setThread] = useState(EMPTY_THREAD);
  const blocksLastSeen = useRef<string>(null);

  const loadNewest = async () => {
    const page = await call(listMessages, pageAt(tableId));
    const sameBlocks = blocksLastSeen.current === page.blockedIds.join();
    return sameBlocks && page.lastNumber - thread.upTo <= LONGEST_GAP
      ? reachBackTo(tableId, page, thread.upTo)
      : page;
  };
  const {query} = useLoader<Newest>(key, loadNewest, {cache: 'secret'});
  const {data, refresh} = query;

  const [cached] = useState(data);
  const [merged, setMerged] = useState<Newest>();
  if (data !== merged) {
    setMerged(data);
    setThread(old => (data ? withNewest(old, data) : EMPTY_THREAD));
  }

  // What was cached may since have been removed, so the first reply replaces it.
  useEffect(() => {
    blocksLastSeen.current =
      data && data !== cached ? data.blockedIds.join() : null;
  }, [data, cached]);

  useEffect(() => {
    removeFromOutbox(thread.messages);
    const entry = readCached<Newest>('secret', key);
    if (
      entry &&
      thread.upTo >= entry.data.lastNumber &&
      thread.from < Infinity
    ) {
      const page = {...entry.data, ...lastPageOf(thread, KEPT_FOR_OFFLINE)};
      writeCached('secret', key, {...entry, data: page});
    }
  }, [key, thread]);

  const add = useCallback(
    (message: Message) => setThread(old => withMessage(old, message)),
    [],
  );
  useSocketEvent(
    'message.new',
    message => message.tableId === tableId && add(message),
  );
  useSocketEvent('message.hidden', hidden => {
    if (hidden.tableId === tableId) {
      setThread(old => withHidden(old, hidden.number));
    }
  });

  const gapAfter = thread.ahead.length > 0 ? thread.upTo : null;
  useEffect(() => {
    if (gapAfter !== null) {
      const timer = setTimeout(refresh, GAP_PATIENCE_MS);
      return () => clearTimeout(timer);
    }
  }, [gapAfter, refresh]);

  const older = useAction(async () => {
    const {from} = thread;
    if (from > 1 && !query.offline) {
      const page = await call(
        listMessages,
        pageAt(tableId, {after: String(from)}),
      );
      setThread(old => withOlder(old, from, page));
    }
  });

  return {query, thread, add, older};
};
