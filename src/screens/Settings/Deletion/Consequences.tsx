import Armchair from '@phosphor-icons/core/assets/regular/armchair.svg';
import ChatsCircle from '@phosphor-icons/core/assets/regular/chats-circle.svg';
import Door from '@phosphor-icons/core/assets/regular/door.svg';
import EnvelopeSimple from '@phosphor-icons/core/assets/regular/envelope-simple.svg';
import Eraser from '@phosphor-icons/core/assets/regular/eraser.svg';
import type {DeletionPreview} from '@vairolar/core/api/accounts/own-data';
import {useTranslation} from 'react-i18next';
import Card from '~/component/Layout/Card';
import Section from '~/component/Layout/Section';
import Fact from '~/component/Rows/Fact';
import RowGroup from '~/component/Rows/RowGroup';
import Banner from '~/component/States/Banner';
import LastPayout from '~/screens/Settings/Deletion/LastPayout';
import ExportRow from '~/screens/Settings/ExportRow';
import {formatMoney} from '~/utils/labels';

type Props = {preview: DeletionPreview};

const Consequences = ({preview}: Props) => {
  const {t} = useTranslation('settings');
  const {openTables, seats, availableCents, destination} = preview;
  const amount = formatMoney(availableCents);
  return (
    <>
      {preview.needsDestination && (
        <Banner
          tone="warn"
          title={t('deletion.needsDestination')}
          text={t('deletion.needsDestinationText', {amount})}
        />
      )}
      {availableCents > 0 && destination ? (
        <LastPayout amount={amount} destination={destination} />
      ) : null}
      <Section title={t('deletion.title')} detail={t('deletion.text')}>
        <Card>
          {openTables > 0 && (
            <Fact
              icon={Door}
              text={t('deletion.tables', {count: openTables})}
            />
          )}
          <Fact icon={Armchair} text={t('deletion.seats', {count: seats})} />
          <Fact icon={Eraser} text={t('deletion.erased')} />
          <Fact icon={EnvelopeSimple} text={t('deletion.email')} />
          <Fact icon={ChatsCircle} text={t('deletion.kept')} />
        </Card>
        <RowGroup>
          <ExportRow />
        </RowGroup>
      </Section>
    </>
  );
};

export default Consequences;
