import {UTC_OFFSETS} from '@vairolar/core/rules/slots';
import {useTranslation} from 'react-i18next';
import type {Audience} from '~/api/finding/demand-api';
import DateTimeField from '~/component/Inputs/DateTimeField';
import type {Start} from '~/screens/TableForm/Demand/cells';
import DemandGrid from '~/screens/TableForm/Demand/DemandGrid';
import {serverNow} from '~/store/clock';
import {toCalendar} from '~/utils/dates';

type Input = {value: string; onChange: (value: string) => void; error?: string};

type Props = {
  dayLabel: string;
  day: Input;
  time: Input;
  audience: Audience | null;
  /** The grid sets both at once. */
  onPick: (start: Start) => void;
};

/** The one place where a GM picks when to play: for a new table, more sessions or a move. */
const DayAndTime = ({dayLabel, day, time, audience, onPick}: Props) => {
  const {t} = useTranslation('tableForm');
  // The server knows the table's zone; this only rules out days that are over in all of Brazil.
  const earliest = toCalendar(serverNow(), Math.min(...UTC_OFFSETS)).date;
  return (
    <>
      {audience && (
        <DemandGrid
          audience={audience}
          value={{date: day.value, time: time.value}}
          onChange={onPick}
        />
      )}
      <DateTimeField
        {...day}
        mode="date"
        label={dayLabel}
        minimumDate={earliest}
      />
      <DateTimeField {...time} mode="time" label={t('when.time')} />
    </>
  );
};

export default DayAndTime;
