import Geolocation from '@react-native-community/geolocation';
import {PermissionsAndroid, Platform} from 'react-native';
import type {Device, KeyValueStorage, LocationAnswer} from '~/types/device';

const FIX_TIMEOUT_MS = 6_000;
const FIRST_PROMPT_TIMEOUT_MS = 60_000;
const GRACE_MS = 1_000;
const MAX_AGE_MS = 120_000;
const ASKED_KEY = 'device.locationAsked';

type Attempt = {precise: boolean; prompt?: boolean; timeout?: number};

const readPosition = ({
  precise,
  prompt = false,
  timeout = FIX_TIMEOUT_MS,
}: Attempt) =>
  new Promise<LocationAnswer>(resolve => {
    // On Android, a permission withdrawn mid-call reaches neither callback.
    const watchdog = setTimeout(
      () => resolve({status: 'no_fix'}),
      timeout + GRACE_MS,
    );
    const settle = (answer: LocationAnswer) => {
      clearTimeout(watchdog);
      resolve(answer);
    };

    Geolocation.setRNConfiguration({
      skipPermissionRequests: !prompt,
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
      locationProvider: 'android',
    });
    Geolocation.getCurrentPosition(
      ({coords}) =>
        settle({
          status: 'found',
          point: {lat: coords.latitude, lng: coords.longitude},
        }),
      error =>
        settle({
          status: error.code === error.PERMISSION_DENIED ? 'denied' : 'no_fix',
        }),
      {enableHighAccuracy: precise, timeout, maximumAge: MAX_AGE_MS},
    );
  });

const locateOnAndroid = async (prompt: boolean): Promise<LocationAnswer> => {
  const fine = 'android.permission.ACCESS_FINE_LOCATION';
  const coarse = 'android.permission.ACCESS_COARSE_LOCATION';

  // Someone who chose "approximate" is not asked again.
  if (prompt && !(await PermissionsAndroid.check(coarse))) {
    await PermissionsAndroid.requestMultiple([fine, coarse]);
  }
  if (!(await PermissionsAndroid.check(coarse))) {
    return {status: 'denied'};
  }
  if (await PermissionsAndroid.check(fine)) {
    const answer = await readPosition({precise: true});
    if (answer.status !== 'no_fix') {
      return answer;
    }
  }
  // A precise reading uses GPS alone, which is often silent indoors.
  return readPosition({precise: false});
};

/**
 * The library cannot say that iOS has never asked: it just times out. Its timer
 * also runs while the question is on screen. So we remember having asked.
 */
const locateOnIos = async (
  prompt: boolean,
  storage: KeyValueStorage,
): Promise<LocationAnswer> => {
  if (storage.get(ASKED_KEY)) {
    return readPosition({precise: true, prompt});
  }
  if (!prompt) {
    return {status: 'denied'};
  }
  storage.set(ASKED_KEY, 'true');
  return readPosition({
    precise: true,
    prompt,
    timeout: FIRST_PROMPT_TIMEOUT_MS,
  });
};

export const createLocate =
  (storage: KeyValueStorage): Device['locate'] =>
  ({prompt}) => {
    const answer =
      Platform.OS === 'android'
        ? locateOnAndroid(prompt)
        : locateOnIos(prompt, storage);
    return answer.catch(() => ({status: 'no_fix'}));
  };
