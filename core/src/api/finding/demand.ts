import * as v from 'valibot';
import {endpoint} from '../../endpoint';
import {byId} from '../../fields/common';
import {cityId, format, systemId} from '../../fields/play';

/** A smaller count could point at particular people. */
export const FEWEST_SHOWN = 5;

/**
 * The session that a cell of the grid stands for, by part of the day. Online it is
 * in Brasília time, from which each stays inside that part all over the mainland.
 */
export const CELL_SESSION = {
  times: ['09:00', '14:00', '20:00'],
  durationMin: 180,
} as const;

/** When the counted morning, afternoon and evening sessions start, in the table's zone. */
const times = v.array(v.string());

const demandQuery = v.object({
  systemId,
  format,
  /** For an in-person table. Without it, the asker's own town. */
  cityId: v.optional(cityId),
});
export type DemandQuery = v.InferOutput<typeof demandQuery>;

export const getDemand = endpoint({
  method: 'GET',
  path: '/demand',
  summary: 'Active players of a system who are free in each slot of the week',
  query: demandQuery,
  reply: v.object({slots: v.array(v.nullable(v.number())), times}),
});

export const getGroupDemand = endpoint({
  method: 'GET',
  path: '/tables/:id/demand',
  summary: "The table's own players who are free in each slot (GM)",
  params: byId,
  reply: v.object({slots: v.array(v.number()), players: v.number(), times}),
});
