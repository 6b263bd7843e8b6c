import type {FastifyInstance} from 'fastify';
import * as v from 'valibot';
import * as api from '@vairolar/core/api/messages/calendar';
import {uuid} from '@vairolar/core/fields/common';
import {notFound} from '../../db/find';
import {resetFeedLink} from '../../flows/calendar/reset-feed-link';
import {readFeed} from '../../views/calendar/feed';
import {
  ownerOfFeedLink,
  readFeedLink,
  SIGNATURE_LENGTH,
} from '../../views/calendar/feed-link';
import {serve} from '../http/serve';

const feedPath = v.object({
  userId: uuid,
  signature: v.pipe(v.string(), v.hexadecimal(), v.length(SIGNATURE_LENGTH)),
});

export const calendarRoutes = async (app: FastifyInstance) => {
  serve(app, api.getFeedLink, ({ctx, viewer}) => readFeedLink(ctx, viewer.id));

  serve(app, api.resetFeedLink, async ({ctx, viewer}) => {
    await resetFeedLink(ctx, viewer.id);
    return readFeedLink(ctx, viewer.id);
  });

  app.get(
    '/calendar/:userId/:signature.ics',
    {config: {access: 'public'}},
    async (request, reply) => {
      const link = v.safeParse(feedPath, request.params);
      if (!link.success) {
        throw notFound();
      }
      const owner = await ownerOfFeedLink(app.ctx, link.output);
      const feed = await readFeed(app.ctx, owner);
      return reply.type('text/calendar; charset=utf-8').send(feed);
    },
  );
};
