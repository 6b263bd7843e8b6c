import {sql, type Expression} from 'kysely';
import {indexesOf} from '@vairolar/core/rules/masks';
import {isNewTo, meetsCriteria} from '../../db/finding/conditions';
import {kmFrom} from '../../db/finding/distance';
import {offsetIndexOf} from '../../rules/zones';
import type {Search} from './search';
import type {Section} from './sections';

/** The slots of the listing `t`, in the player's zone. */
export const slotsSeenBy = ({player, now}: Search) =>
  sql.raw(`t.slots_utc${2 + offsetIndexOf(player.timeZone, now)}`);

export const slotBitsOf = (section: Section) =>
  indexesOf(section.slotMask).map(slot => 1 << slot);

export const onShelvesOf = (section: Section) => sql`
  t.style_mask = any(${section.styleMasks}) and t.slot_bit = any(${slotBitsOf(section)})`;

const belongsTo = (
  {slotMask, overlap}: Section,
  slots: Expression<unknown>,
) => {
  const overlaps = {
    all: sql`${slots} & ${~slotMask} = 0`,
    part: sql`${slots} & ${~slotMask} <> 0`,
    any: sql`true`,
  };
  // A table with several slots is on several shelves. It counts on the first one searched.
  return sql`${slots} & ${slotMask} & (2 * t.slot_bit - 1) = t.slot_bit and ${overlaps[overlap]}`;
};

/** Ranks, in no order yet, of the section's tables that the player may be shown and that meet `where`. */
export const candidates = (
  search: Search,
  section: Section,
  score: Expression<unknown>,
  where: Expression<unknown>,
) => sql`
  select ${score} as score, ${kmFrom(search.criteria)} as km, t.created_at, t.id
  from listings t
  where ${where}
    and ${belongsTo(section, slotsSeenBy(search))}
    and ${meetsCriteria(search.criteria)}
    and ${isNewTo(search.db, search.player.id, search.now)}`;
