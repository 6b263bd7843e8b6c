import NetInfo from '@react-native-community/netinfo';
import {createRoot} from 'react-dom/client';
import {TextInput} from 'react-native';
import App from '~/App';
import {browserDevice} from './device/browser-device';
import {browserNotifier} from './device/browser-notifier';
import {muteLibraryWarnings} from './library-warnings';
import './preview.css';

// A stored address lets one build of the preview talk to any server.
const apiUrl = localStorage.getItem('apiUrl') ?? import.meta.env.VITE_API_URL;

// The browser already says when it is offline.
NetInfo.configure({reachabilityShouldRun: () => false});

// Sheets ask for this name, and react-native-web has only the older one.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

muteLibraryWarnings();

createRoot(document.getElementById('root')!).render(
  <App device={browserDevice} apiUrl={apiUrl} notifier={browserNotifier} />,
);
