import type {FastifyInstance} from 'fastify';
import * as api from '@vairolar/core/api/tables/gm';
import {readManagedTable} from '../../views/gm/managed-table';
import {findOverlaps} from '../../views/gm/overlaps';
import {readRequests} from '../../views/gm/requests';
import {readAttendance, readSettledSessions} from '../../views/gm/sessions';
import {readClosedTables, readGmTables} from '../../views/gm/tables';
import {readTasks} from '../../views/gm/tasks';
import {serve} from '../http/serve';

export const gmRoutes = async (app: FastifyInstance) => {
  serve(app, api.listGmTasks, async ({ctx, viewer}) => ({
    items: await readTasks(ctx, viewer),
    next: null,
  }));

  serve(app, api.listGmTables, ({ctx, viewer, query}) =>
    readGmTables(ctx, viewer, query.after),
  );

  serve(app, api.listClosedTables, ({ctx, viewer, query}) =>
    readClosedTables(ctx, viewer, query.after),
  );

  serve(app, api.getManagedTable, ({ctx, viewer, params}) =>
    readManagedTable(ctx, viewer, params.id),
  );

  serve(app, api.listRequests, ({ctx, viewer, params, query}) =>
    readRequests(ctx, viewer, params.id, query.after),
  );

  serve(app, api.listSettledSessions, ({ctx, viewer, params, query}) =>
    readSettledSessions(ctx, viewer, params.id, query.after),
  );

  serve(app, api.getAttendance, ({ctx, viewer, params}) =>
    readAttendance(ctx, viewer, params.id),
  );

  serve(app, api.findOverlaps, ({ctx, viewer, query}) =>
    findOverlaps(ctx, viewer, query),
  );
};
