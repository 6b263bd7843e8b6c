import * as v from 'valibot';
import {endpoint} from '../../endpoint';
import {byId, latitude, listOf, longitude} from '../../fields/common';
import {format} from '../../fields/play';
import {city, gameSystem} from './catalog';
import {deckFilters} from './deck';

export const MAX_ALERTS = 5;
export const LEAST_ALERT_SCORE = 60;

const alert = v.object({
  id: v.string(),
  /** Null follows the systems of the profile. */
  systemId: v.nullable(v.string()),
  system: v.nullable(gameSystem),
  format: v.nullable(format),
  minPriceCents: v.nullable(v.number()),
  maxPriceCents: v.nullable(v.number()),
  beginnersWelcome: v.boolean(),
  publicVenue: v.boolean(),
  maxKm: v.nullable(v.number()),
  lat: v.nullable(v.number()),
  lng: v.nullable(v.number()),
  city: v.nullable(city),
});
export type Alert = v.InferOutput<typeof alert>;

/** Without a position, the distance is from the centre of the profile's town. */
const alertForm = v.object({
  ...deckFilters.entries,
  lat: v.optional(latitude),
  lng: v.optional(longitude),
});
export type AlertForm = v.InferOutput<typeof alertForm>;

export const listAlerts = endpoint({
  method: 'GET',
  path: '/alerts',
  summary: 'Saved alerts, newest first',
  reply: listOf(alert),
});

export const saveAlert = endpoint({
  method: 'POST',
  path: '/alerts',
  summary: 'Hear of new tables that pass these filters; a repeat adds nothing',
  body: alertForm,
  reply: alert,
});

export const removeAlert = endpoint({
  method: 'DELETE',
  path: '/alerts/:id',
  summary: 'Remove a saved alert',
  params: byId,
});
