import {useStore} from '@nanostores/react';
import type {ServerEvents} from '@vairolar/core/api/events';
import {atom} from 'nanostores';
import {useEffect} from 'react';
import {io, type Socket} from 'socket.io-client';
import {probeServer} from '~/api/watch-connection';
import {$online, $revision, refreshQueries} from '~/store/connection';
import {$language} from '~/store/language';
import {forgetTable} from '~/store/query-cache';
import {runtime} from '~/store/runtime';
import {useLatest} from '~/utils/use-latest';

type Payload<Name extends keyof ServerEvents> = Parameters<
  ServerEvents[Name]
>[0];

/** Notices closer together than this, such as a refund for each of ten sessions, count as one event. */
export const NOTICE_BURST_MS = 200;

/** The app's one connection, or null while nobody is signed in. */
export const $socket = atom<Socket | null>(null);

export const openSocket = (token: string) => {
  const socket = io(runtime().apiUrl, {
    auth: send => send({token, language: $language.get()}),
    transports: ['websocket'],
    forceNew: true,
  });
  socket.on('connect', () => {
    $online.set(true);
    // Even the first connection may come after something has happened.
    refreshQueries();
  });
  let burst: ReturnType<typeof setTimeout> | undefined;
  socket.on('notice.new', () => {
    clearTimeout(burst);
    burst = setTimeout(refreshQueries, NOTICE_BURST_MS);
  });
  socket.on('seat.ended', ({tableId}: Payload<'seat.ended'>) =>
    forgetTable(tableId),
  );
  socket.on('disconnect', reason => {
    // If the server hung up because the token ended, the next call finds out.
    if (reason === 'io server disconnect') {
      refreshQueries();
    } else if (socket.active) {
      // A phone can report a network that carries nothing.
      probeServer();
    }
  });
  // Socket.IO does not try again by itself once the server has turned it away.
  const stopRetrying = $revision.listen(() => {
    if (!socket.active) {
      socket.connect();
    }
  });
  $socket.set(socket);

  return () => {
    clearTimeout(burst);
    stopRetrying();
    socket.disconnect();
    $socket.set(null);
  };
};

export const useSocketEvent = <Name extends keyof ServerEvents>(
  name: Name,
  handler: (payload: Payload<Name>) => void,
) => {
  const socket = useStore($socket);
  const latest = useLatest(handler);

  useEffect(() => {
    const listener = (payload: Payload<Name>) => latest.current(payload);
    socket?.on<string>(name, listener);
    return () => {
      socket?.off<string>(name, listener);
    };
  }, [socket, name, latest]);
};
