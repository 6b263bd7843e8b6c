import {atom} from 'nanostores';
import {$runtime} from '~/store/runtime';
import {PHONE_PREFIX, readSaved, save, type Vault} from '~/store/vault';

type Options = {
  vault?: Vault;
  /** An account's atom goes back to its initial value at sign-out. */
  owner?: 'account' | 'phone';
};

const loaders = new Set<() => void>();

/** An atom of JSON that survives a restart. */
export const savedAtom = <T>(
  name: string,
  initial: T,
  {vault = 'plain', owner = 'account'}: Options = {},
) => {
  const key = owner === 'phone' ? PHONE_PREFIX + name : name;
  const $saved = atom(initial);
  const show = $saved.set;
  const load = () => show(readSaved<T>(vault, key) ?? initial);

  $saved.set = value => {
    save(vault, key, value);
    show(value);
  };
  loaders.add(load);
  // A lazily loaded screen declares its atoms after the app has started.
  if ($runtime.get()) {
    load();
  }
  return $saved;
};

export const loadSavedAtoms = () => loaders.forEach(load => load());
