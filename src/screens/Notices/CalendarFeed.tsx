import AppleLogo from '@phosphor-icons/core/assets/regular/apple-logo.svg';
import CalendarCheck from '@phosphor-icons/core/assets/regular/calendar-check.svg';
import Copy from '@phosphor-icons/core/assets/regular/copy.svg';
import GoogleLogo from '@phosphor-icons/core/assets/regular/google-logo.svg';
import OutlookLogo from '@phosphor-icons/core/assets/regular/microsoft-outlook-logo.svg';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFeedLink} from '~/api/messages/notices-api';
import FloatingAction from '~/component/Button/FloatingAction';
import Icon from '~/component/Icons/Icon';
import Card from '~/component/Layout/Card';
import Page from '~/component/Layout/Page';
import Section from '~/component/Layout/Section';
import Row from '~/component/Rows/Row';
import RowGroup from '~/component/Rows/RowGroup';
import LinesSkeleton from '~/component/Skeletons/LinesSkeleton';
import QueryView from '~/component/States/QueryView';
import Text from '~/component/Text';
import ResetFeedLink from '~/screens/Notices/ResetFeedLink';
import {copyText} from '~/utils/copy-text';

const CALENDAR_APPS = [
  ['google', GoogleLogo],
  ['apple', AppleLogo],
  ['outlook', OutlookLogo],
] as const;

const CalendarFeed = () => {
  const {t} = useTranslation('calendar');
  const link = useFeedLink();
  const url = link.data?.url;

  return (
    <Page
      action={
        url ? (
          <FloatingAction
            icon={Copy}
            label={t('copyLink')}
            onPress={() => copyText(url, t('linkCopied'))}
          />
        ) : null
      }>
      <QueryView query={link} skeleton={<LinesSkeleton />}>
        {() => (
          <>
            <Card>
              <View className="items-center gap-2">
                <View className="rounded-full bg-accent-tint p-3">
                  <Icon as={CalendarCheck} size={28} tone="accent" />
                </View>
                <Text role="heading" variant="heading" className="text-center">
                  {t('title')}
                </Text>
                <Text variant="small" tone="muted" className="text-center">
                  {t('about')}
                </Text>
              </View>
              <View className="rounded-control bg-well p-3">
                <Text variant="small" numberOfLines={1} ellipsizeMode="middle">
                  {url}
                </Text>
              </View>
            </Card>
            <Section title={t('how')} detail={t('delay')}>
              <RowGroup>
                {CALENDAR_APPS.map(([app, icon]) => (
                  <Row
                    key={app}
                    icon={icon}
                    label={t(`${app}.name`)}
                    detail={t(`${app}.steps`)}
                  />
                ))}
              </RowGroup>
            </Section>
            <ResetFeedLink onReset={link.refresh} />
          </>
        )}
      </QueryView>
    </Page>
  );
};

export default CalendarFeed;
