import {listNotices} from '@vairolar/core/api/notices';
import {useEffect} from 'react';
import {useQuery} from '~/api/use-query';
import {$unreadNotices} from '~/store/account';

/** Mounted for as long as a user with a profile is signed in. */
const NoticeWatcher = () => {
  const {data} = useQuery(listNotices, {query: {}});
  useEffect(() => {
    if (data) {
      $unreadNotices.set(data.unread);
    }
  }, [data]);
  return null;
};

export default NoticeWatcher;
