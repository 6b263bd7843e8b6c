import type {FastifyInstance} from 'fastify';
import * as api from '@vairolar/core/api/finding/alerts';
import {removeAlert, saveAlert} from '../../flows/alerts/save-alert';
import {readAlert, readAlerts} from '../../views/alerts/alerts';
import {serve} from '../http/serve';

export const alertRoutes = async (app: FastifyInstance) => {
  serve(app, api.listAlerts, async ({ctx, viewer}) => ({
    items: await readAlerts(ctx.db, viewer.id),
    next: null,
  }));

  serve(app, api.saveAlert, async ({ctx, viewer, body}) =>
    readAlert(ctx.db, await saveAlert(ctx, viewer.id, body)),
  );

  serve(app, api.removeAlert, ({ctx, viewer, params}) =>
    removeAlert(ctx, viewer.id, params.id),
  );
};
