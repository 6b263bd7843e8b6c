import * as v from 'valibot';
import {endpoint} from '../../endpoint';
import {byId} from '../../fields/common';
import {cityId, format, systemId} from '../../fields/play';

/** A smaller count could point at particular people. */
export const FEWEST_SHOWN = 5;

/**
 * When the session that a cell of the grid stands for starts, by part of the day. Online
 * it is in Brasília time, from which three hours take that one slot all over Brazil.
 */
export const CELL_TIMES = ['08:30', '14:00', '20:00'];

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
