import NetInfo from '@react-native-community/netinfo';
import type {Endpoint} from '@vairolar/core/endpoint';
import {AppState} from 'react-native';
import {call} from '~/api/call';
import {$online, refreshQueries} from '~/store/connection';

const PROBE_EVERY_MS = 5000;

const health = {
  method: 'GET',
  path: '/health',
  summary: 'Whether the server answers',
  access: 'public',
} satisfies Endpoint;

/** The call itself records the outcome in `$online`. */
export const probeServer = () => call(health, {}).catch(() => {});

/** Keeps `$online` true to life, and refreshes screens on reconnect and on foreground. */
export const watchConnection = () => {
  // Its own probe would call a third party.
  NetInfo.configure({reachabilityShouldRun: () => false});
  let hadNetwork = true;
  const stopNetInfo = NetInfo.addEventListener(({isConnected}) => {
    const hasNetwork = isConnected !== false;
    if (hasNetwork !== hadNetwork) {
      hadNetwork = hasNetwork;
      $online.set(hasNetwork);
      if (hasNetwork) {
        refreshQueries();
      }
    }
  });

  // A reply that lands after the network has gone proves nothing, so ask again.
  const stopDoubting = $online.listen(online => {
    if (online && !hadNetwork) {
      probeServer();
    }
  });

  const appState = AppState.addEventListener('change', state => {
    if (state === 'active') {
      refreshQueries();
    }
  });

  const probe = setInterval(() => {
    if (!$online.get() && AppState.currentState !== 'background') {
      probeServer();
    }
  }, PROBE_EVERY_MS);

  return () => {
    stopNetInfo();
    stopDoubting();
    appState.remove();
    clearInterval(probe);
    $online.set(true);
  };
};
