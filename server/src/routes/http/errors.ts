import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
} from 'fastify';
import type {RefusalBody} from '@vairolar/core/api/refusal';
import type {Language} from '@vairolar/core/language';
import {NOT_FOUND, reason, Refusal, SIGNED_OUT} from '../../rules/refusal';
import {languageIn} from './language';

const TOO_LARGE = reason(
  413,
  'too_large',
  'O envio é grande demais.',
  'What was sent is too large.',
);

const UNREADABLE = reason(
  400,
  'unreadable_request',
  'Não deu para ler o que foi enviado.',
  'What was sent could not be read.',
);

const BUSY = reason(
  503,
  'busy',
  'O servidor está ocupado. Tente de novo em instantes.',
  'The server is busy. Try again in a moment.',
);

const FAILED = reason(
  500,
  'server_error',
  'Algo deu errado do nosso lado. Tente de novo.',
  'Something went wrong on our side. Try again.',
);

const LOCK_TIMED_OUT = '55P03';
// Raised for a write that lost the race with its account's deletion.
const ACCOUNT_IS_GONE = '28000';
const USUAL_WAIT_SECONDS = 60;

const asRefusal = (error: unknown, log: FastifyBaseLogger) => {
  if (error instanceof Refusal) {
    return error;
  }
  const {statusCode = 500, code} = error as {
    statusCode?: number;
    code?: string;
  };
  if (code === ACCOUNT_IS_GONE) {
    return new Refusal(SIGNED_OUT);
  }
  if (statusCode < 500) {
    return new Refusal(
      statusCode === 413 ? TOO_LARGE : {...UNREADABLE, status: statusCode},
    );
  }
  log.error({err: error}, 'request failed');
  return new Refusal(code === LOCK_TIMED_OUT ? BUSY : FAILED);
};

/** What to tell a caller about any error, over HTTP or a socket. */
export const describeError = (
  error: unknown,
  language: Language,
  log: FastifyBaseLogger,
) => {
  const {why, extra} = asRefusal(error, log);
  const message = why[language];
  const fields = why.field ? {[why.field]: message} : undefined;
  const body: RefusalBody = {code: why.code, message, fields, ...extra};
  return {status: why.status, body};
};

/** The router turns a malformed or overlong path away before any hook runs. */
export const answerBadPath = (
  error: Error,
  {id, headers, log}: FastifyRequest,
  reply: FastifyReply,
) => {
  const language = languageIn(headers['accept-language']);
  const {status, body} = describeError(error, language, log);
  reply.code(status).header('x-request-id', id).send(body);
};

// Hooks, because pages have error handlers of their own.
const sayWhenToRetry = (app: FastifyInstance) => {
  app.addHook('onError', async (_, reply, error) => {
    if (error instanceof Refusal && 'retryAfterSeconds' in error.extra) {
      reply.header('retry-after', error.extra.retryAfterSeconds);
    }
  });
  app.addHook('onSend', (_, reply, payload, done) => {
    if (reply.statusCode === 429 && !reply.hasHeader('retry-after')) {
      reply.header('retry-after', USUAL_WAIT_SECONDS);
    }
    done(null, payload);
  });
};

export const answerErrors = (app: FastifyInstance) => {
  sayWhenToRetry(app);
  app.setErrorHandler((error, request, reply) => {
    const {status, body} = describeError(error, request.language, request.log);
    return reply.code(status).send(body);
  });
  app.setNotFoundHandler(() => {
    throw new Refusal(NOT_FOUND);
  });
};
