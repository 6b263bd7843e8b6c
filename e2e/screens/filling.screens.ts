import {failCalls} from '../support/browser/network';
import {openScreen} from '../support/browser/phone';
import {shot, shotStates} from '../support/catalogue/shot';
import {seat} from '../support/server/tables';
import {test} from '../support/test';

const LONGEST_NAMED_TOWN = '5105507';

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

test('saved alerts', async ({signIn, newUser, newTable}) => {
  const {page, api} = await signIn({
    screen: 'SavedAlerts',
    profile: {cityId: LONGEST_NAMED_TOWN},
  });
  await shot(page, 'alerts-empty');
  await page.getByRole('button', {name: 'Descobrir mesas'}).click();
  await shot(page, 'deck-offer');

  await newTable(await newUser(), {format: 'in_person'});
  await openScreen(page, 'TableMap');
  await page.getByRole('button', {name: 'Me avise'}).click();
  await page.getByRole('button', {name: 'Alerta ativo'}).waitFor();
  await shot(page, 'map-saved');

  await api.post('/alerts', {
    systemId: 'dnd5e',
    format: 'online',
    maxPriceCents: 0,
  });
  await api.post('/alerts', {
    systemId: 'werewolf',
    minPriceCents: 100_000,
    maxPriceCents: 200_000,
    maxKm: 100,
    beginnersWelcome: true,
    publicVenue: true,
  });
  await openScreen(page, 'SavedAlerts');
  await shot(page, 'alerts');
  await shotStates(page, 'alerts', '/alerts');
});

test("a table's public page", async ({openApp, newUser, newTable, server}) => {
  const gm = await newUser({name: 'Maria Aparecida de Albuquerque'});
  const page = await openApp();
  const shootPage = async (name, id) => {
    await page.goto(`${server.url}/t/${id}`);
    await shot(page, name);
  };
  const {id} = await newTable(gm, {
    title: 'As Crônicas Esquecidas do Império Submerso de Valkaria: XIII',
    systemId: 'tormenta20',
    format: 'in_person',
    venue: 'public',
    priceCents: 3500,
    beginnersWelcome: true,
    contentNotes: 'Afogamento e horror corporal',
  });
  await shootPage('page', id);
  await gm.api.post(`/tables/${id}/close`);
  await shootPage('page-closed', id);
  await shootPage('page-missing', 'abc');
});
