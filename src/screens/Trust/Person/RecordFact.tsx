import Footprints from '@phosphor-icons/core/assets/regular/footprints.svg';
import SealCheck from '@phosphor-icons/core/assets/regular/seal-check.svg';
import type {PersonRecord} from '@vairolar/core/api/trust/people';
import {useTranslation} from 'react-i18next';
import Fact from '~/component/Rows/Fact';

type Props = {as: 'gm' | 'player'; record: PersonRecord};

const RecordFact = ({as, record}: Props) => {
  const {t} = useTranslation('trust');
  return record ? (
    <Fact icon={SealCheck} text={t(`record.${as}.kept`, {...record})} />
  ) : (
    <Fact icon={Footprints} text={t(`record.${as}.new`)} />
  );
};

export default RecordFact;
