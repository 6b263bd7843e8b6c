import GlobeHemisphereWest from '@phosphor-icons/core/assets/regular/globe-hemisphere-west.svg';
import Warning from '@phosphor-icons/core/assets/regular/warning.svg';
import type {OverlapQuery} from '@vairolar/core/api/tables/gm';
import {UTC_OFFSETS} from '@vairolar/core/rules/slots';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useOverlaps} from '~/api/tables/gm-api';
import Chip from '~/component/Chip';
import Card from '~/component/Layout/Card';
import Fact from '~/component/Rows/Fact';
import Banner from '~/component/States/Banner';
import Text from '~/component/Text';
import {formatCalendarDate, formatInstant} from '~/utils/dates';

const OVERLAPS_NAMED = 3;

/** The dates about to be saved, their zone, and any session of the GM's that is in their way. */
const DatesPreview = (plan: OverlapQuery) => {
  const {t} = useTranslation('tableForm');
  const {dates, time} = plan;
  const query = useOverlaps(plan);
  const checked = query.error ? undefined : query.data;
  const overlaps = checked?.overlaps ?? [];
  const offset = UTC_OFFSETS.find(known => known === checked?.utcOffsetMin);

  return (
    <Card>
      <View className="gap-1">
        <Text variant="strong">
          {t('when.summary', {count: dates.length, time})}
        </Text>
        <Fact
          icon={GlobeHemisphereWest}
          text={offset ? t(`when.zones.${offset}`) : t('when.zone')}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        {dates.map(date => (
          <Chip
            key={date}
            label={formatCalendarDate(date)}
            {...(overlaps.some(overlap => overlap.date === date)
              ? {tone: 'warn', icon: Warning}
              : {tone: 'accent'})}
          />
        ))}
      </View>
      {checked && overlaps.length > 0 && (
        <Banner
          announce
          tone="warn"
          title={t('when.overlaps', {count: overlaps.length})}
          text={overlaps
            .slice(0, OVERLAPS_NAMED)
            .map(
              ({startsAt, title}) =>
                `${formatInstant(startsAt, checked.utcOffsetMin)} · ${title}`,
            )
            .join('\n')}
        />
      )}
      {query.error && <Fact icon={Warning} text={t('when.notChecked')} />}
    </Card>
  );
};

export default DatesPreview;
