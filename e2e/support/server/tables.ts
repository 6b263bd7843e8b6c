import {expect} from '@playwright/test';
import type {DevServer} from './dev-server';
import {SAO_PAULO, type User} from './users';

const DAY_MS = 24 * 60 * 60_000;

/** The date in São Paulo, as `2027-01-15`, so many days after the server's today. */
export const dateIn = async (server: DevServer, days: number) =>
  new Date((await server.now()).getTime() + days * DAY_MS).toLocaleDateString(
    'sv',
    {
      timeZone: 'America/Sao_Paulo',
    },
  );

/** Free, online and weekly from three days ahead, unless `changes` say otherwise. */
export const createTable = async (
  server: DevServer,
  gm: User,
  {schedule, place, ...changes}: Record<string, any>,
) =>
  gm.api.post('/tables', {
    title: 'A Maldição do Farol',
    description:
      'O farol apagou há três noites, e quem subiu para ver não voltou.',
    styles: ['roleplay', 'combat'],
    seats: 4,
    priceCents: 0,
    ...(place || changes.format === 'in_person'
      ? {
          format: 'in_person',
          place: {
            address: 'Rua das Tavernas, 20',
            district: 'Centro',
            ...SAO_PAULO,
            ...place,
          },
        }
      : {format: 'online', linkNote: 'https://example.com/mesa'}),
    schedule: {
      firstDate: await dateIn(server, 3),
      time: '19:00',
      durationMin: 180,
      repeat: 'weekly',
      count: schedule?.repeat === 'none' ? 1 : 4,
      ...schedule,
    },
    ...changes,
  });

/** The player asks for a seat and the GM accepts. Answers the membership. */
export const seat = async (gm: User, player: User, table: {id: string}) => {
  const {id} = await player.api.post('/memberships', {tableId: table.id});
  return gm.api.post(`/memberships/${id}/accept`);
};

/** Pays by PIX and waits for the provider's answer. Answers the payment. */
export const pay = async (player: User, session: {id: string}) => {
  const {id} = await player.api.post('/payments', {
    sessionId: session.id,
    method: 'pix',
  });
  await player.api.post('/dev/provider/hurry', {paymentId: id});
  const read = () => player.api.get(`/payments/${id}`);
  await expect
    .poll(async () => (await read()).status, {intervals: [50]})
    .not.toBe('pending');
  return read();
};

/** The player pays for the table's first session and confirms it, which releases the money. */
export const earn = async (
  server: DevServer,
  gm: User,
  player: User,
  table,
) => {
  const [session] = table.sessions;
  await seat(gm, player, table);
  await pay(player, session);
  await server.advanceTo(session.startsAt, {hours: 4});
  await player.api.post(`/sessions/${session.id}/confirm`);
};
