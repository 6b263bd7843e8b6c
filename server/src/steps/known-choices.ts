import {cityById} from '../catalog/cities';
import {anyOf} from '../db/any-of';
import type {Db} from '../db/connection';
import {reason, Refusal, refuseIf} from '../rules/refusal';

export const knownCity = (cityId: string, field: string) => {
  const city = cityById(cityId);
  if (!city) {
    throw new Refusal(
      reason(
        400,
        'unknown_city',
        'Escolha uma cidade da lista.',
        'Choose a city from the list.',
        field,
      ),
    );
  }
  return city;
};

export const requireKnownSystems = async (
  db: Db,
  systemIds: string[],
  field: string,
) => {
  const known = await db
    .selectFrom('gameSystems')
    .select('id')
    .where('id', '=', anyOf(systemIds))
    .execute();
  refuseIf(
    known.length < systemIds.length &&
      reason(
        400,
        'unknown_system',
        'Escolha um sistema da lista.',
        'Choose a system from the list.',
        field,
      ),
  );
};
