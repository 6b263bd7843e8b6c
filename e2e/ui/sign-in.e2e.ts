import {expect} from '@playwright/test';
import {button, choose, field, fill, tap, tick} from '../support/hands';
import {test} from '../support/test';

test('a newcomer signs in by code and fills in a profile, across restarts', async ({
  openApp,
  server,
  newUser,
}) => {
  const email = 'novata@example.com';
  const page = await openApp();

  await fill(page, 'E-mail', 'Novata@Example.com');
  await tap(page, 'Continuar');
  await field(page, 'Código').waitFor();
  const code = await server.nextCode(email);

  await page.reload();
  await fill(page, 'Código', code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText(/código/i);
  await fill(page, 'Código', code);

  await fill(page, 'Nome ou apelido', 'Iara Campos');
  await tap(page, /^Cidade/);
  await field(page, 'Buscar cidade').pressSequentially('sao luis');
  await button(page, /^São Luís, MA/).waitFor();
  await tap(page, /^São Luís, MA/);
  await choose(page, 'Iniciante');
  await tap(page, 'Continuar');

  await tick(page, 'Tormenta20');
  await tap(page, /^Outro sistema/);
  await fill(page, 'Buscar sistema', 'Crônicas do Mangue');
  await tap(page, /^Adicionar/);
  await tick(page, 'Investigação');
  await tap(page, 'Continuar');

  await page.reload();
  await expect(button(page, 'Continuar')).toBeDisabled();
  await tick(page, 'Sábado à noite');
  await tap(page, 'Continuar');
  await expect(
    page.getByRole('tab', {name: 'Descobrir', selected: true}),
  ).toBeVisible();

  const {me} = await newUser({email, profile: false});
  expect(me).toMatchObject({
    displayName: 'Iara Campos',
    city: {name: 'São Luís'},
    level: 'beginner',
    styles: ['investigation'],
  });
  expect(me.systems).toHaveLength(2);
  expect(me.availability.indexOf(true)).toBe(17);
});

test('a token ended from another phone signs this one out', async ({
  signIn,
}) => {
  const {page, api} = await signIn();
  await page.getByRole('button', {name: 'Menu'}).waitFor();
  await api.post('/auth/sign-out', {everywhere: true});
  await expect(page.getByRole('textbox', {name: 'E-mail'})).toBeVisible();
});
