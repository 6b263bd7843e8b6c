import ShareNetwork from '@phosphor-icons/core/assets/regular/share-network.svg';
import UsersThree from '@phosphor-icons/core/assets/regular/users-three.svg';
import type {ManagedTable} from '@vairolar/core/api/tables/gm';
import {useTranslation} from 'react-i18next';
import {shareTable} from '~/api/tables/tables-api';
import {useAction} from '~/api/use-action';
import Button from '~/component/Button/Button';
import Section from '~/component/Layout/Section';
import RowGroup from '~/component/Rows/RowGroup';
import EmptyState from '~/component/States/EmptyState';
import MemberRow from '~/screens/Gm/Table/MemberRow';

type Props = {table: ManagedTable};

const Members = ({table}: Props) => {
  const {t} = useTranslation('gm');
  const share = useAction(() => shareTable(table));
  const {members, waiting} = table;
  return (
    <Section
      title={t('members.title')}
      detail={waiting > 0 ? t('members.waiting', {count: waiting}) : undefined}>
      {members.length === 0 ? (
        <EmptyState
          icon={UsersThree}
          title={t('members.emptyTitle')}
          text={t('members.emptyText')}>
          <Button
            icon={ShareNetwork}
            label={t('members.invite')}
            onPress={share.run}
          />
        </EmptyState>
      ) : (
        <RowGroup>
          {members.map(member => (
            <MemberRow
              key={member.membershipId}
              table={table}
              member={member}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
};

export default Members;
