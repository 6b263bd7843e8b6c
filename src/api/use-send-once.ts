import {useEffect, useRef} from 'react';
import {runtime} from '~/store/runtime';

type Write<Reply> = {json: string; id: string; outcome?: Reply};

type Options<Reply> = {
  /** What the server is known to have. A write that shows here is done, though its reply was lost. */
  stored?: Reply[];
  /** Runs once for each write. */
  onDone?: (outcome: Reply) => void;
};

/** Gives a write its id. Until it is done, the same content repeats the id, so the server acts once. */
export const useSendOnce = <
  Body extends {id?: string},
  Reply extends {id: string},
>(
  send: (body: Body) => Promise<Reply>,
  {stored, onDone}: Options<Reply> = {},
) => {
  const latest = useRef<Write<Reply>>(null);

  const settle = (write: Write<Reply> | null, outcome?: Reply) => {
    if (write && outcome && !write.outcome) {
      write.outcome = outcome;
      onDone?.(outcome);
    }
  };
  useEffect(() =>
    settle(
      latest.current,
      stored?.find(({id}) => id === latest.current?.id),
    ),
  );

  return async (content: Omit<Body, 'id'>) => {
    const json = JSON.stringify(content);
    if (latest.current?.json !== json || latest.current.outcome) {
      latest.current = {json, id: runtime().device.randomId()};
    }
    const write = latest.current;
    const outcome = await send({...content, id: write.id} as Body).catch(
      error => write.outcome ?? Promise.reject(error),
    );
    settle(write, outcome);
    return outcome;
  };
};
