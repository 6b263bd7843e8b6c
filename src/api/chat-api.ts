import {useSyncExternalStore} from 'react';
import {$tallies, unreadIn} from '~/store/unread-messages';

const onTallies = (listener: () => void) => $tallies.listen(listener);

/** Makes no call of its own: one request counts for every table, and the socket keeps it live. */
export const useUnreadMessages = (tableId: string) =>
  useSyncExternalStore(onTallies, () => unreadIn($tallies.get()[tableId]));
