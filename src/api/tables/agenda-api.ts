import * as agenda from '@vairolar/core/api/tables/agenda';
import {usePagedQuery} from '~/api/use-paged-query';
import {useQuery} from '~/api/use-query';

export const useAgenda = ({live = true} = {}) =>
  useQuery(agenda.getAgenda, {}, {cache: 'secret', live});

export const useOwnRequests = () =>
  usePagedQuery(agenda.listOwnRequests, {query: {}}, {cache: 'plain'});

export const usePastSessions = () =>
  usePagedQuery(agenda.listPastSessions, {query: {}}, {cache: 'plain'});

export const useEndedSeats = () =>
  useQuery(agenda.listEndedSeats, {}, {live: false});
