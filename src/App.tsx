import '../global.css';

import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useEffect, useMemo, useState} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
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
import {usePalette} from '~/utils/palette';

const App = (runtime: Runtime) => {
  // Before the first render, so that it already shows the right screen and language.
  useState(() => {
    $runtime.set(runtime);
    loadSavedAtoms();
    startTexts();
  });
  useEffect(watchConnection, []);
  useEffect(watchLinks, []);

  const dark = useColorScheme() === 'dark';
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
