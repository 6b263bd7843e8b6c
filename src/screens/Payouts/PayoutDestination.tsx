import {useStore} from '@nanostores/react';
import {useTranslation} from 'react-i18next';
import {useWallet} from '~/api/money/payouts-api';
import Page from '~/component/Layout/Page';
import LinesSkeleton from '~/component/Skeletons/LinesSkeleton';
import QueryView from '~/component/States/QueryView';
import CodeStep from '~/screens/Payouts/Destination/CodeStep';
import DestinationForm from '~/screens/Payouts/Destination/DestinationForm';
import {$pendingChange} from '~/screens/Payouts/Destination/pending-change';
import type {ScreenProps} from '~/types/routes';
import {toast} from '~/utils/toast';

const PayoutDestination = ({navigation}: ScreenProps<'PayoutDestination'>) => {
  const {t} = useTranslation('payouts');
  const wallet = useWallet();
  const change = useStore($pendingChange);

  const finish = () => {
    toast(t('destination.saved'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
    $pendingChange.set(null);
  };

  if (change) {
    return <CodeStep change={change} onSaved={finish} />;
  }
  return wallet.data ? (
    <DestinationForm wallet={wallet.data} onSaved={finish} />
  ) : (
    <Page>
      <QueryView query={wallet} skeleton={<LinesSkeleton />}>
        {() => null}
      </QueryView>
    </Page>
  );
};

export default PayoutDestination;
