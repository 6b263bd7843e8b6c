import type {Me} from '@vairolar/core/api/accounts/accounts';
import type {TableDetail} from '@vairolar/core/api/tables/tables';
import type {Schedule} from '@vairolar/core/fields/calendar';
import {typedPrice} from '@vairolar/core/fields/money';
import * as v from 'valibot';
import type {Form} from '~/api/use-form';
import {moneyAsTyped} from '~/utils/labels';

const USUAL_SEATS = 4;

/** What the fields start with: a table's own facts, or what the GM's profile suggests. */
export const tableValues = (
  me: Me | null,
  table: TableDetail | undefined,
  schedule: Schedule | null,
) => ({
  title: table?.title ?? '',
  system: table?.system ?? me?.gameSystems[0] ?? null,
  description: table?.description ?? '',
  styles: table?.styles ?? me?.styles ?? [],
  format: table?.format ?? 'online',
  linkNote: table?.linkNote ?? '',
  city: table?.city ?? me?.city ?? null,
  address: table?.place?.address ?? '',
  district: table?.district ?? '',
  pin: table?.place ? {lat: table.place.lat, lng: table.place.lng} : null,
  venue: table?.venue ?? null,
  /** Null in an edit, which leaves the sessions alone. */
  schedule,
  seats: table?.seats ?? USUAL_SEATS,
  price: table?.priceCents ? moneyAsTyped(table.priceCents) : '',
  minPlayers: table?.minPlayers ?? 0,
  unlisted: table?.unlisted ?? false,
  beginnersWelcome: table?.beginnersWelcome ?? false,
  contentNotes: table?.contentNotes ?? '',
  safetyTools: table?.safetyTools ?? [],
  bring: table?.bring ?? '',
  /** The last new table that was sent, which the server may have though no reply came. */
  sent: {id: '', json: ''},
});

export type TableValues = ReturnType<typeof tableValues>;

export type FieldsProps = {form: Form<TableValues>; edited?: TableDetail};

const priceText = (typed: string) => typed.trim() || '0';

/** Null while what is typed is not a price. */
export const priceCentsOf = (typed: string) => {
  const parsed = v.safeParse(typedPrice, priceText(typed));
  return parsed.success ? parsed.output : null;
};

export const toTableInput = (values: TableValues) => {
  const {address, district, city, pin} = values;
  return {
    ...values,
    systemId: values.system?.id,
    place: {address, district, cityId: city?.id, ...pin},
    priceCents: priceText(values.price),
    minPlayers: values.minPlayers || null,
  };
};
