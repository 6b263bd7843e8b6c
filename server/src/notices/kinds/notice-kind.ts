import type {NoticeTopic} from '@vairolar/core/api/accounts/accounts';
import type {NoticeScreen} from '@vairolar/core/api/messages/notices';
import type {Bilingual} from '@vairolar/core/language';
import type {StillHolds} from '../still-holds';

/** A notice's facts as text, in the reader's language and zone. */
type Facts = {
  table: string;
  actor: string;
  when: string;
  due: string;
  amount: string;
  count: number;
  note: string;
};

export type NoticeKind = Bilingual<
  (facts: Facts) => [title: string, body: string]
> & {
  /** Null for what must always be e-mailed. */
  topic: NoticeTopic | null;
  screen: NoticeScreen;
  /** Comes by the thousand, so its e-mail waits for all other mail. */
  isBulk?: true;
  /** For what can turn false while it waits for the mail server. */
  stillHolds?: StillHolds;
};

export type NoticeKinds = Record<string, NoticeKind>;
