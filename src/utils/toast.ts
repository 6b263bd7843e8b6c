import {atom} from 'nanostores';
import type {Tone} from '~/utils/palette';

type Options = {tone?: Tone; detail?: string; onPress?: () => void};

export const $toast = atom<(Options & {title: string; serial: number}) | null>(
  null,
);

/** Tells an outcome. A new toast takes the place of the one on screen. */
export const toast = (title: string, options: Options = {}) =>
  $toast.set({...options, title, serial: ($toast.get()?.serial ?? 0) + 1});
