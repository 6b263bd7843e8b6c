import type {City, GameSystem} from '@vairolar/core/api/finding/catalog';
import type {TableCard} from '@vairolar/core/api/tables/tables';
import type {Audience} from '~/api/finding/demand-api';

type Plan = Pick<TableCard, 'format'> & {
  system: GameSystem | null;
  city: City | null;
};

/** Those who might join. Null until the form says enough to know. */
export const newcomersTo = ({system, format, city}: Plan): Audience | null => {
  if (!system) {
    return null;
  }
  const everywhere = {systemId: system.id, format};
  return format === 'online'
    ? everywhere
    : city && {...everywhere, cityId: city.id};
};

export const audienceOf = (table: TableCard) =>
  table.openSeats < table.seats ? {tableId: table.id} : newcomersTo(table);
