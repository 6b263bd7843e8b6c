import {
  getDemand,
  getGroupDemand,
  type DemandQuery,
} from '@vairolar/core/api/finding/demand';
import {useQuery} from '~/api/use-query';
import type {Query} from '~/types/query';

/** Whose free time is counted: a table's own players, or everyone who might join. */
export type Audience = {tableId: string} | DemandQuery;

export type Demand = {
  slots: (number | null)[];
  times: string[];
  players?: number;
};

export const useDemand = (audience: Audience): Query<Demand> => {
  const isGroup = 'tableId' in audience;
  const everyone = useQuery(getDemand, isGroup ? null : {query: audience});
  const group = useQuery(
    getGroupDemand,
    isGroup ? {params: {id: audience.tableId}} : null,
  );
  return isGroup ? group : everyone;
};
