import {AppRegistry} from 'react-native';
import App from '~/App';
import {createDevice} from '~/native/device';
import {name} from './app.json';

AppRegistry.registerComponent(name, () => {
  const device = createDevice();
  return () => <App device={device} apiUrl={process.env.API_URL} />;
});
