import {getAgenda} from '@vairolar/core/api/tables/agenda';
import {getDeck, getMapTables} from '@vairolar/core/api/finding/deck';
import {listNotices} from '@vairolar/core/api/messages/notices';
import * as people from '@vairolar/core/api/trust/people';
import {call} from '~/api/call';
import {usePagedQuery} from '~/api/use-paged-query';
import {usePreview} from '~/api/use-preview';
import {useQuery} from '~/api/use-query';
import {forgetReplies, mentions} from '~/store/query-cache';

/** These may list a table without naming its GM. */
const LISTINGS = [getDeck, getMapTables, getAgenda, listNotices];

/** Drops every saved reply that could still show this person's tables or messages offline. */
const forgetPerson = (userId: string) =>
  forgetReplies(
    reply =>
      LISTINGS.some(({path}) => reply.key.startsWith(path)) ||
      (reply.vault === 'secret' && mentions(reply, [userId])),
  );

export const usePerson = (id: string) =>
  useQuery(people.getPerson, {params: {id}});

export const useBlockedPeople = () =>
  usePagedQuery(people.listBlocked, {query: {}});

export const unblockPerson = (userId: string) =>
  call(people.unblockPerson, {params: {userId}});

const termsOf = ({items}: {items: people.SharedTable[]}) =>
  items
    .map(({id, refundCents, keptCents}) => [id, refundCents, keptCents].join())
    .sort()
    .join();

/** Blocks someone, but never at a cost other than the one shown. */
export const useBlocking = (userId: string, open: boolean) => {
  const params = {userId};
  const {query, hasChanged} = usePreview(
    open ? userId : null,
    () => call(people.previewBlock, {params}),
    termsOf,
  );

  const block = async () => {
    if (await hasChanged()) {
      return 'terms_changed';
    }
    await call(people.blockPerson, {params});
    forgetPerson(userId);
    return 'done';
  };
  return {shared: query, block};
};
