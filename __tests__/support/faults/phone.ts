import {randomUUID} from 'node:crypto';
import {io} from 'socket.io-client';
import {codeIn} from '../../../dev/server/mail-catcher';
import {clientOf} from '../server/client';
import {profileForm, tableForm} from '../server/forms';
import {until} from './until';

const TIME_OUT_MS = 15_000;
const RETRY_MS = 750;

/** Stands in for Fastify's `inject`, over real HTTP. */
export const overHttp = baseUrl => ({
  inject: async ({method, url, payload, headers}) => {
    const reply = await fetch(new URL(url, baseUrl()), {
      method,
      headers: {...headers, 'content-type': 'application/json'},
      body: JSON.stringify(payload),
      signal: AbortSignal.timeout(TIME_OUT_MS),
    });
    return {statusCode: reply.status, body: await reply.text()};
  },
});

/** Repeats the very same request until the server takes or refuses it. */
export const insisting = (server, tally) => ({
  inject: request =>
    until(
      `${request.method} ${request.url} is answered`,
      async () => {
        tally.tries++;
        const reply = await server.inject(request);
        return reply.statusCode < 500 && ++tally.answers && reply;
      },
      RETRY_MS,
    ),
});

export const signUp = async (server, letters) => {
  const guest = clientOf(server);
  // A code works once, so a lost reply means starting again.
  const {token, user} = await until('a user signs in', async () => {
    const email = `${randomUUID()}@example.com`;
    await guest.post('/auth/code', {email});
    const code = codeIn(letters.find(letter => letter.to === email));
    return guest.post('/auth/verify', {email, code});
  });
  const client = clientOf(server, token);
  await client.put('/me', profileForm());
  return {...client, id: user.id};
};

/** Two weekly sessions, starting in ten days by the machine's clock. */
export const tableSoon = (changes = {}) => {
  const firstDate = new Date(Date.now() + 10 * 86_400_000)
    .toISOString()
    .slice(0, 10);
  const schedule = {firstDate, repeat: 'weekly', count: 2};
  return tableForm({id: randomUUID(), schedule, ...changes});
};

/** A GM and a player who has a seat at their free table. */
export const seatAtFreeTable = async (server, letters) => {
  const [gm, player] = await Promise.all([
    signUp(server, letters),
    signUp(server, letters),
  ]);
  const table = await gm.post('/tables', tableSoon());
  const {id} = await player.post('/memberships', {tableId: table.id});
  return {gm, player, table, seat: await gm.post(`/memberships/${id}/accept`)};
};

/** Like the app's socket, it reconnects by itself unless the server turns it away. */
export const openSocket = (url, {token}) => {
  const socket = io(url, {
    auth: {token},
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelay: 200,
    reconnectionDelayMax: 1000,
  });
  const heard = [];
  socket.on('message.new', ({id}) => heard.push(id));
  const send = message =>
    socket.timeout(TIME_OUT_MS).emitWithAck('message.send', message);
  return {socket, heard, send};
};
