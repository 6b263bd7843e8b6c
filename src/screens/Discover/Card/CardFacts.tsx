import Armchair from '@phosphor-icons/core/assets/regular/armchair.svg';
import CalendarBlank from '@phosphor-icons/core/assets/regular/calendar-blank.svg';
import Globe from '@phosphor-icons/core/assets/regular/globe.svg';
import House from '@phosphor-icons/core/assets/regular/house.svg';
import MapPin from '@phosphor-icons/core/assets/regular/map-pin.svg';
import Monitor from '@phosphor-icons/core/assets/regular/monitor.svg';
import Storefront from '@phosphor-icons/core/assets/regular/storefront.svg';
import Ticket from '@phosphor-icons/core/assets/regular/ticket.svg';
import UsersThree from '@phosphor-icons/core/assets/regular/users-three.svg';
import type {TableCard} from '@vairolar/core/api/tables/tables';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useLargeText} from '~/component/large-text';
import CardLine from '~/screens/Discover/Card/CardLine';
import {formatInstant} from '~/utils/dates';
import {
  formatDistance,
  formatMoney,
  tableSeats,
  tableWhere,
} from '~/utils/labels';

const VENUE_ICONS = {home: House, public: Storefront};

type Props = {table: TableCard; lines: number};

/** When and where. Large text would cover the art, so it brings the price and seats here too. */
const CardFacts = ({table, lines}: Props) => {
  const {t} = useTranslation('discover');
  const {nextSessionAt, utcOffsetMin, tableUtcOffsetMin, distanceKm, venue} =
    table;
  const {priceCents, minPlayers} = table;
  const largeText = useLargeText();
  const inPerson = table.format === 'in_person';
  return (
    <View className="gap-1.5">
      {largeText && (
        <>
          <CardLine
            icon={Ticket}
            text={
              priceCents
                ? t('perSession', {price: formatMoney(priceCents)})
                : t('free')
            }
          />
          <CardLine
            icon={Armchair}
            text={tableSeats(table)}
            aside={
              minPlayers ? t('card.minPlayers', {count: minPlayers}) : undefined
            }
          />
        </>
      )}
      <CardLine
        icon={CalendarBlank}
        text={
          nextSessionAt
            ? formatInstant(nextSessionAt, utcOffsetMin)
            : t('noNextSession')
        }
        aside={t(`repeats.${table.repeat}`)}
      />
      {nextSessionAt !== null && tableUtcOffsetMin !== utcOffsetMin && (
        <CardLine
          icon={Globe}
          text={t('card.tableTime', {
            time: formatInstant(nextSessionAt, tableUtcOffsetMin, 'time'),
          })}
        />
      )}
      <CardLine
        icon={inPerson ? MapPin : Monitor}
        text={tableWhere(table)}
        lines={lines}
        aside={distanceKm === null ? undefined : formatDistance(distanceKm)}
      />
      {inPerson && (
        <CardLine
          icon={venue ? VENUE_ICONS[venue] : UsersThree}
          text={t('formats.in_person')}
          aside={venue ? t(`venues.${venue}`) : undefined}
        />
      )}
    </View>
  );
};

export default CardFacts;
