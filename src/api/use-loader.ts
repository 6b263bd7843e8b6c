import {useStore} from '@nanostores/react';
import {useCallback, useEffect, useRef, useState} from 'react';
import {toApiError, type ApiError} from '~/api/api-error';
import {useRefreshTriggers} from '~/api/use-refresh-triggers';
import {serverNow} from '~/store/clock';
import {$online} from '~/store/connection';
import {
  $forgotten,
  readCached,
  removeCached,
  writeCached,
} from '~/store/query-cache';
import type {Vault} from '~/store/vault';
import type {Query} from '~/types/query';
import {useLatest} from '~/utils/use-latest';

export type QueryOptions = {
  /** Keeps the reply for offline reading. Use `secret` if it may hold an address. */
  cache?: Vault;
  /** False loads once for each request, and again only after a failure or on `refresh`. */
  live?: boolean;
  /** Shows the last request's data while a changed one loads, as a search does. */
  keepPrevious?: boolean;
};

type State<T> = {
  key: string | null;
  data?: T;
  savedAt?: number;
  error?: ApiError;
};

const RETRY_MS = 3000;

const isGone = ({status}: ApiError) => status === 403 || status === 404;

/** The loading logic under `useQuery` and `usePagedQuery`. A null key loads nothing. */
export const useLoader = <T>(
  key: string | null,
  load: (() => Promise<T>) | null,
  {cache, live = true, keepPrevious}: QueryOptions,
) => {
  const firstState = (previous?: State<T>): State<T> => ({
    key,
    data: keepPrevious && key ? previous?.data : undefined,
    ...(cache && key ? readCached<T>(cache, key) : undefined),
  });
  const [held, setState] = useState<State<T>>(firstState);
  const state = held.key === key ? held : firstState(held);
  if (state !== held) {
    setState(state);
  }

  const online = useStore($online);
  const latest = useLatest({load, state});
  const newestTry = useRef<symbol>(null);

  const refresh = useCallback(async () => {
    const {
      load: loadNow,
      state: {key: keyNow},
    } = latest.current;
    if (!loadNow || !keyNow) {
      return;
    }
    const thisTry = (newestTry.current = Symbol());
    try {
      const entry = {data: await loadNow(), savedAt: serverNow()};
      if (thisTry === newestTry.current) {
        setState({key: keyNow, ...entry});
        if (cache) {
          writeCached(cache, keyNow, entry);
        }
      }
    } catch (thrown) {
      const error = toApiError(thrown);
      if (thisTry === newestTry.current) {
        setState(old =>
          isGone(error) ? {key: keyNow, error} : {...old, error},
        );
        if (cache && isGone(error)) {
          removeCached(cache, keyNow);
        }
      }
    }
  }, [cache, latest]);

  useEffect(() => {
    refresh();
    const stopOnline = $online.listen(isOnline => {
      if (isOnline && latest.current.state.error?.kind === 'offline') {
        refresh();
      }
    });
    const stopForgetting = $forgotten.listen(({matches}) => {
      const {data} = latest.current.state;
      if (cache === 'secret' && key) {
        if (matches({vault: cache, key, data})) {
          setState({key});
        }
        // Also overtakes a reply on its way, which may still hold the secret.
        refresh();
      }
    });
    return () => {
      newestTry.current = null;
      stopOnline();
      stopForgetting();
    };
  }, [key, cache, latest, refresh]);

  // One call can be lost while others get through, and then no reconnection comes to retry it.
  const wasLost = online && state.error?.kind === 'offline' && state.error;
  useEffect(() => {
    if (wasLost) {
      const retry = setTimeout(refresh, RETRY_MS);
      return () => clearTimeout(retry);
    }
  }, [wasLost, refresh]);

  useRefreshTriggers(refresh, live);

  const {data, error, savedAt} = state;
  const query: Query<T> = {
    data,
    error,
    savedAt,
    loading: key !== null && data === undefined && !error,
    offline: !online || error?.kind === 'offline',
    refresh,
  };
  const show = (changed: T) => setState(old => ({...old, data: changed}));
  return {query, show};
};
