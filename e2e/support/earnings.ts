import type {DevServer} from './dev-server';
import {pay, seat} from './tables';
import type {User} from './users';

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
