import type {OverlapQuery} from '@vairolar/core/api/tables/gm';
import type {FieldProblems} from '@vairolar/core/check-input';
import type {Schedule} from '@vairolar/core/fields/calendar';
import {datesOf, REPEATS} from '@vairolar/core/rules/recurrence';
import {useTranslation} from 'react-i18next';
import type {Audience} from '~/api/finding/demand-api';
import ChoiceList from '~/component/Inputs/ChoiceList';
import Stepper from '~/component/Inputs/Stepper';
import DatesPreview from '~/screens/TableForm/Schedule/DatesPreview';
import DayAndTime from '~/screens/TableForm/Schedule/DayAndTime';
import DurationField from '~/screens/TableForm/Schedule/DurationField';

type Props = Pick<OverlapQuery, 'tableId' | 'cityId'> & {
  value: Schedule;
  onChange: (schedule: Schedule) => void;
  errors: FieldProblems;
  audience: Audience | null;
};

const ScheduleFields = ({
  value: schedule,
  onChange,
  errors,
  audience,
  ...where
}: Props) => {
  const {t} = useTranslation('tableForm');
  const {firstDate, time, durationMin} = schedule;
  const repeats = schedule.repeat !== 'none';
  const field = <Name extends keyof Schedule>(name: Name) => ({
    value: schedule[name],
    onChange: (value: Schedule[Name]) => onChange({...schedule, [name]: value}),
    error: errors[`schedule.${name}`],
  });

  return (
    <>
      <ChoiceList
        {...field('repeat')}
        label={t('when.repeat')}
        choices={REPEATS.map(value => ({
          value,
          // One more session of a campaign is not a one-shot.
          label:
            value === 'none' && where.tableId
              ? t('add.once')
              : t(`repeats.${value}`),
          detail: value === 'monthly' ? t('when.monthlyHint') : undefined,
        }))}
      />
      <DayAndTime
        dayLabel={t(repeats ? 'when.firstDay' : 'when.day')}
        day={field('firstDate')}
        time={field('time')}
        audience={audience}
        onPick={start =>
          onChange({...schedule, firstDate: start.date, time: start.time})
        }
      />
      <DurationField {...field('durationMin')} />
      {repeats && (
        <Stepper
          {...field('count')}
          label={t('when.count')}
          hint={t('when.countHint')}
          min={1}
          max={52}
        />
      )}
      {firstDate ? (
        <DatesPreview
          {...where}
          dates={datesOf(schedule)}
          time={time}
          durationMin={durationMin}
          scope="one"
        />
      ) : null}
    </>
  );
};

export default ScheduleFields;
