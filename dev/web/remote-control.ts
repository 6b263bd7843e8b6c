import type {NavigationContainerRef} from '@react-navigation/native';
import type {Me} from '@vairolar/core/api/accounts/accounts';
import {$socket} from '~/api/socket';
import {SEGMENT_SCREENS} from '~/screens/Home/segments';
import {$me, $role, $token, type Role} from '~/store/account';
import {$online} from '~/store/connection';
import {$position} from '~/store/finding/position';
import {chooseLanguage} from '~/store/language';
import {removeSaved, savedKeys, VAULTS} from '~/store/vault';
import type {Routes, Segment} from '~/types/routes';
import {$dark} from '~/utils/palette';
import {$toast} from '~/utils/toast';
import {createTextSizeSetting} from './text-size';

type NavigationRef = {current: NavigationContainerRef<Routes> | null};

/** Short cuts for tests and for the browser's console, where it is named `remote`. */
export const remoteControl = (
  navigation: NavigationRef,
  app: {start: () => void; stop: () => void},
) => ({
  ...app,

  chooseLanguage,

  scaleText: createTextSizeSetting(),

  dismissToast: () => $toast.set(null),

  isDark: () => $dark.get(),

  isLive: () => Boolean($socket.get()?.connected),

  screenNames: () => navigation.current?.getRootState()?.routeNames ?? [],

  signIn: ({token, me, role}: {token: string; me: Me; role: Role}) => {
    $me.set(me);
    $role.set(role);
    $token.set(token);
  },

  open: (name: keyof Routes | Segment, params?: object) => {
    // A home screen that is already behind another need not be drawn again.
    const [home] =
      navigation.current?.getRootState()?.routes.slice(0, -1) ?? [];
    navigation.current?.resetRoot({
      routes:
        name in SEGMENT_SCREENS
          ? [{name: 'Home', params: {segment: name}}]
          : [
              ...(name === 'Home' ? [] : [{name: 'Home', key: home?.key}]),
              {name, params},
            ],
    });
  },

  clearCache: () =>
    VAULTS.forEach(vault =>
      savedKeys(vault, 'query:').forEach(key => removeSaved(vault, key)),
    ),

  /** Leaves the stopped app as on a new phone. */
  clearData: () => {
    localStorage.clear();
    $online.set(true);
    $position.set(null);
    $toast.set(null);
    document.querySelector('dialog')?.close();
  },
});
