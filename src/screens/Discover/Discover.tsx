import {useStore} from '@nanostores/react';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {useDeck} from '~/api/finding/deck-api';
import CardStack from '~/screens/Discover/Card/CardStack';
import DeckActions from '~/screens/Discover/DeckActions';
import DeckGround from '~/screens/Discover/DeckGround';
import FilterSheet from '~/screens/Discover/Filters/FilterSheet';
import StaleTablesBanner from '~/screens/Discover/StaleTablesBanner';
import {useDecisions} from '~/screens/Discover/use-decisions';
import {$filters, countFilters} from '~/store/finding/filters';
import {locate} from '~/store/finding/position';

const Discover = () => {
  const navigation = useNavigation();
  const filters = useStore($filters);
  const deck = useDeck(filters);
  const decisions = useDecisions(deck);
  const [filtering, setFiltering] = useState(false);
  const openFilters = () => setFiltering(true);

  useEffect(() => {
    locate({prompt: false});
  }, []);

  return (
    <View className="flex-1 overflow-hidden">
      <View className="w-full max-w-lg flex-1 self-center px-3">
        <StaleTablesBanner query={deck.query} />
        <View className="z-10 flex-1">
          {deck.cards.length === 0 && (
            <DeckGround
              query={deck.query}
              finished={deck.finished}
              onFilter={openFilters}
            />
          )}
          <CardStack
            cards={deck.cards}
            decisions={decisions}
            onOpen={tableId => navigation.navigate('TableDetail', {tableId})}
          />
        </View>
        <DeckActions
          canDecide={deck.cards.length > 0}
          filterCount={countFilters(filters)}
          onDecide={decisions.decide}
          onUndo={decisions.undo}
          onFilter={openFilters}
        />
      </View>
      <FilterSheet open={filtering} onClose={() => setFiltering(false)} />
    </View>
  );
};

export default Discover;
