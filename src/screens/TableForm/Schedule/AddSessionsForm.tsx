import * as tables from '@vairolar/core/api/tables/tables';
import type {TableDetail} from '@vairolar/core/api/tables/tables';
import {useTranslation} from 'react-i18next';
import {addSessions} from '~/api/tables/gm-api';
import {useForm} from '~/api/use-form';
import FloatingAction from '~/component/Button/FloatingAction';
import Card from '~/component/Layout/Card';
import Page from '~/component/Layout/Page';
import TableName from '~/component/Tables/TableName';
import {audienceOf} from '~/screens/TableForm/Demand/audience';
import {useFinish} from '~/screens/Gm/Parts/use-finish';
import {
  lastSessionOf,
  scheduleAfter,
} from '~/screens/TableForm/Schedule/plan-dates';
import ScheduleFields from '~/screens/TableForm/Schedule/ScheduleFields';
import {serverNow} from '~/store/clock';
import {formatInstant} from '~/utils/dates';

type Props = {table: TableDetail};

const AddSessionsForm = ({table}: Props) => {
  const {t} = useTranslation('tableForm');
  const finish = useFinish();
  const form = useForm(
    tables.addSessions.body,
    scheduleAfter(table, serverNow()),
    {
      toInput: schedule => ({schedule}),
      onSubmit: async ({schedule}) => {
        await addSessions(table.id, schedule);
        finish(t('add.done'));
      },
    },
  );
  const {repeat, count} = form.values;
  const last = lastSessionOf(table);

  return (
    <Page
      form
      action={
        <FloatingAction
          label={t('add.submit', {count: repeat === 'none' ? 1 : count})}
          busy={form.busy}
          onPress={form.submit}
        />
      }>
      <Card>
        <TableName
          table={table}
          detail={
            last &&
            t('add.last', {
              when: formatInstant(last.startsAt, last.tableUtcOffsetMin),
            })
          }
        />
      </Card>
      <ScheduleFields
        value={form.values}
        onChange={form.change}
        errors={form.errors}
        audience={audienceOf(table)}
        tableId={table.id}
      />
    </Page>
  );
};

export default AddSessionsForm;
