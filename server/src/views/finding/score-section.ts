import {sql} from 'kysely';
import {FORMATS} from '@vairolar/core/fields/play';
import {matchScore} from '@vairolar/core/rules/score';
import {SLOT_COUNT} from '@vairolar/core/rules/slots';
import {boxAround} from '../../db/finding/distance';
import {deckOrder, follows, type Rank} from './rank';
import type {Search} from './search';
import {lowBits, type Section} from './sections';
import {candidates, onShelvesOf, slotsSeenBy} from './shelves';

const COUNTS = SLOT_COUNT + 1;

/** The database only counts a table's slots, and looks up what `matchScore` says of those counts. */
const scoreOf = (search: Search, {styleMasks: [styleMask = 0]}: Section) => {
  const {player} = search;
  const scores = Buffer.alloc(COUNTS * COUNTS).map((_, index) =>
    matchScore(
      {styleMask: player.styleMask, slotMask: lowBits(index % COUNTS)},
      {styleMask, slotMask: lowBits(Math.floor(index / COUNTS))},
    ),
  );
  const slots = slotsSeenBy(search);
  const all = sql`bit_count(${slots}::bit(32))`;
  const shared = sql`bit_count((${slots} & ${player.slotMask})::bit(32))`;
  return sql`get_byte(${scores}, (${all} * ${COUNTS} + ${shared})::int)`;
};

/** The first tables of a section of mixed scores, which is read whole. */
export const scoreSection = async (search: Search, section: Section) => {
  const {criteria} = search;
  const box = boxAround(criteria, criteria.maxKm ?? Infinity);
  const inReach = {
    online: sql`t.format = 'online'`,
    in_person: sql`t.format = 'in_person'
      and t.pin_lat between ${box.south} and ${box.north}
      and t.pin_lng between ${box.west} and ${box.east}`,
  };
  const score = scoreOf(search, section);
  const ofEachFormat = (criteria.format ? [criteria.format] : FORMATS).map(
    format =>
      candidates(
        search,
        section,
        score,
        sql`${inReach[format]} and ${onShelvesOf(section)}`,
      ),
  );
  const {rows} = await sql<Rank>`
    select * from (${sql.join(ofEachFormat, sql` union all `)}) found
    where ${follows(search.after)}
    order by ${deckOrder()} limit ${search.limit}`.execute(search.db);
  return rows;
};
