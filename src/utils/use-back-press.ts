import {useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';
import {useLatest} from '~/utils/use-latest';

/** Takes over Android's back button while `active`. */
export const useBackPress = (onBack: () => void, active = true) => {
  const latest = useLatest(onBack);
  useEffect(() => {
    if (!active || Platform.OS !== 'android') {
      return;
    }
    const presses = BackHandler.addEventListener('hardwareBackPress', () => {
      latest.current();
      return true;
    });
    return () => presses.remove();
  }, [active, latest]);
};
