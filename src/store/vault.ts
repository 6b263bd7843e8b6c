import {runtime} from '~/store/runtime';
import type {Device} from '~/types/device';

/** `secret` is encrypted: the token, and anything that may hold an address. */
export type Vault = keyof Device['storage'];

export const VAULTS: Vault[] = ['plain', 'secret'];

/** Keys that start with this belong to the phone. All others go at sign-out. */
export const PHONE_PREFIX = 'phone:';

const INDEX_KEY = 'account-keys';

const storageOf = (vault: Vault) => runtime().device.storage[vault];

export const readSaved = <T>(vault: Vault, key: string): T | undefined => {
  const text = storageOf(vault).get(key);
  try {
    return text ? JSON.parse(text) : undefined;
  } catch {
    // A damaged entry must not keep the app from opening.
    return undefined;
  }
};

/** The account's keys, from the least to the most recently written. */
export const savedKeys = (vault: Vault, prefix = '') =>
  (readSaved<string[]>(vault, INDEX_KEY) ?? []).filter(key =>
    key.startsWith(prefix),
  );

const keysBut = (vault: Vault, key: string) =>
  savedKeys(vault).filter(other => other !== key);

export const save = (vault: Vault, key: string, value: unknown) => {
  const storage = storageOf(vault);
  if (!key.startsWith(PHONE_PREFIX)) {
    storage.set(INDEX_KEY, JSON.stringify([...keysBut(vault, key), key]));
  }
  storage.set(key, JSON.stringify(value ?? null));
};

export const removeSaved = (vault: Vault, key: string) => {
  const storage = storageOf(vault);
  storage.remove(key);
  storage.set(INDEX_KEY, JSON.stringify(keysBut(vault, key)));
};

export const keepNewest = (vault: Vault, prefix: string, count: number) =>
  savedKeys(vault, prefix)
    .slice(0, -count)
    .forEach(key => removeSaved(vault, key));

export const removeAccountData = () =>
  VAULTS.forEach(vault =>
    savedKeys(vault).forEach(key => removeSaved(vault, key)),
  );
