import type {Role} from '~/store/account';
import type {Segment} from '~/types/routes';
import {lazy} from '~/utils/lazy-screen';

export const SEGMENT_SCREENS = {
  Discover: lazy(() => import('~/screens/Discover/Discover')),
  TableMap: lazy(() => import('~/screens/Map/TableMap')),
  MyTables: lazy(() => import('~/screens/Agenda/MyTables')),
  GmTables: lazy(() => import('~/screens/Gm/GmTables')),
  Payouts: lazy(() => import('~/screens/Payouts/Payouts')),
};

export const SEGMENTS_OF: Record<Role, [Segment, ...Segment[]]> = {
  player: ['Discover', 'TableMap', 'MyTables'],
  gm: ['GmTables', 'Payouts'],
};
