import {MAX_UNREAD, type Chat} from '@vairolar/core/api/messages/chat';
import {savedAtom} from '~/store/saved-atom';

/** The server's last count, and what this phone has heard and read, which may be newer. */
type Tally = Omit<Chat, 'tableId'> & {
  isCounted?: true;
  heard: number[];
  readNumber: number;
};

const NO_TALLY: Tally = {lastNumber: 0, unread: 0, heard: [], readNumber: 0};

export const $tallies = savedAtom<Record<string, Tally>>('chat-tallies', {});

const tallyOf = (tableId: string) => $tallies.get()[tableId] ?? NO_TALLY;

const changeTally = (tableId: string, change: Partial<Tally>) =>
  $tallies.set({
    ...$tallies.get(),
    [tableId]: {...tallyOf(tableId), ...change},
  });

export const unreadIn = ({lastNumber, unread, heard, readNumber} = NO_TALLY) =>
  (readNumber < lastNumber ? unread : 0) +
  heard.filter(number => number > Math.max(lastNumber, readNumber)).length;

export const countedTableIds = () =>
  Object.keys($tallies.get()).filter(tableId => tallyOf(tableId).isCounted);

export const tallyChats = (chats: Chat[]) =>
  $tallies.set(
    Object.fromEntries(
      chats.map(({tableId, ...counted}) => [
        tableId,
        {...tallyOf(tableId), ...counted, isCounted: true},
      ]),
    ),
  );

export const tallyHeard = (tableId: string, number: number) =>
  changeTally(tableId, {
    heard: [...new Set([...tallyOf(tableId).heard, number])].slice(-MAX_UNREAD),
  });

export const tallyRead = (tableId: string, readNumber: number) =>
  changeTally(tableId, {readNumber});
