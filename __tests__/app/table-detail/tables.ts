import {testUser} from '../../support/app/test-user';

export const inHours = hours =>
  new Date(Date.now() + hours * 3_600_000).toISOString();

export const TABLE_ID = '3f1c2b7e-8a54-4c0d-9e21-5b7a6d4c1e90';

export const ADDRESS = 'Rua das Tavernas, 20, Pinheiros, São Paulo, SP';

export const place = {address: 'Rua das Tavernas, 20', district: 'Pinheiros'};

export const card = {
  id: TABLE_ID,
  title: 'A Maldição do Farol',
  systemId: 'tormenta20',
  system: {id: 'tormenta20', name: 'Tormenta20'},
  gm: {id: 'ivo', displayName: 'Mestre Ivo', avatarUrl: null, isFounder: true},
  styles: ['roleplay', 'combat'],
  format: 'in_person',
  district: 'Pinheiros',
  city: testUser.city,
  distanceKm: 3.2,
  seats: 4,
  openSeats: 2,
  minPlayers: null,
  priceCents: 3000,
  status: 'open',
  repeat: 'weekly',
  nextSessionAt: inHours(72),
  utcOffsetMin: -180,
  tableUtcOffsetMin: -180,
  slots: [14],
  score: 80,
  sharedSlots: [14],
  sharedStyles: ['roleplay'],
  venue: 'home',
  beginnersWelcome: true,
  contentNotes: '',
  safetyTools: ['x_card'],
  bring: '',
};

export const mine = (changes = {}) => ({
  standing: 'paid',
  dueAt: null,
  paymentId: 'payment',
  confirmed: false,
  disputed: false,
  ...changes,
});

export const session = (changes = {}) => ({
  id: 'first',
  tableId: TABLE_ID,
  startsAt: card.nextSessionAt,
  durationMin: 180,
  status: 'scheduled',
  utcOffsetMin: -180,
  tableUtcOffsetMin: -180,
  started: false,
  cancelReason: null,
  releaseAt: null,
  quorum: null,
  mine: null,
  actions: [],
  ...changes,
});

export const detail = (changes = {}) => ({
  ...card,
  description: 'O farol apagou há três noites.',
  sessions: [session()],
  membership: null,
  waitlistPosition: null,
  nextPayment: null,
  actions: ['request'],
  ...changes,
});
