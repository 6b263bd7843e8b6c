import Compass from '@phosphor-icons/core/assets/regular/compass.svg';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useKnownTable} from '~/api/tables/tables-api';
import Page from '~/component/Layout/Page';
import EmptyState from '~/component/States/EmptyState';
import QueryView from '~/component/States/QueryView';
import FindTableButton from '~/screens/Table/FindTableButton';
import MainAction from '~/screens/Table/Seat/MainAction';
import ShareButton from '~/screens/Table/ShareButton';
import TableSections from '~/screens/Table/TableSections';
import TableSkeleton from '~/screens/Table/TableSkeleton';
import type {ScreenProps} from '~/types/routes';

const shareButtonOf = (id: string, title: string) => () => (
  <ShareButton table={{id, title}} />
);

const TableDetail = ({route, navigation}: ScreenProps<'TableDetail'>) => {
  const {t} = useTranslation('table');
  const {tableId} = route.params;
  const query = useKnownTable(tableId);
  const {data, error, refresh} = query;
  const title = data?.title;

  useEffect(() => {
    navigation.setOptions({
      headerRight: title ? shareButtonOf(tableId, title) : undefined,
    });
  }, [navigation, tableId, title]);

  if (error?.status === 404) {
    return (
      <Page>
        <EmptyState
          icon={Compass}
          title={t('gone.title')}
          text={t('gone.text')}>
          <FindTableButton />
        </EmptyState>
      </Page>
    );
  }
  return (
    <Page
      onRefresh={refresh}
      action={
        data &&
        'actions' in data && <MainAction table={data} refresh={refresh} />
      }>
      <QueryView query={query} skeleton={<TableSkeleton />}>
        {table => <TableSections table={table} loading={query.loading} />}
      </QueryView>
    </Page>
  );
};

export default TableDetail;
