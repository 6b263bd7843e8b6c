import '../global.css';

import {useStore} from '@nanostores/react';
import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRef,
} from '@react-navigation/native';
import {useEffect, useMemo, useState, type Ref} from 'react';
import {StatusBar} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {watchConnection} from '~/api/watch-connection';
import SheetHost from '~/component/Sheets/SheetHost';
import ToastHost from '~/component/States/ToastHost';
import Navigator from '~/screens/Navigator';
import {startTexts} from '~/store/language';
import {watchLinks} from '~/store/links';
import {$runtime, type Runtime} from '~/store/runtime';
import {loadSavedAtoms} from '~/store/saved-atom';
import type {Routes} from '~/types/routes';
import {$dark, readTheme, usePalette, watchTheme} from '~/utils/palette';

type Props = Runtime & {navigationRef?: Ref<NavigationContainerRef<Routes>>};

const App = ({navigationRef, ...runtime}: Props) => {
  // Before the first render, so that it already shows the right screen and language.
  useState(() => {
    $runtime.set(runtime);
    loadSavedAtoms();
    startTexts();
    readTheme();
  });
  useEffect(watchConnection, []);
  useEffect(watchLinks, []);
  useEffect(watchTheme, []);

  const dark = useStore($dark);
  const palette = usePalette();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {
        primary: palette.accent,
        background: palette.page,
        card: palette.page,
        text: palette.ink,
        border: palette.line,
        notification: palette.accent,
      },
    }),
    [dark, palette],
  );

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
          <NavigationContainer
            ref={navigationRef}
            theme={theme}
            onReady={() => BootSplash.hide({fade: true})}>
            <SheetHost>
              <Navigator />
            </SheetHost>
          </NavigationContainer>
          <ToastHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
