import ArrowUUpLeft from '@phosphor-icons/core/assets/regular/arrow-u-up-left.svg';
import type {RefundPreview} from '@vairolar/core/api/tables/seats';
import type {TableCard} from '@vairolar/core/api/tables/tables';
import {useTranslation} from 'react-i18next';
import Banner from '~/component/States/Banner';
import {formatMoney} from '~/utils/labels';

type Props = {refund: RefundPreview | undefined; table: TableCard};

/** How much a change gives back, and to how many. A free table has nothing to say of money. */
const RefundNote = ({refund, table}: Props) => {
  const {t} = useTranslation('gm');
  if (!refund) {
    return null;
  }
  const {refundCents, refundedPlayers: count, keptCents} = refund;
  return (
    <>
      {(count > 0 || table.priceCents > 0) && (
        <Banner
          tone={count > 0 ? 'warn' : 'muted'}
          icon={ArrowUUpLeft}
          text={t('refund.summary', {count, amount: formatMoney(refundCents)})}
        />
      )}
      {keptCents > 0 && (
        <Banner
          tone="muted"
          text={t('refund.kept', {amount: formatMoney(keptCents)})}
        />
      )}
    </>
  );
};

export default RefundNote;
