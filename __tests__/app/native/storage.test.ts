import * as nativeStore from 'react-native-mmkv-storage/jest/dist/jest/memoryStore.js';

jest.mock('react-native-get-random-values', () => ({}));

test('the stores are apart, and the secret one keeps its first key', () => {
  nativeStore.mock();
  const setUp = jest.spyOn(global, 'setupMMKVInstance');
  const keysOf = id =>
    setUp.mock.calls.filter(call => call[0] === id).map(call => call[2]);
  // The library looks for its native half as it loads.
  const {openStorage} = require('~/native/storage');

  openStorage();
  const {plain, secret} = openStorage();
  secret.set('token', 'abc');

  expect(secret.get('token')).toBe('abc');
  expect(plain.get('token')).toBeNull();
  const [firstKey, secondKey] = keysOf('secret');
  expect(firstKey).toHaveLength(16);
  expect(secondKey).toBe(firstKey);

  secret.remove('token');
  expect(secret.get('token')).toBeNull();
});
