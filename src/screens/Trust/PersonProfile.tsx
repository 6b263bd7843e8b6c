import Ghost from '@phosphor-icons/core/assets/regular/ghost.svg';
import {useTranslation} from 'react-i18next';
import {usePerson} from '~/api/trust/people-api';
import {useReviews} from '~/api/trust/reviews-api';
import GotItButton from '~/component/Button/GotItButton';
import ListPage from '~/component/Layout/ListPage';
import Page from '~/component/Layout/Page';
import EmptyState from '~/component/States/EmptyState';
import PersonSections from '~/screens/Trust/Person/PersonSections';
import ReviewCard from '~/screens/Trust/Reviews/ReviewCard';
import type {ScreenProps} from '~/types/routes';

const PersonProfile = ({route}: ScreenProps<'PersonProfile'>) => {
  const {t} = useTranslation('trust');
  const person = usePerson(route.params.userId);
  const reviews = useReviews(route.params.userId);

  if (person.error?.status === 404) {
    return (
      <Page>
        <EmptyState
          icon={Ghost}
          title={t('person.gone')}
          text={t('person.goneHint')}>
          <GotItButton />
        </EmptyState>
      </Page>
    );
  }
  return (
    <ListPage
      query={{
        ...reviews,
        ...person,
        error: person.error ?? (person.data && reviews.error),
        refresh: async () => {
          await Promise.all([person.refresh(), reviews.refresh()]);
        },
      }}
      header={person.data && <PersonSections person={person.data} />}
      items={person.data && reviews.data?.items}
      keyOf={review => review.id}
      renderItem={review => <ReviewCard key={review.id} review={review} />}
      empty={null}
    />
  );
};

export default PersonProfile;
