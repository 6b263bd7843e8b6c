import Campfire from '@phosphor-icons/core/assets/regular/campfire.svg';
import Export from '@phosphor-icons/core/assets/regular/export.svg';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {shareStatement, useStatement} from '~/api/payouts-api';
import {useAction} from '~/api/use-action';
import FloatingAction from '~/component/Button/FloatingAction';
import ListPage from '~/component/Layout/ListPage';
import EmptyState from '~/component/States/EmptyState';
import LineCard from '~/screens/Payouts/Months/LineCard';
import MonthSummary from '~/screens/Payouts/Months/MonthSummary';

const Statement = () => {
  const {t} = useTranslation('payouts');
  const [month, setMonth] = useState<string | null>(null);
  const query = useStatement(month ?? undefined);
  const share = useAction(shareStatement);
  const statement = query.data;
  return (
    <ListPage
      query={query}
      items={statement?.lines}
      keyOf={line => line.id}
      kindOf={line => (line.session ? 'session' : 'payout')}
      renderItem={line =>
        statement && (
          <LineCard line={line} utcOffsetMin={statement.utcOffsetMin} />
        )
      }
      header={
        statement && <MonthSummary statement={statement} onMonth={setMonth} />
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
