import type {Endpoint, ReplyOf, RequestOf} from '@vairolar/core/endpoint';
import {addressOf, call} from '~/api/call';
import {useLoader, type QueryOptions} from '~/api/use-loader';
import type {Query} from '~/types/query';

/** Reads an endpoint and keeps the reply fresh. A null request waits. */
export const useQuery = <E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E> | null,
  options: QueryOptions = {},
): Query<ReplyOf<E>> =>
  useLoader(
    request ? addressOf(endpoint, request) : null,
    request ? () => call(endpoint, request) : null,
    options,
  ).query;
