import ArrowUUpLeft from '@phosphor-icons/core/assets/regular/arrow-u-up-left.svg';
import CalendarX from '@phosphor-icons/core/assets/regular/calendar-x.svg';
import ShieldCheck from '@phosphor-icons/core/assets/regular/shield-check.svg';
import Warning from '@phosphor-icons/core/assets/regular/warning.svg';
import type {Bill} from '@vairolar/core/api/money/payments';
import {useTranslation} from 'react-i18next';
import Card from '~/component/Layout/Card';
import Fact from '~/component/Rows/Fact';
import Text from '~/component/Text';
import {formatInstant} from '~/utils/dates';

type Props = {bill: Bill};

const Protection = ({bill: {refundableUntil, session}}: Props) => {
  const {t} = useTranslation('payments');
  return (
    <Card>
      <Text role="heading" variant="strong">
        {t('protection.title')}
      </Text>
      <Fact icon={ShieldCheck} text={t('protection.held')} />
      <Fact icon={CalendarX} text={t('protection.cancelled')} />
      {refundableUntil ? (
        <Fact
          icon={ArrowUUpLeft}
          text={t('protection.backOut', {
            when: formatInstant(refundableUntil, session.utcOffsetMin),
          })}
        />
      ) : (
        <Fact icon={Warning} tone="warn" text={t('protection.tooClose')} />
      )}
    </Card>
  );
};

export default Protection;
