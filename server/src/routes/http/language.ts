import type {Language} from '@vairolar/core/language';

/** The first of our languages that an Accept-Language header names, or Portuguese. */
export const languageIn = (header: unknown): Language =>
  /(?:^|,)\s*(pt|en)\b/i
    .exec(typeof header === 'string' ? header : '')?.[1]
    ?.toLowerCase() === 'en'
    ? 'en'
    : 'pt';
