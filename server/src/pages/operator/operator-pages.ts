import cookies from '@fastify/cookie';
import csrfProtection from '@fastify/csrf-protection';
import type {FastifyInstance} from 'fastify';
import {casePages} from './case-pages';
import {listPages} from './list-pages';
import {tokenOf} from './render';
import {requireOperator, signInPages} from './sign-in-pages';

export const operatorPages = async (app: FastifyInstance) => {
  const {SECRET_KEY, PUBLIC_URL} = app.ctx.settings;
  const cookieOptions = {
    path: '/operator',
    httpOnly: true,
    sameSite: 'lax',
    secure: PUBLIC_URL.startsWith('https:'),
  } as const;

  // The cookie stands in for the app's bearer token.
  app.addHook('onRoute', route => {
    route.config = {...route.config, access: 'public'};
  });
  await app.register(cookies, {parseOptions: cookieOptions});
  await app.register(csrfProtection, {
    cookieOpts: cookieOptions,
    getUserInfo: tokenOf,
    csrfOpts: {hmacKey: SECRET_KEY},
  });
  app.addHook('preHandler', (request, reply, done) => {
    if (request.method === 'POST') {
      app.csrfProtection(request, reply, done);
    } else {
      done();
    }
  });

  app.register(signInPages);
  app.register(async inside => {
    inside.decorateRequest('operator', '');
    inside.addHook('preValidation', requireOperator);
    inside.register(listPages);
    inside.register(casePages);
  });
};
