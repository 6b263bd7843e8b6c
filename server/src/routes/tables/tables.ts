import type {FastifyInstance} from 'fastify';
import * as api from '@vairolar/core/api/tables/tables';
import {addSessions} from '../../flows/sessions/add-sessions';
import {closeOwnTable} from '../../flows/tables/close-table';
import {createTable} from '../../flows/tables/create-table';
import {editTable} from '../../flows/tables/edit-table';
import {previewClosing} from '../../views/payments/refund-previews';
import {readTable} from '../../views/tables/detail';
import {serve} from '../http/serve';

export const tableRoutes = async (app: FastifyInstance) => {
  serve(
    app,
    api.createTable,
    async ({ctx, viewer, body}) =>
      readTable(ctx, viewer, await createTable(ctx, viewer, body)),
    {times: 300, perSeconds: 86_400},
  );

  serve(app, api.getTable, ({ctx, viewer, params}) =>
    readTable(ctx, viewer, params.id),
  );

  serve(app, api.editTable, async ({ctx, viewer, params, body}) => {
    await editTable(ctx, viewer, params.id, body);
    return readTable(ctx, viewer, params.id);
  });

  serve(app, api.addSessions, async ({ctx, viewer, params, body}) => {
    await addSessions(ctx, viewer.id, params.id, body.schedule);
    return readTable(ctx, viewer, params.id);
  });

  serve(app, api.closeTable, async ({ctx, viewer, params}) => {
    await closeOwnTable(ctx, viewer.id, params.id);
    return readTable(ctx, viewer, params.id);
  });

  serve(app, api.previewClosing, ({ctx, viewer, params}) =>
    previewClosing(ctx, viewer.id, params.id),
  );
};
