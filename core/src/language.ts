export const LANGUAGES = ['pt', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One thing in both languages, so that a missing one fails the type check. */
export type Bilingual<T = string> = Record<Language, T>;

/** A valibot message in the language of the check. */
export const problem =
  (pt: string, en: string) =>
  ({lang}: {lang?: string}) =>
    lang === 'en' ? en : pt;
