import fc from 'fast-check';
import {chatRows} from '~/screens/Chat/chat-rows';
import {linksIn} from '~/utils/links';
import {
  EMPTY_THREAD,
  lastPageOf,
  withHidden,
  withMessage,
  withNewest,
  withOlder,
} from '~/store/messages/chat-thread';
import {testUser} from '../../support/app/test-user';
import {messageAt, pageOf} from './messages';

const numbersIn = thread => thread.messages.map(({number}) => number);

test('whatever the order of events and the first page, each message shows once, in order', () => {
  const steps = [
    thread => withNewest(thread, pageOf(3)),
    thread => withHidden(thread, 6),
    ...[3, 4, 4, 5, 7, 8, 8].map(
      number => thread => withMessage(thread, messageAt(number)),
    ),
  ];
  fc.assert(
    fc.property(
      fc.shuffledSubarray(steps, {minLength: steps.length}),
      shuffled => {
        const thread = shuffled.reduce(
          (sofar, step) => step(sofar),
          EMPTY_THREAD,
        );
        expect(numbersIn(thread)).toEqual([1, 2, 3, 4, 5, 7, 8]);
        expect(thread).toMatchObject({upTo: 8, ahead: []});
      },
    ),
    {seed: 20},
  );
});

test('a fresh page drops what was removed, and keeps older messages only if it reaches them', () => {
  const shown = withNewest(EMPTY_THREAD, pageOf(4));
  const fresh = {...pageOf(5, {size: 3}), items: [messageAt(5), messageAt(3)]};

  expect(numbersIn(withNewest(shown, {...fresh, continues: true}))).toEqual([
    1, 2, 3, 5,
  ]);
  expect(withNewest(shown, fresh)).toMatchObject({
    from: 3,
    messages: {length: 2},
  });
});

test('an older page that no longer joins the thread is dropped', () => {
  const thread = withNewest(EMPTY_THREAD, pageOf(900));

  expect(withOlder(thread, 51, pageOf(900, {after: 51}))).toBe(thread);
  expect(withOlder(thread, 851, pageOf(900, {after: 851})).from).toBe(801);
});

test('what is kept for offline reading stops at a gap', () => {
  const thread = withMessage(withNewest(EMPTY_THREAD, pageOf(5)), messageAt(9));

  expect(pageOf(5, {size: 2})).toMatchObject(lastPageOf(thread, 2));
  expect(pageOf(5)).toMatchObject(lastPageOf(thread, 50));
});

test("rows break at the reader's midnight, a new author and a pause", () => {
  const messages = [
    ['02:50', 'gm'],
    ['02:52', 'gm'],
    ['02:59', 'gm'],
    ['03:00', 'gm'],
    ['03:01', testUser.id],
  ].map(([time, userId], index) =>
    messageAt(index, {userId, createdAt: `2027-01-09T${time}:00Z`}),
  );

  const rows = chatRows(messages, testUser, 'gm');

  expect(rows.map(row => row.startsDay)).toEqual([
    true,
    false,
    false,
    true,
    false,
  ]);
  expect(rows.map(row => row.startsGroup)).toEqual([
    true,
    false,
    true,
    true,
    true,
  ]);
});

test('only web links can be opened, without the punctuation after them', () => {
  expect(
    linksIn(
      'Veja (https://example.com/a?b=1), tel:190 e file:///etc. http://example.org.',
    ),
  ).toEqual(['https://example.com/a?b=1', 'http://example.org']);
});
