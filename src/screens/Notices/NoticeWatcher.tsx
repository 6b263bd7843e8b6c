import {useWatchChats} from '~/api/messages/chat-api';
import {
  useCountUnreadNotices,
  useDriveNotifier,
} from '~/api/messages/notices-api';
import {useNoticeToasts} from '~/screens/Notices/use-notice-toasts';

/** Mounted for as long as a user with a profile is signed in. */
const NoticeWatcher = () => {
  useCountUnreadNotices();
  useDriveNotifier();
  useWatchChats();
  useNoticeToasts();
  return null;
};

export default NoticeWatcher;
