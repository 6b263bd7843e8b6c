import type {FastifyRequest} from 'fastify';
import {pino} from 'pino';

const MAX_MESSAGE_LENGTH = 300;

// Databases and parsers quote the value they choke on, in any language, and mail servers name the recipient.
const MAY_BE_PERSONAL = /["«»„“].*|\S*(?:@|\d{4}|[\w-]{32})\S*/gs;

type Failure = Partial<NodeJS.ErrnoException> & {constraint?: string};

const withoutValues = ({
  name,
  message = '',
  code,
  constraint,
  stack,
}: Failure) => ({
  name,
  message: message.slice(0, MAX_MESSAGE_LENGTH).replace(MAY_BE_PERSONAL, '…'),
  code,
  constraint,
  stack: stack
    ?.replace(message, '')
    .match(/^ +at .*/gm)
    ?.join('\n'),
});

/** Paths, queries and database details can hold secrets or addresses, so none is logged. */
export const createLog = (level: string) =>
  pino({
    level,
    serializers: {
      req: (request: FastifyRequest) => ({
        method: request.method,
        route: request.routeOptions.url,
      }),
      err: withoutValues,
    },
  });
