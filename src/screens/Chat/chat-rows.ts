import type {Me} from '@vairolar/core/api/accounts/accounts';
import type {Unsent} from '~/store/messages/outbox';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const GROUP_WITHIN_MS = 5 * MINUTE_MS;

/** It has no status once the server has it. */
export type ShownMessage = Unsent & {status?: 'sending' | 'failed'};

export type ChatRow = {
  message: ShownMessage;
  utcOffsetMin: number;
  isMine: boolean;
  isFromGm: boolean;
  startsDay: boolean;
  /** The first of a run by one author, which carries their name and avatar. */
  startsGroup: boolean;
};

/** Counts calendar days as a clock at that offset does. */
export const dayNumber = (instant: string | Date, utcOffsetMin: number) =>
  Math.floor((new Date(instant).getTime() + utcOffsetMin * MINUTE_MS) / DAY_MS);

/** The first copy of an id wins, as a message just stored may still be in the outbox. */
export const chatRows = (
  messages: ShownMessage[],
  {id: myId, utcOffsetMin}: Me,
  gmId: string,
) => {
  const ids = new Set<string>();
  return messages
    .filter(({id}) => !ids.has(id) && ids.add(id))
    .map((message, index, all): ChatRow => {
      const before = all[index - 1];
      const startsDay =
        !before ||
        dayNumber(before.createdAt, utcOffsetMin) <
          dayNumber(message.createdAt, utcOffsetMin);
      return {
        message,
        utcOffsetMin,
        isMine: message.userId === myId,
        isFromGm: message.userId === gmId,
        startsDay,
        startsGroup:
          startsDay ||
          before.userId !== message.userId ||
          Date.parse(message.createdAt) - Date.parse(before.createdAt) >
            GROUP_WITHIN_MS,
      };
    });
};
