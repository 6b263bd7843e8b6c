import type {KeyValueStorage} from '~/types/device';

export const localStore = (name: string): KeyValueStorage => ({
  get: key => localStorage.getItem(`${name}:${key}`),
  set: (key, value) => localStorage.setItem(`${name}:${key}`, value),
  remove: key => localStorage.removeItem(`${name}:${key}`),
});
