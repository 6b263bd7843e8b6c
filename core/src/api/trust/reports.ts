import * as v from 'valibot';
import {endpoint} from '../../endpoint';
import {uuid} from '../../fields/common';
import {paragraphs} from '../../fields/text';
import {problem} from '../../language';
import {person} from '../accounts/accounts';
import {DISPUTE_KINDS, MAX_REASON_LENGTH, reasonText} from '../money/disputes';

/** What a person or their content can be reported for. A session has a dispute's kinds. */
export const CONDUCT_KINDS = [
  'harassment',
  'hate',
  'sexual',
  'danger',
  'scam',
  'spam',
  'underage',
  'other',
] as const;

const chooseOne = problem('Escolha uma opção.', 'Choose an option.');

export const problemForm = v.object({
  kind: v.picklist(DISPUTE_KINDS, chooseOne),
  reason: reasonText,
});

export const fileReport = endpoint({
  method: 'POST',
  path: '/reports',
  summary: 'Report something to the operator; a repeat adds to the open report',
  body: v.pipe(
    v.object({
      subject: v.picklist([
        'user',
        'table',
        'message',
        'review',
        'question',
        'session',
      ]),
      subjectId: uuid,
      kind: v.optional(
        v.picklist(
          [...new Set([...CONDUCT_KINDS, ...DISPUTE_KINDS])],
          chooseOne,
        ),
        'other',
      ),
      reason: v.optional(paragraphs(0, MAX_REASON_LENGTH), ''),
    }),
    v.forward(
      v.check(
        ({kind, reason}) => kind !== 'other' || reason !== '',
        problem('Conte o que aconteceu.', 'Say what happened.'),
      ),
      ['reason'],
    ),
  ),
  reply: v.object({
    id: v.string(),
    /** Who answers for the subject, unless they are gone or the reporter has blocked them. */
    blockable: v.nullable(person),
  }),
});
export type NewReport = v.InferOutput<typeof fileReport.body>;
