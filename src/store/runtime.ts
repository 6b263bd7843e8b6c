import {atom} from 'nanostores';
import type {Device} from '~/types/device';
import type {Notifier} from '~/types/notifier';

/** What the entry point hands to the app. */
export type Runtime = {device: Device; apiUrl: string; notifier?: Notifier};

export const $runtime = atom<Runtime | null>(null);

export const runtime = () => {
  const handed = $runtime.get();
  if (!handed) {
    throw new Error('The device is not available before App renders.');
  }
  return handed;
};
