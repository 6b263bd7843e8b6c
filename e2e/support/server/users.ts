import {apiClient} from './api';
import type {DevServer} from './dev-server';

export const SAO_PAULO = {cityId: '3550308', lat: -23.5475, lng: -46.6361};

const NAMES = [
  'Marina Alves',
  'Caio Nogueira',
  'Bia Tavares',
  'Théo Ramos',
  'Luana Prado',
  'Davi Moreira',
  'Iara Campos',
  'Otávio Lins',
];

export type User = Awaited<ReturnType<typeof createUser>>;
export type UserOptions = {
  name?: string;
  email?: string;
  /** Fields of `PUT /me`. With false, the profile is left as it is. */
  profile?: object | false;
};

/** Signs up and onboards through the real API. The number picks a name and an address. */
export const createUser = async (
  server: DevServer,
  number: number,
  {name, email, profile}: UserOptions,
) => {
  email ??= `pessoa${number}@example.com`;
  await server.api.post('/auth/code', {email});
  const code = await server.nextCode(email);
  const {token, user} = await server.api.post('/auth/verify', {email, code});

  const api = apiClient(server.url, token);
  const me =
    profile === false
      ? user
      : await api.put('/me', {
          displayName: name ?? NAMES[number % NAMES.length],
          cityId: SAO_PAULO.cityId,
          level: 'veteran',
          styles: ['roleplay', 'combat'],
          availability: Array(21).fill(true),
          ...profile,
        });
  return {id: me.id, name: me.displayName, email, token, me, api};
};
