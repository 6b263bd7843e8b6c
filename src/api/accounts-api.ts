import * as accounts from '@vairolar/core/api/accounts';
import {call} from '~/api/call';
import {$me, $signIn, $token, forgetAccount} from '~/store/account';
import {serverNow} from '~/store/clock';

export const sendCode = async (email: string) => {
  await call(accounts.requestCode, {body: {email}});
  $signIn.set({email, codeSentAt: serverNow()});
};

export const signIn = async (body: {email: string; code: string}) => {
  const {token, user} = await call(accounts.verifyCode, {body});
  forgetAccount();
  $me.set(user);
  $token.set(token);
};

/** Leaving this phone works offline too. Leaving every phone needs the server. */
export const signOut = async ({everywhere = false} = {}) => {
  try {
    await call(accounts.signOut, {body: {everywhere}}, {quiet: true});
  } catch (error) {
    if (everywhere) {
      throw error;
    }
  }
  forgetAccount();
};

export const saveProfile = async (body: accounts.ProfileForm) =>
  $me.set(await call(accounts.saveProfile, {body}));
