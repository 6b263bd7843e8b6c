import type * as v from 'valibot';

/** One HTTP call. The server answers it and the app makes it from this one description. */
export type Endpoint = {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  summary: string;
  /** `player`, the default, needs a finished profile; `account` only a token. */
  access?: 'public' | 'account' | 'player';
  params?: v.GenericSchema;
  query?: v.GenericSchema;
  body?: v.GenericSchema;
  /** Without one, the answer is 204. */
  reply?: v.GenericSchema;
};

type Part = 'params' | 'query' | 'body';

/** What a caller sends. */
export type RequestOf<E extends Endpoint> = {
  -readonly [P in Part & keyof E]: v.InferInput<NonNullable<E[P]>>;
};

/** What a handler gets, once cleaned. */
export type CleanRequestOf<E extends Endpoint> = {
  [P in Part & keyof E]: v.InferOutput<NonNullable<E[P]>>;
};

/** What a handler returns. */
export type AnswerOf<E extends Endpoint> = E['reply'] extends v.GenericSchema
  ? v.InferInput<E['reply']>
  : unknown;

/** What a caller receives. */
export type ReplyOf<E extends Endpoint> = E['reply'] extends v.GenericSchema
  ? v.InferOutput<E['reply']>
  : void;

export const endpoint = <const E extends Endpoint>(description: E) =>
  description;
