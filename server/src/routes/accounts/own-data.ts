import {Readable} from 'node:stream';
import type {FastifyInstance} from 'fastify';
import * as v from 'valibot';
import * as api from '@vairolar/core/api/accounts/own-data';
import {deleteAccount} from '../../flows/accounts/delete-account';
import {readDeletionPreview} from '../../views/accounts/deletion-preview';
import {ownDataJson, readOwnAccount} from '../../views/accounts/own-data';
import {serve} from '../http/serve';

const EXPORT_LIMIT = {times: 20, perSeconds: 3600};

export const ownDataRoutes = async (app: FastifyInstance) => {
  const endpoint = api.exportOwnData;
  app.get(
    endpoint.path,
    {config: {endpoint, access: endpoint.access, rateLimit: EXPORT_LIMIT}},
    async ({viewer}, reply) => {
      const head = v.parse(
        endpoint.reply,
        await readOwnAccount(app.ctx, viewer),
      );
      return reply
        .type('application/json; charset=utf-8')
        .send(Readable.from(ownDataJson(app.ctx, viewer.id, head)));
    },
  );

  serve(app, api.previewDeletion, ({ctx, viewer}) =>
    readDeletionPreview(ctx, viewer.id),
  );

  serve(app, api.deleteAccount, ({ctx, viewer}) =>
    deleteAccount(ctx, viewer.id),
  );
};
