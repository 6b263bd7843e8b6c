import {openScreen} from '../support/browser/phone';
import {shot} from '../support/catalogue/shot';
import {shotStates, shotUsualStates} from '../support/catalogue/states';
import {confirmSheet, tap} from '../support/hands';
import {dateIn, pay, seat} from '../support/server/tables';
import {test} from '../support/test';

const LONGEST_NAME = 'Maria Eduarda de Albuquerque W';
const LONGEST_TITLE =
  'As Crônicas Esquecidas do Império Submerso de Valkaria: XIII';

test('a first visit', async ({signIn, newTable}) => {
  const gm = await signIn({role: 'gm', screen: 'GmTables'});
  const {page} = gm;
  await shot(page, 'dashboard-empty');
  await shotStates(page, 'dashboard', '/gm/tables');

  const {id: tableId, sessions} = await newTable(gm, {unlisted: true});
  await openScreen(page, 'ManageSession', {tableId, sessionId: sessions[0].id});
  await shot(page, 'session-empty');
  await shotUsualStates(page, 'session', /attendance/);
  await openScreen(page, 'ManageTable', {tableId});
  await shot(page, 'table-empty');
  await shotUsualStates(page, 'table', `/gm/tables/${tableId}`);
});

test('a busy week', async ({openApp, newUser, newTable, server}) => {
  const gm = await newUser();
  const table = await newTable(gm, {
    title: LONGEST_TITLE,
    systemId: 'tormenta20',
    format: 'in_person',
    priceCents: 3500,
    seats: 6,
    minPlayers: 4,
    schedule: {count: 8, firstDate: await dateIn(server, 2)},
  });
  const tableId = table.id;
  const [first, second, third] = table.sessions;
  await newTable(gm, {systemId: 'call-of-cthulhu', schedule: {count: 1}});
  const old = await newTable(gm, {title: 'A Mina Perdida', systemId: 'dnd5e'});
  await gm.api.post(`/tables/${old.id}/close`);
  const [maria, caio, bia, theo, luana] = await Promise.all(
    [
      LONGEST_NAME,
      'Caio Nogueira',
      'Bia Tavares',
      'Théo Ramos',
      'Luana Prado',
    ].map((name, index) =>
      newUser({
        name,
        profile: {
          systems: ['tormenta20', 'dnd5e', 'vampire', 'fate', 'gurps'],
          ...(index === 4 && {
            level: 'beginner',
            availability: [true, ...Array(20).fill(false)],
          }),
        },
      }),
    ),
  );
  for (const player of [maria, caio, bia]) {
    await seat(gm, player, table);
  }
  const [disputed] = await Promise.all([
    pay(caio, first),
    pay(maria, first),
    pay(maria, third),
    pay(bia, second),
  ]);
  await bia.api.post(`/sessions/${first.id}/skip`);
  await gm.api.post(`/sessions/${third.id}/cancel`, {});
  await luana.api.post('/memberships', {
    tableId,
    message:
      'Nunca joguei Tormenta, mas já li o livro todo. Posso ir de barda?',
  });

  const page = await openApp({user: gm, role: 'gm'});
  const shootSheet = async (name, opener) => {
    await tap(page, opener);
    await shot(page, name);
    await confirmSheet(page, 'Agora não');
  };
  const openSession = ({id}) =>
    openScreen(page, 'ManageSession', {tableId, sessionId: id});
  await tap(page, /^Mesas encerradas/);
  await shot(page, 'dashboard');
  await openScreen(page, 'ManageTable', {tableId});
  await shot(page, 'table');
  await shootSheet('decline-request', 'Recusar Luana Prado');
  await shootSheet('remove-player', `Remover ${LONGEST_NAME}`);
  await shootSheet('close-table', 'Encerrar mesa');
  await openScreen(page, 'ManageTable', {tableId: old.id});
  await shot(page, 'table-closed');

  await openSession(third);
  await shot(page, 'session-cancelled');
  await openSession(first);
  await shot(page, 'session-to-come');
  await shootSheet('run-anyway', 'Mestrar mesmo assim');
  await shootSheet('refund', `Reembolsar ${LONGEST_NAME}`);
  await shootSheet('cancel-sessions', /Cancelar esta e as/);

  await gm.api.post(`/sessions/${first.id}/run-anyway`);
  await server.advanceTo(first.startsAt, {hours: -2});
  await seat(gm, theo, table);
  await server.advanceTo(first.startsAt, {hours: 4});
  await openSession(first);
  await shot(page, 'session-ended');
  await tap(page, /^Dar presença/);
  await tap(page, 'Confirmar que rolou');
  await shot(page, 'confirm-session');
  await tap(page, 'Sim, rolou');
  await shot(page, 'session-confirmed');

  await caio.api.post('/disputes', {
    paymentId: disputed.id,
    reason: 'A sessão acabou em meia hora.',
  });
  await openSession(first);
  await shot(page, 'session-disputed');
});
