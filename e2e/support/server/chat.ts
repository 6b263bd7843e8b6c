import {io} from 'socket.io-client';
import type {DevServer} from './dev-server';
import type {User} from './users';

/** Sends messages as a user who has no page open. */
export const say = async (
  server: DevServer,
  table: {id: string},
  {token}: User,
  ...bodies: string[]
) => {
  const socket = io(server.url, {
    auth: {token},
    transports: ['websocket'],
    forceNew: true,
  });
  try {
    for (const body of bodies) {
      const answer = await socket.emitWithAck('message.send', {
        tableId: table.id,
        body,
      });
      if (answer.code) {
        throw new Error(answer.message);
      }
    }
  } finally {
    socket.disconnect();
  }
};
