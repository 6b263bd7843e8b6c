import {act} from '@testing-library/react-native';
import {$socket} from '~/api/socket';

/** Hands the app's socket an event, as if the server had emitted it. */
export const serverEmits = (name: string, payload: object) =>
  act(async () =>
    [...$socket.get()!.listeners(name)].forEach(listener => listener(payload)),
  );
