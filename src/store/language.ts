import type {Language} from '@vairolar/core/language';
import i18next from 'i18next';
import {atom} from 'nanostores';
import {initReactI18next} from 'react-i18next';
import {en} from '~/data/texts/en';
import {pt} from '~/data/texts/pt';
import {savedAtom} from '~/store/saved-atom';

/** Null follows the phone. Change it with `chooseLanguage`. */
export const $languageChoice = savedAtom<Language | null>('language', null, {
  owner: 'phone',
});

export const $language = atom<Language>('pt');

const languageInForce = (): Language =>
  $languageChoice.get() ??
  (new Intl.DateTimeFormat().resolvedOptions().locale.startsWith('en')
    ? 'en'
    : 'pt');

export const startTexts = () => {
  $language.set(languageInForce());
  i18next.use(initReactI18next).init({
    resources: {pt, en},
    lng: $language.get(),
    fallbackLng: 'pt',
    defaultNS: 'common',
    fallbackNS: 'common',
    initAsync: false,
    interpolation: {escapeValue: false},
  });
  // Inside a sentence, Portuguese writes a weekday in lower case. Without its dot, "ter" is a verb.
  i18next.services.formatter?.add('lowercase', (text: string) =>
    text.toLowerCase().replace(/^(...),/, '$1.,'),
  );
};

export const chooseLanguage = (choice: Language | null) => {
  $languageChoice.set(choice);
  $language.set(languageInForce());
  i18next.changeLanguage($language.get());
};
