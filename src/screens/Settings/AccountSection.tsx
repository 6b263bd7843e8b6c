import {useStore} from '@nanostores/react';
import Trash from '@phosphor-icons/core/assets/regular/trash.svg';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Section from '~/component/Layout/Section';
import LinkRow from '~/component/Rows/LinkRow';
import RowGroup from '~/component/Rows/RowGroup';
import SignOutRow from '~/screens/Settings/SignOutRow';
import {$me} from '~/store/account';

const AccountSection = () => {
  const {t} = useTranslation('settings');
  const navigation = useNavigation();
  const me = useStore($me);
  return (
    <Section title={t('account')} detail={me?.email}>
      <RowGroup>
        <SignOutRow where="here" />
        <SignOutRow where="everywhere" />
        <LinkRow
          danger
          icon={Trash}
          label={t('screens.DeleteAccount')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </Section>
  );
};

export default AccountSection;
