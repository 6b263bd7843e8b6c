import {cutCalls} from '../support/browser/network';
import {openScreen, restartApp} from '../support/browser/phone';
import {untilLoaded} from '../support/browser/settle';
import {shot} from '../support/catalogue/shot';
import {shotStates} from '../support/catalogue/states';
import {sees, tap} from '../support/hands';
import {dateIn, pay, seat} from '../support/server/tables';
import {test} from '../support/test';

const LONGEST_TITLE =
  'As Crônicas Esquecidas do Império Submerso de Tal’Dorei Nova';

test('my tables', async ({signIn, newUser, newTable, server}) => {
  const gm = await newUser({name: 'Maria Aparecida de Albuquerque'});
  const player = await signIn({screen: 'MyTables'});
  const {page, api} = player;
  await shot(page, 'empty');
  await shotStates(page, 'agenda', '/agenda');

  const join = async changes => {
    const table = await newTable(gm, changes);
    await seat(gm, player, table);
    return table;
  };
  const paid = await join({systemId: 'call-of-cthulhu', priceCents: 3000});
  const free = await join({
    title: 'Coração de Rubi',
    systemId: 'tormenta20',
    format: 'in_person',
    minPlayers: 1,
  });
  await pay(player, paid.sessions[0]);
  await server.advanceTo(paid.sessions[0].startsAt, {hours: 4});
  await gm.api.post(`/sessions/${paid.sessions[0].id}/confirm`);
  await api.post(`/sessions/${free.sessions[0].id}/confirm`);
  await api.post(`/sessions/${free.sessions[1].id}/skip`);
  await join({
    title: LONGEST_TITLE,
    systemId: 'dnd5e',
    priceCents: 200_000,
    minPlayers: 3,
    linkNote: `https://example.com/${'sala'.repeat(15)}\nSenha: d20`,
    schedule: {firstDate: await dateIn(server, 5), count: 12},
  });

  const full = await newTable(gm, {title: 'O Segredo na Ilha', seats: 1});
  await seat(gm, await newUser(), full);
  await api.put(`/tables/${full.id}/waitlist`);
  for (const systemId of ['vampire', 'pathfinder', 'fate', 'gurps']) {
    const {id} = await newTable(gm, {title: 'Noites de Santos', systemId});
    await api.post('/memberships', {tableId: id});
  }

  await restartApp(page);
  await openScreen(page, 'MyTables');
  await shot(page, 'busy');
  await tap(page, 'Mais 11 sessões');
  await shot(page, 'unfolded');
  await openScreen(page, 'MyTables');
  await sees(page, 'É a sua vez');
  await untilLoaded(page);
  await cutCalls(page, /./);
  await tap(page, new RegExp(LONGEST_TITLE));
  await sees(page, 'Você está offline');
  await shot(page, 'saved-table');
  await tap(page, 'Voltar');
  await sees(page, 'Você está offline');
  await shot(page, 'saved');
});
