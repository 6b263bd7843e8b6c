import {createNavigationContainerRef} from '@react-navigation/native';
import {flushSync} from 'react-dom';
import {createRoot} from 'react-dom/client';
import {TextInput} from 'react-native';
import App from '~/App';
import type {Routes} from '~/types/routes';
import {browserDevice} from './device/browser-device';
import {browserNotifier} from './device/browser-notifier';
import {muteLibraryWarnings} from './library-warnings';
import {remoteControl} from './remote-control';
import './preview.css';

// A stored address lets one build of the preview talk to any server.
const apiUrl = () =>
  localStorage.getItem('apiUrl') ?? import.meta.env.VITE_API_URL;

// Sheets ask for this name, and react-native-web has only the older one.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

muteLibraryWarnings();

const navigationRef = createNavigationContainerRef<Routes>();
const root = createRoot(document.getElementById('root')!);
const start = () =>
  root.render(
    <App
      device={browserDevice}
      apiUrl={apiUrl()}
      notifier={browserNotifier}
      navigationRef={navigationRef}
    />,
  );
const stop = () => flushSync(() => root.render(null));

Object.assign(window, {remote: remoteControl(navigationRef, {start, stop})});
start();

// A phone holds every font and screen when it goes offline, so the preview must too.
document.fonts.forEach(font => font.load());
if (import.meta.hot) {
  const screens = import.meta.glob('../../src/screens/*/*.tsx');
  setTimeout(() => Object.values(screens).forEach(load => load()), 2000);
}
