import {once} from 'node:events';
import {createServer} from 'node:http';
import {act, renderHook, waitFor} from '@testing-library/react-native';
import {listNotices} from '@vairolar/core/api/messages/notices';
import {closeTable, getTable} from '@vairolar/core/api/tables/tables';
import {Server} from 'socket.io';
import {call} from '~/api/call';
import {openSocket} from '~/api/socket';
import {usePagedQuery} from '~/api/use-paged-query';
import {useQuery} from '~/api/use-query';
import {$online} from '~/store/connection';
import {forgetTable, readCached, writeCached} from '~/store/query-cache';
import {refusal, stoppedServerUrl} from '../shell/steps';
import {heldReply, startDataLayer} from './start-data-layer';

const ROUTE = 'GET /tables/t1';
const request = {params: {id: 't1'}};
const table = {id: 't1', linkNote: 'secret room'};

const renderTable = () =>
  renderHook(() => useQuery(getTable, request, {cache: 'secret'}));

const loadTable = async () => {
  const api = await startDataLayer({[ROUTE]: table});
  const hook = renderTable();
  expect(hook.result.current.loading).toBe(true);
  await waitFor(() => expect(hook.result.current.data).toEqual(table));
  return {...api, ...hook};
};

test('a cached reply draws at once, stays offline, and refreshes on reconnect', async () => {
  const {unmount, pointAt, url, routes} = await loadTable();
  unmount();
  pointAt(await stoppedServerUrl());

  const {result} = renderTable();
  expect(result.current).toMatchObject({data: table, loading: false});
  await waitFor(() => expect(result.current.error?.code).toBe('offline'));
  expect(result.current).toMatchObject({
    data: table,
    offline: true,
    savedAt: expect.any(Number),
  });

  routes[ROUTE] = {id: 'fresh'};
  pointAt(url);
  act(() => $online.set(true));
  await waitFor(() => expect(result.current.data).toEqual({id: 'fresh'}));
});

test('a write refreshes what is on screen', async () => {
  const {result, routes} = await loadTable();
  routes['POST /tables/t1/close'] = () => (routes[ROUTE] = {status: 'closed'});
  await call(closeTable, request);
  await waitFor(() => expect(result.current.data).toEqual({status: 'closed'}));
});

test('a slow reply never overwrites a newer one', async () => {
  const {result, routes} = await loadTable();
  const slow = heldReply();
  routes[ROUTE] = slow.route;
  const first = result.current.refresh();
  await waitFor(() => expect(slow.route).toHaveBeenCalled());

  routes[ROUTE] = {title: 'new'};
  await act(result.current.refresh);
  slow.answer({title: 'old'});
  await act(() => first);

  expect(result.current.data).toEqual({title: 'new'});
  expect(readCached('secret', '/tables/t1').data).toEqual({title: 'new'});
});

test("a changed request never shows the last one's data", async () => {
  await startDataLayer({[ROUTE]: table, 'GET /tables/t2': {id: 't2'}});
  const {result, rerender} = renderHook(
    id => useQuery(getTable, {params: {id}}),
    {initialProps: 't1'},
  );
  await waitFor(() => expect(result.current.data).toEqual(table));

  rerender('t2');
  expect(result.current.data).toBeUndefined();
  await waitFor(() => expect(result.current.data).toEqual({id: 't2'}));
});

test.each([403, 404])('a %i drops the cached copy', async status => {
  const {result, routes} = await loadTable();
  routes[ROUTE] = refusal(status, 'Gone.');
  await act(result.current.refresh);

  expect(result.current.data).toBeUndefined();
  expect(readCached('secret', '/tables/t1')).toBeUndefined();
});

test('forgetting a table takes it off an open screen too', async () => {
  const {result, routes} = await loadTable();
  routes[ROUTE] = {id: 't1'};
  act(() => forgetTable('t1'));

  expect(result.current.data).toBeUndefined();
  await waitFor(() => expect(result.current.data).toEqual({id: 't1'}));
});

test('when a seat ends, every secret reply that mentions its table is wiped', async () => {
  const {pointAt} = await startDataLayer();
  writeCached('secret', '/agenda', {data: [table], savedAt: 1});
  writeCached('secret', '/tables/t2', {data: {id: 't2'}, savedAt: 1});
  const http = createServer();
  const server = new Server(http, {serveClient: false});
  await once(http.listen(0, '127.0.0.1'), 'listening');
  pointAt(`http://127.0.0.1:${http.address().port}`);
  const close = openSocket('first-token');
  try {
    const [socket] = await once(server, 'connection');
    expect(socket.handshake.auth.token).toBe('first-token');
    socket.emit('seat.ended', {tableId: 't1'});

    await waitFor(() =>
      expect(readCached('secret', '/agenda')).toBeUndefined(),
    );
    expect(readCached('secret', '/tables/t2')).toBeDefined();
  } finally {
    close();
    await server.close();
  }
});

test('a list grows a page at a time, and a refresh keeps its length', async () => {
  let items = [1, 2, 3, 4, 5, 6];
  await startDataLayer({
    'GET /notices': ({query}) => {
      const from = Number(query.after ?? 0);
      return {items: items.slice(from, from + 2), next: String(from + 2)};
    },
  });
  const {result} = renderHook(() => usePagedQuery(listNotices, {query: {}}));
  await waitFor(() => expect(result.current.data?.items).toEqual([1, 2]));

  act(() => {
    result.current.loadMore();
    result.current.loadMore();
  });
  await waitFor(() => expect(result.current.loadingMore).toBe(false));
  expect(result.current.data.items).toEqual([1, 2, 3, 4]);

  items = [0, ...items];
  await act(result.current.refresh);
  expect(result.current.data.items).toEqual([0, 1, 2, 3]);
});

test('a page asked for just before the request changed does not join the new list', async () => {
  const late = heldReply();
  await startDataLayer({
    'GET /notices': ({query: {list, after}}) =>
      list === 'a' && after
        ? late.route()
        : {items: [list + (after ?? 1)], next: after ? null : '2'},
  });
  const {result, rerender} = renderHook(
    list => usePagedQuery(listNotices, {query: {list}}),
    {initialProps: 'a'},
  );
  await waitFor(() => expect(result.current.data?.items).toEqual(['a1']));
  act(result.current.loadMore);
  rerender('b');
  await waitFor(() => expect(result.current.data?.items).toEqual(['b1']));

  late.answer({items: ['a2'], next: null});
  await waitFor(() => expect(result.current.loadingMore).toBe(false));
  expect(result.current.data.items).toEqual(['b1', 'b2']);
});
