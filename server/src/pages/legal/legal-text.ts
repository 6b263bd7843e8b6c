import type {Bilingual} from '@vairolar/core/language';

export type LegalText = Bilingual<{
  title: string;
  intro: string;
  /** The label of a button that starts an e-mail to the company. */
  writeToUs?: string;
  /** Points by heading. */
  sections: Record<string, string[]>;
}>;
