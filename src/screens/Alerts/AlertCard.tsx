import BellRinging from '@phosphor-icons/core/assets/regular/bell-ringing.svg';
import MapPin from '@phosphor-icons/core/assets/regular/map-pin.svg';
import Trash from '@phosphor-icons/core/assets/regular/trash.svg';
import type {Alert} from '@vairolar/core/api/finding/alerts';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import IconButton from '~/component/Button/IconButton';
import Chip from '~/component/Chip';
import Icon from '~/component/Icons/Icon';
import SystemEmblem from '~/component/Icons/SystemEmblem';
import {useLargeText} from '~/component/large-text';
import Card from '~/component/Layout/Card';
import Fact from '~/component/Rows/Fact';
import Text from '~/component/Text';
import {cityName, formatDistance, formatMoney} from '~/utils/labels';

type Props = {alert: Alert; busy: boolean; onRemove: () => void};

const AlertCard = ({alert, busy, onRemove}: Props) => {
  const {t} = useTranslation('alerts');
  const largeText = useLargeText();
  const {system, city, maxKm, minPriceCents, maxPriceCents} = alert;
  const name = system?.name ?? t('mySystems');
  const format = t(alert.format ? `formats.${alert.format}` : 'anyFormat');
  const labels = [
    minPriceCents && t('from', {price: formatMoney(minPriceCents)}),
    maxPriceCents && t('upTo', {price: formatMoney(maxPriceCents)}),
    maxPriceCents === 0 && t('free'),
    alert.beginnersWelcome && t('beginnersWelcome'),
    alert.publicVenue && t('venues.public'),
  ].filter(label => typeof label === 'string');
  const emblem = system ? (
    <SystemEmblem systemId={system.id} size={44} />
  ) : (
    <View className="h-11 w-11 items-center justify-center rounded-xl bg-accent-tint">
      <Icon as={BellRinging} size={24} tone="accent" />
    </View>
  );

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        {!largeText && emblem}
        <View className="flex-1">
          <Text variant="strong">{name}</Text>
          <Text variant="small" tone="muted">
            {format}
          </Text>
        </View>
        <IconButton
          icon={Trash}
          label={t('remove', {name: [name, format, ...labels].join(', ')})}
          disabled={busy}
          onPress={onRemove}
        />
      </View>
      {city && maxKm ? (
        <Fact
          icon={MapPin}
          text={t('near', {
            distance: formatDistance(maxKm),
            city: cityName(city),
          })}
        />
      ) : null}
      {labels.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {labels.map(label => (
            <Chip key={label} label={label} />
          ))}
        </View>
      )}
    </Card>
  );
};

export default AlertCard;
