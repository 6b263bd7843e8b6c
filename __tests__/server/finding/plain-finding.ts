import {tzOffset} from '@date-fns/tz';
import {distanceKm} from '@vairolar/core/rules/geo';
import {indexesOf} from '@vairolar/core/rules/masks';
import {tableSlotMask} from '@vairolar/core/rules/slots';
import {cityById} from '../../../server/src/catalog/cities';
import {DAY} from '../../support/server/world';

// The deck and the map worked out row by row from tables, sessions and seats, with no derived column.

const share = (wanted, liked) =>
  [indexesOf(wanted & liked).length, indexesOf(wanted).length] as const;

const scoreOf = (player, slotMask, styleMask) => {
  const [slots, ofSlots] = share(slotMask, player.slotMask);
  const [styles, ofStyles] = share(styleMask, player.styleMask);
  const whole = ofSlots * ofStyles;
  const points = 60 * slots * ofStyles + 40 * styles * ofSlots;
  return Math.floor((2 * points + whole) / (2 * whole));
};

const kmTo = (table, origin) =>
  table.format === 'online'
    ? 1e9
    : distanceKm(origin, {lat: table.pinLat, lng: table.pinLng});

const byId = (a, b) => (a.id < b.id ? -1 : 1);

export const plainFinding = async world => {
  const now = world.clock.now();
  const all = table => world.db.selectFrom(table).selectAll().execute();
  const [tables, sessions, memberships, swipes, blocks] = await Promise.all(
    ['gameTables', 'sessions', 'memberships', 'swipes', 'blocks'].map(all),
  );
  const toCome = new Map(tables.map(table => [table.id, []]));
  sessions
    .filter(({status, startsAt}) => status === 'scheduled' && startsAt > now)
    .sort((a, b) => a.startsAt - b.startsAt)
    .forEach(session => toCome.get(session.tableId).push(session));
  const seated = memberships.filter(({status}) => status === 'accepted');
  const open = tables.filter(
    table =>
      !table.closedAt &&
      !table.unlisted &&
      toCome.get(table.id).length > 0 &&
      seated.filter(({tableId}) => tableId === table.id).length < table.seats,
  );

  const slotMasks = new Map();
  const slotMaskOf = ({id}, offset) => {
    const key = id + offset;
    if (!slotMasks.has(key)) {
      slotMasks.set(key, tableSlotMask(toCome.get(id), offset));
    }
    return slotMasks.get(key);
  };

  const estrangedFrom = userId =>
    new Set(
      blocks
        .map(block => [block.blockerId, block.blockedId])
        .filter(pair => pair.includes(userId))
        .flat()
        .filter(id => id !== userId),
    );

  const deck = (player, query) => {
    const userId = player.id;
    const origin = query.lat === undefined ? cityById(player.cityId) : query;
    const systemIds = query.systemId ? [query.systemId] : player.systemIds;
    const seen = new Set(
      [
        ...swipes.filter(swipe => now - swipe.createdAt < 30 * DAY),
        ...memberships.filter(({status}) => /requested|accepted/.test(status)),
      ]
        .filter(row => row.userId === userId)
        .map(row => row.tableId),
    );
    const estranged = estrangedFrom(userId);
    const offsets = {};
    const passesInPerson = table =>
      kmTo(table, origin) <= (query.maxKm ?? Infinity) &&
      (!query.publicVenue || table.venue === 'public');
    return open
      .filter(
        table =>
          !seen.has(table.id) &&
          table.gmId !== userId &&
          !estranged.has(table.gmId) &&
          systemIds.includes(table.systemId) &&
          table.format === (query.format ?? table.format) &&
          table.priceCents >= (query.minPriceCents ?? 0) &&
          table.priceCents <= (query.maxPriceCents ?? Infinity) &&
          (!query.beginnersWelcome || table.beginnersWelcome) &&
          (table.format === 'online' || passesInPerson(table)),
      )
      .map(table => {
        const {timeZone} = table.format === 'online' ? player : table;
        offsets[timeZone] ??= tzOffset(timeZone, now);
        const slotMask = slotMaskOf(table, offsets[timeZone]);
        return {
          id: table.id,
          score: scoreOf(player, slotMask, table.styleMask),
          km: kmTo(table, origin),
          age: table.createdAt.getTime(),
        };
      })
      .sort(
        (a, b) =>
          b.score - a.score || a.km - b.km || a.age - b.age || byId(a, b),
      );
  };

  const map = (userId, centre) => {
    const estranged = estrangedFrom(userId);
    return open
      .filter(
        table => table.format === 'in_person' && !estranged.has(table.gmId),
      )
      .map(table => ({id: table.id, km: kmTo(table, centre)}))
      .sort((a, b) => a.km - b.km || byId(a, b));
  };

  return {deck, map};
};
