import type {Person} from '@vairolar/core/api/accounts/accounts';
import type {City} from '@vairolar/core/api/finding/catalog';
import type {MapTable} from '@vairolar/core/api/finding/deck';
import type {TableCard} from '@vairolar/core/api/tables/tables';
import {formatCents} from '@vairolar/core/rules/money';
import i18next, {t} from 'i18next';

export const formatMoney = (cents: number) =>
  formatCents(cents, i18next.language === 'en' ? 'en' : 'pt');

export const formatPrice = (cents: number) =>
  cents === 0 ? t('free') : formatMoney(cents);

/** Never finer than 100 m, since a public pin is only near the place. */
export const formatDistance = (km: number) =>
  `${Math.max(km, 0.1).toLocaleString(i18next.language, {maximumFractionDigits: km < 10 ? 1 : 0})}\u00a0km`;

export const cityName = ({name, state}: Pick<City, 'name' | 'state'>) =>
  `${name}, ${state}`;

export const personName = ({displayName}: Pick<Person, 'displayName'>) =>
  displayName ?? t('deletedUser');

export const tableWhere = (
  table: Pick<MapTable, 'format' | 'district' | 'city'>,
) =>
  table.format === 'online'
    ? t('formats.online')
    : [table.district, table.city?.name].filter(Boolean).join(', ');

export const tableSeats = ({
  status,
  openSeats,
}: Pick<TableCard, 'status' | 'openSeats'>) =>
  status === 'open'
    ? t('openSeats', {count: openSeats})
    : t(`tableStatuses.${status}`);

/** An amount as it stands in a field, with no currency sign. */
export const moneyAsTyped = (cents?: number) =>
  cents === undefined ? '' : formatMoney(cents).replace(/^\D+/, '');
