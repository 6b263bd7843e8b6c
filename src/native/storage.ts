import {IOSAccessibleStates, MMKVLoader} from 'react-native-mmkv-storage';
import {randomStorageKey} from '~/native/random';
import type {Device, KeyValueStorage} from '~/types/device';

const KEEP_KEY_IN_KEYCHAIN = true;

const open = (loader: MMKVLoader): KeyValueStorage => {
  const store = loader.disableIndexing().initialize();
  return {
    get: key => store.getString(key) ?? null,
    set: (key, value) => {
      store.setString(key, value);
    },
    remove: key => {
      store.removeItem(key);
    },
  };
};

/**
 * The secret store's key stays on this phone, so both native projects keep the
 * files out of backups: restored without the key, they could never be opened.
 */
export const openStorage = (): Device['storage'] => ({
  plain: open(new MMKVLoader().withInstanceID('plain')),
  secret: open(
    new MMKVLoader()
      .withInstanceID('secret')
      .setAccessibleIOS(IOSAccessibleStates.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY)
      .withEncryption()
      // The library's own key comes from Math.random. Ours counts on the first
      // launch only; later ones read it back from the keychain.
      .encryptWithCustomKey(randomStorageKey(), KEEP_KEY_IN_KEYCHAIN),
  ),
});
