import Campfire from '@phosphor-icons/core/assets/regular/campfire.svg';
import Export from '@phosphor-icons/core/assets/regular/export.svg';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {shareStatement, useStatement} from '~/api/money/payouts-api';
import {useAction} from '~/api/use-action';
import FloatingAction from '~/component/Button/FloatingAction';
import ListPage from '~/component/Layout/ListPage';
import EmptyState from '~/component/States/EmptyState';
import LineCard from '~/screens/Payouts/Months/LineCard';
import MonthBar from '~/screens/Payouts/Months/MonthBar';
import MonthSummary from '~/screens/Payouts/Months/MonthSummary';

const Statement = () => {
  const {t} = useTranslation('payouts');
  const [month, setMonth] = useState<string>();
  const query = useStatement(month);
  const share = useAction(shareStatement);
  // The last month read keeps the arrows working, but its figures are not this month's.
  const lastRead = query.data;
  const statement = !month || lastRead?.month === month ? lastRead : undefined;
  return (
    <ListPage
      query={{...query, data: statement}}
      items={statement?.lines}
      keyOf={line => line.id}
      kindOf={line => (line.session ? 'session' : 'payout')}
      renderItem={line =>
        statement && (
          <LineCard line={line} utcOffsetMin={statement.utcOffsetMin} />
        )
      }
      header={
        lastRead && (
          <>
            <MonthBar
              {...lastRead}
              month={month ?? lastRead.month}
              onChange={setMonth}
            />
            {statement && statement.lines.length > 0 && (
              <MonthSummary totals={statement.totals} />
            )}
          </>
        )
      }
      empty={
        <EmptyState
          icon={Campfire}
          title={t('statement.emptyTitle')}
          text={t('statement.emptyText')}
        />
      }
      action={
        statement &&
        statement.lines.length > 0 && (
          <FloatingAction
            icon={Export}
            label={t('statement.share')}
            busy={share.busy}
            onPress={() => share.run(statement.month)}
          />
        )
      }
    />
  );
};

export default Statement;
