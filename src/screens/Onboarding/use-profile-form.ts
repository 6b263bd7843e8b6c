import {profileForm, type Me} from '@vairolar/core/api/accounts/accounts';
import {availabilityOf, slotMaskOf} from '@vairolar/core/rules/slots';
import {saveProfile} from '~/api/accounts/accounts-api';
import {useForm, type Form} from '~/api/use-form';
import {$me} from '~/store/account';

const valuesOf = (me: Me | null) => ({
  displayName: me?.displayName ?? '',
  city: me?.city ?? null,
  level: me?.level ?? null,
  systems: me?.gameSystems ?? [],
  styles: me?.styles ?? [],
  availability: availabilityOf(slotMaskOf(me?.availability ?? [])),
});

export type ProfileFieldsProps = {form: Form<ReturnType<typeof valuesOf>>};

export const differsFromProfile = (
  {values}: ProfileFieldsProps['form'],
  me: Me | null,
) => JSON.stringify(values) !== JSON.stringify(valuesOf(me));

type Options = {draft?: string; onSaved?: () => void};

export const useProfileForm = ({draft, onSaved}: Options) =>
  useForm(profileForm, valuesOf($me.get()), {
    draft,
    toInput: ({city, systems, ...rest}) => ({
      ...rest,
      cityId: city?.id,
      systems: systems.map(system => system.id),
    }),
    onSubmit: async profile => {
      await saveProfile(profile);
      onSaved?.();
    },
  });
