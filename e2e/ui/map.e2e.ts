import {expect, type Page} from '@playwright/test';
import {movedBy} from '@vairolar/core/rules/geo';
import {untilStill} from '../support/browser/settle';
import {button, drag, openTab, tap} from '../support/hands';
import {test} from '../support/test';

const CURITIBA = {cityId: '4106902'};
const GOIANIA = {cityId: '5208707'};

const expectCount = (page: Page, text: string) =>
  expect(page.getByRole('heading', {name: `${text} por aqui`})).toBeVisible();

test.use({motion: 'no-preference'});

test('acceptance 4: with location denied, the map centres on the profile city and asks for permission', async ({
  signIn,
}) => {
  const {page, me} = await signIn({profile: CURITIBA});
  const asked = page.waitForRequest(/\/tables\/map/);
  await openTab(page, 'Mapa');

  await expect(page.getByText('Libere sua localização')).toBeVisible();
  expect((await asked).url()).toContain(
    `lat=${me.city.lat}&lng=${me.city.lng}`,
  );
  await expect(page.getByTestId('map').getByText('Curitiba')).toBeVisible();

  await page.context().setGeolocation({latitude: -23.31, longitude: -51.16});
  await page.context().grantPermissions(['geolocation']);
  await tap(page, 'Permitir');
  await expect(page.getByTestId('map').getByText('Londrina')).toBeVisible();
  await expect(page.getByText('Libere sua localização')).toBeHidden();
});

test('the list follows the map through panning, a new search and the radius', async ({
  signIn,
  newUser,
  newTable,
}) => {
  const gm = await newUser({profile: CURITIBA});
  const here = movedBy(gm.me.city, 0, 0);
  const eastBy = (km: number) => ({...CURITIBA, ...movedBy(here, 0, km)});
  await newTable(gm, {title: 'Mesa do Oeste', place: eastBy(-6)});
  await newTable(gm, {title: 'Mesa do Leste', place: eastBy(16)});
  const {page} = await signIn({screen: 'TableMap', geolocation: here});

  await expect(button(page, 'Mesa do Oeste')).toBeVisible();
  await expectCount(page, '1 mesa');

  await drag(page.getByTestId('map'), -175);
  await expectCount(page, 'Nenhuma mesa');
  await tap(page, 'Buscar nesta área');
  await expect(button(page, /Mesa do Leste.*16\skm/)).toBeVisible();
  await expect(button(page, 'Buscar nesta área')).toBeHidden();

  await tap(page, 'Voltar para onde estou');
  await expect(button(page, 'Mesa do Oeste')).toBeVisible();
  await drag(page.getByRole('slider', {name: 'Raio'}), 150);
  await expect(page.getByText(/^50\skm$/)).toBeVisible();
  await expectCount(page, '2 mesas');

  await tap(page, 'Mesa do Leste');
  await tap(page, 'Voltar');
  await expect(button(page, /Mesa do Oeste.*km/)).toBeInViewport();
});

test('the last of forty tables in the sheet can be reached', async ({
  signIn,
  newUser,
  newTable,
}) => {
  for (let first = 1; first <= 40; first += 10) {
    const gm = await newUser({profile: GOIANIA});
    for (let number = first; number < first + 10; number++) {
      await newTable(gm, {
        title: `Aventura ${number}`,
        place: {
          ...GOIANIA,
          ...movedBy(gm.me.city, number === 40 ? 8 : number / 8, 0),
        },
        schedule: {repeat: 'none'},
      });
    }
  }
  const {page} = await signIn({profile: GOIANIA, screen: 'TableMap'});
  await expectCount(page, '40 mesas');

  await drag(page.getByRole('heading', {name: '40 mesas'}), 0, -300);
  await expect(button(page, 'Ver mapa')).toBeVisible();
  await page.mouse.move(180, 450);
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await untilStill(page);
    await expect(button(page, /Aventura 40.*km/)).toBeInViewport({
      ratio: 1,
      timeout: 500,
    });
  }).toPass({timeout: 20_000});
});
