import type {Socket} from 'node:net';
import type {FastifyInstance} from 'fastify';

/**
 * While the server closes, ends each connection that would hold it open for nothing: one
 * kept alive after its reply, one never used, and the WebSocket of a phone out of reach.
 */
export const hangUpWhileClosing = (app: FastifyInstance) => {
  const {server} = app;
  const open = new Set<Socket>();
  const upgraded = new WeakSet<object>();
  server.on('connection', socket => {
    open.add(socket.once('close', () => open.delete(socket)));
  });
  server.on('upgrade', (_, socket) => upgraded.add(socket));

  app.addHook('preClose', async () => {
    const timer = setInterval(() => {
      server.closeIdleConnections();
      for (const socket of open) {
        if (socket.bytesRead === 0 || upgraded.has(socket)) {
          socket.destroySoon();
        }
      }
    }, 100).unref();
    server.once('close', () => clearInterval(timer));
  });
};
