import type {FastifyReply} from 'fastify';
import {describeError} from '../../routes/http/errors';

/** Sets the status for a form that failed, and answers what its page needs to keep what was typed. */
export const refusedForm = (reply: FastifyReply, error: unknown) => {
  const {language, log, body: typed} = reply.request;
  const {status, body} = describeError(error, language, log);
  reply.code(status);
  return {refusal: body, typed: typed ?? {}};
};
