import {useTranslation} from 'react-i18next';
import {useBackOut, type WayOut} from '~/api/tables/seats-api';
import {useAction} from '~/api/use-action';
import ConfirmSheet from '~/component/Sheets/ConfirmSheet';
import RefundLines from '~/screens/Table/Seat/RefundLines';
import {formatMoney} from '~/utils/labels';
import {toast} from '~/utils/toast';

type Props = {
  way: WayOut;
  /** Of the session to skip, or of the membership to end. */
  id: string;
  /** The session's date, or the table's title. */
  name: string;
  utcOffsetMin: number;
  open: boolean;
  onClose: () => void;
};

/** Says what happens to the player's money before they skip a session or leave a table. */
const BackOutSheet = ({way, id, name, utcOffsetMin, open, onClose}: Props) => {
  const {t} = useTranslation('table');
  const {refund, backOut} = useBackOut(way, id, open);
  const refundCents = refund.data?.refundCents;

  const confirm = useAction(async () => {
    if ((await backOut()) === 'refund_changed') {
      return toast(t('refund.changed'), {tone: 'warn'});
    }
    onClose();
    toast(t(`${way}.done`), {
      detail: refundCents
        ? t('refund.onItsWay', {amount: formatMoney(refundCents)})
        : undefined,
    });
  });

  return (
    <ConfirmSheet
      danger
      open={open}
      onClose={onClose}
      title={t(`${way}.title`)}
      message={t(`${way}.text`, {name})}
      query={refund}
      confirmLabel={t(`${way}.confirm`)}
      busy={confirm.busy}
      onConfirm={confirm.run}>
      {refund.data && (
        <RefundLines refund={refund.data} utcOffsetMin={utcOffsetMin} />
      )}
    </ConfirmSheet>
  );
};

export default BackOutSheet;
