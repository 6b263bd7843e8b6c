import {expect, type Page} from '@playwright/test';
import {restartApp} from '../support/browser/phone';
import {
  button,
  choose,
  confirmSheet,
  fill,
  openTab,
  pick,
  sees,
  tap,
  tick,
} from '../support/hands';
import {test} from '../support/operator';
import type {DevServer} from '../support/server/dev-server';
import {dateIn} from '../support/server/tables';
import {payByPix} from '../support/steps';

const TITLE = 'O Covil do Dragão';
const ADDRESS = 'Rua das Tavernas, 20';

const signUp = async (
  page: Page,
  server: DevServer,
  {email, name, system}: Record<string, string>,
) => {
  await fill(page, 'E-mail', email);
  await tap(page, 'Continuar');
  await fill(page, 'Código', await server.nextCode(email));

  await fill(page, 'Nome ou apelido', name);
  await tap(page, /^Cidade/);
  await fill(page, 'Buscar cidade', 'recife');
  await tap(page, /^Recife, PE/);
  await choose(page, 'Veterano');
  await tap(page, 'Continuar');

  await tap(page, /^Outro sistema/);
  await fill(page, 'Buscar sistema', system);
  await tap(page, system);
  await tick(page, 'Combate');
  await tap(page, 'Continuar');

  await tick(page, 'Sábado à noite');
  await tap(page, 'Continuar');
  await page.getByRole('tab', {name: 'Descobrir', selected: true}).waitFor();
};

test('the main job: a player finds a table and pays by PIX, and the GM gets the money after the session', async ({
  openApp,
  desk: devPage,
  server,
  system,
}) => {
  const gm = await openApp();
  const player = await openApp();
  await devPage.goto('/dev');
  const passTwoDays = async () => {
    const before = await devPage.locator('time').innerText();
    await tap(devPage, '+2 days');
    await expect(devPage.locator('time')).not.toHaveText(before);
  };

  await test.step('both sign in by code and fill in a profile', () =>
    Promise.all([
      signUp(gm, server, {
        email: 'ivo@example.com',
        name: 'Mestre Ivo',
        system: system.name,
      }),
      signUp(player, server, {
        email: 'bia@example.com',
        name: 'Bia Tavares',
        system: system.name,
      }),
    ]));

  await test.step('the GM switches role and opens a paid table', async () => {
    await tap(gm, 'Menu');
    await openTab(gm, 'Mestre');
    await tap(gm, 'Nova mesa');
    await fill(gm, 'Nome da mesa', TITLE);
    await choose(gm, 'Presencial');
    await fill(gm, 'Endereço', ADDRESS);
    await gm.getByTestId('map').click({position: {x: 120, y: 150}});
    await choose(gm, 'One-shot');
    await pick(gm, /^Dia/, await dateIn(server, 3));
    await fill(gm, 'Preço por jogador', '50');
    await tap(gm, 'Abrir mesa');
    await sees(gm, '0 de 4 na mesa');
  });

  await test.step('the player finds it in the deck and asks for a seat', async () => {
    await restartApp(player);
    await tap(player, new RegExp(TITLE));
    await tap(player, 'Pagar e entrar');
    await fill(player, 'Recado para o mestre', 'Levo os dados!');
    await confirmSheet(player, 'Enviar pedido');
    await sees(player, 'Você só paga depois que Mestre Ivo aceitar.');
    await expect(player.getByText(ADDRESS)).toHaveCount(0);
  });

  await test.step('the GM accepts, and the player pays', async () => {
    await sees(gm, 'Levo os dados!');
    await tap(gm, 'Aceitar Bia Tavares');
    await tap(player, /^Pagar · vence/);
    await payByPix(player);
    await sees(player, /^Pago$/);
    await sees(player, ADDRESS);
  });

  await test.step('the money is held, less the fee', async () => {
    await tap(gm, 'Voltar');
    await sees(gm, /Retido\s*R\$\s45,00/);
    await sees(gm, /Disponível\D*0,00/);
  });

  await test.step('the session ends and the GM confirms it', async () => {
    await passTwoDays();
    await passTwoDays();
    await tap(gm, /^Confirme a sessão para receber R\$\s45,00/);
    await tap(gm, 'Confirmar que rolou');
    await confirmSheet(gm, 'Sim, rolou');
    await tap(gm, 'Voltar');
    await sees(gm, /Retido\s*R\$\s45,00/);
    await expect(button(player, 'Confirmar que rolou')).toBeVisible();
  });

  await test.step('48 hours pass and the money is released', async () => {
    await passTwoDays();
    await sees(gm, /Disponível\D*45,00/);
    await sees(gm, /Retido\s*R\$\s0,00/);
  });
});
