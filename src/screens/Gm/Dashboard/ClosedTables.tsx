import Archive from '@phosphor-icons/core/assets/regular/archive.svg';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ClosedTableList from '~/screens/Gm/Dashboard/ClosedTableList';
import FoldRow from '~/screens/Gm/Parts/FoldRow';

type Props = {count: number};

const ClosedTables = ({count}: Props) => {
  const {t} = useTranslation('gm');
  const [open, setOpen] = useState(false);
  return (
    <>
      <FoldRow
        icon={Archive}
        label={t('dashboard.closed', {total: count})}
        open={open}
        onChange={setOpen}
      />
      {open && <ClosedTableList />}
    </>
  );
};

export default ClosedTables;
