import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import * as v from 'valibot';
import {reasonText} from '@vairolar/core/api/money/disputes';
import {afterNumber, uuid} from '@vairolar/core/fields/common';
import type {Language} from '@vairolar/core/language';
import {cleanInput} from '../../routes/http/serve';
import type {Warrant} from '../../steps/operator/log-action';
import {readQueueCounts} from '../../views/operator/queues';
import {refusedForm} from '../shared/refused-form';
import {render} from './render';

const pageQuery = v.object({
  after: afterNumber,
  q: v.optional(v.string(), ''),
  done: v.optional(v.string()),
});

/** What every decision sends: the thing it is about, what the operator saw of it, and why. */
const decision = v.object({
  id: uuid,
  seen: v.optional(v.string(), ''),
  reason: reasonText,
});

type Decision = v.InferOutput<typeof decision> & Record<string, unknown>;

/** By the value of the button that was pressed. */
export type Actions = Record<
  string,
  (warrant: Warrant, form: Decision, language: Language) => Promise<unknown>
>;

type Page = {
  path: string;
  template: string;
  /** The entry of the menu that it belongs under. */
  section: string;
  read: (
    query: v.InferOutput<typeof pageQuery>,
    request: FastifyRequest,
  ) => Promise<object>;
  actions?: Actions;
};

/** A page whose forms post back to it. A refused form comes back on the page as it now stands. */
export const addPage = (
  app: FastifyInstance,
  {path, template, section, read, actions}: Page,
) => {
  const show = async (reply: FastifyReply, outcome: object = {}) => {
    const {request} = reply;
    const query = cleanInput(pageQuery, request.query, request.language);
    const [data, queues] = await Promise.all([
      read(query, request),
      readQueueCounts(app.ctx),
    ]);
    const {operator} = request;
    return render(reply, template, {
      operator,
      section,
      queues,
      query,
      ...data,
      ...outcome,
    });
  };

  app.get(`/operator${path}`, (_, reply) => show(reply));
  if (!actions) {
    return;
  }

  const schema = v.looseObject({
    ...decision.entries,
    action: v.picklist(Object.keys(actions)),
  });
  app.post(`/operator${path}`, async ({body, language, operator}, reply) => {
    try {
      const form = cleanInput(schema, body, language);
      await actions[form.action]?.(
        {operator, reason: form.reason},
        form,
        language,
      );
    } catch (error) {
      return show(reply, refusedForm(reply, error));
    }
    return reply.redirect('?done=1', 303);
  });
};
