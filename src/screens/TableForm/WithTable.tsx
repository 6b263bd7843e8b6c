import Lock from '@phosphor-icons/core/assets/regular/lock.svg';
import type {TableDetail} from '@vairolar/core/api/tables/tables';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useTableToChange} from '~/api/tables/gm-api';
import GotItButton from '~/component/Button/GotItButton';
import Page from '~/component/Layout/Page';
import LinesSkeleton from '~/component/Skeletons/LinesSkeleton';
import EmptyState from '~/component/States/EmptyState';
import QueryView from '~/component/States/QueryView';

type Props = {
  tableId: string;
  needs: 'edit' | 'manage';
  children: (table: TableDetail) => ReactNode;
};

/** Mounts a form once its table has come, if the viewer may do that there. */
const WithTable = ({tableId, needs, children}: Props) => {
  const {t} = useTranslation('tableForm');
  const table = useTableToChange(tableId);
  return table.data?.actions.includes(needs) ? (
    children(table.data)
  ) : (
    <Page>
      <QueryView query={table} skeleton={<LinesSkeleton count={8} />}>
        {() => (
          <EmptyState
            icon={Lock}
            title={t('notEditable')}
            text={t('notEditableText')}>
            <GotItButton />
          </EmptyState>
        )}
      </QueryView>
    </Page>
  );
};

export default WithTable;
