import Info from '@phosphor-icons/core/assets/regular/info.svg';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import IconButton from '~/component/Button/IconButton';

type Props = {tableId: string};

const TableButton = ({tableId}: Props) => {
  const {t} = useTranslation('chat');
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Info}
      label={t('seeTable')}
      onPress={() => navigation.navigate('TableDetail', {tableId})}
    />
  );
};

export default TableButton;
