export type Point = {lat: number; lng: number};

export const EARTH_DIAMETER_KM = 12742;
export const KM_PER_DEGREE = (Math.PI * EARTH_DIAMETER_KM) / 360;

export const radians = (degrees: number) => (degrees * Math.PI) / 180;

export const distanceKm = (a: Point, b: Point) =>
  EARTH_DIAMETER_KM *
  Math.asin(
    Math.sqrt(
      Math.min(
        1,
        Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
          Math.cos(radians(a.lat)) *
            Math.cos(radians(b.lat)) *
            Math.sin(radians(b.lng - a.lng) / 2) ** 2,
      ),
    ),
  );

/** Treats the ground as flat, which holds to well under 1% within 50 km. */
export const movedBy = (
  from: Point,
  northKm: number,
  eastKm: number,
): Point => ({
  lat: from.lat + northKm / KM_PER_DEGREE,
  lng: from.lng + eastKm / (KM_PER_DEGREE * Math.cos(radians(from.lat))),
});
