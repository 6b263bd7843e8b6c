import {expect} from '@playwright/test';
import {earn} from '../support/earnings';
import {openScreen} from '../support/phone';
import {test} from '../support/test';

test('a GM withdraws by PIX, then in USDT, and shares the statement (acceptance 10 on the way)', async ({
  newUser,
  newTable,
  openApp,
  server,
}) => {
  // Early in a month, so that everything falls in one statement.
  const now = await server.now();
  await server.advanceTo(
    new Date(
      Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1, 2),
    ).toISOString(),
  );
  const gm = await newUser();
  await earn(
    server,
    gm,
    await newUser(),
    await newTable(gm, {title: '=1+1 na taverna', priceCents: 10_000}),
  );
  const page = await openApp({user: gm, role: 'gm', screen: 'Payouts'});
  const press = (name: string | RegExp) =>
    page.getByRole('button', {name, exact: true}).click();
  const see = (text: string | RegExp) =>
    expect(page.getByText(text).filter({visible: true}).first()).toBeVisible();

  await test.step('PIX', async () => {
    await press('Cadastrar onde receber');
    await page.getByRole('radio', {name: 'Celular'}).click();
    await page.getByRole('textbox').fill('011 900000001');
    await press('Salvar');
    await see('(11) 90000-0001');

    await press('Sacar');
    await page.getByRole('textbox').fill('19,99');
    await press('Confirmar saque');
    await see(/O saque mínimo é de R\$\s20,00/);
    await page.getByRole('textbox').fill('30,5');
    // The server gets the request but its reply is lost.
    await page.route(
      `${server.url}/payouts`,
      route => route.fetch().then(() => route.abort()),
      {times: 1},
    );
    await press('Confirmar saque');
    await see('Você está offline');
    await press('Confirmar saque');
    await expect(page.getByRole('textbox')).toBeHidden();
    await see(/^Enviado$/);
    expect(await gm.api.get('/wallet')).toMatchObject({
      availableCents: 5950,
      paidOutCents: 3050,
    });
  });

  await test.step('USDT', async () => {
    await press(/PIX · Celular/);
    await page.getByRole('radio', {name: /USDT/}).click();
    await page.getByRole('textbox').fill('0x123');
    await press('Salvar');
    await see(/0x e mais 40 caracteres/);
    await page.getByRole('textbox').fill('TY9g7ZQBfjtXmcKE5hveWEYwUBgYtU6GGS');
    await see('Rede: Tron (TRC-20)');
    await press('Salvar');
    await see('Confirme que é você');

    await page.reload();
    await openScreen(page, 'Payouts');
    await press(/PIX · Celular/);
    await page.getByRole('textbox').fill(await server.nextCode(gm.email));
    await press('Confirmar troca');
    await see('Saques em espera');

    await press('Sacar');
    await press(/^Tudo/);
    await press('Confirmar saque');
    await see('Na fila');
    await server.advanceClock({hours: 24});
    await see(/10,953406 USDT, a R\$\s5,4321 cada/);
    await page.getByRole('switch').click();
    await expect(page.getByRole('switch')).toBeChecked();
  });

  await test.step('statement', async () => {
    await press(/^Extrato/);
    await press('Compartilhar planilha');
    const csv = await page
      .getByRole('dialog', {name: 'Compartilhar'})
      .locator('pre')
      .textContent();
    expect(csv).toMatch(/^\ufeffData;Descrição;/);
    expect(csv).toMatch(/;'=1\+1 na taverna;.*;100,00;-10,00;0,00;90,00;0,00/);
    expect(csv).toMatch(/Saque por USDT;.*;-59,50/);
  });
});
