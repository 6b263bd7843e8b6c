import type {AlertForm} from '../api/finding/alerts';
import type {Point} from './geo';

const WIDE_KM = 10;

// An alert is kept for long and often saved at home, so its centre is kept to about a
// kilometre. That would move a small circle off its place: there it is about 100 m.
const coarsen = (degrees: number, maxKm: number) =>
  Number(degrees.toFixed(maxKm < WIDE_KM ? 3 : 2));

/** What an alert keeps of a search: one spelling of each filter, and a position only if it is used. */
export const alertFiltersOf = ({lat, lng, ...form}: AlertForm, town: Point) => {
  const hasPlace = form.format !== 'online';
  const maxKm = (hasPlace && form.maxKm) || null;
  const centre = lat === undefined || lng === undefined ? town : {lat, lng};
  return {
    systemId: form.systemId ?? null,
    format: form.format ?? null,
    minPriceCents: form.minPriceCents || null,
    maxPriceCents: form.maxPriceCents ?? null,
    beginnersWelcome: Boolean(form.beginnersWelcome),
    publicVenue: hasPlace && Boolean(form.publicVenue),
    maxKm,
    lat: maxKm && coarsen(centre.lat, maxKm),
    lng: maxKm && coarsen(centre.lng, maxKm),
  };
};
export type AlertFilters = ReturnType<typeof alertFiltersOf>;

export const hasFilters = (filters: AlertFilters) => (alert: AlertFilters) =>
  (Object.keys(filters) as (keyof AlertFilters)[]).every(
    name => alert[name] === filters[name],
  );
