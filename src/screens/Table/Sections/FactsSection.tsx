import CalendarBlank from '@phosphor-icons/core/assets/regular/calendar-blank.svg';
import Coins from '@phosphor-icons/core/assets/regular/coins.svg';
import MapPin from '@phosphor-icons/core/assets/regular/map-pin.svg';
import Monitor from '@phosphor-icons/core/assets/regular/monitor.svg';
import UsersThree from '@phosphor-icons/core/assets/regular/users-three.svg';
import {useTranslation} from 'react-i18next';
import type {KnownTable} from '~/api/tables/tables-api';
import Row from '~/component/Rows/Row';
import RowGroup from '~/component/Rows/RowGroup';
import {tableTimeOf, whereaboutsOf} from '~/screens/Table/table-labels';
import {formatInstant} from '~/utils/dates';
import {
  formatDistance,
  formatMoney,
  tableSeats,
  tableWhere,
} from '~/utils/labels';

type Props = {table: KnownTable};

const FactsSection = ({table}: Props) => {
  const {t} = useTranslation('table');
  const {nextSessionAt, distanceKm, priceCents, seats, format} = table;
  const where = [
    tableWhere(table),
    distanceKm !== null && formatDistance(distanceKm),
  ];
  return (
    <RowGroup>
      {nextSessionAt ? (
        <Row
          icon={CalendarBlank}
          label={formatInstant(nextSessionAt, table.utcOffsetMin)}
          detail={tableTimeOf(nextSessionAt, table) ?? t('facts.nextSession')}
        />
      ) : null}
      {!whereaboutsOf(table) && (
        <Row
          icon={format === 'online' ? Monitor : MapPin}
          label={where.filter(Boolean).join(' · ')}
          detail={t(`facts.membersOnly.${format}`)}
        />
      )}
      {priceCents > 0 ? (
        <Row
          icon={Coins}
          label={t('perSession', {price: formatMoney(priceCents)})}
          detail={t('facts.refundRule')}
        />
      ) : (
        <Row icon={Coins} label={t('free')} />
      )}
      {table.status !== 'closed' && (
        <Row
          icon={UsersThree}
          label={tableSeats(table)}
          detail={t('facts.seatsTaken', {
            taken: seats - table.openSeats,
            count: seats,
          })}
        />
      )}
    </RowGroup>
  );
};

export default FactsSection;
