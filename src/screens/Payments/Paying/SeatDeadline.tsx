import Hourglass from '@phosphor-icons/core/assets/regular/hourglass.svg';
import type {Bill} from '@vairolar/core/api/money/payments';
import {differenceInHours} from 'date-fns/differenceInHours';
import {useTranslation} from 'react-i18next';
import Fact from '~/component/Rows/Fact';
import {useNow} from '~/store/clock';
import {formatInstant, formatRelative} from '~/utils/dates';

const URGENT_HOURS = 6;

type Props = {bill: Bill};

const SeatDeadline = ({bill: {dueAt, session}}: Props) => {
  const {t} = useTranslation('payments');
  const now = useNow();
  return dueAt ? (
    <Fact
      icon={Hourglass}
      tone={differenceInHours(dueAt, now) < URGENT_HOURS ? 'warn' : 'muted'}
      text={t('seatDeadline', {
        left: formatRelative(dueAt, now),
        when: formatInstant(dueAt, session.utcOffsetMin),
      })}
    />
  ) : null;
};

export default SeatDeadline;
