import {getMe} from '@vairolar/core/api/accounts/accounts';
import * as seats from '@vairolar/core/api/tables/seats';
import type {TableCard} from '@vairolar/core/api/tables/tables';
import {toApiError, type ApiError} from '~/api/api-error';
import {call} from '~/api/call';
import {$online, refreshQueries} from '~/store/connection';
import {runtime} from '~/store/runtime';
import {
  $lastPass,
  $queuedCount,
  $swipes,
  firstQueued,
  markSent,
  MAX_QUEUED_SWIPES,
  queueSwipe,
  type Swipe,
} from '~/store/finding/swipes';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;
const MAX_OWN_FAILURES = 3;

export type SwipeOutcome = {swipe: Swipe; refusal?: string};

/** Answers false when the queue is full. An undo always fits: there is one at most for a pass. */
export const swipeTable = (table: TableCard, move: Swipe['move']) => {
  if (move !== 'undo' && $queuedCount.get() >= MAX_QUEUED_SWIPES) {
    return false;
  }
  queueSwipe({
    id: runtime().device.randomId(),
    tableId: table.id,
    title: table.title,
    move,
  });
  if (move !== 'right') {
    $lastPass.set(move === 'left' ? table : null);
  }
  return true;
};

const asksToWait = ({kind, status = 0}: ApiError) =>
  kind === 'offline' || [401, 408, 429, 503].includes(status);

const isRefusal = ({kind, status = 0}: ApiError) =>
  kind === 'refused' && status < 500;

const answersOtherCalls = () =>
  call(getMe, {}).then(
    () => true,
    () => false,
  );

const send = ({id, tableId, move}: Swipe) =>
  move === 'undo'
    ? call(seats.undoPass, {params: {id: tableId}}, {quiet: true})
    : call(seats.swipe, {body: {id, tableId, direction: move}}, {quiet: true});

/** Sends the queue one swipe at a time, until the function that it answers is called. */
export const startSendingSwipes = (
  report: (outcomes: SwipeOutcome[]) => void,
) => {
  let sending = false;
  let stopped = false;
  let retryMs = FIRST_RETRY_MS;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let ownFailures = 0;

  /** Null means try again. An outage is waited out, but a swipe that fails alone must not hold up the rest. */
  const outcomeOf = async (swipe: Swipe): Promise<SwipeOutcome | null> => {
    const error = await send(swipe).then(() => null, toApiError);
    if (!error) {
      return {swipe};
    }
    const isFinal =
      !asksToWait(error) &&
      (isRefusal(error) ||
        ((await answersOtherCalls()) && ++ownFailures >= MAX_OWN_FAILURES));
    return isFinal ? {swipe, refusal: error.message} : null;
  };

  const sendQueue = async () => {
    if (sending) {
      return;
    }
    sending = true;
    clearTimeout(retry);
    retry = undefined;
    const outcomes: SwipeOutcome[] = [];
    for (let swipe = firstQueued(); swipe; swipe = firstQueued()) {
      const outcome = await outcomeOf(swipe);
      if (stopped) {
        return;
      }
      if (!outcome) {
        retry = setTimeout(sendQueue, retryMs);
        retryMs = Math.min(2 * retryMs, LONGEST_RETRY_MS);
        break;
      }
      retryMs = FIRST_RETRY_MS;
      ownFailures = 0;
      markSent(swipe);
      outcomes.push(outcome);
    }
    sending = false;
    report(outcomes);
    if (outcomes.some(({swipe}) => swipe.move !== 'left')) {
      refreshQueries();
    }
  };

  const stopSwipes = $swipes.listen(() => !retry && sendQueue());
  const stopOnline = $online.subscribe(online => online && sendQueue());
  return () => {
    stopped = true;
    clearTimeout(retry);
    stopSwipes();
    stopOnline();
  };
};
