import ShieldCheck from '@phosphor-icons/core/assets/regular/shield-check.svg';
import {PAYOUT_METHODS, type Wallet} from '@vairolar/core/api/money/wallet';
import {PIX_KEY_KINDS} from '@vairolar/core/fields/pix-key';
import {networkOf} from '@vairolar/core/rules/payouts';
import {useTranslation} from 'react-i18next';
import FloatingAction from '~/component/Button/FloatingAction';
import ChoiceChips from '~/component/Inputs/ChoiceChips';
import ChoiceList from '~/component/Inputs/ChoiceList';
import TextField from '~/component/Inputs/TextField';
import {useLargeText} from '~/component/large-text';
import Page from '~/component/Layout/Page';
import Fact from '~/component/Rows/Fact';
import Banner from '~/component/States/Banner';
import {useDestinationForm} from '~/screens/Payouts/Destination/use-destination-form';
import {METHOD_ICONS} from '~/screens/Payouts/payout-labels';

const VERBATIM = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
} as const;

const KEY_INPUTS = {
  cpf: {inputMode: 'numeric', placeholder: '000.000.000-00'},
  // A CNPJ may hold letters.
  cnpj: {autoCapitalize: 'characters', placeholder: '00.000.000/0000-00'},
  phone: {inputMode: 'tel', placeholder: '(11) 90000-0000'},
  email: {inputMode: 'email'},
  random: {},
} as const;

type Props = {wallet: Wallet; onSaved: () => void};

const DestinationForm = ({wallet, onSaved}: Props) => {
  const {t} = useTranslation('payouts');
  const form = useDestinationForm(wallet, onSaved);
  // So that the whole address can be checked at a glance.
  const addressLines = useLargeText() ? 3 : 2;
  const kind = form.values.pixKeyKind;
  const network = networkOf(form.values.usdtAddress.trim());
  return (
    <Page
      form
      action={
        <FloatingAction
          label={t('buttons.save')}
          busy={form.busy}
          onPress={form.submit}
        />
      }>
      <ChoiceList
        {...form.field('payoutMethod')}
        label={t('destination.method')}
        choices={PAYOUT_METHODS.map(value => ({
          value,
          icon: METHOD_ICONS[value],
          label: t(`payoutMethods.${value}`),
          detail: t(`payoutMethodHints.${value}`),
        }))}
      />
      {form.values.payoutMethod === 'pix' ? (
        <>
          <ChoiceChips
            {...form.field('pixKeyKind')}
            label={t('destination.keyKind')}
            choices={PIX_KEY_KINDS.map(value => ({
              value,
              label: t(`keyKinds.${value}`),
            }))}
          />
          <TextField
            {...form.field('pixKey')}
            {...VERBATIM}
            {...(kind && KEY_INPUTS[kind])}
            label={
              t('destination.key') + (kind ? ` · ${t(`keyKinds.${kind}`)}` : '')
            }
            hint={t('destination.keyHint')}
            onSubmitEditing={form.submit}
          />
        </>
      ) : (
        <>
          <TextField
            {...form.field('usdtAddress')}
            {...VERBATIM}
            label={t('destination.address')}
            hint={t('destination.addressHint')}
            multiline
            submitBehavior="blurAndSubmit"
            minLines={addressLines}
          />
          {network && !form.errors.usdtAddress && (
            <Banner
              announce
              tone="warn"
              title={t('destination.network', {
                network: t(`networks.${network}`),
              })}
              text={t('destination.networkWarning')}
            />
          )}
        </>
      )}
      {wallet.payoutMethod && (
        <Fact icon={ShieldCheck} text={t('destination.changeRule')} />
      )}
    </Page>
  );
};

export default DestinationForm;
