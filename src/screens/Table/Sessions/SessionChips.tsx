import CalendarX from '@phosphor-icons/core/assets/regular/calendar-x.svg';
import CheckCircle from '@phosphor-icons/core/assets/regular/check-circle.svg';
import DiceFive from '@phosphor-icons/core/assets/regular/dice-five.svg';
import Timer from '@phosphor-icons/core/assets/regular/timer.svg';
import UsersThree from '@phosphor-icons/core/assets/regular/users-three.svg';
import type {PastSession} from '@vairolar/core/api/tables/agenda';
import type {Session} from '@vairolar/core/api/tables/sessions';
import {min} from 'date-fns/min';
import {t} from 'i18next';
import type {ComponentProps, ReactNode} from 'react';
import {View} from 'react-native';
import Chip from '~/component/Chip';
import {isPressing} from '~/screens/Table/Seat/main-action';
import {useNow} from '~/store/clock';
import {formatInstant} from '~/utils/dates';
import {formatMoney} from '~/utils/labels';

type ChipProps = ComponentProps<typeof Chip>;

const STATUS_TONES = {
  awaiting_confirmation: 'warn',
  confirmed: 'good',
  cancelled: 'muted',
  disputed: 'bad',
} as const;

const statusChip = ({
  status,
  started,
  mine,
}: Session): ChipProps | undefined => {
  if (status === 'scheduled') {
    return started
      ? {label: t('table:sessions.underWay'), tone: 'accent', icon: DiceFive}
      : undefined;
  }
  return status === 'awaiting_confirmation' && mine?.confirmed
    ? {label: t('table:past.youConfirmed'), tone: 'good', icon: CheckCircle}
    : {label: t(`sessionStatuses.${status}`), tone: STATUS_TONES[status]};
};

const quorumChip = ({quorum}: Session): ChipProps | undefined => {
  if (!quorum) {
    return undefined;
  }
  const {players, minPlayers, runAnyway} = quorum;
  return runAnyway || players >= minPlayers
    ? {label: t('table:quorum.on'), tone: 'accent', icon: DiceFive}
    : {label: t('table:quorum.short', {players, minPlayers}), icon: UsersThree};
};

const standingChip = (
  {mine, status, startsAt, utcOffsetMin}: Session,
  now: Date,
): ChipProps | undefined => {
  if (!mine || status !== 'scheduled') {
    return undefined;
  }
  const {standing, dueAt} = mine;
  if (dueAt) {
    // A new seat can be held past the start, but the session expects only those who paid.
    const when = formatInstant(min([dueAt, startsAt]), utcOffsetMin);
    return {
      label: t('table:sessions.dueBy', {when}),
      tone: isPressing(dueAt, now) ? 'warn' : 'muted',
      icon: Timer,
    };
  }
  const looks = {
    paid: {tone: 'good', icon: CheckCircle},
    free: {tone: 'good', icon: CheckCircle},
    skipping: {icon: CalendarX},
    unpaid: {},
  } as const;
  return {label: t(`table:standings.${standing}`), ...looks[standing]};
};

type ShownSession = Session & Partial<Pick<PastSession, 'payment'>>;

const paymentChip = ({payment}: ShownSession): ChipProps | undefined =>
  payment
    ? {
        label: t(`table:past.${payment.refunded ? 'refunded' : 'paid'}`, {
          amount: formatMoney(payment.amountCents),
        }),
      }
    : undefined;

type Props = {
  session: ShownSession;
  /** Buttons, which share the chips' line when there is room. */
  children?: ReactNode;
};

const SessionChips = ({session, children}: Props) => {
  const now = useNow();
  const chips = [
    statusChip(session),
    standingChip(session, now),
    quorumChip(session),
    paymentChip(session),
  ].filter(chip => chip !== undefined);
  return (
    chips.length > 0 && (
      <View className="flex-row flex-wrap items-center gap-x-1 gap-y-2">
        <View className="max-w-full flex-row flex-wrap gap-1.5">
          {chips.map(chip => (
            <Chip key={chip.label} {...chip} />
          ))}
        </View>
        {children}
      </View>
    )
  );
};

export default SessionChips;
