import type {FastifyInstance} from 'fastify';
import * as v from 'valibot';
import {checkInput} from '@vairolar/core/check-input';
import type {AnswerOf, CleanRequestOf, Endpoint} from '@vairolar/core/endpoint';
import type {Language} from '@vairolar/core/language';
import type {Context} from '../../context';
import {reason, Refusal} from '../../rules/refusal';
import type {Viewer} from '../../rules/accounts/viewer';
import type {RateLimit} from './rate-limit';

const INVALID_INPUT = reason(
  400,
  'invalid_input',
  'Confira os dados e tente de novo.',
  'Check the details and try again.',
);

/** Cleans input with its schema, or refuses it with each field's problem. */
export const cleanInput = <Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
  language: Language,
) => {
  const checked = checkInput(schema, input ?? {}, language);
  if (!checked.ok) {
    const [only, ...others] = Object.values(checked.fields);
    const why = others.length
      ? INVALID_INPUT
      : {...INVALID_INPUT, [language]: only};
    throw new Refusal(why, {fields: checked.fields});
  }
  return checked.value;
};

type Call<E extends Endpoint> = CleanRequestOf<E> & {
  ctx: Context;
  language: Language;
} & (E['access'] extends 'public' ? unknown : {viewer: Viewer});

/** Answers an endpoint. The reply passes through its schema, so an undeclared field cannot leak. */
export const serve = <E extends Endpoint>(
  app: FastifyInstance,
  endpoint: E,
  answer: (call: Call<E>) => AnswerOf<E> | Promise<AnswerOf<E>>,
  rateLimit?: RateLimit,
) =>
  app.route({
    method: endpoint.method,
    url: endpoint.path,
    config: {endpoint, access: endpoint.access, rateLimit},
    handler: async (request, reply) => {
      const {viewer, language} = request;
      const clean = (part: 'params' | 'query' | 'body') =>
        endpoint[part] && cleanInput(endpoint[part], request[part], language);
      const answered = await answer({
        ctx: app.ctx,
        viewer,
        language,
        params: clean('params'),
        query: clean('query'),
        body: clean('body'),
      } as Call<E>);
      return endpoint.reply
        ? v.parse(endpoint.reply, answered)
        : reply.code(204).send();
    },
  });
