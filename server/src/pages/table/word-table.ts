import type {Language} from '@vairolar/core/language';
import {formatCents} from '@vairolar/core/rules/money';
import {systemColor} from '@vairolar/core/rules/system-colors';
import {formatInstant} from '../../notices/format-instant';
import {DELETED_USER} from '../../notices/wording';
import {offsetIndexOf} from '../../rules/zones';
import type {PublicTable} from '../../views/tables/public-table';
import {TABLE_TEXTS} from './table-texts';

const capitalised = (text: string) =>
  text.charAt(0).toUpperCase() + text.slice(1);

/** A table's facts as its page, its preview tags and its picture say them. The reader's zone is unknown. */
export const wordTable = (table: PublicTable, language: Language) => {
  const t = TABLE_TEXTS[language];
  const {city, starts, timeZone, priceCents, seats} = table;
  const [next, ...later] = starts.map(start =>
    capitalised(formatInstant(start, timeZone, language)),
  );
  return {
    title: table.title,
    system: table.systemName,
    color: systemColor(table.systemId),
    gm: t.gm(table.gmName ?? DELETED_USER[language]),
    when: next ?? t.noSession,
    zone: starts[0] && t.zones[offsetIndexOf(timeZone, starts[0])],
    later,
    where: city
      ? [table.district, city.name, city.state].filter(Boolean).join(', ')
      : t.online,
    price: priceCents
      ? t.perSession(formatCents(priceCents, language))
      : t.free,
    seats: t.openSeats(seats - table.seatsTaken, seats),
    labels: [
      table.repeat,
      ...table.styles,
      table.venue,
      table.beginnersWelcome && ('beginners' as const),
    ].flatMap(label => (label ? t.labels[label] : [])),
  };
};

export type TableWords = ReturnType<typeof wordTable>;
