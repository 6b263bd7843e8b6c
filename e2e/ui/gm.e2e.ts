import {expect} from '@playwright/test';
import {cutCalls} from '../support/network';
import {openScreen} from '../support/phone';
import {dateIn, pay, seat} from '../support/tables';
import {test} from '../support/test';

const handsOn = page => {
  const button = name =>
    page.getByRole('button', {name, exact: typeof name === 'string'});
  const text = words => page.getByText(words).filter({visible: true});
  return {
    button,
    text,
    tap: name => button(name).click(),
    field: name => page.getByRole('textbox', {name}),
    sees: words => expect(text(words).first()).toBeVisible(),
    confirm: name =>
      page.getByRole('dialog').getByRole('button', {name}).click(),
    pick: async (name, value) => {
      await button(name).click();
      await page.locator('dialog input').fill(value);
      await button('OK').click();
    },
  };
};

test('a GM opens an in-person campaign through errors, a lost connection and a restart', async ({
  signIn,
  newUser,
  newTable,
  server,
}) => {
  const gm = await signIn({role: 'gm'});
  const {page} = gm;
  const {tap, field, text, sees, pick} = handsOn(page);
  await newTable(gm, {title: 'Mesa antiga', schedule: {repeat: 'none'}});

  await tap('Nova mesa');
  await page.getByRole('radio', {name: 'Presencial'}).click();
  await field('Preço por jogador').fill('2.000,01');
  await tap('Abrir mesa');
  await expect(field('Nome da mesa')).toBeInViewport();
  await sees(/O preço não pode passar de/);
  await sees('Marque o local no mapa ou use sua localização.');

  await field('Nome da mesa').fill('O Covil do Dragão');
  await field('Endereço').fill('Sítio Exemplo, s/n');
  await page.getByTestId('map').click({position: {x: 120, y: 150}});
  await field('Preço por jogador').fill('49,90');
  await sees(/Você recebe R\$\s44,91 por jogador/);
  await field('Nome da mesa').click();
  await tap('Abrir mesa');
  await expect(text('Escolha uma data válida.')).toBeInViewport();

  await pick(/^Primeiro dia/, await dateIn(server, 3));
  await sees('Horário de Brasília (UTC−3)');
  await sees('1 data bate com outra sessão sua');
  await pick(/^Horário/, '14:00');
  await expect(text(/bate com outra/)).toBeHidden();

  const reconnect = await cutCalls(page, '/tables');
  await tap('Abrir mesa');
  await sees('Você está offline');
  await reconnect();
  await page.reload();
  await tap('Nova mesa');
  await expect(field('Endereço')).toHaveValue('Sítio Exemplo, s/n');
  await tap('Abrir mesa');
  await sees('Só NPCs por enquanto');

  const [{id}] = (await gm.api.get('/gm/tables')).items;
  const table = await gm.api.get(`/tables/${id}`);
  expect(table).toMatchObject({
    title: 'O Covil do Dragão',
    priceCents: 4990,
    place: {address: 'Sítio Exemplo, s/n'},
  });
  expect(table.sessions).toHaveLength(4);

  await tap('Convidar jogadores');
  await expect(page.getByRole('link')).toHaveAttribute(
    'href',
    `${server.url}/t/${id}`,
  );
  await page.getByRole('dialog').getByRole('button', {name: 'Fechar'}).click();

  await tap('Adicionar sessões');
  await tap('Marcar 4 sessões');
  await sees('Ver tudo (8)');

  await seat(gm, await newUser(), table);
  await tap('Editar');
  await field('Endereço').fill('Rua Nova, 1');
  await sees(/serão avisados do novo local/);
  await field('Preço por jogador').fill('60');
  await sees(/O novo preço vale só para novas cobranças/);
  await tap('Salvar');
  await sees(/R\$\s60,00/);

  await tap('Duplicar mesa');
  await pick(/^Primeiro dia/, await dateIn(server, 5));
  await tap('Abrir mesa');
  await sees('0 de 4 na mesa');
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
  const {button, tap, sees, confirm, pick} = handsOn(page);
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

  await tap(/3 pedidos de vaga/);
  await sees('Aqui é Ana!');
  await tap('Aceitar Ana');
  await sees('Pedidos de vaga (2)');
  await tap('Aceitar Beto');
  await sees('Pedidos de vaga (1)');
  await tap('Recusar Caio');
  await confirm('Recusar pedido');
  await expect(button('Aceitar Caio')).toBeHidden();
  await expect(button(/^Ana/)).toContainText('Paga até');

  await Promise.all(
    [ana, beto].flatMap(player =>
      [first, second, third].map(session => pay(player, session)),
    ),
  );
  await openSession(first);
  await sees('Mínimo de jogadores: 2 de 3');
  await tap('Mestrar mesmo assim');
  await confirm('Sim, vai rolar');
  await sees('A sessão acontece mesmo abaixo do mínimo.');

  await server.advanceTo(first.startsAt, {hours: 4});
  await openScreen(page, 'GmTables');
  await tap(/Confirme a sessão para receber R\$\s90,00/);
  await tap('Dar presença aos 2 esperados');
  await expect(button(/^Beto/)).toContainText('Presente');
  await page
    .getByRole('group', {name: 'Presença de Beto'})
    .getByRole('checkbox', {name: 'Faltou'})
    .click();
  await expect(button(/^Beto/)).toContainText('Faltou');
  await tap('Reembolsar Beto');
  await confirm(/Reembolsar R\$\s50,00/);
  await sees(/R\$\s50,00 reembolsado/);
  await tap('Confirmar que rolou');
  await sees(/R\$\s45,00 vão para o seu saldo/);
  await confirm('Sim, rolou');
  await sees(/Liberação do dinheiro/);
  await server.advanceClock({hours: 48});
  expect(await gm.api.get('/wallet')).toMatchObject({availableCents: 4500});

  await openSession(second);
  await tap('Remarcar sessão');
  await pick(/^Horário/, '20:30');
  await page.getByRole('radio', {name: 'Esta e as 2 seguintes'}).click();
  await tap('Remarcar 3 sessões');
  await sees(/20:30 – 23:30/);

  await openSession(third);
  await tap('Cancelar esta e a seguinte');
  await sees(/R\$\s100,00 voltam para 2 jogadores/);
  await confirm('Cancelar 2 sessões');
  await sees('Você cancelou esta sessão.');

  await tap(new RegExp(table.title));
  await tap('Remover Beto');
  await sees(/R\$\s50,00 voltam para 1 jogador/);
  await confirm('Remover da mesa');
  await sees('1 de 4 na mesa');
  await tap('Encerrar mesa');
  await sees(/R\$\s50,00 voltam para 1 jogador/);
  await confirm('Encerrar mesa');
  await sees(/Esta mesa foi encerrada/);
  expect(await gm.api.get('/wallet')).toMatchObject({heldCents: 0});

  await openScreen(page, 'GmTables');
  await tap('Mesas encerradas (1)');
  await sees(table.title);
});
