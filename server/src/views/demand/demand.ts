import {sql} from 'kysely';
import type {City} from '@vairolar/core/api/finding/catalog';
import {FEWEST_SHOWN} from '@vairolar/core/api/finding/demand';
import {maskOf} from '@vairolar/core/rules/masks';
import {SLOT_COUNT} from '@vairolar/core/rules/slots';
import type {Context} from '../../context';
import {prepared} from '../../db/prepared';
import {activeSince, cellMasks, cellTimes} from '../../rules/demand';
import type {Viewer} from '../../rules/tables/viewer';
import {ownCard} from '../gm/own-card';

const eachSlot = <Value>(valueOf: (slot: number) => Value) =>
  Array.from({length: SLOT_COUNT}, (_, slot) => valueOf(slot));

/** The slots that each count of a tally stands for. */
const talliedMasks = () => [
  ...eachSlot(slot => maskOf([slot])),
  ...eachSlot(slot => maskOf([slot, (slot + 1) % SLOT_COUNT])),
];

const addUp = (grids: number[][]) =>
  eachSlot(slot => grids.reduce((sum, grid) => sum + (grid[slot] ?? 0), 0));

const talliesByZone = prepared(
  {
    systemIds: 'text[]',
    cityIds: 'text[]',
    since: 'timestamptz',
    askerId: 'uuid',
  },
  ({systemIds, cityIds, since, askerId}) => {
    const isAskedFor = sql`
      d.system_id = any(${systemIds}) and d.city_id = any(${cityIds}) and d.active_on > ${since}`;
    const sums = talliedMasks().map(
      (_, index) => sql`
        sum(d.players[${sql.lit(index + 1)}]) - coalesce((asker.free >> ${sql.lit(index)}) & 1, 0)`,
    );
    return sql<{timeZone: string; players: number[]}>`
      with asker as materialized (
        select d.time_zone, d.free from users u, demand_of(u) d
        where u.id = ${askerId} and ${isAskedFor} limit 1)
      select time_zone, array[${sql.join(sums)}]::int[] as players
      from demand_tallies d left join asker using (time_zone)
      where ${isAskedFor}
      group by time_zone, asker.free`;
  },
);

/** Without a town, players anywhere. Blocks change nothing, or a count would give one away. */
export const readDemand = async (
  ctx: Context,
  gm: Viewer,
  systemId: string,
  town?: City,
) => {
  const now = ctx.clock.now();
  const zones = await talliesByZone(ctx, {
    systemIds: [systemId],
    cityIds: [town?.id ?? ''],
    since: activeSince(now),
    askerId: gm.id,
  });
  const format = town ? 'in_person' : 'online';
  const tallied = talliedMasks();
  const counts = addUp(
    zones.map(({timeZone, players}) =>
      cellMasks(format, timeZone, now).map(
        mask => players[tallied.indexOf(mask)] ?? 0,
      ),
    ),
  );
  return {
    slots: counts.map(count => (count < FEWEST_SHOWN ? null : count)),
    times: cellTimes(format, gm.timeZone, now),
  };
};

export const readGroupDemand = async (
  ctx: Context,
  gm: Viewer,
  tableId: string,
) => {
  const now = ctx.clock.now();
  const {format, timeZone} = await ownCard(ctx, gm, tableId);
  const members = await ctx.db
    .selectFrom('memberships as m')
    .innerJoin('users as u', 'u.id', 'm.userId')
    .select(['u.timeZone', 'u.slotMask'])
    .where('m.tableId', '=', tableId)
    .where('m.status', '=', 'accepted')
    .execute();
  const grids = members.map(member =>
    cellMasks(format, member.timeZone, now).map(mask =>
      Number((member.slotMask & mask) === mask),
    ),
  );
  return {
    slots: addUp(grids),
    players: members.length,
    times: cellTimes(format, timeZone, now),
  };
};
