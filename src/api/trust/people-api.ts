import {getAgenda} from '@vairolar/core/api/tables/agenda';
import {getDeck, getMapTables} from '@vairolar/core/api/finding/deck';
import {listNotices} from '@vairolar/core/api/messages/notices';
import * as people from '@vairolar/core/api/trust/people';
import {call} from '~/api/call';
import {useLoader} from '~/api/use-loader';
import {usePagedQuery} from '~/api/use-paged-query';
import {useQuery} from '~/api/use-query';
import {forgetSecrets} from '~/store/query-cache';
import {removeSaved, savedKeys} from '~/store/vault';

/** These may list a table without naming its GM. */
const LISTINGS = [getDeck, getMapTables, getAgenda, listNotices];

const isListing = (key: string) =>
  LISTINGS.some(({path}) => key.includes(path));

/** Drops every saved reply that could still show this person's tables or messages offline. */
const forgetPerson = (userId: string) => {
  savedKeys('plain')
    .filter(isListing)
    .forEach(key => removeSaved('plain', key));
  forgetSecrets(
    (key, data) => isListing(key) || JSON.stringify([data]).includes(userId),
  );
};

export const usePerson = (id: string) =>
  useQuery(people.getPerson, {params: {id}});

export const useBlockedPeople = () =>
  usePagedQuery(people.listBlocked, {query: {}});

export const unblockPerson = (userId: string) =>
  call(people.unblockPerson, {params: {userId}});

const termsOf = (tables: people.SharedTable[] = []) =>
  tables
    .map(({id, refundCents, keptCents}) => [id, refundCents, keptCents].join())
    .sort()
    .join();

/** Blocks someone, but never at a cost other than the one shown. */
export const useBlocking = (userId: string, asking: boolean) => {
  const params = {userId};
  const preview = () => call(people.previewBlock, {params});
  const {query, show} = useLoader(asking ? userId : null, preview, {
    live: false,
  });

  const block = async () => {
    const latest = await preview();
    if (termsOf(latest.items) !== termsOf(query.data?.items)) {
      show(latest);
      return 'terms_changed';
    }
    await call(people.blockPerson, {params});
    forgetPerson(userId);
    return 'done';
  };
  return {shared: query, block};
};
