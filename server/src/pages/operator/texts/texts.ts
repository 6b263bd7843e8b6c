import type {Bilingual, Language} from '@vairolar/core/language';
import en from './en.json';
import pt from './pt.json';

const TEXTS: Bilingual<typeof pt> = {pt, en};

/** Looks a text up and fills its `{0}` and `{1}`. The template escapes the result. */
export const textsIn =
  (language: Language) =>
  (key: keyof typeof pt, ...values: unknown[]) =>
    TEXTS[language][key].replace(/\{(\d)\}/g, (_, index) =>
      String(values[index]),
    );
