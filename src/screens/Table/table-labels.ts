import type {MapTable} from '@vairolar/core/api/finding/deck';
import type {TableDetail} from '@vairolar/core/api/tables/tables';
import {t} from 'i18next';
import {formatInstant} from '~/utils/dates';
import {cityName} from '~/utils/labels';

export type Located = Pick<TableDetail, 'place' | 'linkNote'> &
  Pick<MapTable, 'format' | 'city'>;

/** The whole address, as a maps app takes it, or the link note. Empty for an outsider. */
export const whereaboutsOf = ({place, city, linkNote = ''}: Located) =>
  place
    ? [place.address, place.district, city && cityName(city)]
        .filter(Boolean)
        .join(', ')
    : linkNote;

type Offsets = {utcOffsetMin: number; tableUtcOffsetMin?: number};

/** The time on the table's own clock, when the viewer's differs. */
export const tableTimeOf = (
  instant: string,
  {utcOffsetMin, tableUtcOffsetMin = utcOffsetMin}: Offsets,
) =>
  utcOffsetMin === tableUtcOffsetMin
    ? undefined
    : t('table:tableTime', {
        time: formatInstant(instant, tableUtcOffsetMin, 'time'),
      });
