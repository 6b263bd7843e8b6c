import {useTranslation} from 'react-i18next';
import FloatingAction from '~/component/Button/FloatingAction';
import Page from '~/component/Layout/Page';
import Section from '~/component/Layout/Section';
import Banner from '~/component/States/Banner';
import {newcomersTo} from '~/screens/TableForm/Demand/audience';
import ExtraFields from '~/screens/TableForm/Fields/ExtraFields';
import GameFields from '~/screens/TableForm/Fields/GameFields';
import SeatFields from '~/screens/TableForm/Fields/SeatFields';
import WhereFields from '~/screens/TableForm/Fields/WhereFields';
import ScheduleFields from '~/screens/TableForm/Schedule/ScheduleFields';
import {
  useTableForm,
  type TableSource,
} from '~/screens/TableForm/use-table-form';

const TableFields = ({edited, copied}: TableSource) => {
  const {t} = useTranslation('tableForm');
  const {form, restored, discardDraft} = useTableForm({edited, copied});
  const {schedule, format, city} = form.values;

  return (
    <Page
      form
      action={
        <FloatingAction
          label={t(edited ? 'buttons.save' : 'create')}
          busy={form.busy}
          onPress={form.submit}
        />
      }>
      {restored && (
        <Banner
          announce
          text={t('draft.restored')}
          action={{label: t('draft.discard'), onPress: discardDraft}}
        />
      )}
      <GameFields form={form} />
      <Section title={t('where.title')} />
      <WhereFields form={form} edited={edited} />
      {schedule && (
        <>
          <Section title={t('when.title')} />
          <ScheduleFields
            value={schedule}
            onChange={form.field('schedule').onChange}
            errors={form.errors}
            audience={newcomersTo(form.values)}
            cityId={format === 'in_person' ? city?.id : undefined}
          />
        </>
      )}
      <Section title={t('seats.title')} />
      <SeatFields form={form} edited={edited} />
      <ExtraFields form={form} />
    </Page>
  );
};

export default TableFields;
