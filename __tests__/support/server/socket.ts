import {setTimeout as pause} from 'node:timers/promises';
import {io} from 'socket.io-client';

const opened = [];
afterEach(() => opened.splice(0).forEach(socket => socket.disconnect()));

/** Makes a world listen on a free port, once, and answers its address. */
export const urlOf = async ({app}) =>
  app.server.listening
    ? app.listeningOrigin
    : app.listen({host: '127.0.0.1', port: 0});

/** Connects as a user and records all that the server emits. Rejects if turned away. */
export const connect = async (url, {token}, language = 'en') => {
  const socket = io(url, {
    auth: {token, language},
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  opened.push(socket);
  const events = [];
  socket.onAny((name, payload) => events.push({name, payload}));
  await new Promise((resolve, reject) =>
    socket.on('connect', resolve).on('connect_error', reject),
  );

  const heard = name =>
    events.filter(event => event.name === name).map(event => event.payload);

  return {
    socket,
    heard,
    /** Waits until that many have come, and answers all of them. */
    hears: async (name, count = 1) => {
      while (heard(name).length < count) {
        if (!socket.connected) {
          throw new Error(`Disconnected while waiting for ${name}`);
        }
        await pause(5);
      }
      return heard(name);
    },
    /** Answers the acknowledgement: the message or a refusal. */
    say: (table, body, id?) =>
      socket.emitWithAck('message.send', {tableId: table.id, body, id}),
  };
};
