import type {FastifyInstance} from 'fastify';
import * as api from '@vairolar/core/api/payments';
import {startPayment} from '../../flows/payments/start-payment';
import {readPayment} from '../../views/payments/payment';
import {serve} from '../http/serve';

export const paymentRoutes = async (app: FastifyInstance) => {
  serve(
    app,
    api.startPayment,
    async ({ctx, viewer, body}) =>
      readPayment(ctx, viewer.id, await startPayment(ctx, viewer.id, body)),
    {times: 120, perSeconds: 3600},
  );

  serve(app, api.getPayment, ({ctx, viewer, params}) =>
    readPayment(ctx, viewer.id, params.id),
  );
};
