import {fireEvent, screen} from '@testing-library/react-native';
import {alertFiltersOf} from '@vairolar/core/rules/alert-filters';
import {slotOfStart, startInSlot} from '~/screens/TableForm/Demand/cells';
import {renderApp} from '../../support/app/render-app';
import {testUser} from '../../support/app/test-user';

const press = async label =>
  fireEvent.press(await screen.findByLabelText(label));

const listOf = items => ({items, next: null});

test.each([
  [14, '', '2027-01-08', '20:00'],
  [12, '', '2027-01-15', '08:30'],
  [1, '2026-12-01', '2027-01-11', '14:00'],
  [20, '2027-01-22', '2027-01-24', '20:00'],
  [2, '2027-01-24', '2027-01-18', '20:00'],
])(
  'on Friday at noon, cell %i from “%s” is %s at %s',
  (slot, chosen, date, time) => {
    const now = Date.parse('2027-01-08T15:00Z');
    expect(startInSlot(slot, chosen, now)).toEqual({date, time});
    expect(slotOfStart({date, time})).toBe(slot);
  },
);

test('the grid says its counts in words, and a tap sets the day and time', async () => {
  await renderApp({
    screen: 'TableForm',
    role: 'gm',
    routes: {
      'GET /demand': {
        slots: Array(21).fill(null).with(16, 7),
        times: ['08:00', '13:00', '19:00'],
      },
    },
  });
  await press('Sábado à tarde: 7 jogadores livres');
  expect(screen.getByLabelText(/^Sábado à tarde/)).toBeChecked();
  expect(screen.getAllByText('< 5')).toHaveLength(20);
  expect(screen.getByText('4 sessões às 13:00')).toBeOnTheScreen();
});

test('the empty deck saves an alert, which the list shows and removes', async () => {
  const saved = [];
  await renderApp({
    screen: 'Discover',
    routes: {
      'GET /deck': listOf([]),
      'GET /deck/widenings': listOf([]),
      'GET /alerts': () => listOf(saved),
      'POST /alerts': ({body}) => {
        const filters = alertFiltersOf(body, testUser.city);
        saved.push({id: 'a1', system: null, city: null, ...filters});
        return saved[0];
      },
      'DELETE /alerts/a1': () => saved.splice(0) && null,
    },
  });
  await press('Me avise de mesas novas');
  await press(/^Alerta ativo/);
  await press(/^Remover alerta: Meus sistemas/);
  expect(await screen.findByText('Ninguém de vigia')).toBeOnTheScreen();
});
