import {atom} from 'nanostores';
import {
  keepNewest,
  readSaved,
  removeSaved,
  save,
  savedKeys,
  VAULTS,
  type Vault,
} from '~/store/vault';

const PREFIX = 'query:';
const MAX_ENTRIES = 60;

type Entry<T> = {data: T; savedAt: number};

/** `key` is the call's path and query, such as `/tables/<id>`. */
type Reply = {vault: Vault; key: string; data: unknown};

type Matcher = (reply: Reply) => boolean;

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

export const forgetReplies = (matches: Matcher) => {
  for (const vault of VAULTS) {
    savedKeys(vault, PREFIX)
      .map(key => key.slice(PREFIX.length))
      .filter(key => matches({vault, key, data: readCached(vault, key)?.data}))
      .forEach(key => removeCached(vault, key));
  }
  $forgotten.set({matches});
};

export const mentions = (reply: Reply, ids: string[]) => {
  const text = JSON.stringify(reply);
  return ids.some(id => text.includes(id));
};

/** Drops every secret reply that mentions one of these tables: its address, link and chat. */
export const forgetTable = (...tableIds: string[]) =>
  forgetReplies(reply => reply.vault === 'secret' && mentions(reply, tableIds));
