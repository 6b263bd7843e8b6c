import type {FastifyRequest} from 'fastify';
import type {Context} from '../../context';
import {networkOf} from './network';
import {localRate, spendRate} from './rate-limit';

/** Public routes that cost less to answer than to count. */
const UNCOUNTED = ['/health', '/assets/*', '/palette.css', '/avatars/:id'];

/** Many phones share one address, so the account is limited whenever there is one. */
export const requestLimiter = (ctx: Context) => {
  const forAddress = {times: ctx.settings.ADDRESS_RATE_LIMIT, perSeconds: 60};
  const forAccount = {times: ctx.settings.ACCOUNT_RATE_LIMIT, perSeconds: 60};
  const spendRead = localRate(forAccount);

  return async (request: FastifyRequest) => {
    const {config, url = ''} = request.routeOptions;
    const isPublic = config.access === 'public';
    const method = request.method === 'HEAD' ? 'GET' : request.method;
    const kind = method === 'GET' ? 'reads' : 'writes';
    const who = isPublic ? networkOf(request.ip) : request.viewer.id;
    if (!isPublic && kind === 'reads') {
      await spendRead(who);
    } else if (!UNCOUNTED.includes(url)) {
      await spendRate(
        ctx,
        `${kind} ${who}`,
        isPublic ? forAddress : forAccount,
      );
    }
    if (config.rateLimit) {
      await spendRate(ctx, `${method} ${url} ${who}`, config.rateLimit);
    }
  };
};
