import type {MapTable} from '@vairolar/core/api/finding/deck';
import {distanceKm, type Point} from '@vairolar/core/rules/geo';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Touchable from '~/component/Button/Touchable';
import SystemEmblem from '~/component/Icons/SystemEmblem';
import {useLargeText} from '~/component/large-text';
import Text from '~/component/Text';
import {formatInstant} from '~/utils/dates';
import {
  formatDistance,
  formatPrice,
  tableSeats,
  tableWhere,
} from '~/utils/labels';

type Props = {
  table: MapTable;
  /** Distances are from here, wherever the search is. */
  home: Point;
  onPress: () => void;
};

/** Short enough to show whole under the map of a small phone. */
const MapRow = ({table, home, onPress}: Props) => {
  const {t} = useTranslation();
  const largeText = useLargeText();
  const when = table.nextSessionAt
    ? formatInstant(table.nextSessionAt, table.utcOffsetMin)
    : t('noNextSession');
  return (
    <Touchable
      onPress={onPress}
      className="flex-row gap-3 rounded-xl bg-card p-3">
      {!largeText && <SystemEmblem systemId={table.systemId} />}
      <View className="flex-1">
        <View
          className={`flex-row items-center justify-between gap-x-2 ${largeText ? 'flex-wrap' : 'flex-nowrap'}`}>
          <Text
            variant="caption"
            tone="muted"
            numberOfLines={largeText ? undefined : 1}
            className="shrink">
            {table.system.name}
          </Text>
          <Text variant="label" tone="accent">
            {formatPrice(table.priceCents)}
          </Text>
        </View>
        <Text variant="strong">{table.title}</Text>
        <Text
          variant="small"
          tone="muted">{`${when}\u00A0· ${tableSeats(table)}`}</Text>
        <Text variant="small" tone="muted">
          {`${formatDistance(distanceKm(home, table))} · ${tableWhere(table)}`}
        </Text>
      </View>
    </Touchable>
  );
};

export default MapRow;
