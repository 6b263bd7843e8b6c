import type {Point} from '@vairolar/core/rules/geo';
import {atom} from 'nanostores';
import {runtime} from '~/store/runtime';
import {savedAtom} from '~/store/saved-atom';

/** Where the phone last said it was. Null without permission or a fix. */
export const $position = atom<Point | null>(null);

export const $locationAsked = savedAtom('location-asked', false, {
  owner: 'phone',
});

// About 100 m. Pins are no finer, so the server has no need of the very doorstep.
const blur = (degrees: number) => Number(degrees.toFixed(3));

export const locate = async (options: {prompt: boolean}) => {
  const answer = await runtime().device.locate(options);
  const point =
    answer.status === 'found'
      ? {lat: blur(answer.point.lat), lng: blur(answer.point.lng)}
      : null;
  const last = $position.get();
  if (point?.lat !== last?.lat || point?.lng !== last?.lng) {
    $position.set(point);
  }
  return answer.status;
};
