import {act} from '@testing-library/react-native';
import {$socket} from '~/api/socket';

/** Hands the app's socket an event for each payload, as if the server had emitted it. */
export const serverEmits = (name: string, ...payloads: object[]) =>
  act(async () => {
    for (const payload of payloads) {
      [...$socket.get()!.listeners(name)].forEach(listener =>
        listener(payload),
      );
    }
  });
