import {atom} from 'nanostores';

/** False when the phone has no network, or the last call did not reach the server. */
export const $online = atom(true);

/** Rises whenever what is on screen may be out of date. */
export const $revision = atom(0);

export const refreshQueries = () => $revision.set($revision.get() + 1);
