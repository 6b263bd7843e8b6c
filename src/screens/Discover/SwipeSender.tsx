import {t} from 'i18next';
import {useEffect} from 'react';
import {startSendingSwipes, type SwipeOutcome} from '~/api/finding/swipes-api';
import {$toast, toast} from '~/utils/toast';

/** One toast for the lot, and good news never pushes a refusal off the screen. */
const reportRequests = (outcomes: SwipeOutcome[]) => {
  const requests = outcomes.filter(({swipe}) => swipe.move === 'right');
  const refused = requests.filter(({refusal}) => refusal);
  const titlesOf = (some: SwipeOutcome[]) =>
    some.map(({swipe}) => swipe.title).join(', ');

  if (refused.length > 0) {
    toast(
      t('discover:refused', {count: refused.length, titles: titlesOf(refused)}),
      {
        tone: 'bad',
        detail: [...new Set(refused.map(({refusal}) => refusal))].join(' '),
      },
    );
  } else if (requests.length > 0 && $toast.get()?.tone !== 'bad') {
    toast(t('discover:requested', {count: requests.length}), {
      detail: titlesOf(requests),
    });
  }
};

/** Mounted for as long as a user with a profile is signed in. */
const SwipeSender = () => {
  useEffect(() => startSendingSwipes(reportRequests), []);
  return null;
};

export default SwipeSender;
