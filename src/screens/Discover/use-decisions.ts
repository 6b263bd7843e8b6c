import {useStore} from '@nanostores/react';
import type {TableCard} from '@vairolar/core/api/tables/tables';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import type {useDeck} from '~/api/finding/deck-api';
import {swipeTable} from '~/api/finding/swipes-api';
import {$lastPass, $queuedCount, type Direction} from '~/store/finding/swipes';
import {haptic} from '~/utils/haptics';
import {toast} from '~/utils/toast';

type Flight = {table: TableCard; place: Direction};

export type Decisions = ReturnType<typeof useDecisions>;

/** A decision counts at once. Its card stays in `flights` until it is off the screen. */
export const useDecisions = ({
  cards: [top, next],
  query,
  putBack,
}: ReturnType<typeof useDeck>) => {
  const {t} = useTranslation('discover');
  const lastPass = useStore($lastPass);
  const [flights, setFlights] = useState<Flight[]>([]);
  const [returnedId, setReturnedId] = useState<string>();

  const endFlight = useCallback(
    (tableId: string) =>
      setFlights(all => all.filter(({table}) => table.id !== tableId)),
    [],
  );

  const announce = (table?: TableCard) =>
    AccessibilityInfo.announceForAccessibility(
      table ? t('nowShowing', {title: table.title}) : t('empty.title'),
    );

  /** Answers whether the card leaves. */
  const decide = (direction: Direction) => {
    if (!top) {
      return false;
    }
    if (!swipeTable(top, direction)) {
      toast(t('queue.full'), {tone: 'warn', detail: t('queue.fullHint')});
      return false;
    }
    haptic('decide');
    setFlights(all => [{table: top, place: direction}, ...all]);
    announce(next);
    if (query.offline && $queuedCount.get() === 1) {
      toast(t('problems.offline'), {tone: 'warn', detail: t('queue.kept')});
    }
    return true;
  };

  const undo =
    lastPass && putBack
      ? () => {
          swipeTable(lastPass, 'undo');
          haptic('select');
          endFlight(lastPass.id);
          setReturnedId(lastPass.id);
          putBack(lastPass);
          announce(lastPass);
        }
      : undefined;

  return {decide, undo, flights, endFlight, returnedId};
};
