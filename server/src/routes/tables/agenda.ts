import type {FastifyInstance} from 'fastify';
import * as api from '@vairolar/core/api/tables/agenda';
import {readPastSessions, readSessionsToConfirm} from '../../views/agenda/past';
import {readEndedSeats, readSeatedTables} from '../../views/agenda/seats';
import {readOwnRequests, readWaitlists} from '../../views/agenda/waits';
import {serve} from '../http/serve';

export const agendaRoutes = async (app: FastifyInstance) => {
  serve(app, api.getAgenda, async ({ctx, viewer}) => {
    const [tables, waitlists, toConfirm] = await Promise.all([
      readSeatedTables(ctx, viewer),
      readWaitlists(ctx, viewer.id),
      readSessionsToConfirm(ctx, viewer),
    ]);
    return {tables, waitlists, toConfirm};
  });

  serve(app, api.listOwnRequests, ({ctx, viewer, query}) =>
    readOwnRequests(ctx, viewer.id, query.after),
  );

  serve(app, api.listPastSessions, ({ctx, viewer, query}) =>
    readPastSessions(ctx, viewer, query.after),
  );

  serve(app, api.listEndedSeats, ({ctx, viewer}) =>
    readEndedSeats(ctx, viewer.id),
  );
};
