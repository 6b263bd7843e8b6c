import {openScreen} from '../support/browser/phone';
import {shot} from '../support/catalogue/shot';
import {shotUsualStates} from '../support/catalogue/states';
import {button, tap} from '../support/hands';
import {test} from '../support/test';

const LONGEST_NAMED_TOWN = '5105507';

test('saved alerts', async ({signIn, newUser, newTable}) => {
  const {page, api} = await signIn({
    screen: 'SavedAlerts',
    profile: {cityId: LONGEST_NAMED_TOWN},
  });
  await shot(page, 'alerts-empty');
  await tap(page, 'Descobrir mesas');
  await shot(page, 'deck-offer');

  await newTable(await newUser(), {format: 'in_person'});
  await openScreen(page, 'TableMap');
  await tap(page, 'Me avise');
  await button(page, 'Alerta ativo').waitFor();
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
  await shotUsualStates(page, 'alerts', '/alerts');
});
