import type {TableCard} from '@vairolar/core/api/tables/tables';
import SwipeCard from '~/screens/Discover/Card/SwipeCard';
import type {Decisions} from '~/screens/Discover/use-decisions';

type Props = {
  cards: TableCard[];
  decisions: Decisions;
  onOpen: (tableId: string) => void;
};

/** One keyed list, so that a card stays mounted from under the top one until it has flown off. */
const CardStack = ({cards: [top, under], decisions, onOpen}: Props) =>
  [
    {table: under, place: 'under' as const},
    {table: top, place: 'top' as const},
    ...decisions.flights.filter(
      ({table}) => table.id !== top?.id && table.id !== under?.id,
    ),
  ].map(
    ({table, place}) =>
      table && (
        <SwipeCard
          key={table.id}
          table={table}
          place={place}
          decisions={decisions}
          onOpen={() => onOpen(table.id)}
        />
      ),
  );

export default CardStack;
