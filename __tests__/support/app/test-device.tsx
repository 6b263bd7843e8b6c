import {randomUUID} from 'node:crypto';
import {Pressable, View} from 'react-native';
import type {Device, KeyValueStorage} from '~/types/device';

const memoryStorage = (): KeyValueStorage => {
  const values = new Map<string, string>();
  return {
    get: key => values.get(key) ?? null,
    set: (key, value) => values.set(key, value),
    remove: key => values.delete(key),
  };
};

/** Its functions are spies, and its views keep their props for `fireEvent`. */
export const createTestDevice = (changes: Partial<Device> = {}): Device => ({
  storage: {plain: memoryStorage(), secret: memoryStorage()},
  randomId: randomUUID,
  locate: jest.fn().mockResolvedValue({status: 'denied'}),
  openSettings: jest.fn(),
  pickImage: jest.fn().mockResolvedValue(null),
  capture: jest.fn().mockResolvedValue('file:///capture.png'),
  shareImage: jest.fn().mockResolvedValue(undefined),
  shareDocument: jest.fn().mockResolvedValue(undefined),
  shareLink: jest.fn().mockResolvedValue(undefined),
  MapView: props => (
    <View testID="map" {...props}>
      {props.pins.map(({id, title}) => (
        <Pressable
          key={id}
          role="button"
          aria-label={title}
          onPress={() => props.onPinPress?.(id)}
        />
      ))}
    </View>
  ),
  CardPage: props => <View testID="card-page" {...props} />,
  Shimmer: props => <View testID="shimmer" {...props} />,
  DateTimePicker: props => <View testID="date-time-picker" {...props} />,
  ...changes,
});
