import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect} from 'react';
import {$revision} from '~/store/connection';

/** A covered screen waits, and catches up when it is back in front. */
export const useRefreshTriggers = (refresh: () => void, enabled: boolean) => {
  // Sheets are drawn outside any screen, and count as in front.
  const screen = useContext(NavigationContext);

  useEffect(() => {
    if (!enabled) {
      return;
    }
    const stopFocus = screen?.addListener('focus', () => refresh());
    const stopRevisions = $revision.listen(() => {
      if (screen?.isFocused() ?? true) {
        refresh();
      }
    });
    return () => {
      stopFocus?.();
      stopRevisions();
    };
  }, [screen, refresh, enabled]);
};
