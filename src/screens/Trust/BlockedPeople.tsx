import HandPeace from '@phosphor-icons/core/assets/regular/hand-peace.svg';
import type {Person} from '@vairolar/core/api/accounts/accounts';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useBlockedPeople} from '~/api/trust/people-api';
import Button from '~/component/Button/Button';
import ListPage from '~/component/Layout/ListPage';
import EmptyState from '~/component/States/EmptyState';
import Text from '~/component/Text';
import PersonLink from '~/screens/Trust/Person/PersonLink';
import UnblockSheet from '~/screens/Trust/Safety/UnblockSheet';
import {personName} from '~/utils/labels';

const BlockedPeople = () => {
  const {t} = useTranslation('trust');
  const blocked = useBlockedPeople();
  const [chosen, setChosen] = useState<Person>();
  const people = blocked.data?.items;

  return (
    <>
      <ListPage
        query={blocked}
        items={people}
        keyOf={person => person.id}
        header={
          people?.length ? (
            <Text variant="small" tone="muted">
              {t('blocked.about')}
            </Text>
          ) : null
        }
        renderItem={person => (
          <View className="flex-row flex-wrap items-center justify-end rounded-xl bg-card px-4 py-3">
            <View className="shrink grow basis-40">
              <PersonLink person={person} />
            </View>
            <Button
              variant="quiet"
              className="-mr-4"
              label={t('unblock.confirm')}
              aria-label={t('unblock.action', {name: personName(person)})}
              onPress={() => setChosen(person)}
            />
          </View>
        )}
        empty={
          <EmptyState
            icon={HandPeace}
            title={t('blocked.empty')}
            text={t('blocked.emptyHint')}
          />
        }
      />
      <UnblockSheet person={chosen} onClose={() => setChosen(undefined)} />
    </>
  );
};

export default BlockedPeople;
