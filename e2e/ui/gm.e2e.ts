import {expect} from '@playwright/test';
import {cutCalls} from '../support/browser/network';
import {openScreen} from '../support/browser/phone';
import {
  button,
  choose,
  confirmSheet,
  field,
  fill,
  pick,
  sees,
  shown,
  tap,
  tick,
} from '../support/hands';
import {dateIn, pay, seat} from '../support/server/tables';
import {test} from '../support/test';

test('a GM opens an in-person campaign through errors, a lost connection and a restart', async ({
  signIn,
  newUser,
  newTable,
  server,
}) => {
  const gm = await signIn({role: 'gm'});
  const {page} = gm;
  await newTable(gm, {title: 'Mesa antiga', schedule: {repeat: 'none'}});

  await tap(page, 'Nova mesa');
  await choose(page, 'Presencial');
  await fill(page, 'Preço por jogador', '2.000,01');
  await tap(page, 'Abrir mesa');
  await expect(field(page, 'Nome da mesa')).toBeInViewport();
  await sees(page, /O preço não pode passar de/);
  await sees(page, 'Marque o local no mapa ou use sua localização.');

  await fill(page, 'Nome da mesa', 'O Covil do Dragão');
  await fill(page, 'Endereço', 'Sítio Exemplo, s/n');
  await page.getByTestId('map').click({position: {x: 120, y: 150}});
  await fill(page, 'Preço por jogador', '49,90');
  await sees(page, /Você recebe R\$\s44,91 por jogador/);
  await field(page, 'Nome da mesa').click();
  await tap(page, 'Abrir mesa');
  await expect(shown(page, 'Escolha uma data válida.')).toBeInViewport();

  await pick(page, /^Primeiro dia/, await dateIn(server, 3));
  await sees(page, 'Horário de Brasília (UTC−3)');
  await sees(page, '1 data bate com outra sessão sua');
  await pick(page, /^Horário/, '14:00');
  await expect(shown(page, /bate com outra/)).toBeHidden();

  const reconnect = await cutCalls(page, '/tables');
  await tap(page, 'Abrir mesa');
  await sees(page, 'Você está offline');
  await reconnect();
  await page.reload();
  await tap(page, 'Nova mesa');
  await expect(field(page, 'Endereço')).toHaveValue('Sítio Exemplo, s/n');
  await tap(page, 'Abrir mesa');
  await sees(page, 'Só NPCs por enquanto');

  const [{id}] = (await gm.api.get('/gm/tables')).items;
  const table = await gm.api.get(`/tables/${id}`);
  expect(table).toMatchObject({
    title: 'O Covil do Dragão',
    priceCents: 4990,
    place: {address: 'Sítio Exemplo, s/n'},
  });
  expect(table.sessions).toHaveLength(4);

  await tap(page, 'Convidar jogadores');
  await expect(page.getByRole('link')).toHaveAttribute(
    'href',
    `${server.url}/t/${id}`,
  );
  await tap(page.getByRole('dialog'), 'Fechar');

  await tap(page, 'Adicionar sessões');
  await tap(page, 'Marcar 4 sessões');
  await sees(page, 'Ver tudo (8)');

  await seat(gm, await newUser(), table);
  await tap(page, 'Editar');
  await fill(page, 'Endereço', 'Rua Nova, 1');
  await sees(page, /serão avisados do novo local/);
  await fill(page, 'Preço por jogador', '60');
  await sees(page, /O novo preço vale só para novas cobranças/);
  await tap(page, 'Salvar');
  await sees(page, /R\$\s60,00/);

  await tap(page, 'Duplicar mesa');
  await pick(page, /^Primeiro dia/, await dateIn(server, 5));
  await tap(page, 'Abrir mesa');
  await sees(page, '0 de 4 na mesa');
  expect((await gm.api.get('/gm/tables')).items).toHaveLength(3);
});

test('a GM runs a paid campaign from its first request to its close', async ({
  signIn,
  newUser,
  newTable,
  server,
}) => {
  const gm = await signIn({role: 'gm'});
  const {page} = gm;
  const table = await newTable(gm, {priceCents: 5000, minPlayers: 3});
  const [first, second, third] = table.sessions;
  const openSession = ({id}) =>
    openScreen(page, 'ManageSession', {tableId: table.id, sessionId: id});
  const [ana, beto] = await Promise.all(
    ['Ana', 'Beto', 'Caio'].map(async name => {
      const player = await newUser({name});
      await player.api.post('/memberships', {
        tableId: table.id,
        message: `Aqui é ${name}!`,
      });
      return player;
    }),
  );

  await tap(page, /3 pedidos de vaga/);
  await sees(page, 'Aqui é Ana!');
  await tap(page, 'Aceitar Ana');
  await sees(page, 'Pedidos de vaga (2)');
  await tap(page, 'Aceitar Beto');
  await sees(page, 'Pedidos de vaga (1)');
  await tap(page, 'Recusar Caio');
  await confirmSheet(page, 'Recusar pedido');
  await expect(button(page, 'Aceitar Caio')).toBeHidden();
  await expect(button(page, /^Ana/)).toContainText('Precisa pagar até');

  await Promise.all(
    [ana, beto].flatMap(player =>
      [first, second, third].map(session => pay(player, session)),
    ),
  );
  await openSession(first);
  await sees(page, '2 de 3 para rolar');
  await tap(page, 'Mestrar mesmo assim');
  await confirmSheet(page, 'Sim, vai rolar');
  await sees(page, 'A sessão acontece mesmo abaixo do mínimo.');

  await server.advanceTo(first.startsAt, {hours: 4});
  await openScreen(page, 'GmTables');
  await tap(page, /Confirme a sessão para receber R\$\s90,00/);
  await tap(page, 'Dar presença a 2 jogadores');
  const marks = page.getByRole('group', {name: 'Presença de Beto'});
  const chosenMark = marks.getByRole('checkbox', {checked: true});
  await expect(chosenMark).toHaveText('Presente');
  await tick(marks, 'Faltou');
  await expect(chosenMark).toHaveText('Faltou');
  await tap(page, 'Reembolsar Beto');
  await confirmSheet(page, /Reembolsar R\$\s50,00/);
  await sees(page, /R\$\s50,00 reembolsado/);
  await tap(page, 'Confirmar que rolou');
  await sees(page, /R\$\s45,00 vão para o seu saldo/);
  await confirmSheet(page, 'Sim, rolou');
  await sees(page, /Liberação prevista/);
  await server.advanceClock({hours: 48});
  expect(await gm.api.get('/wallet')).toMatchObject({availableCents: 4500});

  await openSession(second);
  await tap(page, 'Remarcar sessão');
  await pick(page, /^Horário/, '20:30');
  await choose(page, 'Esta e as 2 seguintes');
  await tap(page, 'Remarcar 3 sessões');
  await sees(page, /20:30 – 23:30/);

  await openSession(third);
  await tap(page, 'Cancelar esta e a seguinte');
  await sees(page, /R\$\s100,00 voltam para 2 jogadores/);
  await confirmSheet(page, 'Cancelar 2 sessões');
  await sees(page, 'Você cancelou esta sessão.');

  await tap(page, new RegExp(table.title));
  await tap(page, 'Remover Beto');
  await sees(page, /R\$\s50,00 voltam para 1 jogador/);
  await confirmSheet(page, 'Remover da mesa');
  await sees(page, '1 de 4 na mesa');
  await tap(page, 'Encerrar mesa');
  await sees(page, /R\$\s50,00 voltam para 1 jogador/);
  await confirmSheet(page, 'Encerrar mesa');
  await sees(page, /Esta mesa foi encerrada/);
  expect(await gm.api.get('/wallet')).toMatchObject({heldCents: 0});

  await openScreen(page, 'GmTables');
  await tap(page, 'Mesas encerradas (1)');
  await sees(page, table.title);
});
