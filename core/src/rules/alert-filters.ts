import type {AlertForm} from '../api/alerts';
import type {Point} from './geo';

// About a kilometre. An alert is kept for long, and is often saved at home.
const coarsen = (degrees: number) => Number(degrees.toFixed(2));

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
    lat: maxKm && coarsen(centre.lat),
    lng: maxKm && coarsen(centre.lng),
  };
};
export type AlertFilters = ReturnType<typeof alertFiltersOf>;

export const hasFilters = (filters: AlertFilters) => (alert: AlertFilters) =>
  (Object.keys(filters) as (keyof AlertFilters)[]).every(
    name => alert[name] === filters[name],
  );
