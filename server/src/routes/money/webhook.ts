import type {FastifyInstance} from 'fastify';
import {checkCharge} from '../../flows/payments/check-charge';
import {noteWebhook} from '../../flows/payments/note-webhook';

export const webhookRoutes = async (app: FastifyInstance) => {
  // A signature covers the exact text, so the body stays unparsed.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', {parseAs: 'string'}, (_, body, done) =>
    done(null, body),
  );

  app.post<{Body: string | undefined}>(
    '/webhooks/payments',
    {config: {access: 'public'}},
    async ({headers, body = ''}, reply) => {
      for (const paymentId of await noteWebhook(app.ctx, {headers, body})) {
        await checkCharge(app.ctx, paymentId);
      }
      return reply.code(200).send();
    },
  );
};
