import {
  listChats,
  markMessagesRead,
  type Message,
} from '@vairolar/core/api/messages/chat';
import type {RefusalBody} from '@vairolar/core/api/refusal';
import {useEffect, useSyncExternalStore} from 'react';
import {ApiError} from '~/api/api-error';
import {call} from '~/api/call';
import {$socket, useSocketEvent} from '~/api/socket';
import {useQuery} from '~/api/use-query';
import {$me} from '~/store/account';
import {
  $sending,
  forgetUnsent,
  removeFromOutbox,
  type Unsent,
} from '~/store/messages/outbox';
import {forgetTable} from '~/store/query-cache';
import {
  $tallies,
  countedTableIds,
  tallyChats,
  tallyHeard,
  tallyRead,
  unreadIn,
} from '~/store/messages/unread-messages';
import {useDebounced} from '~/utils/use-debounced';

const ACKNOWLEDGE_WITHIN_MS = 10_000;

const onTallies = (listener: () => void) => $tallies.listen(listener);

/** Makes no call of its own: one request counts for every table, and the socket keeps it live. */
export const useUnreadMessages = (tableId: string) =>
  useSyncExternalStore(onTallies, () => unreadIn($tallies.get()[tableId]));

/** Keeps the unread counts, and forgets a chat when its seat ends, even while the app was closed. */
export const useWatchChats = () => {
  const {data} = useQuery(listChats, {});
  useEffect(() => {
    if (!data) {
      return;
    }
    const known = countedTableIds();
    tallyChats(data.items);
    for (const tableId of known.filter(id => !$tallies.get()[id])) {
      forgetTable(tableId);
      forgetUnsent(tableId);
    }
  }, [data]);

  useSocketEvent('seat.ended', ({tableId}) => forgetUnsent(tableId));
  useSocketEvent('message.new', message =>
    message.userId === $me.get()?.id
      ? removeFromOutbox([message])
      : tallyHeard(message.tableId, message.number),
  );
};

/** Marks a chat as read up to that number. Zero marks nothing. */
export const useReadMark = (tableId: string, number: number) => {
  useEffect(() => {
    if (number > 0) {
      tallyRead(tableId, number);
    }
  }, [tableId, number]);

  const upToNumber = useDebounced(number);
  useEffect(() => {
    if (upToNumber > 0) {
      const request = {params: {id: tableId}, body: {upToNumber}};
      // The next mark makes up for one that is lost.
      call(markMessagesRead, request, {quiet: true}).catch(() => {});
    }
  }, [tableId, upToNumber]);
};

/** Sending one again is safe, since the server knows it by its id. */
export const sendMessage = async ({id, tableId, body}: Unsent) => {
  const socket = $socket.get();
  $sending.setKey(id, true);
  const answer: Message | RefusalBody | undefined = await socket
    ?.timeout(ACKNOWLEDGE_WITHIN_MS)
    .emitWithAck('message.send', {id, tableId, body})
    .catch(() => {
      // After a change of network, a dead connection looks alive until its heartbeat fails.
      if (socket.connected) {
        socket.io.engine.close();
      }
    });
  $sending.setKey(id, undefined);
  if (!answer || 'code' in answer) {
    throw new ApiError(answer ?? 'offline');
  }
  return answer;
};
