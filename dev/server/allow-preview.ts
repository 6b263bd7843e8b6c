import type {IncomingMessage, ServerResponse} from 'node:http';
import type {StandInServer} from './stand-in-server';

const CORS_HEADERS = new Map([
  ['access-control-allow-origin', '*'],
  ['access-control-allow-methods', '*'],
  ['access-control-allow-headers', '*, authorization'],
  ['access-control-expose-headers', '*'],
  ['access-control-max-age', '7200'],
]);

/** A phone has no origin, but the browser preview does, and it shows the card page in a frame. */
export const allowPreview = ({app, ctx}: StandInServer) => {
  app.options('*', {config: {access: 'public'}}, (_, reply) =>
    reply.code(204).send(),
  );
  app.addHook('onSend', async (_, {raw}) => {
    const policy = raw.getHeader('content-security-policy');
    if (typeof policy === 'string') {
      raw.setHeader(
        'content-security-policy',
        policy.replace(/frame-ancestors[^;]*;?/, ''),
      );
    }
    raw.removeHeader('x-frame-options');
    raw.removeHeader('cross-origin-resource-policy');
    raw.setHeaders(CORS_HEADERS);
  });
  ctx.io.engine.use(
    (_: IncomingMessage, response: ServerResponse, next: () => void) => {
      response.setHeader('access-control-allow-origin', '*');
      next();
    },
  );
};
