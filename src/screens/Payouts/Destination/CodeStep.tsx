import {useStore} from '@nanostores/react';
import type {WalletChange} from '@vairolar/core/api/money/wallet';
import {emailedCode} from '@vairolar/core/fields/email';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import * as v from 'valibot';
import {requestDestinationCode, saveWallet} from '~/api/money/payouts-api';
import {useAction} from '~/api/use-action';
import {useForm} from '~/api/use-form';
import Button from '~/component/Button/Button';
import FloatingAction from '~/component/Button/FloatingAction';
import CodeField from '~/component/Inputs/CodeField';
import Page from '~/component/Layout/Page';
import Section from '~/component/Layout/Section';
import Row from '~/component/Rows/Row';
import RowGroup from '~/component/Rows/RowGroup';
import {$pendingChange} from '~/screens/Payouts/Destination/pending-change';
import {destinationRow} from '~/screens/Payouts/payout-labels';
import {$me} from '~/store/account';
import {toast} from '~/utils/toast';

const typedCode = v.object({code: emailedCode});

type Props = {change: WalletChange; onSaved: () => void};

const CodeStep = ({change, onSaved}: Props) => {
  const {t} = useTranslation('payouts');
  const email = useStore($me)?.email;
  const form = useForm(
    typedCode,
    {code: ''},
    {onSubmit: ({code}) => saveWallet({...change, code}).then(onSaved)},
  );
  const resend = useAction(async () => {
    await requestDestinationCode();
    toast(t('destination.resent'));
  });
  return (
    <Page
      form
      action={
        <FloatingAction
          label={t('destination.confirm')}
          busy={form.busy}
          onPress={form.submit}
        />
      }>
      <Section
        title={t('destination.codeTitle')}
        detail={t('destination.codeSent', {email})}>
        <RowGroup>
          <Row {...destinationRow(change)} />
        </RowGroup>
      </Section>
      <CodeField
        {...form.field('code')}
        label={t('destination.code')}
        hint={t('destination.codeHint')}
        autoFocus
        onSubmitEditing={form.submit}
      />
      <View>
        <Button
          variant="quiet"
          label={t('destination.resend')}
          busy={resend.busy}
          onPress={resend.run}
        />
        <Button
          variant="quiet"
          label={t('destination.giveUp')}
          onPress={() => $pendingChange.set(null)}
        />
      </View>
    </Page>
  );
};

export default CodeStep;
