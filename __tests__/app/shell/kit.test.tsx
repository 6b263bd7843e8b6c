import '../../../global.css';

import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, renderAsync, screen} from '@testing-library/react-native';
import {AccessibilityInfo, Dimensions} from 'react-native';
import TextField from '~/component/Inputs/TextField';
import ListPage from '~/component/Layout/ListPage';
import ConfirmSheet from '~/component/Sheets/ConfirmSheet';
import SheetHost from '~/component/Sheets/SheetHost';
import Banner from '~/component/States/Banner';
import EmptyState from '~/component/States/EmptyState';
import ScreenBoundary from '~/component/States/ScreenBoundary';
import ToastHost from '~/component/States/ToastHost';
import TableRow from '~/component/Tables/TableRow';
import Text from '~/component/Text';
import {serverNow} from '~/store/clock';
import {$online} from '~/store/connection';
import {readCached, writeCached} from '~/store/query-cache';
import {toast} from '~/utils/toast';
import {startDataLayer} from '../data/start-data-layer';
import {press} from './steps';

const table = {
  id: 't1',
  title: 'O Farol',
  systemId: 'fate',
  system: {name: 'Fate'},
  format: 'in_person',
  district: null,
  city: {name: 'Manaus'},
  distanceKm: null,
  priceCents: 0,
  status: 'full',
  nextSessionAt: '2027-01-15T23:00:00Z',
  utcOffsetMin: -240,
};

const list = query => (
  <ListPage
    query={{refresh: jest.fn(), ...query}}
    items={query.data}
    keyOf={item => item.id}
    renderItem={item => <TableRow table={item} onPress={jest.fn()} />}
    empty={<EmptyState title="Empty tavern" />}
  />
);

beforeEach(() => startDataLayer());

test('a list shows its loading, failed, empty and offline states', async () => {
  await renderAsync(list({loading: true}));
  expect(screen.getAllByLabelText('Loading')).toHaveLength(3);

  const refresh = jest.fn();
  await screen.rerenderAsync(list({error: {message: 'Not today.'}, refresh}));
  expect(screen.getByText('Not today.')).toBeOnTheScreen();
  await press('Try again');
  expect(refresh).toHaveBeenCalledTimes(1);

  await screen.rerenderAsync(list({data: []}));
  expect(screen.getByText('Empty tavern')).toBeOnTheScreen();

  await screen.rerenderAsync(
    list({data: [table], offline: true, savedAt: serverNow() - 150 * 60_000}),
  );
  expect(screen.getByText('Last updated 2 hours ago.')).toBeOnTheScreen();
  expect(await screen.findByRole('button')).toHaveTextContent(
    /O Farol.*Fri, 15 Jan at 19:00.*Manaus.*Free.*Full/,
  );
});

test('nothing is confirmed before its consequences have loaded', async () => {
  const sheet = query => (
    <SheetHost>
      <ConfirmSheet open title="Leave?" confirmLabel="Leave" query={query} />
    </SheetHost>
  );
  const confirm = () => screen.getByRole('button', {name: 'Leave'});

  await renderAsync(sheet({loading: true}));
  expect(confirm()).toBeDisabled();
  await screen.rerenderAsync(sheet({error: {message: 'Not today.'}}));
  expect(confirm()).toBeDisabled();
  await screen.rerenderAsync(sheet({data: {}}));
  expect(confirm()).toBeEnabled();
});

test('word of a lost call stays to be read, though the next call gets through', async () => {
  $online.set(false);
  await renderAsync(<ToastHost />);
  await act(async () => toast("You're offline"));
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  await act(async () => $online.set(true));
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

describe('VoiceOver', () => {
  const voice = jest.mocked(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  );
  const said = () => voice.mock.calls.map(([message]) => message);
  beforeEach(() => voice.mockClear());

  test('says a failure once as its age grows, and no static note', async () => {
    const stale = (minutes, cause) => (
      <>
        <Banner text="Reports are private." />
        {list({data: [], savedAt: serverNow() - minutes * 60_000, ...cause})}
      </>
    );
    await renderAsync(stale(150, {}));
    expect(said()).toEqual([]);

    await screen.rerenderAsync(stale(150, {offline: true}));
    await screen.rerenderAsync(stale(210, {offline: true}));
    expect(screen.getByText('Last updated 3 hours ago.')).toBeOnTheScreen();
    expect(said()).toEqual(["You're offline. Last updated 2 hours ago."]);

    await screen.rerenderAsync(stale(210, {error: {}}));
    expect(said()).toHaveLength(2);
  });

  test('says the banner of a covered screen when it first comes to the front', async () => {
    const Stack = createNativeStackNavigator();
    const navigation = createNavigationContainerRef();
    await renderAsync(
      <NavigationContainer
        ref={navigation}
        initialState={{routes: [{name: 'Lower'}, {name: 'Upper'}]}}>
        <Stack.Navigator>
          <Stack.Screen name="Lower">
            {() => <Banner announce text="Card declined" />}
          </Stack.Screen>
          <Stack.Screen name="Upper">{() => null}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>,
    );
    expect(said()).toEqual([]);

    await act(async () => navigation.goBack());
    await act(async () => navigation.navigate('Upper'));
    await act(async () => navigation.goBack());
    expect(said()).toEqual(['Card declined']);
  });
});

test.each([
  ['in the field', 1],
  ['under the field', 2],
])('a long placeholder stands %s at text scale %d', async (_, fontScale) => {
  const size = jest
    .spyOn(Dimensions, 'get')
    .mockReturnValue({...Dimensions.get('window'), fontScale});
  const example = 'Street, number and flat';
  await renderAsync(
    <TextField label="Address" value="" placeholder={example} />,
  );
  size.mockRestore();
  expect(screen.queryAllByPlaceholderText(example)).toHaveLength(
    fontScale === 1 ? 1 : 0,
  );
  expect(screen.queryAllByText(example)).toHaveLength(fontScale === 1 ? 0 : 1);
});

test('of two open sheets, a screen reader finds only the upper one', async () => {
  await renderAsync(
    <SheetHost>
      <ConfirmSheet open title="Lower" />
      <ConfirmSheet open title="Upper" />
    </SheetHost>,
  );
  expect(screen.getByRole('heading')).toHaveTextContent('Upper');
});

test.each([
  ['online, without', true],
  ['offline, with', false],
])(
  'a screen that crashes can be tried again: %s the saved replies',
  async (_, online) => {
    $online.set(online);
    writeCached('plain', '/deck', {data: table, savedAt: 0});
    const log = jest.spyOn(console, 'error').mockImplementation(() => {});
    let reply = null;
    const Fragile = () => <Text>{reply.title}</Text>;
    await renderAsync(
      <ScreenBoundary>
        <Fragile />
      </ScreenBoundary>,
    );
    log.mockRestore();
    expect(screen.getByText('Critical fumble!')).toBeOnTheScreen();

    reply = table;
    await press('Try again');
    expect(screen.getByText('O Farol')).toBeOnTheScreen();
    expect(!readCached('plain', '/deck')).toBe(online);
  },
);
