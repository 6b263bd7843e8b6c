import {useStore} from '@nanostores/react';
import {useTranslation} from 'react-i18next';
import {useWallet} from '~/api/money/payouts-api';
import Page from '~/component/Layout/Page';
import LinesSkeleton from '~/component/Skeletons/LinesSkeleton';
import QueryView from '~/component/States/QueryView';
import {useFinish} from '~/screens/Gm/Parts/use-finish';
import CodeStep from '~/screens/Payouts/Destination/CodeStep';
import DestinationForm from '~/screens/Payouts/Destination/DestinationForm';
import {$pendingChange} from '~/screens/Payouts/Destination/pending-change';

const PayoutDestination = () => {
  const {t} = useTranslation('payouts');
  const wallet = useWallet();
  const change = useStore($pendingChange);
  const finish = useFinish();

  const onSaved = () => {
    finish(t('destination.saved'));
    $pendingChange.set(null);
  };

  if (change) {
    return <CodeStep change={change} onSaved={onSaved} />;
  }
  return wallet.data ? (
    <DestinationForm wallet={wallet.data} onSaved={onSaved} />
  ) : (
    <Page>
      <QueryView query={wallet} skeleton={<LinesSkeleton />}>
        {() => null}
      </QueryView>
    </Page>
  );
};

export default PayoutDestination;
