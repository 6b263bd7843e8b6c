import CalendarSlash from '@phosphor-icons/core/assets/regular/calendar-slash.svg';
import CalendarX from '@phosphor-icons/core/assets/regular/calendar-x.svg';
import type {TableCard} from '@vairolar/core/api/tables/tables';
import {useTranslation} from 'react-i18next';
import {cancelSession, useCancellationRefund} from '~/api/tables/gm-api';
import ActionRow from '~/component/Rows/ActionRow';
import ConfirmSheet from '~/component/Sheets/ConfirmSheet';
import RefundNote from '~/screens/Gm/Parts/RefundNote';
import {useConfirmation} from '~/api/use-confirmation';

type Props = {
  table: TableCard;
  sessionId: string;
  /** How many later sessions go with it. */
  following: number;
};

const CancelRow = ({table, sessionId, following}: Props) => {
  const {t} = useTranslation('gm');
  const scope = following > 0 ? 'following' : 'one';
  const count = following + 1;
  const {ask, sheet} = useConfirmation(
    () => cancelSession(sessionId, scope),
    t('cancellation.done', {count}),
  );
  const refund = useCancellationRefund(sessionId, scope, sheet.open);
  const label = t('cancellation.action', {count: following});

  return (
    <>
      <ActionRow
        danger
        icon={following > 0 ? CalendarSlash : CalendarX}
        label={label}
        onPress={ask}
      />
      <ConfirmSheet
        {...sheet}
        danger
        query={refund}
        title={`${label}?`}
        message={t('cancellation.text')}
        confirmLabel={t('cancellation.confirm', {count})}>
        <RefundNote refund={refund.data} table={table} />
      </ConfirmSheet>
    </>
  );
};

export default CancelRow;
