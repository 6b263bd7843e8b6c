import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import * as v from 'valibot';
import {email, emailedCode} from '@vairolar/core/fields/email';
import {
  operatorWith,
  requestOperatorCode,
  signOperatorIn,
  signOperatorOut,
} from '../../flows/operator/operator-access';
import {cleanInput} from '../../routes/http/serve';
import {refusedForm} from '../shared/refused-form';
import {render, TOKEN_COOKIE, tokenOf} from './render';

declare module 'fastify' {
  interface FastifyRequest {
    /** The signed-in operator's address. Set only on the operator's pages. */
    operator: string;
  }
}

const SIGN_IN = '/operator/sign-in';

const emailForm = v.object({email});
const codeForm = v.object({email, code: emailedCode});

export const requireOperator = async (
  request: FastifyRequest,
  reply: FastifyReply,
) => {
  const operator = await operatorWith(request.server.ctx, tokenOf(request));
  if (operator) {
    request.operator = operator;
    return;
  }
  // A decision sent after the shift ended is handed back, rather than lost in a redirect.
  return request.method === 'POST'
    ? render(reply.code(401), 'sign-in', {unsent: request.body})
    : reply.redirect(SIGN_IN, 303);
};

export const signInPages = async (app: FastifyInstance) => {
  const {ctx} = app;

  app.get(SIGN_IN, (_, reply) => render(reply, 'sign-in', {}));

  app.post(SIGN_IN, async ({body, language}, reply) => {
    try {
      const typed = cleanInput(emailForm, body, language);
      requestOperatorCode(ctx, typed.email, language);
      return render(reply, 'sign-in', {typed, asksCode: true});
    } catch (error) {
      return render(reply, 'sign-in', refusedForm(reply, error));
    }
  });

  app.post('/operator/code', async ({body, language}, reply) => {
    try {
      const form = cleanInput(codeForm, body, language);
      const token = await signOperatorIn(ctx, form.email, form.code);
      return reply.setCookie(TOKEN_COOKIE, token).redirect('/operator', 303);
    } catch (error) {
      return render(reply, 'sign-in', {
        ...refusedForm(reply, error),
        asksCode: true,
      });
    }
  });

  app.post('/operator/sign-out', async (request, reply) => {
    await signOperatorOut(ctx, tokenOf(request));
    return reply.clearCookie(TOKEN_COOKIE).redirect(SIGN_IN, 303);
  });
};
