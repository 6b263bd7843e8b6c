import {useStore} from '@nanostores/react';
import Bird from '@phosphor-icons/core/assets/regular/bird.svg';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {markNoticesRead, useInbox} from '~/api/messages/notices-api';
import Button from '~/component/Button/Button';
import ListPage from '~/component/Layout/ListPage';
import EmptyState from '~/component/States/EmptyState';
import NoticeCard from '~/screens/Notices/NoticeCard';
import {actionToOpen} from '~/screens/Notices/open-notice';
import {$unreadNotices} from '~/store/account';
import {useNow} from '~/store/clock';
import type {ScreenProps} from '~/types/routes';
import {useIsInSight} from '~/utils/use-is-in-sight';

const Inbox = ({navigation}: ScreenProps<'Inbox'>) => {
  const {t} = useTranslation('notices');
  const now = useNow();
  const inSight = useIsInSight();
  const inbox = useInbox();
  const {data} = inbox;
  // The saved list may be older than the last reading.
  const hasUnread = useStore($unreadNotices) > 0;
  // Opening the inbox reads them all, but they keep their mark until the user leaves.
  const [newIds, setNewIds] = useState<string[]>([]);

  useEffect(() => {
    const newest = data?.items[0];
    if (inSight && hasUnread && newest && data.unread > 0) {
      const unread = data.items.filter(({read}) => !read);
      setNewIds(ids => [...ids, ...unread.map(({id}) => id)]);
      // They stay unread if this fails, and the next refresh tries again.
      markNoticesRead(newest.id).catch(() => {});
    }
  }, [data, inSight, hasUnread]);

  return (
    <ListPage
      query={inbox}
      items={data?.items}
      keyOf={notice => notice.id}
      renderItem={notice => (
        <NoticeCard
          notice={notice}
          isNew={!notice.read || newIds.includes(notice.id)}
          now={now}
          onPress={() => navigation.dispatch(actionToOpen(notice))}
        />
      )}
      empty={
        <EmptyState icon={Bird} title={t('empty')} text={t('emptyHint')}>
          <Button
            variant="tonal"
            label={t('choose')}
            onPress={() => navigation.navigate('Settings')}
          />
        </EmptyState>
      }
    />
  );
};

export default Inbox;
