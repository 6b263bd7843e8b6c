import {expect, type Page} from '@playwright/test';
import sharp from 'sharp';
import {openScreen} from '../support/browser/phone';
import {
  choose,
  lingering,
  openTab,
  sees,
  tap,
  tick,
  toggle,
} from '../support/hands';
import {pay, seat} from '../support/server/tables';
import {pickPhoto, portrait, shareCard} from '../support/steps';
import {test} from '../support/test';

const cardOn = (page: Page) =>
  page.getByRole('img', {name: /^Cartão de/}).locator('> div');

/** How much of the place where the card lays this text out has the text's colour in the image. */
const inkShare = async (page: Page, image: Buffer, text: string) => {
  const card = (await cardOn(page).boundingBox())!;
  const {box, ink} = await cardOn(page)
    .getByText(text, {exact: true})
    .evaluate(element => {
      const range = document.createRange();
      range.selectNodeContents(element);
      return {
        box: range.getBoundingClientRect().toJSON(),
        ink: getComputedStyle(element).color.match(/\d+/g)!.map(Number),
      };
    });
  const pixels = (points: number) => Math.round((points * 1080) / card.width);
  const area = await sharp(image)
    .extract({
      left: pixels(box.x - card.x),
      top: pixels(box.y - card.y),
      width: pixels(box.width),
      height: pixels(box.height),
    })
    .removeAlpha()
    .raw()
    .toBuffer();
  let inked = 0;
  for (let at = 0; at < area.length; at += 3) {
    inked += Number(
      ink.every((value, channel) => Math.abs(area[at + channel] - value) < 30),
    );
  }
  return (inked * 3) / area.length;
};

test('acceptance 12: after editing the profile, Share opens an image with name, level, systems and styles', async ({
  signIn,
}) => {
  const {page, api, email} = await signIn({
    screen: 'EditProfile',
    name: 'Marina',
    profile: {systems: ['dnd5e'], styles: ['roleplay']},
  });
  const name = page.getByRole('textbox', {name: 'Nome ou apelido'});

  await test.step('typed text is not lost without a question', async () => {
    await name.fill('Outra pessoa');
    await tap(page, 'Voltar');
    await tap(page, 'Continuar editando');
    await expect(name).toHaveValue('Outra pessoa');
    await tap(page, 'Voltar');
    await tap(page, 'Descartar mudanças');
    await expect(name).toBeHidden();
    await openScreen(page, 'EditProfile');
    await expect(name).toHaveValue('Marina');
  });

  await test.step('the avatar', async () => {
    await name.fill('Marina Lua');
    await pickPhoto(page, Buffer.from('not a photo'));
    await sees(page, /Não deu para ler essa foto/);
    await pickPhoto(page, Buffer.alloc(12 * 2 ** 20));
    await sees(page, /passa de 8 MB/);
    await pickPhoto(page, await portrait());
    await tap(page, 'Remover foto');
    await tap(page, 'Remover');
    await sees(page, 'Escolher foto');
    await pickPhoto(page, await portrait());
    await sees(page, 'Trocar foto');
  });

  await choose(page, /Iniciante/);
  await tick(page, 'Tormenta20');
  await tick(page, /Investigação/);
  await tap(page, 'Salvar');
  await expect(name).toBeHidden();
  expect(await api.get('/me')).toMatchObject({
    displayName: 'Marina Lua',
    systems: ['dnd5e', 'tormenta20'],
  });

  await openScreen(page, 'ProfileCard');
  const image = await shareCard(page, 'Feed');
  expect(await sharp(image).metadata()).toMatchObject({
    format: 'png',
    width: 1080,
    height: 1350,
  });
  for (const text of [
    'Marina Lua',
    'Iniciante',
    'D&D 5e',
    'Tormenta20',
    'Interpretação',
    'Investigação',
    'Vai Rolar',
  ]) {
    const share = await inkShare(page, image, text);
    expect(share, text).toBeGreaterThan(0.1);
    expect(share, text).toBeLessThan(0.5);
  }
  await expect(cardOn(page)).not.toContainText(
    new RegExp(`${email}|São Paulo|Noite`),
  );

  await page.emulateMedia({colorScheme: 'dark'});
  expect((await shareCard(page, 'Feed')).equals(image)).toBe(true);
});

test('settings are saved, data is exported, and a blocked deletion goes through once the money is back', async ({
  signIn,
  newUser,
  newTable,
}) => {
  const gm = await newUser();
  const table = await newTable(gm, {
    title: 'A Torre Afogada',
    priceCents: 3000,
  });
  const player = await signIn({screen: 'Settings'});
  const {page, api} = player;
  const membership = await seat(gm, player, table);
  await pay(player, table.sessions[0]);

  await toggle(page, /^Lembretes/);
  await openTab(page, 'English');
  await sees(page, 'Privacy and help');
  await expect
    .poll(() => api.get('/me'))
    .toMatchObject({language: 'en', mutedTopics: ['reminders']});
  await openTab(page, 'Português');

  await tap(page, /^Exportar meus dados/);
  const file = JSON.parse((await page.locator('dialog pre').textContent())!);
  expect(file).toMatchObject({
    account: {email: player.email},
    payments: [{amountCents: 3000}],
  });
  await tap(page.locator('dialog'), 'Fechar');

  await tap(page, 'Excluir conta');
  await sees(page, 'Ainda não dá para excluir');
  await expect(
    page.getByRole('button', {name: /A Torre Afogada.*retidos.*prevista/}),
  ).toBeVisible();
  await expect(
    page.getByRole('button', {name: 'Excluir minha conta'}),
  ).toBeDisabled();

  await api.post(`/memberships/${membership.id}/leave`);
  await tap(page, 'Excluir minha conta');
  await lingering(page, async () => {
    await tap(page, 'Excluir para sempre');
    await sees(page, 'Conta excluída');
  });
  await expect(page.getByRole('textbox', {name: /e-mail/i})).toBeVisible();
  await expect(api.get('/me')).rejects.toThrow(/401/);
});

test('the web page deletes an account by e-mailed code', async ({
  openApp,
  newUser,
  server,
}) => {
  const user = await newUser();
  const page = await openApp();
  await page.goto(`${server.url}/privacy`);
  await page.getByRole('link', {name: 'Excluir conta'}).click();
  await page.getByLabel('E-mail').fill(user.email);
  await tap(page, 'Enviar código');
  await page.getByLabel('Código').fill(await server.nextCode(user.email));
  await tap(page, 'Continuar');
  await tap(page, 'Excluir para sempre');
  await sees(page, 'Conta excluída');
  await expect(user.api.get('/me')).rejects.toThrow(/401/);
});
