import CalendarBlank from '@phosphor-icons/core/assets/regular/calendar-blank.svg';
import MapPin from '@phosphor-icons/core/assets/regular/map-pin.svg';
import Monitor from '@phosphor-icons/core/assets/regular/monitor.svg';
import type {TableCard} from '@vairolar/core/api/tables/tables';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Touchable from '~/component/Button/Touchable';
import Chip from '~/component/Chip';
import SystemEmblem from '~/component/Icons/SystemEmblem';
import {useLargeText} from '~/component/large-text';
import Fact from '~/component/Rows/Fact';
import Text from '~/component/Text';
import {formatInstant} from '~/utils/dates';
import {
  formatDistance,
  formatMoney,
  tableSeats,
  tableWhere,
} from '~/utils/labels';

type Props = {
  table: TableCard;
  onPress: () => void;
  /** In place of the table's next session. */
  when?: string;
  /** Hides the price and seats, which a member already knows. */
  brief?: boolean;
  /** Drawn under the part that can be tapped, so it may hold buttons. */
  children?: ReactNode;
};

const TableRow = ({table, onPress, when, brief, children}: Props) => {
  const {t} = useTranslation();
  const largeText = useLargeText();
  const {nextSessionAt, distanceKm, priceCents} = table;
  const next = nextSessionAt
    ? formatInstant(nextSessionAt, table.utcOffsetMin)
    : t('noNextSession');
  const distance =
    distanceKm === null ? '' : ` · ${formatDistance(distanceKm)}`;

  return (
    <View className="rounded-xl bg-card">
      <Touchable onPress={onPress} className="flex-row gap-3 p-4">
        {!largeText && <SystemEmblem systemId={table.systemId} />}
        <View className="flex-1 gap-1">
          <View>
            <View className="flex-row items-center gap-2">
              {largeText && (
                <SystemEmblem systemId={table.systemId} size={32} />
              )}
              <Text variant="caption" tone="muted" className="flex-1">
                {table.system.name}
              </Text>
            </View>
            <Text variant="strong">{table.title}</Text>
          </View>
          <Fact icon={CalendarBlank} text={when ?? next} />
          <Fact
            icon={table.format === 'online' ? Monitor : MapPin}
            text={tableWhere(table) + distance}
          />
          {!brief && (
            <View className="flex-row flex-wrap gap-2 pt-1">
              <Chip
                tone="accent"
                label={
                  priceCents
                    ? t('perSession', {price: formatMoney(priceCents)})
                    : t('free')
                }
              />
              <Chip
                tone={table.status === 'full' ? 'warn' : 'muted'}
                label={tableSeats(table)}
              />
            </View>
          )}
        </View>
      </Touchable>
      {children ? <View className="gap-3 px-4 pb-4">{children}</View> : null}
    </View>
  );
};

export default TableRow;
