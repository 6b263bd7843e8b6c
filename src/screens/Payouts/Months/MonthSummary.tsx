import type {StatementAmounts} from '@vairolar/core/api/money/payouts';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Card from '~/component/Layout/Card';
import Section from '~/component/Layout/Section';
import Figure from '~/screens/Payouts/Figure';
import AmountLine from '~/screens/Payouts/Months/AmountLine';
import Breakdown from '~/screens/Payouts/Months/Breakdown';

type Props = {totals: StatementAmounts};

const MonthSummary = ({totals}: Props) => {
  const {t} = useTranslation('payouts');
  return (
    <>
      <Card>
        <Figure large label={t('statement.monthNet')} cents={totals.netCents} />
        <Breakdown amounts={totals}>
          <View className="mt-1.5 border-t border-line pt-3">
            <AmountLine
              label={t('statement.payout')}
              cents={totals.payoutCents}
            />
          </View>
        </Breakdown>
      </Card>
      <Section title={t('statement.lines')} detail={t('statement.rule')} />
    </>
  );
};

export default MonthSummary;
