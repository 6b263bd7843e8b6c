import notifee from '@notifee/react-native';
import {NativeModules} from 'react-native';
import {devServerUrl} from '../../../dev/phone/dev-server-url';
import {localNotifier} from '../../../dev/phone/local-notifier';

jest.mock('@notifee/react-native', () => ({
  AndroidImportance: {HIGH: 4},
  TriggerType: {TIMESTAMP: 0},
  requestPermission: jest.fn(),
  createChannel: jest.fn(),
  createTriggerNotification: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['http://192.0.2.7:8081/dev/phone/index.bundle', 'http://192.0.2.7:3000'],
  ['file:///app/main.jsbundle', 'http://localhost:3000'],
])('a bundle from %s looks for the server at %s', (scriptURL, address) => {
  NativeModules.SourceCode.getConstants = () => ({scriptURL});
  expect(devServerUrl()).toBe(address);
});

test('a reminder has one id for each session and time', async () => {
  const when = new Date('2999-01-01T22:00:00Z');
  const id = await localNotifier.schedule('session', when);
  expect(notifee.createTriggerNotification.mock.lastCall).toMatchObject([
    {id},
    {timestamp: when.getTime()},
  ]);
  expect(await localNotifier.schedule('session', when)).toBe(id);
  expect(
    await localNotifier.schedule('session', new Date('2999-01-02')),
  ).not.toBe(id);
});

test('a reminder whose time has passed is dropped', async () => {
  await localNotifier.schedule('session', new Date(0));
  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});
