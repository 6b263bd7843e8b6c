import type {SharedTable} from '@vairolar/core/api/trust/people';
import {useTranslation} from 'react-i18next';
import Banner from '~/component/States/Banner';
import {formatMoney} from '~/utils/labels';

type Props = {table: SharedTable; name: string};

const SharedTableNote = ({
  table: {title, outcome, refundCents, keptCents},
  name,
}: Props) => {
  const {t} = useTranslation('trust');
  const sentences = [
    t(`block.${outcome}.text`, {name, title}),
    refundCents > 0 &&
      outcome !== 'stay' &&
      t(`block.${outcome}.refund`, {amount: formatMoney(refundCents)}),
    keptCents > 0 && t('block.kept', {amount: formatMoney(keptCents)}),
  ];
  return (
    <Banner
      tone="warn"
      title={t(`block.${outcome}.title`)}
      text={sentences.filter(Boolean).join(' ')}
    />
  );
};

export default SharedTableNote;
