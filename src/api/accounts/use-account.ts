import {useStore} from '@nanostores/react';
import {getMe} from '@vairolar/core/api/accounts/accounts';
import {useEffect} from 'react';
import {openSocket} from '~/api/socket';
import {call} from '~/api/call';
import {useLoader} from '~/api/use-loader';
import {$me, $signIn, $token} from '~/store/account';

/** Keeps `$me` fresh and the socket open, and says how far the user has come. */
export const useAccount = () => {
  const token = useStore($token);
  const hasProfile = Boolean(useStore($me)?.displayName);
  const {codeSentAt} = useStore($signIn);
  // Keyed by token, since this hook outlives an account.
  const {data: me} = useLoader(token, () => call(getMe, {}), {}).query;

  useEffect(() => {
    if (
      me &&
      $token.get() &&
      JSON.stringify(me) !== JSON.stringify($me.get())
    ) {
      $me.set(me);
    }
  }, [me]);

  useEffect(
    () => (token && hasProfile ? openSocket(token) : undefined),
    [token, hasProfile],
  );

  if (token) {
    return hasProfile ? 'ready' : 'onboarding';
  }
  return codeSentAt ? 'code' : 'email';
};
