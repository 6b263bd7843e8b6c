import type {FastifyInstance} from 'fastify';
import * as api from '@vairolar/core/api/money/disputes';
import {answerDispute} from '../../flows/disputes/answer-dispute';
import {openDispute} from '../../flows/disputes/open-dispute';
import {readDispute} from '../../views/disputes/dispute';
import {serve} from '../http/serve';

export const disputeRoutes = async (app: FastifyInstance) => {
  serve(app, api.openDispute, async ({ctx, viewer, body}) => {
    await openDispute(ctx, viewer.id, body);
    return readDispute(ctx, viewer, body.paymentId);
  });

  serve(app, api.getDispute, ({ctx, viewer, params}) =>
    readDispute(ctx, viewer, params.id),
  );

  serve(app, api.answerDispute, async ({ctx, viewer, params, body}) => {
    await answerDispute(ctx, viewer.id, params.id, body.answer);
    return readDispute(ctx, viewer, params.id);
  });
};
