import * as seats from '@vairolar/core/api/tables/seats';
import * as sessions from '@vairolar/core/api/tables/sessions';
import {call} from '~/api/call';
import {usePreview} from '~/api/use-preview';

export const requestSeat = (tableId: string, message?: string | null) =>
  call(seats.requestSeat, {body: {tableId, message}});

export const withdrawRequest = (id: string) =>
  call(seats.withdrawRequest, {params: {id}});

export const joinWaitlist = (id: string) =>
  call(seats.joinWaitlist, {params: {id}});

export const leaveWaitlist = (id: string) =>
  call(seats.leaveWaitlist, {params: {id}});

export const unskipSession = (id: string) =>
  call(sessions.unskipSession, {params: {id}});

export const confirmSession = (id: string) =>
  call(sessions.confirmSession, {params: {id}});

const WAYS_OUT = {
  skip: {
    preview: (id: string) =>
      call(sessions.previewSessionRefund, {params: {id}, query: {}}),
    take: (id: string) => call(sessions.skipSession, {params: {id}}),
  },
  leave: {
    preview: (id: string) => call(seats.previewUnseating, {params: {id}}),
    take: (id: string) => call(seats.leaveTable, {params: {id}}),
  },
};

export type WayOut = keyof typeof WAYS_OUT;

/** Skips a session or ends a membership, but never for a refund other than the one shown. */
export const useBackOut = (way: WayOut, id: string, open: boolean) => {
  const {preview, take} = WAYS_OUT[way];
  const {query, hasChanged} = usePreview(
    open ? id : null,
    () => preview(id),
    refund => refund.refundCents,
  );

  const backOut = async () => {
    if (await hasChanged()) {
      return 'refund_changed';
    }
    await take(id);
    return 'done';
  };
  return {refund: query, backOut};
};
