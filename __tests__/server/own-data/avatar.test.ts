import {once} from 'node:events';
import {request} from 'node:http';
import {PassThrough} from 'node:stream';
import sharp from 'sharp';
import {urlOf} from '../../support/server/socket';
import {worldPerTest} from '../../support/server/world';
import {photo, upload} from './photos';

const world = worldPerTest();
const fetchAvatar = url => world.guest.request('GET', new URL(url).pathname);
const jpeg = () => photo().jpeg().toBuffer();

test('a photo is turned upright, shrunk, stripped of metadata and served to anyone', async () => {
  const newcomer = await world.signIn();
  const sideways = await photo()
    .withMetadata({orientation: 6})
    .withExifMerge({IFD3: {GPSLatitudeRef: 'S', GPSLatitude: '23/1 34/1 0/1'}})
    .jpeg()
    .toBuffer();
  const {headers, rawPayload} = await fetchAvatar(
    (await upload(newcomer, sideways)).avatarUrl,
  );

  expect(headers['cache-control']).toMatch(/^public, max-age/);
  const {width, height, format, exif} = await sharp(rawPayload).metadata();
  expect([width, height, format, exif]).toEqual([512, 512, 'jpeg', undefined]);
  const [red, , blue] = await sharp(rawPayload)
    .extract({left: 500, top: 10, width: 1, height: 1})
    .raw()
    .toBuffer();
  expect(red - blue).toBeGreaterThan(200);
});

test('each format is taken, and a replaced or removed picture is gone', async () => {
  const user = await world.signUp();
  const urls = [];
  for (const format of ['png', 'webp', 'gif']) {
    const file = await photo(40, 40).toFormat(format).toBuffer();
    urls.push((await upload(user, file)).avatarUrl);
  }
  const statuses = () =>
    Promise.all(urls.map(async url => (await fetchAvatar(url)).statusCode));
  expect(await statuses()).toEqual([404, 404, 200]);

  expect((await user.delete('/me/avatar')).avatarUrl).toBeNull();
  expect(await statuses()).toEqual([404, 404, 404]);
  expect((await world.store.query('select from avatars')).rowCount).toBe(0);
});

test.each([
  ['too many bytes', /8 MB/, () => Buffer.alloc(9 * 2 ** 20)],
  [
    'too many pixels',
    /30 megapixels/,
    () => photo(6000, 5200).jpeg().toBuffer(),
  ],
  [
    'an SVG',
    /JPEG, PNG/,
    () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
  ],
  ['a TIFF', /JPEG, PNG/, () => photo(40, 40).tiff().toBuffer()],
  [
    'half a JPEG',
    /could not be read/,
    async () => (await jpeg()).subarray(0, 3000),
  ],
  ['an empty file', /could not be read/, () => ''],
])('%s is refused, and the old avatar stays', async (_, message, file) => {
  const user = await world.signUp();
  const {avatarUrl} = await upload(user, await jpeg());
  await expect(upload(user, await file())).rejects.toThrow(message);
  expect((await fetchAvatar(avatarUrl)).statusCode).toBe(200);
});

test('a request with no file or no token is refused', async () => {
  const user = await world.signUp();
  await expect(
    user.put('/me/avatar', {avatar: 'me.png'}),
  ).rejects.toMatchObject({status: 400});
  await expect(upload(world.guest, await jpeg())).rejects.toMatchObject({
    status: 401,
  });
});

test('an upload that never ends is refused once it passes the limit', async () => {
  const user = await world.signUp();
  const body = new PassThrough();
  body.write(
    '--cut\r\nContent-Disposition: form-data; name="a"; filename="a"\r\n\r\n',
  );
  body.write(Buffer.alloc(9 * 2 ** 20));
  const sending = request(`${await urlOf(world)}/me/avatar`, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${user.token}`,
      'content-type': 'multipart/form-data; boundary=cut',
    },
  });
  const [reply] = await once(body.pipe(sending), 'response');
  sending.on('error', () => {}).destroy();
  expect(reply.statusCode).toBe(413);
});
