import type {Message, MessagePage} from '@vairolar/core/api/messages/chat';

/** What the phone knows of a chat. Each number in `from`…`upTo` is shown or known to be hidden. */
export type Thread = {
  /** Oldest first. */
  messages: Message[];
  from: number;
  upTo: number;
  /** Numbers that arrived past a gap. */
  ahead: number[];
};

/** The newest messages, and whether they carry on from those already shown. */
export type Newest = MessagePage & {continues?: boolean};

export const EMPTY_THREAD: Thread = {
  messages: [],
  from: Infinity,
  upTo: 0,
  ahead: [],
};

export const firstNumberOf = ({next}: MessagePage) => Number(next ?? 1);

const inOrder = (thread: Thread): Thread => {
  let {upTo} = thread;
  while (thread.ahead.includes(upTo + 1)) {
    upTo++;
  }
  const byNumber = new Map(thread.messages.map(one => [one.number, one]));
  return {
    ...thread,
    upTo,
    ahead: thread.ahead.filter(number => number > upTo),
    messages: [...byNumber.values()].sort(
      (one, other) => one.number - other.number,
    ),
  };
};

export const withMessage = (thread: Thread, message: Message) =>
  inOrder({
    ...thread,
    messages: [...thread.messages, message],
    ahead: [...thread.ahead, message.number],
  });

export const withHidden = (thread: Thread, number: number) =>
  inOrder({
    ...thread,
    messages: thread.messages.filter(message => message.number !== number),
    ahead: [...thread.ahead, number],
  });

export const withNewest = (thread: Thread, page: Newest) => {
  const first = firstNumberOf(page);
  const outsidePage = thread.messages.filter(
    ({number}) =>
      number > page.lastNumber || (page.continues && number < first),
  );
  return inOrder({
    messages: [...outsidePage, ...page.items],
    from: page.continues ? Math.min(thread.from, first) : first,
    upTo: Math.max(thread.upTo, page.lastNumber),
    ahead: thread.ahead,
  });
};

/** A page is dropped if the thread no longer starts where it did when the page was asked for. */
export const withOlder = (
  thread: Thread,
  askedFrom: number,
  page: MessagePage,
) =>
  thread.from === askedFrom
    ? inOrder({
        ...thread,
        messages: [...page.items, ...thread.messages],
        from: firstNumberOf(page),
      })
    : thread;

/** The end of a thread, up to any gap, as the server would page it. */
export const lastPageOf = ({messages, from, upTo}: Thread, size: number) => {
  const unbroken = messages.filter(({number}) => number <= upTo);
  const first = unbroken[unbroken.length - size]?.number ?? from;
  return {
    items: unbroken.slice(-size).reverse(),
    next: first > 1 ? String(first) : null,
    lastNumber: upTo,
  };
};
