import Prohibit from '@phosphor-icons/core/assets/regular/prohibit.svg';
import ShieldCheck from '@phosphor-icons/core/assets/regular/shield-check.svg';
import type {Person} from '@vairolar/core/api/accounts/accounts';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '~/component/Button/Button';
import Page from '~/component/Layout/Page';
import EmptyState from '~/component/States/EmptyState';
import BlockSheet from '~/screens/Trust/Safety/BlockSheet';
import {personName} from '~/utils/labels';

type Props = {title: string; person: Person; onDone: () => void};

const BlockOffer = ({title, person, onDone}: Props) => {
  const {t} = useTranslation('trust');
  const [asking, setAsking] = useState(false);
  const name = personName(person);
  return (
    <Page>
      <EmptyState icon={ShieldCheck} title={title} text={t('block.offer')}>
        <Button
          variant="tonal"
          icon={Prohibit}
          label={t('block.action', {name})}
          onPress={() => setAsking(true)}
        />
        <Button variant="quiet" label={t('buttons.notNow')} onPress={onDone} />
      </EmptyState>
      <BlockSheet
        person={person}
        open={asking}
        onClose={() => setAsking(false)}
        onBlocked={onDone}
      />
    </Page>
  );
};

export default BlockOffer;
