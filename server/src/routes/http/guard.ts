import type {FastifyInstance} from 'fastify';
import type {Endpoint} from '@vairolar/core/endpoint';
import type {Language} from '@vairolar/core/language';
import type {Context} from '../../context';
import {authenticate} from '../../flows/accounts/authenticate';
import {reason, refuseIf} from '../../rules/refusal';
import type {Viewer} from '../../rules/accounts/viewer';
import {languageIn} from './language';
import {requestLimiter} from './limit-request';
import type {RateLimit} from './rate-limit';

declare module 'fastify' {
  interface FastifyInstance {
    ctx: Context;
  }
  interface FastifyRequest {
    language: Language;
    /** Not set on public routes. */
    viewer: Viewer;
  }
  interface FastifyContextConfig {
    endpoint?: Endpoint;
    access?: Endpoint['access'];
    /** This route's own limit, for each account, or each address where it is public. */
    rateLimit?: RateLimit;
  }
}

const PROFILE_NEEDED = reason(
  409,
  'profile_needed',
  'Complete seu perfil primeiro.',
  'Finish your profile first.',
);

/** Every route needs a token and a finished profile unless its config says otherwise. */
export const guardRequests = (app: FastifyInstance) => {
  const {ctx} = app;
  const limitRequest = requestLimiter(ctx);
  app.decorateRequest('language', 'pt');
  app.decorateRequest('viewer');
  app.addHook('onRequest', async (request, reply) => {
    const {headers} = request;
    request.language = languageIn(headers['accept-language']);
    reply.header('x-request-id', request.id);
    // Phones count down by this clock rather than their own.
    reply.header('date', ctx.clock.now().toUTCString());
    reply.header('cache-control', 'no-store');
    // Clients name a content type even when they send no body.
    if (!Number(headers['content-length']) && !headers['transfer-encoding']) {
      delete headers['content-type'];
    }
    if (request.is404) {
      return;
    }
    const {access = 'player'} = request.routeOptions.config;
    if (access !== 'public') {
      const token = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
      request.viewer = await authenticate(ctx, token ?? '');
      refuseIf(
        access === 'player' && !request.viewer.displayName && PROFILE_NEEDED,
      );
    }
    await limitRequest(request);
  });
};
