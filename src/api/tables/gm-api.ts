import * as gm from '@vairolar/core/api/tables/gm';
import * as payments from '@vairolar/core/api/money/payments';
import * as seats from '@vairolar/core/api/tables/seats';
import * as sessions from '@vairolar/core/api/tables/sessions';
import type {
  NewTableForm,
  TableForm,
} from '@vairolar/core/api/tables/table-form';
import * as tables from '@vairolar/core/api/tables/tables';
import type {Schedule} from '@vairolar/core/fields/calendar';
import {call} from '~/api/call';
import {usePagedQuery} from '~/api/use-paged-query';
import {useQuery} from '~/api/use-query';

const byId = (id: string) => ({params: {id}});

export const useGmTasks = () => useQuery(gm.listGmTasks, {}, {cache: 'plain'});

export const useGmTables = () =>
  usePagedQuery(gm.listGmTables, {query: {}}, {cache: 'plain'});

export const useClosedTables = () =>
  usePagedQuery(gm.listClosedTables, {query: {}});

export const useManagedTable = (tableId: string) =>
  useQuery(gm.getManagedTable, byId(tableId), {cache: 'secret'});

/** Never from the cache: saving an old copy would undo later changes. */
export const useTableToChange = (tableId: string) =>
  useQuery(tables.getTable, byId(tableId), {live: false});

export const useRequests = (tableId: string) =>
  usePagedQuery(
    gm.listRequests,
    {...byId(tableId), query: {}},
    {cache: 'secret'},
  );

export const useSettledSessions = (tableId: string) =>
  usePagedQuery(
    gm.listSettledSessions,
    {...byId(tableId), query: {}},
    {cache: 'plain'},
  );

export const useAttendance = (sessionId: string) =>
  useQuery(gm.getAttendance, byId(sessionId), {cache: 'secret'});

export const useOverlaps = ({dates, ...query}: gm.OverlapQuery) =>
  useQuery(
    gm.findOverlaps,
    {query: {...query, dates: dates.join(',')}},
    {live: false, keepPrevious: true},
  );

export const useClosingRefund = (tableId: string, open: boolean) =>
  useQuery(tables.previewClosing, open ? byId(tableId) : null, {live: false});

export const useRemovalRefund = (membershipId: string, open: boolean) =>
  useQuery(seats.previewUnseating, open ? byId(membershipId) : null, {
    live: false,
  });

export const useCancellationRefund = (
  sessionId: string,
  scope: sessions.Scope,
  open: boolean,
) =>
  useQuery(
    sessions.previewSessionRefund,
    open ? {...byId(sessionId), query: {scope}} : null,
    {live: false},
  );

export const createTable = (body: NewTableForm) =>
  call(tables.createTable, {body});

export const editTable = (tableId: string, body: TableForm) =>
  call(tables.editTable, {...byId(tableId), body});

export const closeTable = (tableId: string) =>
  call(tables.closeTable, byId(tableId));

export const addSessions = (tableId: string, schedule: Schedule) =>
  call(tables.addSessions, {...byId(tableId), body: {schedule}});

export const acceptRequest = (membershipId: string) =>
  call(seats.acceptRequest, byId(membershipId));

export const declineRequest = (membershipId: string) =>
  call(seats.declineRequest, byId(membershipId));

export const removePlayer = (membershipId: string) =>
  call(seats.removePlayer, byId(membershipId));

export const moveSession = (sessionId: string, body: sessions.Move) =>
  call(sessions.moveSession, {...byId(sessionId), body});

export const cancelSession = (sessionId: string, scope: sessions.Scope) =>
  call(sessions.cancelSession, {...byId(sessionId), body: {scope}});

export const runAnyway = (sessionId: string) =>
  call(sessions.runAnyway, byId(sessionId));

export type Mark = 'expected' | 'present' | 'absent';

export const markAttendance = (
  sessionId: string,
  userId: string,
  status: Mark,
) =>
  call(sessions.markAttendance, {
    params: {id: sessionId, userId},
    body: {status},
  });

export const refundAsFavour = (paymentId: string) =>
  call(payments.refundAsFavour, byId(paymentId));
