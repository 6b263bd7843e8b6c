import {useStore} from '@nanostores/react';
import {$me} from '~/store/account';
import {formatInstant} from '~/utils/dates';

/** Writes instants in the signed-in user's own zone. */
export const useLocalTime = () => {
  const utcOffsetMin = useStore($me)?.utcOffsetMin ?? 0;
  return (instant: string, shape?: Parameters<typeof formatInstant>[2]) =>
    formatInstant(instant, utcOffsetMin, shape);
};
