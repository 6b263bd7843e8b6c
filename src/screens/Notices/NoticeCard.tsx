import Alarm from '@phosphor-icons/core/assets/regular/alarm.svg';
import Armchair from '@phosphor-icons/core/assets/regular/armchair.svg';
import Binoculars from '@phosphor-icons/core/assets/regular/binoculars.svg';
import CalendarDots from '@phosphor-icons/core/assets/regular/calendar-dots.svg';
import Coins from '@phosphor-icons/core/assets/regular/coins.svg';
import Megaphone from '@phosphor-icons/core/assets/regular/megaphone.svg';
import type {NoticeTopic} from '@vairolar/core/api/accounts/accounts';
import type {Notice} from '@vairolar/core/api/messages/notices';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Icon from '~/component/Icons/Icon';
import {useLargeText} from '~/component/large-text';
import Card from '~/component/Layout/Card';
import Text from '~/component/Text';
import type {Drawing} from '~/types/icon';
import {formatRelative} from '~/utils/dates';

const TOPIC_ICONS: Record<NoticeTopic, Drawing> = {
  reminders: Alarm,
  requests: Armchair,
  sessions: CalendarDots,
  payments: Coins,
  alerts: Binoculars,
};

type Props = {notice: Notice; isNew: boolean; now: Date; onPress: () => void};

const NoticeCard = ({notice, isNew, now, onPress}: Props) => {
  const {t} = useTranslation('notices');
  const largeText = useLargeText();
  return (
    <Card onPress={notice.screen === 'inbox' ? undefined : onPress}>
      <View className="flex-row items-start gap-3">
        {!largeText && (
          <View
            className={`rounded-full p-2.5 ${isNew ? 'bg-accent' : 'bg-well'}`}>
            <Icon
              as={(notice.topic && TOPIC_ICONS[notice.topic]) ?? Megaphone}
              tone={isNew ? 'on-accent' : 'muted'}
            />
          </View>
        )}
        <View className="flex-1 gap-1">
          <Text variant="strong">{notice.title}</Text>
          <Text variant="small" tone={isNew ? 'ink' : 'muted'}>
            {notice.body}
          </Text>
          <Text variant="caption" tone={isNew ? 'accent' : 'muted'}>
            {isNew && `${t('new')} · `}
            {formatRelative(notice.createdAt, now)}
          </Text>
        </View>
      </View>
    </Card>
  );
};

export default NoticeCard;
