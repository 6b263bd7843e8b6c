import type {TableForm} from '@vairolar/core/api/tables/table-form';
import {styleMaskOf} from '@vairolar/core/rules/styles';
import type {Work} from '../../db/transaction';
import {knownCity, requireKnownSystems} from '../known-choices';
import {publicPin} from './public-pin';

type Gm = {id: string; timeZone: string};

const whereabouts = async (work: Work, gm: Gm, form: TableForm) => {
  if (form.format === 'online') {
    return {
      timeZone: gm.timeZone,
      cityId: null,
      district: null,
      venue: null,
      pinLat: null,
      pinLng: null,
    };
  }
  const {place, venue} = form;
  const city = knownCity(place.cityId, 'place.cityId');
  const pin = await publicPin(work, gm.id, place);
  return {
    timeZone: city.timeZone,
    cityId: city.id,
    district: place.district || null,
    venue,
    ...pin,
  };
};

/** What a table's form says in public. */
export const tableColumns = async (work: Work, gm: Gm, form: TableForm) => {
  await requireKnownSystems(work.db, [form.systemId], 'systemId');
  return {
    ...(await whereabouts(work, gm, form)),
    title: form.title,
    systemId: form.systemId,
    description: form.description,
    styleMask: styleMaskOf(form.styles),
    format: form.format,
    seats: form.seats,
    priceCents: form.priceCents,
    minPlayers: form.minPlayers,
    unlisted: form.unlisted,
    beginnersWelcome: form.beginnersWelcome,
    contentNotes: form.contentNotes,
    safetyTools: form.safetyTools,
    bring: form.bring,
  };
};

/** What it says to members only. */
export const secretColumns = (form: TableForm) =>
  form.format === 'online'
    ? {address: null, lat: null, lng: null, linkNote: form.linkNote}
    : {
        address: form.place.address,
        lat: form.place.lat,
        lng: form.place.lng,
        linkNote: null,
      };
