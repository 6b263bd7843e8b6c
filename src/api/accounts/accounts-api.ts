import * as accounts from '@vairolar/core/api/accounts/accounts';
import * as ownData from '@vairolar/core/api/accounts/own-data';
import {toApiError} from '~/api/api-error';
import {call} from '~/api/call';
import {useQuery} from '~/api/use-query';
import {$me, $signIn, $token, forgetAccount} from '~/store/account';
import {serverNow} from '~/store/clock';
import {refreshQueries} from '~/store/connection';
import {runtime} from '~/store/runtime';
import type {PickedImage} from '~/types/device';

export const sendCode = async (
  email: string,
  onFailure?: (error: unknown) => void,
) => {
  await call(accounts.requestCode, {body: {email}}).catch(onFailure);
  $signIn.set({email, codeSentAt: serverNow()});
};

export const signIn = async (body: {email: string; code: string}) => {
  const {token, user} = await call(accounts.verifyCode, {body});
  forgetAccount();
  $me.set(user);
  $token.set(token);
};

// The server hangs up the socket first, which can sign this phone out before the reply comes.
const wasOvertaken = (error: unknown) =>
  !$token.get() && toApiError(error).kind === 'failed';

/** Leaving this phone works offline too. Leaving every phone needs the server. */
export const signOut = async ({everywhere = false} = {}) => {
  const token = $token.get();
  try {
    await call(accounts.signOut, {body: {everywhere}}, {quiet: true});
  } catch (error) {
    if (everywhere && !wasOvertaken(error)) {
      throw error;
    }
  }
  // Someone else may be signing in by the time a lost call gives up.
  if ($token.get() === token) {
    forgetAccount();
  }
};

export const saveProfile = async (body: accounts.ProfileForm) =>
  $me.set(await call(accounts.saveProfile, {body}));

export const savePreferences = async (
  body: Partial<Pick<accounts.Me, 'language' | 'mutedTopics'>>,
) => $me.set(await call(accounts.savePreferences, {body}));

export const saveAvatar = async (image: PickedImage) => {
  const upload = new FormData();
  upload.append('avatar', image.upload as Blob);
  $me.set(await call(accounts.saveAvatar, {}, {upload}));
};

export const removeAvatar = async () =>
  $me.set(await call(accounts.removeAvatar, {}));

export const shareOwnData = async () => {
  const data = await call(ownData.exportOwnData, {});
  await runtime().device.shareDocument({
    name: `vai-rolar-${data.exportedAt.slice(0, 10)}.json`,
    type: 'application/json',
    text: JSON.stringify(data, null, 2),
  });
};

export const useDeletionPreview = () => useQuery(ownData.previewDeletion, {});

export const deleteAccount = async () => {
  try {
    await call(ownData.deleteAccount, {}, {quiet: true});
  } catch (error) {
    if (!wasOvertaken(error)) {
      refreshQueries();
      throw error;
    }
  }
  forgetAccount();
};
