import {screen} from '@testing-library/react-native';
import {renderApp} from '../../support/app/render-app';
import {testUser} from '../../support/app/test-user';
import {press, restart, type} from './steps';

const FRIDAY_EVENING = 14;

const openAsNewcomer = () =>
  renderApp({
    me: {
      displayName: null,
      city: null,
      level: null,
      gameSystems: [],
      styles: [],
      availability: [],
    },
    routes: {
      'GET /cities': {items: [testUser.city], next: null},
      'GET /systems': {items: testUser.gameSystems, next: null},
      'POST /systems': ({body}) => ({id: 'kult', name: body.name}),
    },
  });

const reachTheWeek = async () => {
  await type('Nome ou apelido', '  Marina  Alves ');
  await press(/^Cidade/);
  await press('São Paulo, SP');
  await press('Iniciante', 'radio');
  await press('Continuar');

  await press('Tormenta20', 'checkbox');
  await press('Outro sistema');
  await type('Buscar sistema', 'Kult');
  await press('Adicionar “Kult”');
  await press('Combate', 'checkbox');
  await press('Continuar');
  await screen.findByText('Quando dá pra jogar?');
};

const continueButton = () => screen.getByRole('button', {name: 'Continuar'});

test('acceptance 1: with no availability slot, Continue stays disabled', async () => {
  await openAsNewcomer();
  await reachTheWeek();
  expect(continueButton()).toBeDisabled();

  await press('Sexta à noite', 'checkbox');
  expect(continueButton()).toBeEnabled();

  await press('Sexta à noite', 'checkbox');
  expect(continueButton()).toBeDisabled();
});

test('a step names what it lacks, and each problem goes once it is fixed', async () => {
  await openAsNewcomer();
  await press('Continuar');
  expect(screen.getAllByRole('alert')).toHaveLength(3);

  await press('Veterano', 'radio');
  expect(screen.getAllByRole('alert')).toHaveLength(2);
  expect(screen.getByText('Escolha uma cidade.')).toBeOnTheScreen();
});

test('the draft survives a restart, is saved clean, and leads to Discover', async () => {
  const {calls, routes, device} = await openAsNewcomer();
  routes['PUT /me'] = () => (routes['GET /me'] = testUser);
  await reachTheWeek();
  await restart();
  await press('Sexta à noite', 'checkbox');
  await press('Continuar');

  expect(await screen.findByRole('tab', {name: 'Descobrir'})).toBeSelected();
  expect(calls.find(({route}) => route === 'PUT /me').body).toEqual({
    displayName: 'Marina Alves',
    cityId: '3550308',
    level: 'beginner',
    systems: ['tormenta20', 'kult'],
    styles: ['combat'],
    availability: Array.from(
      {length: 21},
      (_, slot) => slot === FRIDAY_EVENING,
    ),
  });
  expect(device.storage.secret.get('draft:onboarding')).toBeNull();
});
