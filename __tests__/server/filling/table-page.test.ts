import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {pictureCache} from '../../../server/src/pages/table/picture-cache';
import {CITIES, HOME, tableForm} from '../../support/server/forms';
import {worldPerTest} from '../../support/server/world';
import {block} from './crowd';

const world = worldPerTest();

const visit = (url, language = 'pt-BR') =>
  world.guest.request('GET', url, undefined, {'accept-language': language});

const pictureUrlOf = async table => {
  const {body} = await visit(`/t/${table.id}`);
  return /og:image" content="([^"]+)"/.exec(body)[1].replace('&amp;', '&');
};

test('anyone sees the public facts, in their language, with the zone named', async () => {
  const gm = await world.signUp({cityId: CITIES.manaus, displayName: 'Ivo'});
  const {id} = await world.openTable(gm, {priceCents: 3500});
  const {statusCode, body} = await visit(`/t/${id}`);
  expect(statusCode).toBe(200);
  for (const fact of [
    'og:title" content="A Mina Perdida"',
    'twitter:card" content="summary_large_image"',
    `href="vairolar://t/${id}"`,
    '15 de janeiro, às 19:00',
    'Horário do Amazonas',
    '35,00 por sessão',
    'com Ivo',
  ]) {
    expect(body).toContain(fact);
  }
  expect(body).not.toMatch(/noindex|sala-secreta|@example/);
  expect((await visit(`/t/${id}`, 'en')).body).toContain('Amazon time');
  for (const pasted of [`${id}/`, `${id}).`, id.toUpperCase()]) {
    expect((await visit(`/t/${pasted}`)).body).toBe(body);
  }
});

test('an unlisted table opens by link, unindexed, with no address, pin or sign of a block', async () => {
  const [gm, blocked] = [await world.signUp(), await world.signUp()];
  await block(world, gm.id, blocked.id);
  const {id} = await world.openTable(gm, {place: HOME, unlisted: true});
  const {body} = await visit(`/t/${id}`, 'en');
  expect(body).toContain('name="robots" content="noindex"');
  expect(body).toContain('Pinheiros, São Paulo');
  expect(body).not.toMatch(/Masmorras|23\.5|46\.\d/);
  expect((await blocked.request('GET', `/t/${id}`)).body).toBe(body);
  await expect(blocked.get(`/tables/${id}`)).rejects.toMatchObject({
    status: 404,
  });
});

test.each(['"><script>a</script> & <b', '🐉🐉🐉', 'W'.repeat(60)])(
  'the title %s stays text on the page and in the picture',
  async title => {
    const table = await world.openTable(await world.signUp(), {
      title,
      description: title,
    });
    expect((await visit(`/t/${table.id}`)).body).not.toContain('<script');
    const {rawPayload} = await visit(await pictureUrlOf(table));
    expect(await sharp(rawPayload).metadata()).toMatchObject({
      format: 'png',
      width: 1200,
      height: 630,
    });
  },
);

test('the picture can be cached, and changes address when the table does', async () => {
  const gm = await world.signUp();
  const table = await world.openTable(gm);
  const url = await pictureUrlOf(table);
  const before = await visit(url);
  expect(before.headers['cache-control']).toMatch(/^public, max-age/);

  await gm.put(`/tables/${table.id}`, tableForm({title: 'A Mina Achada'}));
  expect(await pictureUrlOf(table)).not.toBe(url);
  expect((await visit(url)).rawPayload.equals(before.rawPayload)).toBe(false);
});

test('a picture in demand is drawn once while others come and go, and a failure is not kept', async () => {
  const pictures = pictureCache();
  const draw = jest
    .fn()
    .mockRejectedValueOnce(new Error('no font'))
    .mockResolvedValue('png');
  await expect(pictures.get('popular', draw)).rejects.toThrow('no font');
  await Promise.all(
    Array.from({length: 150}).flatMap((_, other) => [
      pictures.get('popular', draw),
      pictures.get(`other ${other}`, async () => 'png'),
    ]),
  );
  expect(draw).toHaveBeenCalledTimes(2);
  expect(pictures.has('other 0')).toBe(false);
});

test("closed tables, a suspended GM's and wrong links get a page that says nothing of them", async () => {
  const gm = await world.signUp();
  const [closed, open] = [await world.openTable(gm), await world.openTable(gm)];
  const expectGone = async (id, status, heading) => {
    const {statusCode, body} = await visit(`/t/${id}`);
    expect(statusCode).toBe(status);
    expect(body).toContain(`<h1>${heading}</h1>`);
    expect(body).not.toContain('Mina');
    expect((await visit(`/t/${id}/preview.png`)).statusCode).toBe(404);
  };
  await gm.post(`/tables/${closed.id}/close`);
  await expectGone(closed.id, 410, 'Esta mesa foi encerrada');

  await world.db
    .updateTable('users')
    .set({suspendedAt: world.clock.now()})
    .execute();
  for (const id of [open.id, randomUUID(), 'abc', 'x'.repeat(300)]) {
    await expectGone(id, 404, 'Mesa não encontrada');
  }
});
