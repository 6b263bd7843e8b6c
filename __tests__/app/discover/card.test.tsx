import {screen, waitFor} from '@testing-library/react-native';
import {press, restart, type} from '../shell/steps';
import {cardOf, pageOf} from './cards';
import {findCard, openDeck} from './deck-steps';

test('acceptance 2: a table with the same slots and styles shows a score of 100, and why', async () => {
  await openDeck([cardOf('Farol')]);

  expect(await screen.findByText('100')).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/Shared: Fri evening\. Shared: Combat/),
  ).toBeOnTheScreen();
});

test('the card shows the labels, and the town of a place with no district', async () => {
  const labelled = cardOf('Sítio', {
    district: null,
    priceCents: 4990,
    minPlayers: 2,
    venue: 'home',
    beginnersWelcome: true,
    safetyTools: ['x_card'],
    contentNotes: 'aranhas',
    bring: 'dados',
  });
  await openDeck([labelled], {language: 'pt'});

  await findCard('Sítio');
  for (const text of [
    'Tormenta20',
    'com Ivo',
    'São Paulo',
    '4,7 km',
    'Presencial',
    'Em residência',
    'R$ 49,90',
    '3 vagas',
    'rola com 2+',
    'Aceita iniciantes',
    'Cartão X',
    'Conteúdo: aranhas',
    'Precisa de: dados',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('Rio Branco sees Friday at 22:00 in São Paulo as 20:00, with the table’s time beside it', async () => {
  const online = cardOf('Farol', {
    format: 'online',
    distanceKm: null,
    utcOffsetMin: -300,
  });
  await openDeck([online], {language: 'pt'});

  expect(await screen.findByText('Sex, 15 de jan às 20:00')).toBeOnTheScreen();
  expect(screen.getByText('22:00 no fuso da mesa')).toBeOnTheScreen();
});

test('filters are counted and kept, and a widening replaces them', async () => {
  const system = {id: 'gurps', name: 'GURPS'};
  const {calls} = await openDeck([], {
    routes: {
      'GET /deck/widenings': pageOf([
        {
          kind: 'system',
          system,
          filters: {systemId: 'gurps'},
          count: 100,
          capped: true,
        },
      ]),
    },
  });
  const expectAsked = (query: object) =>
    waitFor(() =>
      expect(calls.findLast(({route}) => route === 'GET /deck')?.query).toEqual(
        query,
      ),
    );

  await press('Filters');
  await type('Maximum price', ' R$ 0 ');
  await press('Public venues only', 'switch');
  await press('Show tables');
  calls.length = 0;
  await restart();
  await screen.findByRole('button', {name: 'Filters, 2 on'});
  await expectAsked({maxPriceCents: '0', publicVenue: 'true'});

  await press('100+ tables');
  await expectAsked({systemId: 'gurps'});
  await press('Filters, 1 on');
  expect(await screen.findByLabelText('System: GURPS')).toBeOnTheScreen();
});
