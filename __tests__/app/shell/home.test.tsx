import {act, screen} from '@testing-library/react-native';
import palette from '@vairolar/core/palette.json';
import {colorScheme} from 'nativewind';
import {
  BackHandler,
  Dimensions,
  Platform,
  processColor,
  StyleSheet,
} from 'react-native';
import {chooseLanguage} from '~/store/language';
import {renderApp} from '../../support/app/render-app';
import {press, restart} from './steps';

test('the role tab swaps the segments, and is remembered', async () => {
  await renderApp();
  await press('Menu');
  await press('Mestre', 'tab');
  await restart();

  expect(await screen.findByRole('tab', {name: 'Mesas'})).toBeSelected();
  expect(screen.queryByRole('tab', {name: 'Descobrir'})).toBeNull();
});

test('with large text, only the chosen segment shows its label, and all keep their names', async () => {
  await renderApp();
  expect(await screen.findByText('Minhas mesas')).toBeOnTheScreen();

  await act(async () =>
    Dimensions.set({window: {...Dimensions.get('window'), fontScale: 2}}),
  );
  expect(screen.getByText('Descobrir')).toBeOnTheScreen();
  expect(screen.queryByText('Minhas mesas')).toBeNull();
  expect(screen.getByRole('tab', {name: 'Minhas mesas'})).toBeOnTheScreen();
});

test("opening a GM's segment switches the role", async () => {
  await renderApp({screen: 'Payouts'});
  expect(await screen.findByRole('tab', {name: 'Saques'})).toBeSelected();
});

test('the bell says how many notices are unread, in the chosen language', async () => {
  await renderApp({
    routes: {'GET /notices': {items: [], next: null, unread: 3}},
  });
  await screen.findByRole('button', {name: 'Avisos, 3 não lidos'});

  await act(async () => chooseLanguage('en'));
  expect(
    screen.getByRole('button', {name: 'Inbox, 3 unread'}),
  ).toBeOnTheScreen();
});

test('palette classes follow light and dark on a phone, inside a sheet too', async () => {
  await renderApp();
  await press('Menu');
  for (const scheme of ['dark', 'light'] as const) {
    await act(async () => colorScheme.set(scheme));
    const {color, fontFamily} = StyleSheet.flatten(
      screen.getByText('Marina Alves').props.style,
    );
    expect(processColor(color)).toBe(processColor(palette[scheme].ink));
    expect(fontFamily).toBe('Sora-SemiBold');
  }
});

test("Android's back button closes a sheet", async () => {
  await renderApp();
  await screen.findByRole('button', {name: 'Menu'});
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await press('Menu');
  platform.restore();
  expect(screen.getByText('Marina Alves')).toBeOnTheScreen();

  await act(async () => listen.mock.lastCall[1]());
  expect(screen.queryByText('Marina Alves')).toBeNull();
});
