import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';
import {useLatest} from '~/utils/use-latest';

// Only iOS can queue it. Otherwise it would cut off a toast, or the banner above.
const say = (message: string) =>
  Platform.OS === 'ios'
    ? AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      })
    : AccessibilityInfo.announceForAccessibility(message);

/**
 * Has a screen reader say each headline once, when its screen is in front. A live
 * region would not do: iOS has none, and Android's speaks whenever the detail changes.
 */
export const useAnnouncement = (headline?: string, detail?: string) => {
  // A sheet is drawn outside every screen.
  const screen = useContext(NavigationContext);
  const latestDetail = useLatest(detail);

  useEffect(() => {
    if (!headline) {
      return;
    }
    const announce = () =>
      say([headline, latestDetail.current].filter(Boolean).join('. '));
    if (!screen || screen.isFocused()) {
      announce();
      return;
    }
    const stopWaiting = screen.addListener('focus', () => {
      stopWaiting();
      announce();
    });
    return stopWaiting;
  }, [headline, latestDetail, screen]);
};
