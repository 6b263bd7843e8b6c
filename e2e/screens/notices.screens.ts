import {openScreen, restartApp} from '../support/browser/phone';
import {shot} from '../support/catalogue/shot';
import {shotUsualStates} from '../support/catalogue/states';
import {tap} from '../support/hands';
import {dateIn, pay, seat} from '../support/server/tables';
import {test} from '../support/test';

test('inbox', async ({signIn, newUser, newTable, server}) => {
  const player = await signIn({screen: 'Inbox'});
  const {page} = player;
  await shot(page, 'inbox-empty');
  await shotUsualStates(page, 'inbox', '/notices');

  await openScreen(page, 'Home');
  const gm = await newUser();
  const table = await newTable(gm, {priceCents: 3000});
  await seat(gm, player, table);
  const [accepted] = (await player.api.get('/notices')).items;
  await player.api.post('/notices/read', {upToId: accepted.id});
  await pay(player, table.sessions[0]);
  await gm.api.post(`/sessions/${table.sessions[0].id}/move`, {
    date: await dateIn(server, 4),
    time: '20:00',
  });
  const own = await newTable(player, {
    title: 'As Crônicas Esquecidas do Último Dragão Vermelho de Valkaria',
  });
  const asker = await newUser({name: 'Maria Aparecida Wenceslau Melo'});
  await asker.api.post('/memberships', {tableId: own.id});
  // Clears the toasts away.
  await restartApp(page);
  await openScreen(page, 'Inbox');
  await shot(page, 'inbox');
});

test('calendar feed', async ({signIn}) => {
  const {page} = await signIn({screen: 'CalendarFeed'});
  await shot(page, 'calendar');
  await tap(page, 'Gerar novo link');
  await shot(page, 'calendar-reset');
  await shotUsualStates(page, 'calendar', '/me/calendar');
});
