import type {FastifyInstance} from 'fastify';
import * as api from '@vairolar/core/api/tables/sessions';
import {cancelSession} from '../../flows/sessions/cancel-session';
import {confirmSession} from '../../flows/sessions/confirm-session';
import {markAttendance} from '../../flows/sessions/mark-attendance';
import {moveSession} from '../../flows/sessions/move-session';
import {runAnyway} from '../../flows/sessions/run-anyway';
import {skipSession, unskipSession} from '../../flows/sessions/skip-session';
import {previewSessionRefund} from '../../views/payments/refund-previews';
import {readSession} from '../../views/tables/sessions';
import {serve} from '../http/serve';

export const sessionRoutes = async (app: FastifyInstance) => {
  for (const [endpoint, flow] of [
    [api.confirmSession, confirmSession],
    [api.skipSession, skipSession],
    [api.unskipSession, unskipSession],
    [api.runAnyway, runAnyway],
  ] as const) {
    serve(app, endpoint, async ({ctx, viewer, params}) => {
      await flow(ctx, viewer.id, params.id);
      return readSession(ctx, viewer, params.id);
    });
  }

  serve(app, api.cancelSession, async ({ctx, viewer, params, body}) => {
    await cancelSession(ctx, viewer.id, params.id, body.scope);
    return readSession(ctx, viewer, params.id);
  });

  serve(app, api.moveSession, async ({ctx, viewer, params, body}) => {
    await moveSession(ctx, viewer.id, params.id, body);
    return readSession(ctx, viewer, params.id);
  });

  serve(app, api.markAttendance, ({ctx, viewer, params, body}) =>
    markAttendance(ctx, viewer.id, params.id, {
      playerId: params.userId,
      ...body,
    }),
  );

  serve(app, api.previewSessionRefund, ({ctx, viewer, params, query}) =>
    previewSessionRefund(ctx, viewer.id, params.id, query.scope),
  );
};
