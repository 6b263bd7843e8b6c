import {failCalls} from '../support/browser/network';
import {openScreen} from '../support/browser/phone';
import {shot} from '../support/catalogue/shot';
import {shotUsualStates} from '../support/catalogue/states';
import {choose, fill, pick, sees, tap} from '../support/hands';
import {dateIn, seat} from '../support/server/tables';
import {test} from '../support/test';

const LONGEST_TITLE =
  'As Crônicas Esquecidas do Império Submerso de Valkaria: XIII';

test('a new table', async ({signIn, newTable, server}) => {
  const gm = await signIn({
    role: 'gm',
    screen: 'TableForm',
    profile: {systems: ['tormenta20']},
  });
  const {page} = gm;
  await newTable(gm);
  await shot(page, 'blank');

  await choose(page, 'Presencial');
  await fill(page, 'Preço por jogador', '12,3456');
  await tap(page, 'Usar minha localização');
  await tap(page, 'Abrir mesa');
  await shot(page, 'errors');

  await fill(page, 'Nome da mesa', LONGEST_TITLE);
  await fill(page, 'Endereço', 'Rua das Tavernas, 20');
  await fill(page, 'Preço por jogador', '2.000');
  await tap(page, 'Usar o centro de São Paulo');
  await pick(page, /^Primeiro dia/, await dateIn(server, 24));
  await openScreen(page, 'TableForm');
  await tap(page, /^Mais opções/);
  await shot(page, 'draft');
});

test('changes to a table', async ({signIn, newUser, newTable}) => {
  const gm = await signIn({role: 'gm'});
  const {page} = gm;
  const table = await newTable(gm, {
    title: LONGEST_TITLE,
    systemId: 'vampire',
    format: 'in_person',
    priceCents: 3500,
  });
  const tableId = table.id;
  await seat(gm, await newUser(), table);

  await openScreen(page, 'TableForm', {tableId});
  await fill(page, 'Endereço', 'Rua Nova, 1');
  await fill(page, 'Preço por jogador', '40');
  await shot(page, 'edit');

  await openScreen(page, 'MoveSession', {
    tableId,
    sessionId: table.sessions[1].id,
  });
  await tap(page, 'Diminuir: Duração');
  await sees(page, 'Os jogadores serão avisados. Quem já pagou pode desistir');
  await shot(page, 'new-length');
  await choose(page, 'Esta e as 2 seguintes');
  await shot(page, 'move-session');

  await openScreen(page, 'AddSessions', {tableId});
  await shot(page, 'add-sessions');
  await shotUsualStates(page, 'add-sessions', `/tables/${tableId}`);

  const sessionId = table.sessions[0].id;
  await gm.api.post(`/sessions/${sessionId}/cancel`);
  await openScreen(page, 'MoveSession', {tableId, sessionId});
  await sees(page, 'não pode mais ser remarcada');
  await shot(page, 'move-too-late');

  await gm.api.post(`/tables/${tableId}/close`);
  await openScreen(page, 'TableForm', {tableId});
  await shot(page, 'closed');
});

test('the demand grid', async ({signIn, newUser, newTable}) => {
  const fans = {5: 5, 11: 6, 14: 8, 16: 7, 17: 9, 19: 6, 20: 5};
  const players = await Promise.all(
    Array.from({length: 9}, (_, index) =>
      newUser({
        profile: {
          availability: [...Array(21).keys()].map(slot => index < fans[slot]),
        },
      }),
    ),
  );
  const gm = await signIn({role: 'gm', screen: 'TableForm'});
  const {page} = gm;
  const shootGrid = async name => {
    const cell = page.getByRole('radio', {name: 'Quinta à noite'});
    await cell.click();
    await cell.evaluate(element => element.scrollIntoView({block: 'center'}));
    await shot(page, name);
  };
  await shootGrid('demand');

  const table = await newTable(gm);
  for (const player of players.slice(-4)) {
    await seat(gm, player, table);
  }
  await openScreen(page, 'MoveSession', {
    tableId: table.id,
    sessionId: table.sessions[1].id,
  });
  await shootGrid('demand-group');

  await failCalls(page, /demand/);
  await openScreen(page, 'TableForm');
  await shootGrid('demand-error');
});
