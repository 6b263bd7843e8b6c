import {useNavigation} from '@react-navigation/native';
import {useWatchChats} from '~/api/chat-api';
import {useCountUnreadNotices, useDriveNotifier} from '~/api/notices-api';
import {useSocketEvent} from '~/api/socket';
import {actionToOpen} from '~/screens/Notices/open-notice';
import {toast} from '~/utils/toast';

/** Mounted for as long as a user with a profile is signed in. */
const NoticeWatcher = () => {
  const navigation = useNavigation();
  useCountUnreadNotices();
  useDriveNotifier();
  useWatchChats();
  useSocketEvent('notice.new', notice =>
    toast(notice.title, {
      tone: 'accent',
      detail: notice.body,
      onPress: () => navigation.dispatch(actionToOpen(notice)),
    }),
  );
  return null;
};

export default NoticeWatcher;
