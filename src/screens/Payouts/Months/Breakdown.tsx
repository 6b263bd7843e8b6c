import type {StatementAmounts} from '@vairolar/core/api/money/payouts';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AmountLine from '~/screens/Payouts/Months/AmountLine';

type Props = {amounts: StatementAmounts; children: ReactNode};

/** Gross and what came off it, then a last line of the caller's. */
const Breakdown = ({amounts, children}: Props) => {
  const {t} = useTranslation('payouts');
  return (
    <View className="gap-1.5 border-t border-line pt-3">
      <AmountLine label={t('statement.gross')} cents={amounts.grossCents} />
      <AmountLine
        outgoing
        label={t('statement.fee')}
        cents={amounts.feeCents}
      />
      {amounts.refundCents > 0 && (
        <AmountLine
          outgoing
          label={t('statement.refund')}
          cents={amounts.refundCents}
        />
      )}
      {children}
    </View>
  );
};

export default Breakdown;
