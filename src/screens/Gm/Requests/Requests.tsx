import type {TableCard} from '@vairolar/core/api/tables/tables';
import {useTranslation} from 'react-i18next';
import type {useRequests} from '~/api/tables/gm-api';
import Card from '~/component/Layout/Card';
import Section from '~/component/Layout/Section';
import ShowMore from '~/screens/Gm/Parts/ShowMore';
import SidePart from '~/screens/Gm/Parts/SidePart';
import RequestAnswers from '~/screens/Gm/Requests/RequestAnswers';
import RequestFacts from '~/screens/Gm/Requests/RequestFacts';

type Props = {table: TableCard; query: ReturnType<typeof useRequests>};

const Requests = ({table, query}: Props) => {
  const {t} = useTranslation('gm');
  const isFull = table.status === 'full';
  const paidHint = table.priceCents > 0 ? t('requests.paidHint') : undefined;
  return (
    <SidePart query={query} failure={t('requests.failed')}>
      {({items, total}) =>
        total > 0 && (
          <Section
            title={t('requests.title', {total})}
            detail={isFull ? t('requests.fullHint') : paidHint}>
            {items.map(request => (
              <Card key={request.id}>
                <RequestFacts request={request} />
                <RequestAnswers request={request} isFull={isFull} />
              </Card>
            ))}
            <ShowMore query={query} />
          </Section>
        )
      }
    </SidePart>
  );
};

export default Requests;
