import type {Endpoint, ReplyOf, RequestOf} from '@vairolar/core/endpoint';
import {useEffect, useRef} from 'react';
import type * as v from 'valibot';
import {addressOf, call} from '~/api/call';
import {useAction} from '~/api/use-action';
import {useLoader, type QueryOptions} from '~/api/use-loader';
import type {Paging, Query} from '~/types/query';
import {useLatest} from '~/utils/use-latest';

type List = {items: unknown[]; next: string | null};
type ListEndpoint = Endpoint & {reply: v.GenericSchema<unknown, List>};

/** `data.items` holds every page read so far, and a refresh reads as many again. */
export const usePagedQuery = <E extends ListEndpoint>(
  endpoint: E,
  request: RequestOf<E>,
  options: QueryOptions = {},
): Query<ReplyOf<E>> & Paging => {
  type Reply = ReplyOf<E> & List;
  const key = addressOf(endpoint, request);
  const pageCount = useRef(1);
  useEffect(() => {
    pageCount.current = 1;
  }, [key]);

  const withNextPage = async (list?: Reply): Promise<Reply> => {
    const after = list?.next ?? undefined;
    const page = (await call(endpoint, request, {after})) as Reply;
    return {...page, items: [...(list?.items ?? []), ...page.items]};
  };

  const loadPages = async () => {
    let list: Reply = await withNextPage();
    for (let read = 1; read < pageCount.current && list.next; read++) {
      list = await withNextPage(list);
    }
    return list;
  };

  const {query, show} = useLoader<Reply>(key, loadPages, options);
  const latest = useLatest({list: query.data, withNextPage});

  const more = useAction(async () => {
    // Starts again if a refresh or a new request replaced the list while the page was on its way.
    while (latest.current.list?.next) {
      const {list} = latest.current;
      const longer = await latest.current.withNextPage(list);
      if (latest.current.list === list) {
        pageCount.current++;
        return show(longer);
      }
    }
  });

  const loadMore = () => {
    if (query.data?.next && !query.offline) {
      more.run();
    }
  };
  return {...query, loadMore, loadingMore: more.busy};
};
