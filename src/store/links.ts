import {Linking} from 'react-native';
import {savedAtom} from '~/store/saved-atom';

const TABLE_LINK =
  /^(?:vairolar:\/\/|https?:\/\/[^?#]+\/)t\/([0-9a-f-]{36})(?:[/?#]|$)/i;

/** A linked table waits here until its reader has signed in and has a profile. */
export const $linkedTableId = savedAtom<string | null>('linked-table', null, {
  owner: 'phone',
});

const receiveLink = (url?: string | null) => {
  const tableId = TABLE_LINK.exec(url ?? '')?.[1];
  if (tableId) {
    $linkedTableId.set(tableId.toLowerCase());
  }
};

export const watchLinks = () => {
  const receiveFirstLink = async () =>
    receiveLink(await Linking.getInitialURL());
  receiveFirstLink();
  const links = Linking.addEventListener('url', ({url}) => receiveLink(url));
  return () => links.remove();
};
