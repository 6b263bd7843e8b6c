import type {Me} from '@vairolar/core/api/accounts/accounts';

export const testUser: Me = {
  id: '7b0e4c1e-52a4-4f0b-9d57-0c6f3f1f2a01',
  displayName: 'Marina Alves',
  avatarUrl: null,
  isFounder: false,
  level: 'veteran',
  gameSystems: [{id: 'tormenta20', name: 'Tormenta20'}],
  systems: ['tormenta20'],
  styles: ['roleplay'],
  createdAt: '2026-12-01T15:00:00.000Z',
  email: 'marina@example.com',
  cityId: '3550308',
  city: {
    id: '3550308',
    name: 'São Paulo',
    state: 'SP',
    lat: -23.5475,
    lng: -46.6361,
    timeZone: 'America/Sao_Paulo',
  },
  utcOffsetMin: -180,
  availability: Array(21).fill(true),
  language: 'pt',
  mutedTopics: [],
};
