import CalendarDots from '@phosphor-icons/core/assets/regular/calendar-dots.svg';
import Compass from '@phosphor-icons/core/assets/regular/compass.svg';
import MapTrifold from '@phosphor-icons/core/assets/regular/map-trifold.svg';
import type {Role} from '~/store/account';
import type {Drawing} from '~/types/icon';
import type {Segment} from '~/types/routes';
import {lazy} from '~/utils/lazy-screen';

export const SEGMENT_SCREENS = {
  Discover: lazy(() => import('~/screens/Discover/Discover')),
  TableMap: lazy(() => import('~/screens/Map/TableMap')),
  MyTables: lazy(() => import('~/screens/Agenda/MyTables')),
  GmTables: lazy(() => import('~/screens/Gm/GmTables')),
  Payouts: lazy(() => import('~/screens/Payouts/Payouts')),
};

/** A player's three labels do not fit the header in large text. */
export const SEGMENT_ICONS: Partial<Record<Segment, Drawing>> = {
  Discover: Compass,
  TableMap: MapTrifold,
  MyTables: CalendarDots,
};

export const SEGMENTS_OF: Record<Role, [Segment, ...Segment[]]> = {
  player: ['Discover', 'TableMap', 'MyTables'],
  gm: ['GmTables', 'Payouts'],
};
