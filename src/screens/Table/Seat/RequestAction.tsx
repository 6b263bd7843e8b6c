import HandWaving from '@phosphor-icons/core/assets/regular/hand-waving.svg';
import * as seats from '@vairolar/core/api/tables/seats';
import type {TableDetail} from '@vairolar/core/api/tables/tables';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {requestSeat} from '~/api/tables/seats-api';
import {useForm} from '~/api/use-form';
import FloatingAction from '~/component/Button/FloatingAction';
import TextField from '~/component/Inputs/TextField';
import ConfirmSheet from '~/component/Sheets/ConfirmSheet';
import Banner from '~/component/States/Banner';
import {haptic} from '~/utils/haptics';
import {formatMoney} from '~/utils/labels';
import {toast} from '~/utils/toast';

type Props = {table: TableDetail; refresh: () => Promise<void>};

/** At a full table it stays in sight, disabled. */
const RequestAction = ({table, refresh}: Props) => {
  const {t} = useTranslation('table');
  const [asking, setAsking] = useState(false);
  const offered = table.actions.includes('request');
  const paid = table.priceCents > 0;
  const label = t(paid && offered ? 'actions.payAndJoin' : 'actions.request');

  const form = useForm(
    seats.requestSeat.body,
    {message: ''},
    {
      open: asking,
      failure: t('request.notSent'),
      draft: `request:${table.id}`,
      toInput: values => ({...values, tableId: table.id}),
      onSubmit: async ({message}) => {
        await requestSeat(table.id, message);
        await refresh();
        setAsking(false);
        haptic('success');
        toast(t('request.sent'));
      },
    },
  );

  return (
    <>
      <FloatingAction
        icon={HandWaving}
        label={label}
        disabled={!offered}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        title={t('actions.request')}
        confirmLabel={t('request.send')}
        busy={form.busy}
        onConfirm={form.submit}>
        {paid && (
          <Banner
            title={t('request.nothingNow')}
            text={t('request.payLater', {price: formatMoney(table.priceCents)})}
          />
        )}
        <TextField
          {...form.field('message')}
          multiline
          limit={seats.MAX_REQUEST_LENGTH}
          label={t('request.message')}
          placeholder={t('request.messageHint')}
        />
      </ConfirmSheet>
    </>
  );
};

export default RequestAction;
