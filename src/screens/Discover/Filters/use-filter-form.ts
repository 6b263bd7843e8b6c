import {gameSystem} from '@vairolar/core/api/finding/catalog';
import {typedPrice} from '@vairolar/core/fields/money';
import {FORMATS} from '@vairolar/core/fields/play';
import {t} from 'i18next';
import * as v from 'valibot';
import {useForm} from '~/api/use-form';
import {$filters, $filterSystem, chooseFilters} from '~/store/finding/filters';
import {moneyAsTyped} from '~/utils/labels';

/** The segment that stands for no filter. */
export const ANY = 'any';

const filterForm = v.pipe(
  v.object({
    system: v.nullable(gameSystem),
    format: v.picklist([ANY, ...FORMATS]),
    minPrice: v.optional(typedPrice),
    maxPrice: v.optional(typedPrice),
    maxKm: v.string(),
    beginnersWelcome: v.boolean(),
    publicVenue: v.boolean(),
  }),
  v.forward(
    v.check(
      ({minPrice = 0, maxPrice = Infinity}) => minPrice <= maxPrice,
      () => t('discover:filters.maxBelowMin'),
    ),
    ['maxPrice'],
  ),
);

export const useFilterForm = (onDone: () => void) => {
  const filters = $filters.get();
  const format: v.InferInput<typeof filterForm>['format'] =
    filters.format ?? ANY;
  return useForm(
    filterForm,
    {
      system: $filterSystem.get(),
      format,
      minPrice: moneyAsTyped(filters.minPriceCents),
      maxPrice: moneyAsTyped(filters.maxPriceCents),
      maxKm: String(filters.maxKm ?? ANY),
      beginnersWelcome: filters.beginnersWelcome ?? false,
      publicVenue: filters.publicVenue ?? false,
    },
    {
      toInput: values => ({
        ...values,
        minPrice: values.minPrice.trim() || undefined,
        maxPrice: values.maxPrice.trim() || undefined,
      }),
      onSubmit: chosen => {
        chooseFilters(
          {
            systemId: chosen.system?.id,
            format: chosen.format === ANY ? undefined : chosen.format,
            minPriceCents: chosen.minPrice || undefined,
            maxPriceCents: chosen.maxPrice,
            maxKm: chosen.maxKm === ANY ? undefined : Number(chosen.maxKm),
            beginnersWelcome: chosen.beginnersWelcome || undefined,
            publicVenue: chosen.publicVenue || undefined,
          },
          chosen.system,
        );
        onDone();
      },
    },
  );
};
