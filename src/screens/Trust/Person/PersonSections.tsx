import Prohibit from '@phosphor-icons/core/assets/regular/prohibit.svg';
import {useNavigation} from '@react-navigation/native';
import type {PersonProfile} from '@vairolar/core/api/trust/people';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Section from '~/component/Layout/Section';
import RowGroup from '~/component/Rows/RowGroup';
import Banner from '~/component/States/Banner';
import TableRow from '~/component/Tables/TableRow';
import PersonCard from '~/screens/Trust/Person/PersonCard';
import RecordMeter from '~/screens/Trust/Person/RecordMeter';
import UnblockSheet from '~/screens/Trust/Safety/UnblockSheet';

type Props = {person: PersonProfile};

/** Everything on a profile above its reviews. */
const PersonSections = ({person}: Props) => {
  const {t} = useTranslation('trust');
  const {navigate} = useNavigation();
  const [unblocking, setUnblocking] = useState(false);
  return (
    <>
      {person.blocked && (
        <Banner
          tone="muted"
          icon={Prohibit}
          text={t('person.blocked')}
          action={{
            label: t('unblock.confirm'),
            onPress: () => setUnblocking(true),
          }}
        />
      )}
      <PersonCard person={person} />
      <Section title={t('record.title')}>
        <RowGroup>
          {person.isGm && <RecordMeter as="gm" record={person.gmRecord} />}
          {(!person.isGm || person.playerRecord) && (
            <RecordMeter as="player" record={person.playerRecord} />
          )}
        </RowGroup>
      </Section>
      {person.tables.length > 0 && (
        <Section title={t('person.tables')}>
          {person.tables.map(table => (
            <TableRow
              key={table.id}
              table={table}
              onPress={() => navigate('TableDetail', {tableId: table.id})}
            />
          ))}
        </Section>
      )}
      {person.isGm && (
        <Section
          title={t('reviews.count', {count: person.rating?.count ?? 0})}
          detail={t('reviews.how')}
        />
      )}
      <UnblockSheet
        person={unblocking ? person : undefined}
        onClose={() => setUnblocking(false)}
      />
    </>
  );
};

export default PersonSections;
