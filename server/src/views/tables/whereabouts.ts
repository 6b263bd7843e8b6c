import type {Row} from '../../db/connection';

/** Only for the GM and accepted members. */
export const toWhereabouts = (
  table: Pick<Row<'gameTables'>, 'cityId' | 'district'>,
  {address, lat, lng, linkNote}: Row<'tableSecrets'>,
) =>
  address !== null && lat !== null && lng !== null && table.cityId
    ? {
        place: {
          address,
          lat,
          lng,
          cityId: table.cityId,
          district: table.district,
        },
      }
    : {linkNote: linkNote ?? undefined};
