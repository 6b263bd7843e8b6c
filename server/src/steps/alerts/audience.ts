import {addHours} from 'date-fns/addHours';
import {sql} from 'kysely';
import {LEAST_ALERT_SCORE} from '@vairolar/core/api/finding/alerts';
import {matchScore} from '@vairolar/core/rules/score';
import type {Row} from '../../db/connection';
import {isNewTo, meetsCriteria} from '../../db/finding/conditions';
import type {Work} from '../../db/transaction';
import {offsetIndexOf} from '../../rules/zones';
import {areasOfTable} from './areas';

type Table = Row<'gameTables'>;

export const WATCHERS_IN_A_BATCH = 250;

/** The next players who watch the table's system and area. With no slot in common, none could score enough. */
export const watchersAfter = async (
  {db}: Work,
  table: Table,
  userId: string,
) => {
  const slotsInAnyZone = table.slotMasks.reduce((all, mask) => all | mask, 0);
  const {rows} = await sql<{userId: string}>`
    select distinct w.user_id
    from unnest(${areasOfTable(table)}::text[]) as searched (area), lateral (
      select user_id from watchers
      where system_id = ${table.systemId} and area = searched.area
        and user_id > ${userId} and slot_mask & ${slotsInAnyZone} <> 0
      order by user_id limit ${WATCHERS_IN_A_BATCH}) w
    order by w.user_id limit ${WATCHERS_IN_A_BATCH}`.execute(db);
  return rows.map(row => row.userId);
};

const passesAlert = () =>
  meetsCriteria({
    systemIds: sql`case when a.system_id is null then u.system_ids else array[a.system_id] end`,
    format: sql`a.format`,
    minPriceCents: sql`a.min_price_cents`,
    maxPriceCents: sql`a.max_price_cents`,
    beginnersWelcome: sql`a.beginners_welcome`,
    publicVenue: sql`a.public_venue`,
    maxKm: sql`a.max_km`,
    lat: sql`a.lat`,
    lng: sql`a.lng`,
  });

/**
 * Those who would find the table, with a good score, in the deck of one of their alerts.
 * It is no news to whoever left it or was turned down.
 */
export const interestedIn = async (
  {db, now}: Work,
  table: Table,
  userIds: string[],
) => {
  const {rows} = await sql<
    Pick<Row<'users'>, 'id' | 'timeZone' | 'slotMask' | 'styleMask'>
  >`
    select u.id, u.time_zone, u.slot_mask, u.style_mask
    from game_tables t, users u
    where t.id = ${table.id}
      and u.id = any(array(
        select unnest(${userIds}::uuid[])
        except
        select user_id from alert_pauses where user_id = any(${userIds}) and ends_at > ${now}))
      and exists (select from alerts a where a.user_id = u.id and ${passesAlert()})
      and not exists (
        select from memberships m
        where m.user_id = u.id and m.table_id = t.id and m.reason is distinct from 'expired')
      and ${isNewTo({userId: sql`u.id`, now})}`.execute(db);
  return rows
    .filter(player => {
      const slotMask =
        table.slotMasks[offsetIndexOf(player.timeZone, now)] ?? 0;
      const {styleMask} = table;
      return matchScore(player, {slotMask, styleMask}) >= LEAST_ALERT_SCORE;
    })
    .map(player => player.id);
};

/** Answers those who were not paused already. Of two tables that race for a player, one gets them. */
export const pauseForADay = async ({db, now}: Work, userIds: string[]) => {
  // One order for all, or two batches could each wait for the other.
  const {rows} = await sql<{userId: string}>`
    insert into alert_pauses (user_id, ends_at)
    select id, ${addHours(now, 24)} from unnest(${userIds}::uuid[]) as id order by id
    on conflict (user_id) do update set ends_at = excluded.ends_at
      where alert_pauses.ends_at <= ${now}
    returning user_id`.execute(db);
  return rows.map(row => row.userId);
};
