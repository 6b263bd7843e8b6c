import type {FastifyInstance} from 'fastify';
import * as api from '@vairolar/core/api/money/wallet';
import {
  requestDestinationCode,
  saveWallet,
} from '../../flows/payouts/save-wallet';
import {readWallet} from '../../views/payouts/wallet';
import {serve} from '../http/serve';

export const walletRoutes = async (app: FastifyInstance) => {
  serve(app, api.getWallet, ({ctx, viewer}) => readWallet(ctx, viewer.id));

  serve(app, api.saveWallet, async ({ctx, viewer, body}) => {
    await saveWallet(ctx, viewer, body);
    return readWallet(ctx, viewer.id);
  });

  serve(app, api.requestDestinationCode, ({ctx, viewer, language}) =>
    requestDestinationCode(ctx, viewer, language),
  );
};
