import {t} from 'i18next';
import {useCallback, useRef, useState} from 'react';
import {LostReply, toApiError} from '~/api/api-error';
import {toast} from '~/utils/toast';
import {useLatest} from '~/utils/use-latest';

export const toastFailure = (thrown: unknown) => {
  const {kind, message} = toApiError(thrown);
  toast(message, {
    tone: kind === 'offline' ? 'warn' : 'bad',
    detail: thrown instanceof LostReply ? t('problems.lostReply') : undefined,
  });
};

/** `run` ignores presses while busy, toasts a failure, and answers whether it worked. */
export const useAction = <Args extends unknown[]>(
  action: (...args: Args) => unknown,
) => {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  const latest = useLatest(action);

  const run = useCallback(
    async (...args: Args) => {
      if (running.current) {
        return false;
      }
      running.current = true;
      setBusy(true);
      try {
        await latest.current(...args);
        return true;
      } catch (thrown) {
        toastFailure(thrown);
        return false;
      } finally {
        running.current = false;
        setBusy(false);
      }
    },
    [latest],
  );

  return {run, busy};
};
