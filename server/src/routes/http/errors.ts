import type {FastifyBaseLogger, FastifyInstance} from 'fastify';
import type {RefusalBody} from '@vairolar/core/api/refusal';
import type {Language} from '@vairolar/core/language';
import {NOT_FOUND, reason, Refusal} from '../../rules/refusal';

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

const asRefusal = (error: unknown, log: FastifyBaseLogger) => {
  if (error instanceof Refusal) {
    return error;
  }
  const {statusCode = 500, code} = error as {
    statusCode?: number;
    code?: string;
  };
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

export const answerErrors = (app: FastifyInstance) => {
  app.setErrorHandler((error, request, reply) => {
    const {status, body} = describeError(error, request.language, request.log);
    return reply.code(status).send(body);
  });
  app.setNotFoundHandler(() => {
    throw new Refusal(NOT_FOUND);
  });
};
