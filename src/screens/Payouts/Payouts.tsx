import TreasureChest from '@phosphor-icons/core/assets/regular/treasure-chest.svg';
import {useTranslation} from 'react-i18next';
import {usePayouts, useWallet} from '~/api/money/payouts-api';
import ListPage from '~/component/Layout/ListPage';
import Section from '~/component/Layout/Section';
import LinesSkeleton from '~/component/Skeletons/LinesSkeleton';
import RowsSkeleton from '~/component/Skeletons/RowsSkeleton';
import EmptyState from '~/component/States/EmptyState';
import BalanceCard from '~/screens/Payouts/BalanceCard';
import DelayBanner from '~/screens/Payouts/DelayBanner';
import PayoutCard from '~/screens/Payouts/PayoutCard';
import PayoutSettings from '~/screens/Payouts/PayoutSettings';
import WithdrawAction from '~/screens/Payouts/WithdrawAction';

const Payouts = () => {
  const {t} = useTranslation('payouts');
  const balance = useWallet();
  const history = usePayouts();
  const wallet = balance.data;
  return (
    <ListPage
      // One skeleton, one failure and one pull stand for both.
      query={{
        ...history,
        data: wallet && history.data,
        error: balance.error ?? history.error,
        offline: balance.offline || history.offline,
        refresh: async () => {
          await Promise.all([balance.refresh(), history.refresh()]);
        },
      }}
      items={wallet && history.data?.items}
      keyOf={payout => payout.id}
      renderItem={payout => <PayoutCard payout={payout} />}
      header={
        wallet && (
          <>
            <DelayBanner until={wallet.delayedUntil} />
            <BalanceCard wallet={wallet} />
            <PayoutSettings wallet={wallet} />
            <Section title={t('history.title')} />
          </>
        )
      }
      skeleton={
        <>
          {!wallet && <LinesSkeleton />}
          <RowsSkeleton count={2} />
        </>
      }
      empty={
        <EmptyState
          icon={TreasureChest}
          title={t('history.emptyTitle')}
          text={t('history.emptyText')}
        />
      }
      action={
        wallet && (
          <WithdrawAction wallet={wallet} history={history.data?.items} />
        )
      }
    />
  );
};

export default Payouts;
