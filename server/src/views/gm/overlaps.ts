import {max} from 'date-fns/max';
import type {OverlapQuery} from '@vairolar/core/api/tables/gm';
import {cityById} from '../../catalog/cities';
import type {Context} from '../../context';
import {endOf} from '../../rules/tables/table-state';
import type {Viewer} from '../../rules/accounts/viewer';
import {instantAt, utcOffsetAt} from '../../rules/zones';
import {ownCard} from './own-card';

const MAX_SESSIONS_COMPARED = 5000;

export const findOverlaps = async (
  ctx: Context,
  gm: Viewer,
  {dates, time, durationMin, tableId, cityId, movingId, scope}: OverlapQuery,
) => {
  const now = ctx.clock.now();
  const {timeZone} = tableId
    ? await ownCard(ctx, gm, tableId)
    : (cityById(cityId ?? '') ?? gm);
  const planned = dates.map(date => {
    const startsAt = instantAt(date, time, timeZone);
    return {date, startsAt, endsAt: endOf({startsAt, durationMin})};
  });
  const scheduled = await ctx.db
    .selectFrom('gameTables as t')
    .innerJoin('sessions as s', 's.tableId', 't.id')
    .select(['s.id', 's.tableId', 's.startsAt', 's.durationMin', 't.title'])
    .where('t.gmId', '=', gm.id)
    .where('t.headSessionId', 'is not', null)
    .where('s.status', '=', 'scheduled')
    .where('s.startsAt', '<', max([now, ...planned.map(({endsAt}) => endsAt)]))
    .orderBy('s.startsAt')
    .limit(MAX_SESSIONS_COMPARED)
    .execute();

  const moving = scheduled.find(session => session.id === movingId);
  const staying = scheduled.filter(session =>
    scope === 'following' && session.tableId === moving?.tableId
      ? session.startsAt < moving.startsAt
      : session !== moving,
  );
  return {
    utcOffsetMin: utcOffsetAt(timeZone, planned[0]?.startsAt ?? now),
    overlaps: planned.flatMap(({date, startsAt, endsAt}) => {
      const other = staying.find(
        session => session.startsAt < endsAt && endOf(session) > startsAt,
      );
      return other ? [{...other, date}] : [];
    }),
  };
};
