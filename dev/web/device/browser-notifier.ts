import type {Notifier} from '~/types/notifier';
import {systemText} from '../system-text';

const BANNER_MS = 5000;
// setTimeout fires at once when asked to wait any longer.
const LONGEST_WAIT_MS = 2 ** 31 - 1;

const showBanner = (text: string) => {
  const banner = document.body.appendChild(document.createElement('div'));
  banner.className = 'system-banner';
  // Drawn by CSS, so that it is not taken for the app's own text.
  banner.dataset.text = text;
  window.setTimeout(() => banner.remove(), BANNER_MS);
};

const log = (entry: object) => console.info('notifier', JSON.stringify(entry));

/** Each call is logged, since a reminder for next week shows nowhere else. */
export const browserNotifier: Notifier = {
  schedule: async (sessionId, when) => {
    const wait = Math.min(when.getTime() - Date.now(), LONGEST_WAIT_MS);
    const id = String(
      window.setTimeout(() => showBanner(systemText().reminder), wait),
    );
    log({call: 'schedule', id, sessionId, when});
    return id;
  },
  cancel: async id => {
    window.clearTimeout(Number(id));
    log({call: 'cancel', id});
  },
  notifyNow: async (userId, text) => {
    // An app in front toasts the notice itself.
    if (document.hidden) {
      showBanner(text);
    }
    log({call: 'notifyNow', userId, text});
  },
};
