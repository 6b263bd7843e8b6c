import {useNavigation} from '@react-navigation/native';
import type {Notice} from '@vairolar/core/api/messages/notices';
import {t} from 'i18next';
import {useEffect, useRef} from 'react';
import {NOTICE_BURST_MS, useSocketEvent} from '~/api/socket';
import {actionToOpen} from '~/screens/Notices/open-notice';
import {toast} from '~/utils/toast';

/** Toasts a live notice, or a burst of them as one. */
export const useNoticeToasts = () => {
  const navigation = useNavigation();
  const burst = useRef<Notice[]>([]);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  const toastBurst = () => {
    const notices = burst.current.splice(0);
    const [only] = notices;
    if (only && notices.length === 1) {
      return toast(only.title, {
        tone: 'accent',
        detail: only.body,
        onPress: () => navigation.dispatch(actionToOpen(only)),
      });
    }
    toast(t('newNotices', {total: notices.length}), {
      tone: 'accent',
      detail: [...new Set(notices.map(({title}) => title))].join(' · '),
      onPress: () => navigation.navigate('Inbox'),
    });
  };

  useSocketEvent('notice.new', notice => {
    const inFront = navigation.getState()?.routes.at(-1)?.name;
    // Checkout celebrates a payment itself.
    if (notice.kind === 'payment_held' && inFront === 'Checkout') {
      return;
    }
    burst.current.push(notice);
    clearTimeout(timer.current);
    timer.current = setTimeout(toastBurst, NOTICE_BURST_MS);
  });
};
