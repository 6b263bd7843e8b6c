import {expect} from '@playwright/test';
import {openScreen} from '../support/browser/phone';
import {choose, sees, tap, toggle} from '../support/hands';
import {earn} from '../support/server/tables';
import {test} from '../support/test';

test('a GM withdraws by PIX, then in USDT, and shares the statement (acceptance 10 on the way)', async ({
  newUser,
  newTable,
  openApp,
  server,
}) => {
  const gm = await newUser();
  await earn(
    server,
    gm,
    await newUser(),
    await newTable(gm, {title: '=1+1 na taverna', priceCents: 10_000}),
  );
  const page = await openApp({user: gm, role: 'gm', screen: 'Payouts'});

  await test.step('PIX', async () => {
    await tap(page, 'Cadastrar onde receber');
    await choose(page, 'Celular');
    await page.getByRole('textbox').fill('011 900000001');
    await tap(page, 'Salvar');
    await sees(page, '(11) 90000-0001');

    await tap(page, 'Sacar');
    await page.getByRole('textbox').fill('19,99');
    await tap(page, 'Confirmar saque');
    await sees(page, /O saque mínimo é de R\$\s20,00/);
    await page.getByRole('textbox').fill('30,5');
    // The server gets the request but its reply is lost.
    await page.route(
      `${server.url}/payouts`,
      route => route.fetch().then(() => route.abort('internetdisconnected')),
      {times: 1},
    );
    await tap(page, 'Confirmar saque');
    await expect(page.getByRole('textbox')).toBeHidden();
    await sees(page, /^Enviado$/);
    expect(await gm.api.get('/wallet')).toMatchObject({
      availableCents: 5950,
      paidOutCents: 3050,
    });
  });

  await test.step('USDT', async () => {
    await tap(page, /PIX · Celular/);
    await choose(page, /USDT/);
    await page.getByRole('textbox').fill('0x123');
    await tap(page, 'Salvar');
    await sees(page, /0x e mais 40 caracteres/);
    await page.getByRole('textbox').fill('TY9g7ZQBfjtXmcKE5hveWEYwUBgYtU6GGS');
    await sees(page, 'Rede: Tron (TRC-20)');
    await tap(page, 'Salvar');
    await sees(page, 'Confirme que é você');

    await page.reload();
    await openScreen(page, 'Payouts');
    await tap(page, /PIX · Celular/);
    await page.getByRole('textbox').fill(await server.nextCode(gm.email));
    await tap(page, 'Confirmar troca');
    await sees(page, 'Saques em espera');

    await tap(page, 'Sacar');
    await tap(page, /^Tudo/);
    await tap(page, 'Confirmar saque');
    await sees(page, 'Na fila');
    await server.advanceClock({hours: 24});
    await sees(page, /10,953406 USDT, a R\$\s5,4321 cada/);
    await toggle(page);
    await expect(page.getByRole('switch')).toBeChecked();
  });

  await test.step('statement', async () => {
    await tap(page, /^Extrato/);
    await tap(page, 'Compartilhar planilha');
    const csv = await page
      .getByRole('dialog', {name: 'Compartilhar'})
      .locator('pre')
      .textContent();
    expect(csv).toMatch(/^\ufeffData;Descrição;/);
    expect(csv).toMatch(/;'=1\+1 na taverna;.*;100,00;-10,00;0,00;90,00;0,00/);
    expect(csv).toMatch(/Saque por USDT;.*;-59,50/);
  });
});
