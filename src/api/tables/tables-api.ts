import {
  getAgenda,
  type Agenda,
  type SeatedTable,
} from '@vairolar/core/api/tables/agenda';
import {
  getDeck,
  getMapTables,
  type MapTable,
} from '@vairolar/core/api/finding/deck';
import {
  getTable,
  type TableCard,
  type TableDetail,
} from '@vairolar/core/api/tables/tables';
import {addressOf} from '~/api/call';
import {useQuery} from '~/api/use-query';
import {$filters} from '~/store/finding/filters';
import {readCached} from '~/store/query-cache';
import {runtime} from '~/store/runtime';
import type {Query} from '~/types/query';

/** As much as the phone knows of a table, from most to least. */
export type KnownTable = TableDetail | SeatedTable | TableCard | MapTable;

type Listing = Agenda | {items: KnownTable[]};

const findListed = (tableId: string) =>
  [
    readCached<Listing>('secret', getAgenda.path),
    readCached<Listing>('plain', addressOf(getDeck, {query: $filters.get()})),
    readCached<Listing>('secret', getMapTables.path),
  ]
    .filter(entry => entry !== undefined)
    .map(({data, savedAt}) => {
      const tables: KnownTable[] = 'tables' in data ? data.tables : data.items;
      return {data: tables.find(({id}) => id === tableId), savedAt};
    })
    .find(({data}) => data);

/** The agenda is kept fresh from any screen, so it may know of a move that a saved table does not. */
const withLatestPlace = (table: TableDetail, savedAt = 0): TableDetail => {
  const agenda = readCached<Agenda>('secret', getAgenda.path);
  const seated = agenda?.data.tables.find(({id}) => id === table.id);
  if (!agenda || !seated || agenda.savedAt <= savedAt) {
    return table;
  }
  const {format, venue, city, district, place, linkNote} = seated;
  return {...table, format, venue, city, district, place, linkNote};
};

/** Until the table's own reply comes, it answers what a list on this phone knew of it. */
export const useKnownTable = (id: string): Query<KnownTable> => {
  const query = useQuery(getTable, {params: {id}}, {cache: 'secret'});
  if (query.data) {
    return {...query, data: withLatestPlace(query.data, query.savedAt)};
  }
  return query.error?.status === 404 ? query : {...query, ...findListed(id)};
};

export const shareTable = ({id, title}: Pick<TableCard, 'id' | 'title'>) =>
  runtime().device.shareLink({title, url: `${runtime().apiUrl}/t/${id}`});
