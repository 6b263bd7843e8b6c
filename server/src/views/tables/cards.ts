import {SAFETY_TOOLS} from '@vairolar/core/api/tables/table-form';
import {distanceKm, type Point} from '@vairolar/core/rules/geo';
import {indexesOf} from '@vairolar/core/rules/masks';
import {matchScore} from '@vairolar/core/rules/score';
import {stylesOf} from '@vairolar/core/rules/styles';
import {cityById} from '../../catalog/cities';
import type {Context} from '../../context';
import type {Row} from '../../db/connection';
import {prepared} from '../../db/prepared';
import {offsetIndexOf, shownOffsets} from '../../rules/zones';
import {toPerson} from '../accounts/people';

type Player = Pick<
  Row<'users'>,
  'cityId' | 'timeZone' | 'slotMask' | 'styleMask'
>;

/** How a table fits a player, in the zone that the player is matched in. */
export const matchOf = (
  table: Pick<Row<'gameTables'>, 'slotMasks' | 'styleMask'>,
  player: Player,
  now: Date,
) => {
  const slotMask = table.slotMasks[offsetIndexOf(player.timeZone, now)] ?? 0;
  return {
    slots: indexesOf(slotMask),
    score: matchScore(player, {slotMask, styleMask: table.styleMask}),
    sharedSlots: indexesOf(slotMask & player.slotMask),
    sharedStyles: stylesOf(table.styleMask & player.styleMask),
  };
};

const cardRows = prepared({tableIds: 'uuid[]'}, (input, db) =>
  db
    .selectFrom('gameTables as t')
    .innerJoin('users as gm', 'gm.id', 't.gmId')
    .innerJoin('gameSystems as s', 's.id', 't.systemId')
    .select([
      't.id',
      't.gmId',
      't.title',
      't.systemId',
      't.styleMask',
      't.format',
      't.seats',
      't.seatsTaken',
      't.priceCents',
      't.repeat',
      't.timeZone',
      't.cityId',
      't.district',
      't.pinLat',
      't.pinLng',
      't.minPlayers',
      't.unlisted',
      't.venue',
      't.beginnersWelcome',
      't.contentNotes',
      't.safetyTools',
      't.bring',
      't.createdAt',
      't.status',
      't.slotMasks',
      't.nextSessionAt',
      's.name as systemName',
      'gm.displayName',
      'gm.avatarId',
      'gm.isFounder',
    ])
    .where(eb => eb('t.id', '=', eb.fn.any(input.tableIds))),
);

type CardRow = Awaited<ReturnType<typeof cardRows>>[number];

const toCard = (
  ctx: Context,
  row: CardRow,
  viewer: Player,
  origin: Point | undefined,
) => {
  const now = ctx.clock.now();
  const {pinLat: lat, pinLng: lng, displayName, avatarId, isFounder} = row;
  // Several times faster than spreading so wide a row.
  return Object.assign(
    row,
    matchOf(row, viewer, now),
    shownOffsets(row, viewer, row.nextSessionAt ?? now),
    {
      system: {id: row.systemId, name: row.systemName},
      gm: toPerson(ctx, {id: row.gmId, displayName, avatarId, isFounder}),
      styles: stylesOf(row.styleMask),
      safetyTools: SAFETY_TOOLS.filter(tool => row.safetyTools.includes(tool)),
      city: cityById(row.cityId ?? '') ?? null,
      lat,
      lng,
      distanceKm:
        origin && lat !== null && lng !== null
          ? distanceKm(origin, {lat, lng})
          : null,
      openSeats: row.seats - row.seatsTaken,
    },
  );
};

/** Cards in the order of their ids. Distances are from `origin`, or the centre of the viewer's town. */
export const readCards = async (
  ctx: Context,
  viewer: Player,
  tableIds: string[],
  origin: Point | undefined = cityById(viewer.cityId ?? ''),
) => {
  const rows = await cardRows(ctx, {tableIds});
  const cards = new Map(
    rows.map(row => [row.id, toCard(ctx, row, viewer, origin)]),
  );
  return tableIds.flatMap(id => cards.get(id) ?? []);
};
