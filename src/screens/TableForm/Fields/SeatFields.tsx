import {useStore} from '@nanostores/react';
import {MAX_SEATS} from '@vairolar/core/api/tables/table-form';
import {feeFor} from '@vairolar/core/rules/money';
import {useTranslation} from 'react-i18next';
import Stepper from '~/component/Inputs/Stepper';
import TextField from '~/component/Inputs/TextField';
import Banner from '~/component/States/Banner';
import {priceCentsOf, type FieldsProps} from '~/screens/TableForm/table-values';
import {$me} from '~/store/account';
import {formatMoney} from '~/utils/labels';

const priceChange = (oldCents: number, newCents: number) => {
  if (oldCents === 0) {
    return 'turnsPaid';
  }
  return newCents === 0 ? 'turnsFree' : 'repriced';
};

const SeatFields = ({form, edited}: FieldsProps) => {
  const {t} = useTranslation('tableForm');
  const isFounder = useStore($me)?.isFounder ?? false;
  const {seats, minPlayers, price} = form.values;
  const taken = edited ? edited.seats - edited.openSeats : 0;
  const cents = priceCentsOf(price);

  const earnings = (priceCents: number) => {
    const fee = feeFor(priceCents, {isFounder});
    return t(isFounder ? 'seats.keepsAll' : 'seats.keeps', {
      net: formatMoney(priceCents - fee),
      fee: formatMoney(fee),
      full: formatMoney((priceCents - fee) * seats),
    });
  };

  return (
    <>
      <Stepper
        {...form.field('seats')}
        onChange={count =>
          form.change({seats: count, minPlayers: Math.min(minPlayers, count)})
        }
        label={t('seats.seats')}
        hint={t('seats.taken', {count: taken})}
        min={Math.max(1, taken)}
        max={MAX_SEATS}
      />
      <TextField
        {...form.field('price')}
        error={form.errors.priceCents}
        label={t('seats.price')}
        hint={cents ? earnings(cents) : t('seats.freeHint')}
        prefix="R$"
        placeholder="0"
        inputMode="decimal"
      />
      {edited && taken > 0 && cents !== null && cents !== edited.priceCents && (
        <Banner
          // A field that was cleared is on its way to another price.
          announce={price !== ''}
          tone="warn"
          text={t(`seats.${priceChange(edited.priceCents, cents)}`)}
        />
      )}
    </>
  );
};

export default SeatFields;
