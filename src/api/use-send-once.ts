import {useRef} from 'react';
import {runtime} from '~/store/runtime';

/** Gives a write its id. Until it succeeds, the same content repeats the id, so the server acts once. */
export const useSendOnce = <Body extends {id?: string}, Reply>(
  send: (body: Body) => Promise<Reply>,
) => {
  const unanswered = useRef<{json: string; id: string}>(null);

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
