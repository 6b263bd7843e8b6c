import {hasFewTables, scoreEveryTable} from './few-tables';
import {inDeckOrder, type Rank} from './rank';
import {scoreSection} from './score-section';
import type {Search} from './search';
import {sectionsFor} from './sections';
import {walkSection} from './walk-section';

/** Reads sections from the best down, and stops when no further one could make the page. */
export const topTables = async (search: Search) => {
  if (await hasFewTables(search)) {
    return scoreEveryTable(search);
  }
  let top: Rank[] = [];
  for (const section of sectionsFor(search.player)) {
    if (section.ceiling < (top[search.limit - 1]?.score ?? 0)) {
      break;
    }
    const read = section.overlap === 'all' ? walkSection : scoreSection;
    const found = [...top, ...(await read(search, section))];
    // A table that is edited between two reads can turn up in both.
    const byId = new Map(found.map(rank => [rank.id, rank]));
    top = [...byId.values()].sort(inDeckOrder).slice(0, search.limit);
  }
  return top;
};
