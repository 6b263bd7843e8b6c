import type {GmSession} from '@vairolar/core/api/tables/gm';
import {useTranslation} from 'react-i18next';
import Section from '~/component/Layout/Section';
import RowGroup from '~/component/Rows/RowGroup';
import ShowMore from '~/screens/Gm/Parts/ShowMore';
import SidePart from '~/screens/Gm/Parts/SidePart';
import SessionRow from '~/screens/Gm/Table/SessionRow';
import type {Paging, Query} from '~/types/query';

type Props = {query: Query<{items: GmSession[]; next: string | null}> & Paging};

const SettledSessions = ({query}: Props) => {
  const {t} = useTranslation('gm');
  return (
    <SidePart query={query} failure={t('sessions.settledFailed')}>
      {({items}) =>
        items.length > 0 && (
          <Section title={t('sessions.settled')}>
            <RowGroup>
              {items.map(session => (
                <SessionRow key={session.id} session={session} />
              ))}
            </RowGroup>
            <ShowMore query={query} />
          </Section>
        )
      }
    </SidePart>
  );
};

export default SettledSessions;
