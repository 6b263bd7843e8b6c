import type {ManagedTable} from '@vairolar/core/api/tables/gm';
import {useTranslation} from 'react-i18next';
import Section from '~/component/Layout/Section';
import RowGroup from '~/component/Rows/RowGroup';
import MemberRow from '~/screens/Gm/Table/MemberRow';

type Props = {table: ManagedTable};

const Members = ({table}: Props) => {
  const {t} = useTranslation('gm');
  const {members, waiting} = table;
  return (
    <Section
      title={t('members.title')}
      detail={waiting > 0 ? t('members.waiting', {count: waiting}) : undefined}>
      <RowGroup>
        {members.map(member => (
          <MemberRow key={member.membershipId} table={table} member={member} />
        ))}
      </RowGroup>
    </Section>
  );
};

export default Members;
