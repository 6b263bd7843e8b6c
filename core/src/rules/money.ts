import type {Bilingual, Language} from '../language';

const FORMATS: Bilingual<Intl.NumberFormat> = {
  pt: new Intl.NumberFormat('pt-BR', {style: 'currency', currency: 'BRL'}),
  en: new Intl.NumberFormat('en-US', {style: 'currency', currency: 'BRL'}),
};

export const formatCents = (cents: number, language: Language) =>
  FORMATS[language].format(cents / 100);

export const feeFor = (amountCents: number, gm: {isFounder: boolean}) =>
  gm.isFounder ? 0 : Math.floor(amountCents / 10);
