import {MAX_ALERTS, type AlertForm} from '@vairolar/core/api/finding/alerts';
import type {City} from '@vairolar/core/api/finding/catalog';
import {alertFiltersOf, hasFilters} from '@vairolar/core/rules/alert-filters';
import {distanceKm, type Point} from '@vairolar/core/rules/geo';
import {allCities} from '../../catalog/cities';
import type {Context} from '../../context';
import {notFound} from '../../db/find';
import {transact, type Work} from '../../db/transaction';
import {reason, refuseIf} from '../../rules/refusal';
import {areasOfAlert} from '../../steps/alerts/areas';
import {knownCity, requireKnownSystems} from '../../steps/known-choices';

const TOO_MANY_ALERTS = reason(
  409,
  'too_many_alerts',
  `Você já tem ${MAX_ALERTS} alertas. Remova um para salvar este.`,
  `You already have ${MAX_ALERTS} alerts. Remove one to save this one.`,
);

const EMPTY_PRICE_RANGE = reason(
  400,
  'empty_price_range',
  'O preço máximo não pode ser menor que o mínimo.',
  'The highest price cannot be below the lowest.',
  'maxPriceCents',
);

// The outskirts of a large town lie nearer to its neighbours' centres than to its own.
const OWN_TOWN_KM = 20;

const townAround = (point: Point, own: City) =>
  distanceKm(point, own) <= OWN_TOWN_KM
    ? own
    : allCities().reduce((nearest, town) =>
        distanceKm(point, town) < distanceKm(point, nearest) ? town : nearest,
      );

/** Keeps the count true, and the watchers in step with a profile saved meanwhile. */
const lockPlayer = ({db}: Work, userId: string) =>
  db
    .selectFrom('users')
    .select('cityId')
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);

export const saveAlert = (ctx: Context, userId: string, form: AlertForm) =>
  transact(ctx, async work => {
    const {db, now} = work;
    const {systemId, minPriceCents = 0, maxPriceCents = Infinity} = form;
    refuseIf(minPriceCents > maxPriceCents && EMPTY_PRICE_RANGE);
    if (systemId) {
      await requireKnownSystems(db, [systemId], 'systemId');
    }
    const player = await lockPlayer(work, userId);
    const town = knownCity(player.cityId ?? '', 'cityId');
    const filters = alertFiltersOf(form, town);
    const saved = await db
      .selectFrom('alerts')
      .selectAll()
      .where('userId', '=', userId)
      .execute();
    const same = saved.find(hasFilters(filters));
    if (same) {
      return same.id;
    }
    refuseIf(saved.length >= MAX_ALERTS && TOO_MANY_ALERTS);
    const {lat, lng} = filters;
    const {id} = await db
      .insertInto('alerts')
      .values({
        ...filters,
        userId,
        cityId:
          lat === null || lng === null ? null : townAround({lat, lng}, town).id,
        areas: areasOfAlert(filters),
        createdAt: now,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    return id;
  });

export const removeAlert = (ctx: Context, userId: string, id: string) =>
  transact(ctx, async work => {
    await lockPlayer(work, userId);
    await work.db
      .deleteFrom('alerts')
      .where('id', '=', id)
      .where('userId', '=', userId)
      .execute();
  });
