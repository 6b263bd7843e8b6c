import {randomInt} from 'node:crypto';
import {
  distanceKm,
  movedBy,
  radians,
  type Point,
} from '@vairolar/core/rules/geo';
import {lockName} from '../../db/lock-name';
import type {Work} from '../../db/transaction';

const SAME_PLACE_KM = 0.1;

const drawPin = (place: Point) => {
  const km = randomInt(150_500, 249_500) / 1e6;
  const bearing = radians(randomInt(360e6) / 1e6);
  const pin = movedBy(place, km * Math.cos(bearing), km * Math.sin(bearing));
  return {
    pinLat: Number(pin.lat.toFixed(6)),
    pinLng: Number(pin.lng.toFixed(6)),
  };
};

/** The only position that outsiders' replies depend on. Drawn once for a GM and a place. */
export const publicPin = async (work: Work, gmId: string, place: Point) => {
  await lockName(work, `pins ${gmId}`);
  const pins = await work.db
    .selectFrom('pins')
    .selectAll()
    .where('gmId', '=', gmId)
    .orderBy('id')
    .execute();
  const known = pins.find(pin => distanceKm(pin, place) <= SAME_PLACE_KM);
  if (known) {
    return {pinLat: known.pinLat, pinLng: known.pinLng};
  }
  const pin = drawPin(place);
  await work.db
    .insertInto('pins')
    .values({gmId, lat: place.lat, lng: place.lng, ...pin})
    .execute();
  return pin;
};
