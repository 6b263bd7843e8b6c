import * as v from 'valibot';
import {endpoint} from '../../endpoint';
import {afterNumber, byId, instant, listOf, uuid} from '../../fields/common';
import {paragraphs} from '../../fields/text';
import {person} from '../accounts/accounts';

export const MAX_QUESTION_LENGTH = 300;
export const MAX_ANSWER_LENGTH = 600;

const question = v.object({
  id: v.string(),
  body: v.string(),
  answer: v.nullable(v.string()),
  /** Shown on the table, to anyone. */
  published: v.boolean(),
  createdAt: instant,
  mine: v.boolean(),
  /** Only for the GM. */
  asker: v.optional(person),
});
export type Question = v.InferOutput<typeof question>;

export const listQuestions = endpoint({
  method: 'GET',
  path: '/tables/:id/questions',
  summary:
    "Published questions and the viewer's own, newest first; all for the GM",
  params: byId,
  query: v.object({
    only: v.optional(v.literal('unanswered')),
    after: afterNumber,
  }),
  reply: v.object({
    ...listOf(question).entries,
    title: v.string(),
    gm: person,
    actions: v.array(v.picklist(['ask', 'answer'])),
    /** Zero for anyone but the GM. */
    unanswered: v.number(),
  }),
});

export const askQuestion = endpoint({
  method: 'POST',
  path: '/tables/:id/questions',
  summary: "Ask a table's GM a question",
  params: byId,
  body: v.object({
    id: v.optional(uuid),
    body: paragraphs(3, MAX_QUESTION_LENGTH),
  }),
  reply: v.object({id: v.string()}),
});
export type NewQuestion = v.InferOutput<typeof askQuestion.body>;

export const answerQuestion = endpoint({
  method: 'PUT',
  path: '/questions/:id/answer',
  summary: 'Answer in private or on the table, or change an answer (GM)',
  params: byId,
  body: v.object({
    answer: paragraphs(1, MAX_ANSWER_LENGTH),
    published: v.optional(v.boolean(), false),
  }),
});
export type Answer = v.InferOutput<typeof answerQuestion.body>;
