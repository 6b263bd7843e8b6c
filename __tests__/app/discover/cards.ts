import {randomUUID} from 'node:crypto';
import type {TableCard} from '@vairolar/core/api/tables/tables';
import {testUser} from '../../support/app/test-user';

export const cardOf = (title: string, changes: Partial<TableCard> = {}) => ({
  id: randomUUID(),
  title,
  systemId: 'tormenta20',
  system: {id: 'tormenta20', name: 'Tormenta20'},
  gm: {id: randomUUID(), displayName: 'Ivo', avatarUrl: null, isFounder: false},
  styles: ['combat'],
  format: 'in_person',
  district: 'Pinheiros',
  city: testUser.city,
  lat: -23.56,
  lng: -46.68,
  distanceKm: 4.7,
  seats: 4,
  openSeats: 3,
  minPlayers: null,
  priceCents: 0,
  status: 'open',
  repeat: 'weekly',
  nextSessionAt: '2027-01-16T01:00:00.000Z',
  utcOffsetMin: -180,
  tableUtcOffsetMin: -180,
  slots: [14],
  score: 100,
  sharedSlots: [14],
  sharedStyles: ['combat'],
  venue: null,
  beginnersWelcome: false,
  contentNotes: '',
  safetyTools: [],
  bring: '',
  ...changes,
});

export const pageOf = (items: object[], next: string | null = null) => ({
  items,
  next,
});
