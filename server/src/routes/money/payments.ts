import type {FastifyInstance} from 'fastify';
import * as api from '@vairolar/core/api/money/payments';
import {pollCharge} from '../../flows/payments/check-charge';
import {refundAsFavour} from '../../flows/payments/refund-as-favour';
import {startPayment} from '../../flows/payments/start-payment';
import {readPayment, toPayment} from '../../views/payments/payment';
import {readCheckout} from '../../views/payments/checkout';
import {readPaymentHistory} from '../../views/payments/history';
import {serve} from '../http/serve';

export const paymentRoutes = async (app: FastifyInstance) => {
  serve(app, api.getCheckout, ({ctx, viewer, language, params, query}) =>
    readCheckout(ctx, viewer, language, {tableId: params.id, ...query}),
  );

  serve(
    app,
    api.startPayment,
    async ({ctx, viewer, body}) =>
      readPayment(ctx, viewer.id, await startPayment(ctx, viewer.id, body)),
    {times: 120, perSeconds: 3600},
  );

  serve(app, api.getPayment, async ({ctx, viewer, params}) => {
    await pollCharge(ctx, viewer.id, params.id);
    return readPayment(ctx, viewer.id, params.id);
  });

  serve(app, api.listPayments, ({ctx, viewer, query}) =>
    readPaymentHistory(ctx, viewer, query.after),
  );

  serve(app, api.refundAsFavour, async ({ctx, viewer, params}) =>
    toPayment(ctx, await refundAsFavour(ctx, viewer.id, params.id)),
  );
};
