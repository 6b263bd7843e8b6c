import 'react-native-get-random-values';
import {base64} from '@scure/base';
import {v4} from 'uuid';

declare const crypto: {getRandomValues: (bytes: Uint8Array) => Uint8Array};

export const randomId = () => v4();

/** Sixteen characters, which is as much of a key as MMKV reads. */
export const randomStorageKey = () =>
  base64.encode(crypto.getRandomValues(new Uint8Array(12)));
