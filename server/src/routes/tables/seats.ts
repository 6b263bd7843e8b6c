import type {FastifyInstance} from 'fastify';
import * as api from '@vairolar/core/api/tables/seats';
import {acceptRequest, declineRequest} from '../../flows/seats/answer-request';
import {
  leaveTable,
  removePlayer,
  withdrawRequest,
} from '../../flows/seats/end-seat';
import {requestSeat} from '../../flows/seats/request-seat';
import {swipe, undoPass} from '../../flows/seats/swipe';
import {joinWaitlist, leaveWaitlist} from '../../flows/seats/waitlist';
import {previewUnseating} from '../../views/payments/refund-previews';
import {serve} from '../http/serve';

export const seatRoutes = async (app: FastifyInstance) => {
  serve(app, api.swipe, async ({ctx, viewer, body}) => ({
    membership: (await swipe(ctx, {...body, userId: viewer.id})) ?? null,
  }));

  serve(app, api.undoPass, ({ctx, viewer, params}) =>
    undoPass(ctx, viewer.id, params.id),
  );

  serve(app, api.requestSeat, ({ctx, viewer, body}) =>
    requestSeat(ctx, viewer.id, body.tableId, body.message),
  );

  serve(app, api.acceptRequest, ({ctx, viewer, params}) =>
    acceptRequest(ctx, viewer.id, params.id),
  );
  serve(app, api.declineRequest, ({ctx, viewer, params}) =>
    declineRequest(ctx, viewer.id, params.id),
  );
  serve(app, api.removePlayer, ({ctx, viewer, params}) =>
    removePlayer(ctx, viewer.id, params.id),
  );
  serve(app, api.leaveTable, ({ctx, viewer, params}) =>
    leaveTable(ctx, viewer.id, params.id),
  );
  serve(app, api.withdrawRequest, ({ctx, viewer, params}) =>
    withdrawRequest(ctx, viewer.id, params.id),
  );
  serve(app, api.previewUnseating, ({ctx, viewer, params}) =>
    previewUnseating(ctx, viewer.id, params.id),
  );

  serve(app, api.joinWaitlist, async ({ctx, viewer, params}) => ({
    position: await joinWaitlist(ctx, viewer.id, params.id),
  }));

  serve(app, api.leaveWaitlist, ({ctx, viewer, params}) =>
    leaveWaitlist(ctx, viewer.id, params.id),
  );
};
