import {atom} from 'nanostores';
import {
  keepNewest,
  readSaved,
  removeSaved,
  save,
  savedKeys,
  type Vault,
} from '~/store/vault';

const PREFIX = 'query:';
const MAX_ENTRIES = 60;

type Entry<T> = {data: T; savedAt: number};

/** `key` is the call's path and query, such as `/tables/<id>`. */
type Matcher = (key: string, data: unknown) => boolean;

/** The latest order to forget, which open screens obey too. */
export const $forgotten = atom<{matches: Matcher}>({matches: () => false});

export const readCached = <T>(vault: Vault, key: string) =>
  readSaved<Entry<T>>(vault, PREFIX + key);

export const writeCached = <T>(vault: Vault, key: string, entry: Entry<T>) => {
  save(vault, PREFIX + key, entry);
  keepNewest(vault, PREFIX, MAX_ENTRIES);
};

export const removeCached = (vault: Vault, key: string) =>
  removeSaved(vault, PREFIX + key);

export const forgetSecrets = (matches: Matcher) => {
  savedKeys('secret', PREFIX)
    .map(key => key.slice(PREFIX.length))
    .filter(key => matches(key, readCached('secret', key)?.data))
    .forEach(key => removeCached('secret', key));
  $forgotten.set({matches});
};

/** Drops every secret reply that mentions one of these tables: its address, link and chat. */
export const forgetTable = (...tableIds: string[]) =>
  forgetSecrets((key, data) => {
    const reply = JSON.stringify([key, data]);
    return tableIds.some(id => reply.includes(id));
  });
