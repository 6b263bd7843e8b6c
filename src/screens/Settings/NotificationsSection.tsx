import BellRinging from '@phosphor-icons/core/assets/regular/bell-ringing.svg';
import CalendarDots from '@phosphor-icons/core/assets/regular/calendar-dots.svg';
import {useNavigation} from '@react-navigation/native';
import {NOTICE_TOPICS} from '@vairolar/core/api/accounts/accounts';
import {useTranslation} from 'react-i18next';
import Section from '~/component/Layout/Section';
import LinkRow from '~/component/Rows/LinkRow';
import RowGroup from '~/component/Rows/RowGroup';
import SwitchRow from '~/component/Rows/SwitchRow';
import {useMutedTopics} from '~/screens/Settings/use-muted-topics';

const NotificationsSection = () => {
  const {t} = useTranslation('settings');
  const navigation = useNavigation();
  const {muted, turn} = useMutedTopics();
  return (
    <Section
      title={t('notifications.title')}
      detail={t('notifications.detail')}>
      <RowGroup>
        {NOTICE_TOPICS.map(topic => (
          <SwitchRow
            key={topic}
            label={t(`topics.${topic}.label`)}
            detail={t(`topics.${topic}.detail`)}
            value={!muted.includes(topic)}
            onChange={on => turn(topic, on)}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <LinkRow
          icon={BellRinging}
          label={t('screens.SavedAlerts')}
          onPress={() => navigation.navigate('SavedAlerts')}
        />
        <LinkRow
          icon={CalendarDots}
          label={t('screens.CalendarFeed')}
          onPress={() => navigation.navigate('CalendarFeed')}
        />
      </RowGroup>
    </Section>
  );
};

export default NotificationsSection;
