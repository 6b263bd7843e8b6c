import {sql} from 'kysely';
import type {City} from '@vairolar/core/api/finding/catalog';
import {FEWEST_SHOWN} from '@vairolar/core/api/finding/demand';
import {SLOT_COUNT} from '@vairolar/core/rules/slots';
import type {Context} from '../../context';
import {prepared} from '../../db/prepared';
import {activeSince, cellTimes} from '../../rules/demand';
import type {Viewer} from '../../rules/accounts/viewer';
import {ownCard} from '../gm/own-card';

const eachSlot = <Value>(valueOf: (slot: number) => Value) =>
  Array.from({length: SLOT_COUNT}, (_, slot) => valueOf(slot));

const sumTallies = prepared(
  {
    systemIds: 'text[]',
    cityIds: 'text[]',
    since: 'timestamptz',
    askerId: 'uuid',
  },
  ({systemIds, cityIds, since, askerId}) => {
    const isAskedFor = sql`
      d.system_id = any(${systemIds}) and d.city_id = any(${cityIds}) and d.active_on > ${since}`;
    const sums = eachSlot(
      slot => sql`
        coalesce(sum(d.players[${sql.lit(slot + 1)}]), 0) - coalesce(min(asker.free) >> ${sql.lit(slot)} & 1, 0)`,
    );
    return sql<{players: number[]}>`
      with asker as materialized (
        select d.free from users u, demand_of(u) d
        where u.id = ${askerId} and ${isAskedFor} limit 1)
      select array[${sql.join(sums)}]::int[] as players
      from demand_tallies d left join asker on true
      where ${isAskedFor}`;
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
  const [tally] = await sumTallies(ctx, {
    systemIds: [systemId],
    cityIds: [town?.id ?? ''],
    since: activeSince(now),
    askerId: gm.id,
  });
  const counts = tally?.players ?? [];
  return {
    slots: counts.map(count => (count < FEWEST_SHOWN ? null : count)),
    times: cellTimes(town ? 'in_person' : 'online', gm.timeZone, now),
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
    .select('u.slotMask')
    .where('m.tableId', '=', tableId)
    .where('m.status', '=', 'accepted')
    .execute();
  return {
    slots: eachSlot(
      slot => members.filter(({slotMask}) => slotMask & (1 << slot)).length,
    ),
    players: members.length,
    times: cellTimes(format, timeZone, now),
  };
};
