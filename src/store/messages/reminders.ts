import type {Notice, Reminder} from '@vairolar/core/api/messages/notices';
import {runtime} from '~/store/runtime';
import {savedAtom} from '~/store/saved-atom';
import type {Notifier} from '~/types/notifier';

/** How long one that has rung is remembered, so that its notice does not ring again. */
const REMEMBER_MS = 6 * 60 * 60_000;

/** The phone's, not the account's, so that they can still be cancelled after a sign-out. */
const $scheduled = savedAtom<(Reminder & {id: string})[]>('reminders', [], {
  owner: 'phone',
});

const isSameAs = (one: Reminder) => (other: Reminder) =>
  one.sessionId === other.sessionId && one.at === other.at;

// The phone rings by its own clock, however wrong that is.
const rangAgoMs = ({at}: Reminder) => Date.now() - Date.parse(at);

const hasJustRung = (reminder: Reminder) =>
  rangAgoMs(reminder) >= 0 && rangAgoMs(reminder) < REMEMBER_MS;

const reschedule = async (notifier: Notifier, wanted: Reminder[]) => {
  for (const old of $scheduled.get()) {
    if (!wanted.some(isSameAs(old)) && !hasJustRung(old)) {
      await notifier.cancel(old.id);
      $scheduled.set($scheduled.get().filter(other => !isSameAs(old)(other)));
    }
  }
  for (const reminder of wanted) {
    if (!$scheduled.get().some(isSameAs(reminder)) && rangAgoMs(reminder) < 0) {
      const id = await notifier.schedule(
        reminder.sessionId,
        new Date(reminder.at),
      );
      $scheduled.set([...$scheduled.get(), {...reminder, id}]);
    }
  }
};

let lastTurn: Promise<void> | undefined;

/** Leaves exactly these scheduled. What the Notifier fails at is tried again with the next list. */
export const scheduleOnly = (wanted: Reminder[]) => {
  const {notifier} = runtime();
  if (notifier) {
    lastTurn = Promise.resolve(lastTurn)
      .then(() => reschedule(notifier, wanted))
      .catch(console.warn);
  }
};

export const hasRungFor = ({kind, sessionId}: Notice) =>
  $scheduled
    .get()
    .some(
      one =>
        one.kind === kind && one.sessionId === sessionId && hasJustRung(one),
    );
