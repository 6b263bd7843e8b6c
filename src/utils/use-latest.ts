import {useLayoutEffect, useRef} from 'react';

/** Lets a long-lived listener see the last render's value. */
export const useLatest = <T>(value: T) => {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
};
