import CaretLeft from '@phosphor-icons/core/assets/regular/caret-left.svg';
import CaretRight from '@phosphor-icons/core/assets/regular/caret-right.svg';
import type {Statement} from '@vairolar/core/api/payouts';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import IconButton from '~/component/Button/IconButton';
import Card from '~/component/Layout/Card';
import Section from '~/component/Layout/Section';
import Text from '~/component/Text';
import Figure from '~/screens/Payouts/Figure';
import AmountLine from '~/screens/Payouts/Months/AmountLine';
import Breakdown from '~/screens/Payouts/Months/Breakdown';
import {formatCalendarDate} from '~/utils/dates';

type Props = {statement: Statement; onMonth: (month: string | null) => void};

const MonthSummary = ({statement, onMonth}: Props) => {
  const {t} = useTranslation('payouts');
  const {previousMonth, nextMonth, totals} = statement;
  const name = formatCalendarDate(statement.month, 'month');
  return (
    <>
      <View className="flex-row items-center gap-2">
        <IconButton
          variant="card"
          icon={CaretLeft}
          label={t('statement.previous')}
          disabled={!previousMonth}
          onPress={() => onMonth(previousMonth)}
        />
        <Text role="heading" variant="heading" className="flex-1 text-center">
          {name.charAt(0).toUpperCase() + name.slice(1)}
        </Text>
        <IconButton
          variant="card"
          icon={CaretRight}
          label={t('statement.next')}
          disabled={!nextMonth}
          onPress={() => onMonth(nextMonth)}
        />
      </View>
      {statement.lines.length > 0 && (
        <>
          <Card>
            <Figure
              large
              label={t('statement.monthNet')}
              cents={totals.netCents}
            />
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
      )}
    </>
  );
};

export default MonthSummary;
