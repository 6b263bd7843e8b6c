import ShareNetwork from '@phosphor-icons/core/assets/regular/share-network.svg';
import type {TableCard} from '@vairolar/core/api/tables/tables';
import {useTranslation} from 'react-i18next';
import {shareTable} from '~/api/tables/tables-api';
import {useAction} from '~/api/use-action';
import IconButton from '~/component/Button/IconButton';

type Props = {table: Pick<TableCard, 'id' | 'title'>};

const ShareButton = ({table}: Props) => {
  const {t} = useTranslation('table');
  const share = useAction(() => shareTable(table));
  return (
    <IconButton icon={ShareNetwork} label={t('share')} onPress={share.run} />
  );
};

export default ShareButton;
