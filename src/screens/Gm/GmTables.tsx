import Plus from '@phosphor-icons/core/assets/regular/plus.svg';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useGmTables, useGmTasks} from '~/api/tables/gm-api';
import {useWallet} from '~/api/money/payouts-api';
import FloatingAction from '~/component/Button/FloatingAction';
import Page from '~/component/Layout/Page';
import Section from '~/component/Layout/Section';
import LinesSkeleton from '~/component/Skeletons/LinesSkeleton';
import EmptyState from '~/component/States/EmptyState';
import QueryView from '~/component/States/QueryView';
import ClosedTables from '~/screens/Gm/Dashboard/ClosedTables';
import GmTableCard from '~/screens/Gm/Dashboard/GmTableCard';
import Tasks from '~/screens/Gm/Dashboard/Tasks';
import ShowMore from '~/screens/Gm/Parts/ShowMore';
import SidePart from '~/screens/Gm/Parts/SidePart';
import BalanceCard from '~/screens/Payouts/BalanceCard';

const GmTables = () => {
  const {t} = useTranslation('gm');
  const navigation = useNavigation();
  const tables = useGmTables();
  const tasks = useGmTasks();
  const wallet = useWallet();

  return (
    <Page
      onRefresh={() =>
        Promise.all([tables.refresh(), tasks.refresh(), wallet.refresh()])
      }
      action={
        <FloatingAction
          icon={Plus}
          label={t('newTable')}
          onPress={() => navigation.navigate('TableForm')}
        />
      }>
      <QueryView query={tables}>
        {({items, closedCount}) => (
          <>
            {items.length + closedCount > 0 && (
              <>
                <SidePart
                  query={tasks}
                  failure={t('tasks.failed')}
                  skeleton={<LinesSkeleton count={2} />}>
                  {list => <Tasks tasks={list.items} />}
                </SidePart>
                <Section title={t('dashboard.balance')} />
                <SidePart
                  query={wallet}
                  failure={t('dashboard.noBalance')}
                  skeleton={<LinesSkeleton />}>
                  {balance => <BalanceCard wallet={balance} />}
                </SidePart>
                <Section title={t('dashboard.tables')} />
              </>
            )}
            {items.length === 0 && (
              <EmptyState
                title={t('dashboard.emptyTitle')}
                text={t('dashboard.emptyText')}
              />
            )}
            {items.map(table => (
              <GmTableCard key={table.id} table={table} />
            ))}
            <ShowMore query={tables} />
            {closedCount > 0 && <ClosedTables count={closedCount} />}
          </>
        )}
      </QueryView>
    </Page>
  );
};

export default GmTables;
