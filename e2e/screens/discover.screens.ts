import {expect} from '@playwright/test';
import {untilLoaded} from '../support/browser/settle';
import {shot} from '../support/catalogue/shot';
import {shotStates} from '../support/catalogue/states';
import {button, fill, lingering, openTab, sees, tap} from '../support/hands';
import {topCard} from '../support/steps';
import {test} from '../support/test';

const MANAUS = '1302603';
const EVENINGS = Array.from({length: 21}, (_, slot) => slot % 3 === 2);

test('discover', async ({signIn, newUser, newTable, system}) => {
  const gm = await newUser({name: 'Ivo Sampaio'});
  const wordyGm = await newUser({name: 'Maria Eduarda de Albuquerque W'});
  const farGm = await newUser({name: 'Iara', profile: {cityId: MANAUS}});
  const wordySystem = await gm.api.post('/systems', {
    name: 'Crônicas dos Mundos Esquecidos, 2ª ed.',
  });
  await newTable(gm, {
    systemId: 'daggerheart',
    priceCents: 3000,
    minPlayers: 3,
    venue: 'public',
    beginnersWelcome: true,
    safetyTools: ['session_zero', 'x_card'],
    place: {district: 'Pinheiros', lat: -23.566, lng: -46.69},
  });
  await newTable(wordyGm, {
    title: 'As Desventuras da Companhia Mambembe nas Montanhas Uivantes!',
    systemId: wordySystem.id,
    styles: ['roleplay', 'combat', 'investigation'],
    seats: 10,
    minPlayers: 10,
    priceCents: 200_000,
    venue: 'home',
    beginnersWelcome: true,
    safetyTools: ['session_zero', 'x_card', 'lines_and_veils', 'open_door'],
    contentNotes: 'horror corporal, luto, aranhas gigantes, '.repeat(3),
    bring: 'dados, lápis, ficha impressa e um lanche, '.repeat(3),
    place: {district: 'Jardim Nossa Senhora Aparecida do Alto da Boa Vista'},
    schedule: {time: '16:00', durationMin: 240, repeat: 'fortnightly'},
  });
  await newTable(farGm, {
    title: 'O Boto Sumiu',
    styles: ['investigation', 'roleplay'],
    bring: 'Discord e microfone',
    schedule: {time: '09:00', durationMin: 120, repeat: 'none'},
  });
  const {page} = await signIn({
    profile: {
      systems: ['daggerheart', wordySystem.id, system.id],
      availability: EVENINGS,
    },
  });

  await expect(topCard(page)).toBeVisible();
  await shot(page, 'card');
  await lingering(page, async () => {
    await tap(page, 'Pedir vaga');
    await sees(page, 'Pedido de vaga enviado');
  });
  await shot(page, 'toast', {toast: true});
  await shot(page, 'card-longest');
  await page.context().setOffline(true);
  await tap(page, 'Passar');
  await sees(page, '1 escolha na fila');
  await shot(page, 'card-offline');
  await page.context().setOffline(false);
  await untilLoaded(page);

  await tap(page, 'Filtros');
  await openTab(page, 'Presencial');
  await fill(page, 'Preço máximo', '40');
  await shot(page, 'filters');
  await tap(page, 'Ver mesas');
  await expect(button(page, /Presencial e online/)).toBeVisible();
  await shot(page, 'empty');

  await shotStates(page, 'deck', '/deck', () =>
    button(page, 'Passar').waitFor(),
  );
});
