import type {StatementLine} from '@vairolar/core/api/money/payouts';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Card from '~/component/Layout/Card';
import Text from '~/component/Text';
import AmountLine from '~/screens/Payouts/Months/AmountLine';
import Breakdown from '~/screens/Payouts/Months/Breakdown';
import {formatInstant} from '~/utils/dates';

type Props = {line: StatementLine; utcOffsetMin: number};

const LineCard = ({line, utcOffsetMin}: Props) => {
  const {t} = useTranslation('payouts');
  const when = formatInstant(line.at, utcOffsetMin, 'day');
  if (!line.session) {
    const method = line.payoutMethod?.toUpperCase();
    return (
      <Card>
        <View>
          <AmountLine
            total
            outgoing
            label={t('statement.payoutBy', {method})}
            cents={line.payoutCents}
          />
          <Text variant="small" tone="muted">
            {when}
          </Text>
        </View>
      </Card>
    );
  }
  const session = formatInstant(line.session.startsAt, utcOffsetMin, 'date');
  return (
    <Card>
      <View>
        <Text variant="strong">{line.session.title}</Text>
        <Text variant="small" tone="muted">
          {t('statement.sessionOf', {when, session})}
        </Text>
      </View>
      <Breakdown amounts={line}>
        <AmountLine total label={t('statement.net')} cents={line.netCents} />
      </Breakdown>
    </Card>
  );
};

export default LineCard;
