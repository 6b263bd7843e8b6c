import {sql} from 'kysely';
import {matchScore, type Taste} from '@vairolar/core/rules/score';
import {
  hasSystemAndPrice,
  isNewTo,
  meetsCriteria,
} from '../../db/finding/conditions';
import {kmFrom} from '../../db/finding/distance';
import {offsetIndexOf} from '../../rules/zones';
import {inDeckOrder, type Rank} from './rank';
import type {Search} from './search';

const FEW = 300;

/** Rare systems or prices: the shelves would be searched from end to end for next to nothing. */
export const hasFewTables = async ({db, criteria}: Search) => {
  // The order keeps the planner on the index, even where it expects many matches.
  const {rows} = await sql`
    select 1 from game_tables t
    where t.listed and ${hasSystemAndPrice(criteria)}
    order by t.system_id offset ${FEW} limit 1`.execute(db);
  return !rows.length;
};

export const scoreEveryTable = async (search: Search): Promise<Rank[]> => {
  const {db, now, player, criteria, after} = search;
  const {rows} = await sql<Omit<Rank, 'score'> & Taste>`
    select t.id, t.created_at, ${kmFrom(criteria)} as km, t.style_mask,
      t.slot_masks[${offsetIndexOf(player.timeZone, now) + 1}] as slot_mask
    from game_tables t
    where t.listed and ${meetsCriteria(criteria)} and ${isNewTo(db, player.id, now)}
  `.execute(db);
  return rows
    .map(row => ({...row, score: matchScore(player, row)}))
    .filter(rank => !after || inDeckOrder(rank, after) > 0)
    .sort(inDeckOrder)
    .slice(0, search.limit);
};
