import {openScreen} from '../support/browser/phone';
import {shot} from '../support/catalogue/shot';
import {shotUsualStates} from '../support/catalogue/states';
import {choose, tap} from '../support/hands';
import {signOperatorIn, test} from '../support/operator';
import {pay, seat} from '../support/server/tables';

test('a dispute, from both sides', async ({desk, server, signIn, newTable}) => {
  const gm = await signIn({name: 'Maximiliano Albuquerque Júnior', role: 'gm'});
  const payer = await signIn({name: 'Maria Aparecida do Nascimento'});
  const table = await newTable(gm, {
    title: 'As Incríveis Desventuras da Companhia do Dragão Adormecido 2',
    priceCents: 200_000,
  });
  const [session] = table.sessions;
  await seat(gm, payer, table);
  const {id: paymentId} = await pay(payer, session);
  await server.advanceTo(session.startsAt, {hours: 4});
  const params = {sessionId: session.id, paymentId};

  await openScreen(payer.page, 'ReportProblem', params);
  await shot(payer.page, 'problem-paid');

  await payer.api.post('/disputes', {
    paymentId,
    kind: 'cut_short',
    reason:
      'Eram três horas de sessão, mas a chamada caiu com vinte minutos e ninguém voltou.',
  });
  await openScreen(payer.page, 'DisputeCase', params);
  await shot(payer.page, 'case-open');
  await openScreen(gm.page, 'DisputeCase', params);
  await shot(gm.page, 'case-to-answer');

  await gm.api.post(`/payments/${paymentId}/dispute/answer`, {
    answer: 'Faltou luz no bairro. Ofereci repor no domingo.',
  });
  await signOperatorIn(desk, server);
  await desk.goto(`/operator/sessions/${session.id}`);
  await desk
    .getByRole('textbox')
    .fill('Os dois concordam que a sessão mal começou.');
  await desk.getByRole('button', {name: 'Não aconteceu'}).click();
  await payer.page.getByText('Reembolso aprovado').waitFor();
  await shotUsualStates(payer.page, 'case', /\/dispute$/);
  await openScreen(payer.page, 'DisputeCase', params);
  await shot(payer.page, 'case-decided');
});

test('reports', async ({signIn}) => {
  const {page, id} = await signIn();
  await openScreen(page, 'ReportProblem', {sessionId: id});
  await shot(page, 'problem-free');

  await openScreen(page, 'FileReport', {subject: 'question', subjectId: id});
  await shot(page, 'report');
  await choose(page, 'Outro motivo');
  await tap(page, 'Enviar denúncia');
  await shot(page, 'report-refused');
});
