import {PixelRatio, Platform} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import Share from 'react-native-share';
import {captureRef} from 'react-native-view-shot';
import {capture} from '~/native/capture';
import {pickImage} from '~/native/pick-image';
import {shareDocument, shareImage} from '~/native/share';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-view-shot', () => ({captureRef: jest.fn()}));

describe('picking an image', () => {
  test.each([
    ['image/heic', 'jpeg'],
    ['image/jpg', 'jpeg'],
    ['image/png', 'png'],
  ])('%s is uploaded as %s', async (type, format) => {
    const uri = 'file:///cache/picked';
    launchImageLibrary.mockResolvedValue({
      assets: [{uri, type, fileName: 'minha casa.heic'}],
    });
    expect(await pickImage()).toEqual({
      uri,
      upload: {uri, type: `image/${format}`, name: `photo.${format}`},
    });
  });

  test('backing out is not a failure', async () => {
    launchImageLibrary.mockResolvedValue({didCancel: true});
    expect(await pickImage()).toBeNull();
  });

  test('a failure is not taken for backing out', async () => {
    launchImageLibrary.mockResolvedValue({errorCode: 'permission'});
    await expect(pickImage()).rejects.toThrow('permission');
  });
});

test.each([
  ['ios', '/cache/card.png', {width: 360, height: 450}],
  ['android', 'file:///cache/card.png', {width: 1080, height: 1350}],
])(
  'a capture on %s is a file of the pixels asked for',
  async (os, file, size) => {
    jest.replaceProperty(Platform, 'OS', os);
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
    captureRef.mockResolvedValue(file);
    expect(await capture({current: {}}, {width: 1080, height: 1350})).toBe(
      'file:///cache/card.png',
    );
    expect(captureRef.mock.lastCall[1]).toMatchObject(size);
  },
);

describe('sharing', () => {
  test('an image goes alone, and closing the sheet is not a failure', async () => {
    await shareImage('file:///card.png');
    expect(Share.open).toHaveBeenLastCalledWith({
      url: 'file:///card.png',
      type: 'image/png',
      failOnCancel: false,
    });
  });

  test.each([
    ['ios', 'extrato-01-2027.csv'],
    ['android', 'extrato-01-2027'],
  ])('text on %s becomes a named UTF-8 file', async (os, filename) => {
    jest.replaceProperty(Platform, 'OS', os);
    const text = '\uFEFFsessão;valor\r\nMaldição 🎲;45,00';
    await shareDocument({
      name: 'extrato-01/2027.csv',
      type: 'text/csv; charset=utf-8',
      text,
    });
    expect(Share.open.mock.lastCall[0]).toMatchObject({
      filename,
      url: `data:text/csv;base64,${Buffer.from(text).toString('base64')}`,
    });
  });
});
