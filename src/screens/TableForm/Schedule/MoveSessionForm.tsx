import * as sessions from '@vairolar/core/api/tables/sessions';
import type {TableDetail} from '@vairolar/core/api/tables/tables';
import {useTranslation} from 'react-i18next';
import {moveSession} from '~/api/tables/gm-api';
import {useForm} from '~/api/use-form';
import FloatingAction from '~/component/Button/FloatingAction';
import ChoiceList from '~/component/Inputs/ChoiceList';
import Card from '~/component/Layout/Card';
import Page from '~/component/Layout/Page';
import Banner from '~/component/States/Banner';
import TableName from '~/component/Tables/TableName';
import {audienceOf} from '~/screens/TableForm/Demand/audience';
import {useFinish} from '~/screens/Gm/Parts/use-finish';
import DatesPreview from '~/screens/TableForm/Schedule/DatesPreview';
import DayAndTime from '~/screens/TableForm/Schedule/DayAndTime';
import DurationField from '~/screens/TableForm/Schedule/DurationField';
import {
  shiftedDates,
  wallClockOf,
} from '~/screens/TableForm/Schedule/plan-dates';
import {formatInstant} from '~/utils/dates';

type Props = {table: TableDetail; session: sessions.Session};

const MoveSessionForm = ({table, session}: Props) => {
  const {t} = useTranslation('tableForm');
  const finish = useFinish();
  const start = wallClockOf(session);
  const old: Required<sessions.Move> = {
    ...start,
    fromDate: start.date,
    durationMin: session.durationMin,
    scope: 'one',
  };
  const later = table.sessions.filter(
    ({startsAt, actions}) =>
      startsAt > session.startsAt && actions.includes('move'),
  );
  const movingWith = (scope: sessions.Scope) =>
    scope === 'following' ? later : [];

  const form = useForm(sessions.moveSession.body, old, {
    onSubmit: async move => {
      await moveSession(session.id, move);
      finish(t('move.done', {count: movingWith(move.scope).length + 1}));
    },
  });
  const {date, time, durationMin, scope} = form.values;
  const dates = shiftedDates(session, movingWith(scope), date);
  const keepsStart =
    date === old.date && time === old.time && scope === old.scope;
  const keepsLength = durationMin === old.durationMin;
  const onlyLengthChanges = keepsStart && !keepsLength;
  const isPaid = table.priceCents > 0;
  const effect = onlyLengthChanges
    ? isPaid && t('move.effectOfLength')
    : t(isPaid ? 'move.effectPaid' : 'move.effect');

  return (
    <Page
      form
      action={
        <FloatingAction
          label={t('move.submit', {count: dates.length})}
          disabled={keepsStart && keepsLength}
          busy={form.busy}
          onPress={form.submit}
        />
      }>
      <Card>
        <TableName
          table={table}
          detail={t('move.from', {
            when: formatInstant(session.startsAt, session.tableUtcOffsetMin),
          })}
        />
      </Card>
      {table.openSeats < table.seats && effect && <Banner text={effect} />}
      <DayAndTime
        dayLabel={t('move.day')}
        day={form.field('date')}
        time={form.field('time')}
        audience={audienceOf(table)}
        onPick={form.change}
      />
      <DurationField {...form.field('durationMin')} />
      {later.length > 0 && (
        <ChoiceList
          {...form.field('scope')}
          label={t('scope.label')}
          choices={[
            {value: 'one', label: t('scope.one')},
            {
              value: 'following',
              label: t('scope.following', {count: later.length}),
            },
          ]}
        />
      )}
      <DatesPreview
        tableId={table.id}
        movingId={session.id}
        scope={scope}
        dates={dates}
        time={time}
        durationMin={durationMin}
      />
    </Page>
  );
};

export default MoveSessionForm;
