import {expect} from '@playwright/test';
import {choose, tap} from '../support/hands';
import {signOperatorIn, test} from '../support/operator';
import {pay, seat} from '../support/server/tables';

test('a dispute is settled each way', async ({
  desk,
  server,
  newUser,
  newTable,
  openApp,
}) => {
  const [gm, ana, bia] = await Promise.all(
    ['Mestre Ivo', 'Ana', 'Bia'].map(name => newUser({name})),
  );
  const table = await newTable(gm, {title: 'O Julgamento', priceCents: 5000});
  const [session] = table.sessions;
  const [anas, bias] = await Promise.all(
    [ana, bia].map(player =>
      seat(gm, player, table).then(() => pay(player, session)),
    ),
  );
  await server.advanceTo(session.startsAt, {hours: 4});
  await bia.api.post('/disputes', {paymentId: bias.id, reason: 'Não gostei'});

  const params = {sessionId: session.id, paymentId: anas.id};
  const phone = await openApp({user: ana, screen: 'ReportProblem', params});
  await choose(phone, 'Acabou muito antes');
  await phone.getByLabel('Conte o que aconteceu').fill('Caí aos dez minutos');
  await tap(phone, 'Contestar pagamento');
  await expect(phone.getByText('Congelado', {exact: true})).toBeVisible();

  const gmPhone = await openApp({user: gm, screen: 'DisputeCase', params});
  await gmPhone.getByLabel('Sua versão').fill('A sala travou para ela');
  await tap(gmPhone, 'Enviar resposta');
  await expect(phone.getByText('A sala travou para ela')).toBeVisible();

  await signOperatorIn(desk, server);
  await desk.getByRole('link', {name: /O Julgamento.*2 contestações/}).click();
  for (const [name, reason, button] of [
    ['Ana', 'Ela ficou sem jogar', 'Reembolsar'],
    ['Bia', 'Jogou até o fim', 'Liberar ao mestre'],
  ]) {
    const dispute = desk.getByRole('region', {name: `Contestação de ${name}`});
    await dispute.getByText('Decidir só este pagamento').click();
    await dispute.getByLabel('Motivo').fill(reason);
    await dispute.getByRole('button', {name: button}).click();
    await expect(dispute).toContainText('Decisão da equipe');
  }

  await expect(phone.getByText('Reembolso aprovado')).toBeVisible();
  await expect(
    gmPhone.getByText('Ela ficou sem jogar', {exact: true}),
  ).toBeVisible();
  expect(await gm.api.get('/wallet')).toMatchObject({
    heldCents: 0,
    availableCents: 4500,
  });
});

test("a report leads to the operator's action", async ({
  desk,
  server,
  newUser,
  newTable,
  signIn,
}) => {
  const gm = await newUser({name: 'Mestre Golpe'});
  const table = await newTable(gm, {description: 'Pague no meu PIX por fora'});
  const {page, api} = await signIn({
    screen: 'FileReport',
    params: {subject: 'table', subjectId: table.id},
  });
  await choose(page, 'Golpe');
  await tap(page, 'Enviar denúncia');
  await expect(page.getByText('Denúncia enviada')).toBeVisible();

  await signOperatorIn(desk, server);
  await desk.getByRole('link', {name: 'Denúncias'}).click();
  await desk.getByRole('link', {name: 'Mesa · Mestre Golpe'}).click();
  await expect(desk.getByText('Pague no meu PIX por fora')).toBeVisible();
  await desk.getByLabel('Motivo').fill('Cobra por fora');
  await desk.getByRole('button', {name: 'Aplicar medidas'}).click();
  await expect(desk.getByRole('alert')).toContainText('pelo menos uma medida');
  await desk.getByLabel('Encerrar a mesa').check();
  await desk.getByLabel('Suspender a conta').check();
  await desk.getByRole('button', {name: 'Aplicar medidas'}).click();
  await expect(desk.getByRole('status')).toHaveText('Feito e registrado.');

  expect((await api.get(`/tables/${table.id}`)).status).toBe('closed');
  await expect(gm.api.get('/me')).rejects.toThrow(/401/);
  await desk.getByRole('link', {name: 'Registro'}).click();
  await expect(desk.getByText('Cobra por fora')).toHaveCount(2);
  await desk.getByRole('button', {name: 'Sair'}).click();
  await expect(desk).toHaveURL('/operator/sign-in');
});
