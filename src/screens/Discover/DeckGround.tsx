import {ScrollView} from 'react-native';
import LoadFailure from '~/component/States/LoadFailure';
import CardSkeleton from '~/screens/Discover/Card/CardSkeleton';
import EmptyDeck from '~/screens/Discover/EmptyDeck';
import type {Query} from '~/types/query';

type Props = {query: Query<unknown>; finished: boolean; onFilter: () => void};

/** What shows when there is no card. */
const DeckGround = ({query, finished, onFilter}: Props) =>
  finished || query.offline || query.error ? (
    <ScrollView contentContainerClassName="grow justify-center px-1">
      {finished ? (
        <EmptyDeck onFilter={onFilter} />
      ) : (
        <LoadFailure query={query} />
      )}
    </ScrollView>
  ) : (
    <CardSkeleton />
  );

export default DeckGround;
