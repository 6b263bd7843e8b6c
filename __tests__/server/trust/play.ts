import {HOUR} from '../../support/server/world';

/** Goes to the end of a session, which these people then confirm. */
export const play = async (world, session, ...confirmers) => {
  await world.goTo(session.startsAt, 3 * HOUR);
  for (const user of confirmers) {
    await user.post(`/sessions/${session.id}/confirm`);
  }
};

export const markAbsent = (gm, session, player) =>
  gm.put(`/sessions/${session.id}/attendance/${player.id}`, {status: 'absent'});

export const block = (blocker, blocked) =>
  blocker.put(`/me/blocks/${blocked.id}`);

export const itemsAt = async (user, path) => (await user.get(path)).items;
