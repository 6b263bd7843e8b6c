import {useTranslation} from 'react-i18next';
import Page from '~/component/Layout/Page';
import Section from '~/component/Layout/Section';
import RoleTabs from '~/screens/Home/RoleTabs';
import AccountSection from '~/screens/Settings/AccountSection';
import LanguageSection from '~/screens/Settings/LanguageSection';
import NotificationsSection from '~/screens/Settings/NotificationsSection';
import PrivacySection from '~/screens/Settings/PrivacySection';

const Settings = () => {
  const {t} = useTranslation();
  return (
    <Page>
      <Section title={t('useAs')}>
        <RoleTabs />
      </Section>
      <NotificationsSection />
      <LanguageSection />
      <PrivacySection />
      <AccountSection />
    </Page>
  );
};

export default Settings;
