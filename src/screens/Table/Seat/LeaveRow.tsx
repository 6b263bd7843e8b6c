import SignOut from '@phosphor-icons/core/assets/regular/sign-out.svg';
import type {TableCard} from '@vairolar/core/api/tables/tables';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ActionRow from '~/component/Rows/ActionRow';
import BackOutSheet from '~/screens/Table/Seat/BackOutSheet';

type Props = {table: TableCard; membershipId: string};

const LeaveRow = ({table, membershipId}: Props) => {
  const {t} = useTranslation('table');
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ActionRow
        danger
        icon={SignOut}
        label={t('leave.confirm')}
        onPress={() => setAsking(true)}
      />
      <BackOutSheet
        way="leave"
        id={membershipId}
        name={table.title}
        utcOffsetMin={table.utcOffsetMin}
        open={asking}
        onClose={() => setAsking(false)}
      />
    </>
  );
};

export default LeaveRow;
