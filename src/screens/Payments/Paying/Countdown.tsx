import Timer from '@phosphor-icons/core/assets/regular/timer.svg';
import type {Bill, Payment} from '@vairolar/core/api/money/payments';
import {differenceInSeconds} from 'date-fns/differenceInSeconds';
import {min} from 'date-fns/min';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Chip from '~/component/Chip';
import {useNow} from '~/store/clock';

const URGENT_SECONDS = 5 * 60;

type Props = {bill: Bill; charge: Payment};

/** The time left on a charge, which also ends when the seat lapses. */
const Countdown = ({bill: {dueAt}, charge: {expiresAt}}: Props) => {
  const {t} = useTranslation('payments');
  const endsAt = min([expiresAt, dueAt ?? expiresAt]);
  const seconds = Math.max(0, differenceInSeconds(endsAt, useNow(1000)));
  const left = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  return (
    <View accessible role="timer">
      <Chip
        icon={Timer}
        tone={seconds < URGENT_SECONDS ? 'warn' : 'muted'}
        label={t('expiresIn', {left})}
      />
    </View>
  );
};

export default Countdown;
