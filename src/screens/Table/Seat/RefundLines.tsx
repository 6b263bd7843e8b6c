import type {RefundPreview} from '@vairolar/core/api/tables/seats';
import {useTranslation} from 'react-i18next';
import Banner from '~/component/States/Banner';
import {serverNow} from '~/store/clock';
import {formatInstant} from '~/utils/dates';
import {formatMoney} from '~/utils/labels';

// The phone follows the server's clock only to within a few seconds.
const AT_ONCE_MS = 60_000;

type Props = {refund: RefundPreview; utcOffsetMin: number};

const RefundLines = ({
  refund: {refundCents, keptCents, seatLapsesAt},
  utcOffsetMin,
}: Props) => {
  const {t} = useTranslation('table');
  const lapse =
    seatLapsesAt && Date.parse(seatLapsesAt) - serverNow() > AT_ONCE_MS
      ? 'later'
      : 'now';
  return (
    <>
      {refundCents > 0 && (
        <Banner
          tone="good"
          title={t('refund.back', {amount: formatMoney(refundCents)})}
          text={t('refund.backHow')}
        />
      )}
      {keptCents > 0 && (
        <Banner
          tone="warn"
          title={t('refund.kept', {amount: formatMoney(keptCents)})}
          text={t('refund.keptWhy')}
        />
      )}
      {refundCents + keptCents === 0 && (
        <Banner tone="muted" text={t('refund.none')} />
      )}
      {seatLapsesAt ? (
        <Banner
          tone={lapse === 'now' ? 'bad' : 'warn'}
          title={t(`refund.lapse.${lapse}.title`)}
          text={t(`refund.lapse.${lapse}.text`, {
            when: formatInstant(seatLapsesAt, utcOffsetMin),
          })}
        />
      ) : null}
    </>
  );
};

export default RefundLines;
