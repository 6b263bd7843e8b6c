import {maskOf} from './masks';

export const STYLES = ['roleplay', 'combat', 'investigation'] as const;
export type Style = (typeof STYLES)[number];

export const styleMaskOf = (styles: Style[]) =>
  maskOf(styles.map(style => STYLES.indexOf(style)));

export const stylesOf = (mask: number) =>
  STYLES.filter((_, index) => mask & (1 << index));
