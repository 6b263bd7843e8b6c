import {testUser} from '../../support/app/test-user';

export const listOf = (items, more = {}) => ({items, next: null, ...more});

export const player = displayName => ({
  ...testUser,
  id: displayName.toLowerCase(),
  displayName,
});

/** Fridays at 19:00 in São Paulo, far enough ahead to stay in the future. */
export const sessionOf = (week, changes = {}) => ({
  id: `s${week}`,
  tableId: 't1',
  startsAt: new Date(Date.UTC(2099, 0, 2 + 7 * week, 22)).toISOString(),
  durationMin: 180,
  status: 'scheduled',
  utcOffsetMin: -180,
  tableUtcOffsetMin: -180,
  started: false,
  cancelReason: null,
  releaseAt: null,
  quorum: null,
  actions: ['move', 'cancel'],
  coming: 1,
  unpaid: 1,
  skipping: 0,
  heldCents: 4500,
  releasedCents: 0,
  ...changes,
});

export const tableOf = (changes = {}) => ({
  id: 't1',
  title: 'A Mina Perdida',
  systemId: 'dnd5e',
  system: {id: 'dnd5e', name: 'D&D 5e'},
  description: '',
  styles: ['combat'],
  format: 'online',
  linkNote: 'https://voz.example.com/sala',
  seats: 4,
  openSeats: 2,
  minPlayers: null,
  priceCents: 5000,
  status: 'open',
  repeat: 'weekly',
  utcOffsetMin: -180,
  tableUtcOffsetMin: -180,
  actions: ['manage', 'edit'],
  sessions: [sessionOf(1), sessionOf(2)],
  nextSession: sessionOf(1),
  members: [],
  requests: 0,
  waiting: 0,
  ...changes,
});
