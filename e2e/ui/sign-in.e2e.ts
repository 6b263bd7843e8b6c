import {expect} from '@playwright/test';
import {shot} from '../support/shot';
import {test} from '../support/test';

test('a newcomer signs in by code and fills in a profile, across restarts', async ({
  openApp,
  server,
  newUser,
}) => {
  const email = 'novata@example.com';
  const page = await openApp();
  const button = (name: string) => page.getByRole('button', {name});
  const checkbox = (name: string) => page.getByRole('checkbox', {name});
  const field = (name: string) => page.getByRole('textbox', {name});

  await field('E-mail').fill('Novata@Example.com');
  await shot(page, 'e-mail');
  await button('Continuar').click();
  await field('Código').waitFor();
  const code = await server.nextCode(email);

  await page.reload();
  await field('Código').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText(/código/i);
  await shot(page, 'wrong-code');
  await field('Código').fill(code);

  await field('Nome ou apelido').fill('Iara Campos');
  await button('Cidade').click();
  await field('Buscar cidade').pressSequentially('sao luis');
  await button('São Luís, MA').waitFor();
  await shot(page, 'city-search');
  await button('São Luís, MA').click();
  await page.getByRole('radio', {name: 'Iniciante'}).click();
  await shot(page, 'about');
  await button('Continuar').click();

  await checkbox('Tormenta20').click();
  await button('Outro sistema').click();
  await field('Buscar sistema').fill('Crônicas do Mangue');
  await button('Adicionar').click();
  await checkbox('Investigação').click();
  await shot(page, 'taste');
  await button('Continuar').click();

  await page.reload();
  await expect(button('Continuar')).toBeDisabled();
  await checkbox('Sábado à noite').click();
  await shot(page, 'week');
  await button('Continuar').click();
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
