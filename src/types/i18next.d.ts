import 'i18next';
import type {pt} from '~/data/texts/pt';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    fallbackNS: 'common';
    resources: typeof pt;
  }
}
