import {sql, type Expression} from 'kysely';
import {SLOT_COUNT} from '@vairolar/core/rules/slots';
import {STYLES} from '@vairolar/core/rules/styles';
import {isNewTo, meetsAllButSystem} from '../../db/finding/conditions';
import type {SearchInputs} from './rank';

/** The zone of an in-person listing. */
export const EVERY_ZONE = -1;

/** A shelf holds the listings of one style mask and first slot. */
export const shelfOf = (styleMask: number, slot: number) =>
  styleMask * SLOT_COUNT + slot;

export const EVERY_SHELF = sql`generate_series(
  ${sql.lit(shelfOf(1, 0))}, ${sql.lit(shelfOf(2 ** STYLES.length, 0) - 1)})`;

type Scope = Record<'systemIds' | 'zone' | 'format', Expression<unknown>>;

const zonesOf = ({zone, format}: Scope) => sql`array[
  case when ${format} is distinct from 'online' then ${sql.lit(EVERY_ZONE)} end,
  case when ${format} is distinct from 'in_person' then ${zone} end]`;

/** Each table of these systems once, as the zone sees it. `offset 0` keeps the planner to one index search for each pair. */
export const readSystems = (
  scope: Scope,
  condition: Expression<unknown>,
  columns: Expression<unknown> = sql`1`,
) => sql`
  select listing.*
  from unnest(${scope.systemIds}) each_system, unnest(${zonesOf(scope)}) each_zone, lateral (
    select ${columns} from listings t
    where t.system_id = each_system and t.zone = each_zone and ${condition} offset 0
  ) listing`;

export const inDeck = (input: SearchInputs) =>
  sql`${isNewTo(input)} and ${meetsAllButSystem(input)}`;

/** `case` has the quick test, which rules most listings out, tried first. */
export const inDeckIf = (input: SearchInputs, quickTest: Expression<unknown>) =>
  sql`case when ${quickTest} then ${inDeck(input)} end`;
