import {useIsFocused} from '@react-navigation/native';
import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

const onAppState = (listener: () => void) => {
  const changes = AppState.addEventListener('change', listener);
  return () => changes.remove();
};

const isAppShowing = () => AppState.currentState !== 'background';

/** Whether the user can see this screen: it is in front, and so is the app. */
export const useIsInSight = () => {
  const isFocused = useIsFocused();
  return useSyncExternalStore(onAppState, isAppShowing) && isFocused;
};
