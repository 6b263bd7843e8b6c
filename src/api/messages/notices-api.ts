import * as calendar from '@vairolar/core/api/messages/calendar';
import * as notices from '@vairolar/core/api/messages/notices';
import {useEffect} from 'react';
import {call} from '~/api/call';
import {useSocketEvent} from '~/api/socket';
import {usePagedQuery} from '~/api/use-paged-query';
import {useQuery} from '~/api/use-query';
import {$me, $token, $unreadNotices} from '~/store/account';
import {refreshQueries} from '~/store/connection';
import {hasRungFor, scheduleOnly} from '~/store/messages/reminders';
import {runtime} from '~/store/runtime';

export const useInbox = () =>
  usePagedQuery(notices.listNotices, {query: {}}, {cache: 'secret'});

/** A refresh makes the inbox try again, so a failure must cause none. */
export const markNoticesRead = (upToId: string) =>
  call(notices.markNoticesRead, {body: {upToId}}, {quiet: true}).then(
    refreshQueries,
  );

export const useCountUnreadNotices = () => {
  const {data} = useQuery(notices.listNotices, {query: {}});
  useEffect(() => {
    if (data) {
      $unreadNotices.set(data.unread);
    }
  }, [data]);
};

/** Tells the Notifier, if the app was handed one, what the server has decided. */
export const useDriveNotifier = () => {
  const {notifier} = runtime();
  const {data} = useQuery(notices.listReminders, notifier ? {} : null);
  useEffect(() => {
    if (data) {
      scheduleOnly(data.items);
    }
  }, [data]);

  // Closing the app unmounts this too, and then the reminders must stay.
  useEffect(
    () => () => {
      if (!$token.get()) {
        scheduleOnly([]);
      }
    },
    [],
  );

  useSocketEvent('notice.new', notice => {
    const me = $me.get();
    const isMuted = notice.topic && me?.mutedTopics.includes(notice.topic);
    if (me && !isMuted && !hasRungFor(notice)) {
      notifier?.notifyNow(me.id, notice.body).catch(console.warn);
    }
  });
};

export const useFeedLink = () =>
  useQuery(calendar.getFeedLink, {}, {cache: 'secret'});

export const resetFeedLink = () => call(calendar.resetFeedLink, {});
