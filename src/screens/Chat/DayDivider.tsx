import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Text from '~/component/Text';
import {dayNumber} from '~/screens/Chat/chat-rows';
import {useNow} from '~/store/clock';
import {formatInstant} from '~/utils/dates';

const YEAR_NEEDED_AFTER_DAYS = 180;

type Props = {instant: string; utcOffsetMin: number};

const DayDivider = ({instant, utcOffsetMin}: Props) => {
  const {t} = useTranslation('chat');
  const daysAgo =
    dayNumber(useNow(), utcOffsetMin) - dayNumber(instant, utcOffsetMin);
  const shape = daysAgo > YEAR_NEEDED_AFTER_DAYS ? 'date' : 'day';
  return (
    <View className="mt-4 self-center rounded-full bg-well px-3 py-1">
      <Text role="heading" variant="caption" tone="muted">
        {[t('today'), t('yesterday')][daysAgo] ??
          formatInstant(instant, utcOffsetMin, shape)}
      </Text>
    </View>
  );
};

export default DayDivider;
