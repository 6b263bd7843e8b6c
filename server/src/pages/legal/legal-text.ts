import type {Bilingual} from '@vairolar/core/language';

export type LegalText = Bilingual<{
  title: string;
  intro: string;
  /** Points by heading. */
  sections: Record<string, string[]>;
}>;
