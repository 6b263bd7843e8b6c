import {expect} from '@playwright/test';
import {cutCalls} from '../support/browser/network';
import {openScreen} from '../support/browser/phone';
import {button, confirmSheet, sees, tap} from '../support/hands';
import {dateIn, pay, seat} from '../support/server/tables';
import {sessionRow, topCard} from '../support/steps';
import {test} from '../support/test';

const ADDRESS = 'Rua das Tavernas, 20, Centro, São Paulo, SP';

test('a player waits in line, gets the seat, and leaves it to the next', async ({
  signIn,
  newUser,
  newTable,
}) => {
  const [gm, seated, ahead, behind] = await Promise.all(
    [1, 2, 3, 4].map(() => newUser()),
  );
  const table = await newTable(gm, {seats: 1, priceCents: 3000});
  const membershipOf = async ({api}) =>
    (await api.get(`/tables/${table.id}`)).membership;
  const leave = async user =>
    user.api.post(`/memberships/${(await membershipOf(user)).id}/leave`);
  await seat(gm, seated, table);
  await ahead.api.put(`/tables/${table.id}/waitlist`);
  const player = await signIn({
    screen: 'TableDetail',
    params: {tableId: table.id},
  });
  const {page} = player;

  await sees(page, 'Lotada');
  await expect(button(page, 'Pedir vaga')).toBeDisabled();
  await tap(page, 'Entrar na lista de espera');
  await sees(page, 'Você está em 2º na lista de espera');
  await behind.api.put(`/tables/${table.id}/waitlist`);

  await leave(seated);
  await openScreen(page, 'MyTables');
  await tap(page, /1º na lista de espera/);
  await sees(page, 'Você está em 1º');
  await leave(ahead);
  await expect(button(page, 'Cancelar pedido')).toBeVisible();

  await gm.api.post(`/memberships/${(await membershipOf(player)).id}/accept`);
  await expect(button(page, /^Pagar · vence em 2[34] horas/)).toBeVisible();

  await tap(page, 'Sair da mesa');
  await sees(page, 'Não há pagamento para reembolsar.');
  await confirmSheet(page, 'Sair da mesa');
  await sees(page, 'Você saiu desta mesa.');
  await expect(page.getByText(table.linkNote)).toHaveCount(0);
  expect(await membershipOf(behind)).toMatchObject({status: 'requested'});
});

test('a session that reaches its minimum is on, and one that does not is refunded', async ({
  signIn,
  newUser,
  newTable,
  server,
}) => {
  const [gm, second, third] = await Promise.all([1, 2, 3].map(() => newUser()));
  const player = await signIn();
  const {page} = player;
  const table = await newTable(gm, {priceCents: 3000, minPlayers: 3});
  const [opening, next] = table.sessions;
  for (const user of [player, second, third]) {
    await seat(gm, user, table);
  }
  const [payment] = await Promise.all([
    pay(player, next),
    pay(second, next),
    pay(player, opening),
    pay(second, opening),
  ]);

  await openScreen(page, 'TableDetail', {tableId: table.id});
  await sees(sessionRow(page, opening), '2 de 3');
  await pay(third, opening);
  await sees(sessionRow(page, opening), 'Vai rolar!');

  await third.api.post(`/sessions/${next.id}/skip`);
  await server.advanceTo(next.startsAt, {hours: -12});
  await sees(sessionRow(page, next), 'Não juntou o mínimo de jogadores');
  await expect
    .poll(() => player.api.get(`/payments/${payment.id}`))
    .toMatchObject({
      status: 'refunded',
    });
});

test('tables stay readable offline, and an ended seat is forgotten once online', async ({
  signIn,
  newUser,
  newTable,
  server,
}) => {
  const gm = await newUser();
  // Of another system, so that it is never in the saved deck.
  const table = await newTable(gm, {format: 'in_person', systemId: 'fate'});
  const firstDate = await dateIn(server, 4);
  await newTable(gm, {
    title: 'Coração de Rubi',
    priceCents: 2500,
    schedule: {firstDate},
  });
  const player = await signIn();
  const {page} = player;
  const saved = () => page.evaluate(() => JSON.stringify(localStorage));
  const membership = await seat(gm, player, table);
  await expect.poll(saved).toContain(table.place.address);
  await expect(topCard(page)).toContainText('Coração de Rubi');
  await expect.poll(saved).toContain('Coração de Rubi');

  const reconnect = await cutCalls(page, /./);
  await page.reload();
  await tap(page, /Coração de Rubi/);
  await sees(page, /R\$\s25,00 por sessão/);
  await sees(page, /Horários em comum: 1\sde\s1/);

  await openScreen(page, 'MyTables');
  await sees(page, /^Última atualização /);
  await page.context().setOffline(true);
  await tap(page, new RegExp(table.title));
  await tap(page, 'Copiar endereço');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    ADDRESS,
  );

  await page.goto('about:blank');
  await gm.api.post(`/memberships/${membership.id}/remove`);
  reconnect();
  await page.context().setOffline(false);
  await page.goto('/');
  await expect.poll(saved).not.toContain(table.place.address);
  await expect(
    page.getByRole('tab', {name: 'Descobrir', selected: true}),
  ).toBeVisible();
});
