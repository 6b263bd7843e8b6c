import multipart from '@fastify/multipart';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import * as v from 'valibot';
import * as api from '@vairolar/core/api/accounts/accounts';
import {byId} from '@vairolar/core/fields/common';
import {saveAvatar} from '../../flows/accounts/save-profile';
import {Refusal} from '../../rules/refusal';
import {
  FILE_TOO_LARGE,
  MAX_AVATAR_MEGABYTES,
  UNREADABLE_IMAGE,
} from '../../rules/accounts/avatars';
import {readAvatar} from '../../views/accounts/avatar';
import {readMe} from '../../views/accounts/people';
import {cleanInput, serve} from '../http/serve';

const UPLOAD_LIMIT = {times: 30, perSeconds: 600};

const uploadedFile = async (request: FastifyRequest) => {
  try {
    const part = await request.file();
    // Left alone, the parser would read an oversized file to its end before refusing it.
    part?.file.once('limit', () =>
      part.file.destroy(new Refusal(FILE_TOO_LARGE)),
    );
    return (await part?.toBuffer()) ?? Buffer.alloc(0);
  } catch (error) {
    // The rest is thrown away as it comes, or the connection would hang.
    request.raw.unpipe().resume();
    const isTooLarge =
      error instanceof Refusal ||
      error instanceof request.server.multipartErrors.RequestFileTooLargeError;
    throw new Refusal(isTooLarge ? FILE_TOO_LARGE : UNREADABLE_IMAGE);
  }
};

export const avatarRoutes = async (app: FastifyInstance) => {
  const {ctx} = app;
  await app.register(multipart, {
    limits: {
      fileSize: MAX_AVATAR_MEGABYTES * 2 ** 20,
      files: 1,
      parts: 5,
      fieldSize: 1024,
    },
  });

  const endpoint = api.saveAvatar;
  app.put(
    endpoint.path,
    {config: {endpoint, access: endpoint.access, rateLimit: UPLOAD_LIMIT}},
    async request => {
      const file = await uploadedFile(request);
      const user = await saveAvatar(ctx, request.viewer.id, file);
      return v.parse(endpoint.reply, await readMe(ctx, user));
    },
  );

  serve(app, api.removeAvatar, async ({viewer}) =>
    readMe(ctx, await saveAvatar(ctx, viewer.id, null)),
  );

  app.get(
    '/avatars/:id',
    {config: {access: 'public'}},
    async ({params, language}, reply) => {
      const jpeg = await readAvatar(ctx, cleanInput(byId, params, language).id);
      return reply
        .type('image/jpeg')
        .headers({
          // A day, so that a removed picture soon leaves caches too.
          'cache-control': 'public, max-age=86400, immutable',
          'cross-origin-resource-policy': 'cross-origin',
          'access-control-allow-origin': '*',
        })
        .send(jpeg);
    },
  );
};
