import * as reviews from '@vairolar/core/api/trust/reviews';
import {call} from '~/api/call';
import {usePagedQuery} from '~/api/use-paged-query';
import {useQuery} from '~/api/use-query';

export const useReviews = (id: string) =>
  usePagedQuery(reviews.listReviews, {params: {id}, query: {}});

export const useOwnReview = (id: string) =>
  useQuery(reviews.getOwnReview, {params: {id}});

export const useGmsToRate = () =>
  useQuery(reviews.listGmsToRate, {}, {cache: 'plain'});

export const rateGm = (id: string, body: reviews.NewReview) =>
  call(reviews.rateGm, {params: {id}, body}, {quiet: true});
