import type {FastifyInstance} from 'fastify';
import * as api from '@vairolar/core/api/trust/reviews';
import {rateGm} from '../../flows/trust/rate-gm';
import {
  readGmsToRate,
  readOwnReview,
  readReviews,
} from '../../views/trust/reviews';
import {serve} from '../http/serve';

export const reviewRoutes = async (app: FastifyInstance) => {
  serve(app, api.listReviews, ({ctx, viewer, params, query}) =>
    readReviews(ctx, viewer.id, params.id, query.after),
  );

  serve(app, api.getOwnReview, ({ctx, viewer, params}) =>
    readOwnReview(ctx, viewer.id, params.id),
  );

  serve(app, api.rateGm, ({ctx, viewer, params, body}) =>
    rateGm(ctx, viewer.id, params.id, body),
  );

  serve(app, api.listGmsToRate, ({ctx, viewer}) =>
    readGmsToRate(ctx, viewer.id),
  );
};
