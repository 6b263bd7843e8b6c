import {useNavigation} from '@react-navigation/native';
import {typedTableForm} from '@vairolar/core/api/tables/table-form';
import type {TableDetail} from '@vairolar/core/api/tables/tables';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {createTable, editTable} from '~/api/tables/gm-api';
import {useForm, type Form} from '~/api/use-form';
import {useFinish} from '~/screens/Gm/Parts/use-finish';
import {scheduleLike} from '~/screens/TableForm/Schedule/plan-dates';
import {
  tableValues,
  toTableInput,
  type TableValues,
} from '~/screens/TableForm/table-values';
import {$me} from '~/store/account';
import {readDraft} from '~/store/drafts';
import {runtime} from '~/store/runtime';
import type {Navigation} from '~/types/routes';
import {haptic} from '~/utils/haptics';

export type TableSource = {edited?: TableDetail; copied?: TableDetail};

export const useTableForm = ({edited, copied}: TableSource) => {
  const {t} = useTranslation('tableForm');
  const navigation = useNavigation<Navigation>();
  const finish = useFinish();
  const draft = edited ? `table:${edited.id}` : `new-table:${copied?.id ?? ''}`;
  const [restored, setRestored] = useState(() => Boolean(readDraft(draft)));
  const [initial] = useState(() =>
    tableValues(
      $me.get(),
      edited ?? copied,
      edited ? null : scheduleLike(copied),
    ),
  );

  // Under the id of a table that did reach the server, changes would be dropped unseen.
  const idFor = (table: object) => {
    const json = JSON.stringify(table);
    const {sent} = form.values;
    const id = sent.json === json ? sent.id : runtime().device.randomId();
    form.change({sent: {id, json}});
    return id;
  };

  const form: Form<TableValues> = useForm(typedTableForm, initial, {
    draft,
    toInput: toTableInput,
    onSubmit: async ({schedule, ...facts}) => {
      if (edited) {
        await editTable(edited.id, facts);
        finish(t('saved'));
      } else if (schedule) {
        const table = {...facts, schedule};
        const {id: tableId} = await createTable({...table, id: idFor(table)});
        haptic('success');
        finish(t('created'), () =>
          navigation.replace('ManageTable', {tableId}),
        );
      }
    },
  });

  const discardDraft = () => {
    form.reset();
    setRestored(false);
  };
  return {form, restored, discardDraft};
};
