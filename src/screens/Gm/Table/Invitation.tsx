import ShareNetwork from '@phosphor-icons/core/assets/regular/share-network.svg';
import UsersThree from '@phosphor-icons/core/assets/regular/users-three.svg';
import type {TableCard} from '@vairolar/core/api/tables/tables';
import {useTranslation} from 'react-i18next';
import {shareTable} from '~/api/tables/tables-api';
import {useAction} from '~/api/use-action';
import Button from '~/component/Button/Button';
import EmptyState from '~/component/States/EmptyState';

type Props = {table: TableCard};

const Invitation = ({table}: Props) => {
  const {t} = useTranslation('gm');
  const share = useAction(() => shareTable(table));
  return (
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
  );
};

export default Invitation;
