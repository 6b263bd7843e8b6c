import type {FastifyRequest} from 'fastify';
import type {Context} from '../../context';
import {networkOf} from './network';
import {spendRate} from './rate-limit';

/** Public routes that cost less to answer than to count. */
const UNCOUNTED = ['/health', '/assets/*', '/palette.css', '/avatars/:id'];

/** Many phones share one address, so the account is limited whenever there is one. */
export const limitRequest = async (ctx: Context, request: FastifyRequest) => {
  const {config, url = ''} = request.routeOptions;
  const isPublic = config.access === 'public';
  const method = request.method === 'HEAD' ? 'GET' : request.method;
  const kind = method === 'GET' ? 'reads' : 'writes';
  const who = isPublic ? networkOf(request.ip) : request.viewer.id;
  if (isPublic ? !UNCOUNTED.includes(url) : kind === 'writes') {
    const times =
      ctx.settings[isPublic ? 'ADDRESS_RATE_LIMIT' : 'ACCOUNT_RATE_LIMIT'];
    await spendRate(ctx, `${kind} ${who}`, {times, perSeconds: 60});
  }
  if (config.rateLimit) {
    await spendRate(ctx, `${method} ${url} ${who}`, config.rateLimit);
  }
};
