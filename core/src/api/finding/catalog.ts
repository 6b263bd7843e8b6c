import * as v from 'valibot';
import {endpoint} from '../../endpoint';
import {listOf} from '../../fields/common';
import {line} from '../../fields/text';

export const city = v.object({
  id: v.string(),
  name: v.string(),
  state: v.string(),
  lat: v.number(),
  lng: v.number(),
  timeZone: v.string(),
});
export type City = v.InferOutput<typeof city>;

export const gameSystem = v.object({id: v.string(), name: v.string()});
export type GameSystem = v.InferOutput<typeof gameSystem>;

const search = v.object({q: v.optional(line(0, 80), '')});

export const searchCities = endpoint({
  method: 'GET',
  path: '/cities',
  summary: 'Find towns by name, with or without accents or state',
  access: 'account',
  query: search,
  reply: listOf(city),
});

export const searchSystems = endpoint({
  method: 'GET',
  path: '/systems',
  summary: 'Find game systems by name or nickname',
  access: 'account',
  query: search,
  reply: listOf(gameSystem),
});

export const addSystem = endpoint({
  method: 'POST',
  path: '/systems',
  summary: 'Add a game system, or get the one that has this name',
  access: 'account',
  body: v.object({name: line(2, 60)}),
  reply: gameSystem,
});
