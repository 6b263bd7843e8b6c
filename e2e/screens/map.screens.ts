import {expect} from '@playwright/test';
import {movedBy} from '@vairolar/core/rules/geo';
import {shot} from '../support/catalogue/shot';
import {shotStates} from '../support/catalogue/states';
import {button, drag, openTab, tap} from '../support/hands';
import {test} from '../support/test';

const BELO_HORIZONTE = '3106200';

const TABLES = [
  ['A Mina Perdida do Curral', 'old-dragon', 'Savassi', 0, -1, 1],
  [
    'As Desventuras da Companhia Mambembe nas Montanhas Uivantes!',
    'fate',
    'Jardim Nossa Senhora Aparecida do Alto da Boa Vista',
    200_000,
    3,
    -4,
  ],
  ['Neon na Pampulha', 'cyberpunk-red', 'Pampulha', 2500, 6, 1],
  ['Uivos na Serra', 'werewolf', 'Buritis', 0, -6, -3],
  ['O Trem das Almas', 'savage-worlds', null, 4000, 1, 7],
] as const;

test('map', async ({signIn, newUser, newTable}) => {
  const profile = {cityId: BELO_HORIZONTE};
  const gm = await newUser({profile});
  for (const [title, systemId, district, priceCents, north, east] of TABLES) {
    await newTable(gm, {
      title,
      systemId,
      priceCents,
      place: {...profile, district, ...movedBy(gm.me.city, north, east)},
    });
  }
  const {page} = await signIn({profile, screen: 'TableMap'});

  await expect(button(page, 'Permitir')).toBeVisible();
  await shot(page, 'location-denied');
  await tap(page, 'Ver lista');
  await shot(page, 'list');
  await tap(page, 'Ver mapa');

  const {lat, lng} = movedBy(gm.me.city, -50, 45);
  await page.context().setGeolocation({latitude: lat, longitude: lng});
  await page.context().grantPermissions(['geolocation']);
  await tap(page, 'Permitir');
  await expect(button(page, 'Ver essa mesa')).toBeVisible();
  await shot(page, 'empty');

  await tap(page, 'Ver essa mesa');
  await expect(button(page, 'O Trem das Almas')).toBeVisible();
  await drag(page.getByTestId('map'), 70, 0);
  await shot(page, 'panned');

  await shotStates(page, 'map', '/tables/map', async () => {
    await openTab(page, 'Mapa');
    await page.getByTestId('map-circle').waitFor();
  });
});
