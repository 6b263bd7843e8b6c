import {expect} from '@playwright/test';
import {layCable} from '../support/browser/cable';
import {openScreen} from '../support/browser/phone';
import {shot} from '../support/catalogue/shot';
import {shotStates} from '../support/catalogue/states';
import {confirmSheet, tap} from '../support/hands';
import {say} from '../support/server/chat';
import {seat} from '../support/server/tables';
import {test} from '../support/test';

test('chat', async ({openApp, newUser, newTable, server}) => {
  const gm = await newUser({name: 'Ivo Barreto'});
  const bia = await newUser({name: 'Maria Aparecida Wenceslau Melo'});
  const user = await newUser();
  const table = await newTable(gm, {
    title: 'As Crônicas Esquecidas do Último Dragão Vermelho de Valkaria',
  });
  await seat(gm, bia, table);
  const membership = await seat(gm, user, table);
  const page = await openApp({user});
  const cable = await layCable(page, server);
  const field = page.getByRole('textbox', {name: 'Mensagem'});

  await openScreen(page, 'Chat', {tableId: table.id});
  await shot(page, 'empty');
  await shotStates(page, 'chat', /\/messages$/);

  await say(server, table, gm, 'Fichas de nível 3, tá?');
  await server.advanceClock({days: 1});
  await say(server, table, bia, 'Vou de barda 🎻', 'Alguém leva o grid?');
  await say(server, table, user, 'Eu levo!', 'E o pão de queijo');
  await say(server, table, gm, 'Mapa: https://mapas.example.com/covil');
  await openScreen(page, 'Chat', {tableId: table.id});
  await shot(page, 'thread');

  await tap(page, /Mapa:/);
  await shot(page, 'actions');
  await confirmSheet(page, 'Fechar');

  await say(server, table, bia, 'k'.repeat(2000));
  await field.fill('Meu personagem nasceu numa vila distante. '.repeat(48));
  await shot(page, 'too-long');

  await field.fill('Chego dez minutos atrasada');
  cable.loseReplies();
  await tap(page, 'Enviar');
  await cable.cut();
  await expect(page.getByRole('button', {name: 'Reenviar'})).toBeVisible();
  await shot(page, 'not-sent');
  await tap(page, /^Você: Chego/);
  await shot(page, 'not-sent-actions');
  await confirmSheet(page, 'Descartar');
  await cable.mend();

  await user.api.post(`/memberships/${membership.id}/leave`);
  await expect(page.getByText('Você não está mais nesta mesa')).toBeVisible();
  await shot(page, 'seat-ended');
});
