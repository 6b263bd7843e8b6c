import type {Me} from '@vairolar/core/api/accounts/accounts';
import {loadSavedAtoms, savedAtom} from '~/store/saved-atom';
import {removeAccountData} from '~/store/vault';

export const ROLES = ['player', 'gm'] as const;
export type Role = (typeof ROLES)[number];

export const $token = savedAtom<string | null>('token', null, {
  vault: 'secret',
});

export const $me = savedAtom<Me | null>('me', null, {vault: 'secret'});

export const $role = savedAtom<Role>('role', 'player');

export const $unreadNotices = savedAtom('unread-notices', 0);

/** Saved, because phones kill the app while its user reads the code in their mail. */
export const $signIn = savedAtom<{email: string; codeSentAt: number | null}>(
  'sign-in',
  {email: '', codeSentAt: null},
  {vault: 'secret'},
);

/** Wipes everything that the account left on this phone. */
export const forgetAccount = () => {
  removeAccountData();
  loadSavedAtoms();
};
