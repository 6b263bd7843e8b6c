import Geolocation from '@react-native-community/geolocation';
import {PermissionsAndroid, Platform} from 'react-native';
import {createLocate} from '~/native/location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const FOUND = {status: 'found', point: {lat: -23.55, lng: -46.63}};

const read = Geolocation.getCurrentPosition;
const fix = succeed => succeed({coords: {latitude: -23.55, longitude: -46.63}});
const failure = code => (_succeed, fail) => fail({code, PERMISSION_DENIED: 1});
const optionsUsed = name => read.mock.calls.map(call => call[2][name]);

let locate;
beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  read.mockImplementation(fix);
  locate = createLocate(new Map());
});

describe('on Android', () => {
  const userGrants = choice => {
    let granted = [];
    jest.replaceProperty(Platform, 'OS', 'android');
    jest
      .spyOn(PermissionsAndroid, 'check')
      .mockImplementation(async name => granted.includes(name));
    return jest
      .spyOn(PermissionsAndroid, 'requestMultiple')
      .mockImplementation(async asked => {
        granted = asked.filter(name => choice.includes(name));
      });
  };

  test('asks for permission only when told to', async () => {
    const ask = userGrants([FINE, COARSE]);
    expect(await locate({prompt: false})).toEqual({status: 'denied'});
    expect(ask).not.toHaveBeenCalled();
    expect(await locate({prompt: true})).toEqual(FOUND);
    expect(optionsUsed('enableHighAccuracy')).toEqual([true]);
  });

  test('a refusal is denied', async () => {
    userGrants([]);
    expect(await locate({prompt: true})).toEqual({status: 'denied'});
  });

  test('approximate permission is used, and not asked about again', async () => {
    const ask = userGrants([COARSE]);
    await locate({prompt: true});
    expect(await locate({prompt: true})).toEqual(FOUND);
    expect(ask).toHaveBeenCalledTimes(1);
    expect(optionsUsed('enableHighAccuracy')).toEqual([false, false]);
  });

  test('turns to the network when GPS times out', async () => {
    userGrants([FINE, COARSE]);
    read.mockImplementationOnce(failure(3));
    expect(await locate({prompt: true})).toEqual(FOUND);
    expect(optionsUsed('enableHighAccuracy')).toEqual([true, false]);
  });

  test('settles with no fix when the library never answers', async () => {
    userGrants([FINE, COARSE]);
    read.mockImplementation(() => {});
    const answer = locate({prompt: true});
    await jest.runAllTimersAsync();
    expect(await answer).toEqual({status: 'no_fix'});
  });

  test('settles when the question cannot be shown', async () => {
    userGrants([]).mockRejectedValue(new Error('not attached to an Activity'));
    expect(await locate({prompt: true})).toEqual({status: 'no_fix'});
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('does not wait for a fix before permission was ever asked for', async () => {
    expect(await locate({prompt: false})).toEqual({status: 'denied'});
    expect(read).not.toHaveBeenCalled();
  });

  test('leaves time to read the first question, then locates silently', async () => {
    await locate({prompt: true});
    expect(await locate({prompt: false})).toEqual(FOUND);
    const [first, second] = optionsUsed('timeout');
    expect(first).toBeGreaterThan(second);
    expect(Geolocation.setRNConfiguration.mock.calls).toMatchObject([
      [{skipPermissionRequests: false}],
      [{skipPermissionRequests: true}],
    ]);
  });

  test.each([
    [1, 'denied'],
    [2, 'no_fix'],
    [3, 'no_fix'],
  ])('error %i means %s', async (code, status) => {
    read.mockImplementation(failure(code));
    expect(await locate({prompt: true})).toEqual({status});
  });
});
