import {useStore} from '@nanostores/react';
import {useEffect, useMemo, useState} from 'react';
import {savedAtom} from '~/store/saved-atom';

// The header is in whole seconds and took a while to arrive.
const TOLERANCE_MS = 3000;

const $serverAheadMs = savedAtom('server-ahead-ms', 0, {owner: 'phone'});

/** The server's time in milliseconds, however wrong the phone's clock is. */
export const serverNow = () => Date.now() + $serverAheadMs.get();

export const followServerClock = (dateHeader: string) => {
  const serverTime = Date.parse(dateHeader);
  if (Math.abs(serverTime - serverNow()) > TOLERANCE_MS) {
    $serverAheadMs.set(serverTime - Date.now());
  }
};

export const useNow = (everyMs = 30_000) => {
  const aheadMs = useStore($serverAheadMs);
  const [phoneTime, setPhoneTime] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setPhoneTime(Date.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);

  return useMemo(() => new Date(phoneTime + aheadMs), [phoneTime, aheadMs]);
};
