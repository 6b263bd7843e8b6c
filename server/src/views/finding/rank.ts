import {sql} from 'kysely';

/** Where a table stands in a deck. `km` is infinite for an online table. */
export type Rank = {score: number; km: number; createdAt: Date; id: string};

const compare = <Value>(a: Value, b: Value) => Number(a > b) - Number(a < b);

export const inDeckOrder = (a: Rank, b: Rank) =>
  compare(b.score, a.score) ||
  compare(a.km, b.km) ||
  compare(a.createdAt, b.createdAt) ||
  compare(a.id, b.id);

export const deckOrder = () => sql`score desc, km, created_at, id`;

export const follows = (rank: Rank | undefined) =>
  rank
    ? sql`(-score, km, created_at, id) > (${-rank.score}, ${rank.km}, ${rank.createdAt}, ${rank.id})`
    : sql`true`;
