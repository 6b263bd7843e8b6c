import {fill, sees, tap} from '../support/hands';
import type {Page} from '@playwright/test';
import {REFUSED_PIX_KEY} from '../../dev/server/provider/fake-provider';
import {shot} from '../support/catalogue/shot';
import {LAPTOP, signOperatorIn, test} from '../support/operator';
import {earn, pay, seat} from '../support/server/tables';

const shotAtDesk = async (desk: Page, name: string) => {
  if (process.env.SCREENS) {
    await desk.setViewportSize(LAPTOP);
    await desk.screenshot({
      path: `screens/operator/${name}.pt.laptop.light.png`,
      fullPage: true,
    });
  }
  await shot(desk, name);
};

test("the operator's pages", async ({desk, server, newUser, newTable}) => {
  test.slow();
  const [gm, ...players] = await Promise.all(
    [
      'Maximiliano Albuquerque Júnior',
      'Maria Aparecida do Nascimento',
      'Bia',
    ].map(name => newUser({name})),
  );
  const [maria, bia] = players;
  const [table, forgotten] = await Promise.all(
    [
      'As Incríveis Desventuras da Companhia do Dragão Adormecido 3',
      'A Cripta Esquecida',
    ].map(title => newTable(gm, {title, priceCents: 200_000})),
  );
  const [session] = table.sessions;
  const [payment] = await Promise.all(
    [table, forgotten].flatMap(one =>
      players.map(player =>
        seat(gm, player, one).then(() => pay(player, one.sessions[0])),
      ),
    ),
  );
  await server.advanceTo(session.startsAt, {hours: 4});
  await gm.api.put(`/sessions/${session.id}/attendance/${bia.id}`, {
    status: 'present',
  });
  await bia.api.post(`/sessions/${session.id}/confirm`);
  await maria.api.post('/disputes', {
    paymentId: payment.id,
    kind: 'cut_short',
    reason:
      'Eram três horas de sessão, mas a chamada caiu com vinte minutos e ninguém voltou.',
  });
  await gm.api.post(`/payments/${payment.id}/dispute/answer`, {
    answer: 'Mandei um link novo no chat e seguimos até as dez.',
  });
  const report = await bia.api.post('/reports', {
    subject: 'table',
    subjectId: forgotten.id,
    kind: 'scam',
    reason: 'Pediu um PIX por fora para guardar a vaga.',
  });
  await server.advanceClock({days: 8});

  await shotAtDesk(desk, 'sign-in');
  await fill(desk, 'E-mail', 'maria.aparecida.nascimento@example.com');
  await tap(desk, 'Enviar código');
  await sees(desk, 'um código chega');
  await shotAtDesk(desk, 'sign-in-code');
  await desk.goto('/operator');
  await signOperatorIn(desk, server);
  await desk.goto(`/operator/users/${gm.id}`);
  await desk.locator('summary', {hasText: 'fundador'}).click();
  await desk.getByRole('textbox').fill('Mestra desde o primeiro mês.');
  await desk.getByRole('button', {name: 'Marcar como'}).click();
  await desk.getByRole('status').waitFor();
  await shotAtDesk(desk, 'user');

  for (const [name, path] of Object.entries({
    disputes: '',
    session: `/sessions/${session.id}`,
    reports: '/reports',
    report: `/reports/${report.id}`,
    unconfirmed: '/unconfirmed',
    'empty-queue': '/differences',
    users: '/users?q=ma',
    log: '/log',
  })) {
    await desk.goto(`/operator${path}`);
    await shotAtDesk(desk, name);
  }
});

test('money that is stuck', async ({desk, server, newUser, newTable}) => {
  const gm = await newUser({name: 'Maximiliano Albuquerque Júnior'});
  const player = await newUser({name: 'Maria Aparecida do Nascimento'});
  const table = await newTable(gm, {priceCents: 200_000});
  const setOrders = (refunds, payouts) =>
    server.api.post('/dev/provider', {outcome: 'approve', refunds, payouts});
  await earn(server, gm, player, table);
  await pay(player, table.sessions[1]);

  await setOrders('rejected', 'pending');
  await gm.api.post(`/tables/${table.id}/close`);
  await gm.api.put('/wallet', {pixKeyKind: 'email', pixKey: REFUSED_PIX_KEY});
  await gm.api.delete('/me');
  const waiting = await newUser();
  await earn(
    server,
    waiting,
    player,
    await newTable(waiting, {priceCents: 5000}),
  );
  await waiting.api.put('/wallet', {pixKeyKind: 'cpf', pixKey: '12345678909'});
  await waiting.api.post('/payouts', {amountCents: 4500});
  await server.advanceClock({hours: 25});
  await setOrders('done', 'done');

  await desk.addInitScript(() =>
    addEventListener('DOMContentLoaded', () =>
      document.querySelectorAll('details').forEach(form => (form.open = true)),
    ),
  );
  await signOperatorIn(desk, server);
  for (const queue of ['refunds', 'payouts', 'returned']) {
    await desk.goto(`/operator/${queue}`);
    await sees(desk, 'na fila há');
    await shotAtDesk(desk, queue);
  }

  await desk.getByLabel('Enviar para').selectOption('cpf');
  await desk.getByLabel('Nova chave').fill('12345678909');
  await desk.getByLabel('Motivo').fill('Mandou outra chave por e-mail.');
  await tap(desk, 'Reenviar saque');
  await desk.getByRole('status').waitFor();
  await desk.goto(`/operator/users/${gm.id}`);
  await sees(desk, 'ainda não saiu');
  await shotAtDesk(desk, 'deleted-user');

  await desk.goto('/operator/refunds');
  await desk.getByLabel('Motivo').last().fill('A conta foi encerrada.');
  await tap(desk, 'Assumir reembolso');
  await sees(desk, 'Você assumiu este reembolso');
  await shotAtDesk(desk, 'refund-taken-over');

  await server.runSql(`
    insert into statement_days (day, closes_at) values ('2027-01-04', '2027-01-05');
    insert into statement_differences (key, day, provider_cents, ledger_cents, moved_at, created_at)
    values ('arrival:E00000000202701041500aB3dE5fG7hJ', '2027-01-04', 200000, 0, '2027-01-04 15:00Z', '2027-01-05')`);
  await desk.goto('/operator/differences');
  await sees(desk, 'aB3dE5fG7hJ');
  await shotAtDesk(desk, 'differences');
});
