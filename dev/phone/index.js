import {AppRegistry} from 'react-native';
import App from '~/App';
import {createDevice} from '~/native/device';
import {name} from '../../app.json';
import {devServerUrl} from './dev-server-url';
import {localNotifier} from './local-notifier';

AppRegistry.registerComponent(name, () => {
  const device = createDevice();
  const apiUrl = process.env.API_URL || devServerUrl();
  return () => <App device={device} apiUrl={apiUrl} notifier={localNotifier} />;
});
