import {useEffect, useRef} from 'react';
import {runtime} from '~/store/runtime';

/** What the server is known to have, and what to do on finding there a write whose reply was lost. */
type Lookout<Reply> = {among?: Reply[]; onFound?: (reply: Reply) => void};

/** Gives a write its id. Until it succeeds, the same content repeats the id, so the server acts once. */
export const useSendOnce = <
  Body extends {id?: string},
  Reply extends {id: string},
>(
  send: (body: Body) => Promise<Reply>,
  {among, onFound}: Lookout<Reply> = {},
) => {
  const unanswered = useRef<{json: string; id: string}>(null);

  useEffect(() => {
    const found = among?.find(({id}) => id === unanswered.current?.id);
    if (found) {
      unanswered.current = null;
      onFound?.(found);
    }
  });

  return async (content: Omit<Body, 'id'>) => {
    const json = JSON.stringify(content);
    if (unanswered.current?.json !== json) {
      unanswered.current = {json, id: runtime().device.randomId()};
    }
    const reply = await send({...content, id: unanswered.current.id} as Body);
    unanswered.current = null;
    return reply;
  };
};
