import {sql} from 'kysely';
import {boxAround} from '../../db/finding/distance';
import {deckOrder, follows, type Rank} from './rank';
import type {Search} from './search';
import type {Section} from './sections';
import {candidates, onShelvesOf, slotBitsOf} from './shelves';

// The last is further than any two places on Earth are apart.
const RING_EDGES_KM = [3, 12, 50, 200, 800, 30_000];

const ringsOf = ({criteria, after}: Search) =>
  RING_EDGES_KM.map((edge, index) => ({
    beyond: RING_EDGES_KM[index - 1] ?? -1,
    reach: Math.min(edge, criteria.maxKm ?? edge),
  }))
    .filter(({beyond, reach}) => reach > beyond && reach >= (after?.km ?? 0))
    .map(ring => ({...ring, ...boxAround(criteria, ring.reach)}));

/** In-person tables, ring by ring outwards. The limit stops the query before it reads a further ring. */
const nearestFirst = async (search: Search, section: Section) => {
  const rings = ringsOf(search);
  if (search.criteria.format === 'online' || !rings.length) {
    return [];
  }
  const inBox = candidates(
    search,
    section,
    sql`${section.ceiling}::int`,
    sql`t.format = 'in_person' and ${onShelvesOf(section)}
      and t.pin_lat between ring.south and ring.north
      and t.pin_lng between ring.west and ring.east`,
  );
  // `offset 0` has each distance worked out once, and not at every mention of it.
  const {rows} = await sql<Rank>`
    select found.*
    from rows from (json_to_recordset(${JSON.stringify(rings)})
      as (beyond float8, reach float8, south float8, north float8, west float8, east float8)
    ) with ordinality ring,
    lateral (
      select * from (${inBox} offset 0) in_box
      where km > ring.beyond and km <= ring.reach and ${follows(search.after)}
      order by ${deckOrder()} limit ${search.limit}
    ) found
    order by ring.ordinality limit ${search.limit}`.execute(search.db);
  return rows;
};

/** Online tables: the oldest few of each shelf, merged. */
const oldestFirst = async (search: Search, section: Section) => {
  const {criteria, after, limit} = search;
  if (criteria.format === 'in_person' || !limit) {
    return [];
  }
  const onShelf = candidates(
    search,
    section,
    sql`${section.ceiling}::int`,
    sql`t.format = 'online'
      and (t.system_id, t.style_mask, t.slot_bit) = (system, styles, slot)
      and ${after?.km === Infinity ? sql`(t.created_at, t.id) > (${after.createdAt}, ${after.id})` : sql`true`}`,
  );
  const {rows} = await sql<Rank>`
    select found.*
    from unnest(${criteria.systemIds}::text[]) system,
      unnest(${section.styleMasks}::smallint[]) styles,
      unnest(${slotBitsOf(section)}::int[]) slot,
      lateral (${onShelf} order by t.created_at, t.id limit ${limit}) found
    order by ${deckOrder()} limit ${limit}`.execute(search.db);
  return rows;
};

/** The first tables of a section in which all score the same, without reading the rest. */
export const walkSection = async (search: Search, section: Section) => {
  const {after, limit} = search;
  if (after && after.score < section.ceiling) {
    return [];
  }
  const within = {
    ...search,
    after: after?.score === section.ceiling ? after : undefined,
  };
  const inPerson = await nearestFirst(within, section);
  const rest = {...within, limit: limit - inPerson.length};
  return [...inPerson, ...(await oldestFirst(rest, section))];
};
