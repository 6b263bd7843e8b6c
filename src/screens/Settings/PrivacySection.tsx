import Lifebuoy from '@phosphor-icons/core/assets/regular/lifebuoy.svg';
import Prohibit from '@phosphor-icons/core/assets/regular/prohibit.svg';
import Scroll from '@phosphor-icons/core/assets/regular/scroll.svg';
import ShieldCheck from '@phosphor-icons/core/assets/regular/shield-check.svg';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {useAction} from '~/api/use-action';
import Section from '~/component/Layout/Section';
import LinkRow from '~/component/Rows/LinkRow';
import RowGroup from '~/component/Rows/RowGroup';
import ExportRow from '~/screens/Settings/ExportRow';
import {runtime} from '~/store/runtime';

const PrivacySection = () => {
  const {t} = useTranslation('settings');
  const navigation = useNavigation();
  const open = useAction((path: string) =>
    Linking.openURL(runtime().apiUrl + path),
  );
  return (
    <Section title={t('privacy.title')}>
      <RowGroup>
        <LinkRow
          icon={Prohibit}
          label={t('screens.BlockedPeople')}
          onPress={() => navigation.navigate('BlockedPeople')}
        />
        <ExportRow />
        <LinkRow
          icon={Scroll}
          label={t('privacy.terms')}
          onPress={() => open.run('/terms')}
        />
        <LinkRow
          icon={ShieldCheck}
          label={t('privacy.privacy')}
          onPress={() => open.run('/privacy')}
        />
        <LinkRow
          icon={Lifebuoy}
          label={t('privacy.contact')}
          onPress={() => open.run('/contact')}
        />
      </RowGroup>
    </Section>
  );
};

export default PrivacySection;
