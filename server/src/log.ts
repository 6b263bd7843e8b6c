import type {FastifyRequest} from 'fastify';
import {pino} from 'pino';

/** Paths, queries and database details can hold secrets or addresses, so none is logged. */
export const createLog = (level: string) =>
  pino({
    level,
    serializers: {
      req: (request: FastifyRequest) => ({
        method: request.method,
        route: request.routeOptions.url,
      }),
      err: ({name, message, code, stack}: NodeJS.ErrnoException) => ({
        name,
        message,
        code,
        stack,
      }),
    },
  });
