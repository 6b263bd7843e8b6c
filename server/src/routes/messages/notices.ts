import type {FastifyInstance} from 'fastify';
import * as api from '@vairolar/core/api/messages/notices';
import {markRead} from '../../flows/notices/mark-read';
import {readInbox} from '../../views/notices/inbox';
import {readReminders} from '../../views/notices/reminders';
import {serve} from '../http/serve';

export const noticeRoutes = async (app: FastifyInstance) => {
  serve(app, api.listNotices, ({ctx, viewer, language, query}) =>
    readInbox(ctx, viewer.id, language, query.after),
  );

  serve(app, api.markNoticesRead, ({ctx, viewer, body}) =>
    markRead(ctx, viewer.id, body.upToId),
  );

  serve(app, api.listReminders, ({ctx, viewer}) => readReminders(ctx, viewer));
};
