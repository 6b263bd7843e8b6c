import type {Device} from '~/types/device';

export const locate: Device['locate'] = async ({prompt}) => {
  const {state} = await navigator.permissions.query({name: 'geolocation'});
  if (state !== 'granted' && !prompt) {
    return {status: 'denied'};
  }
  return new Promise(resolve =>
    navigator.geolocation.getCurrentPosition(
      ({coords}) =>
        resolve({
          status: 'found',
          point: {lat: coords.latitude, lng: coords.longitude},
        }),
      error =>
        resolve({
          status: error.code === error.PERMISSION_DENIED ? 'denied' : 'no_fix',
        }),
      {timeout: 10_000},
    ),
  );
};
