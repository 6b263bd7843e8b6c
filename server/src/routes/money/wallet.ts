import type {FastifyInstance} from 'fastify';
import * as api from '@vairolar/core/api/wallet';
import {readWallet} from '../../views/payments/wallet';
import {serve} from '../http/serve';

export const walletRoutes = async (app: FastifyInstance) => {
  serve(app, api.getWallet, ({ctx, viewer}) => readWallet(ctx, viewer.id));
};
