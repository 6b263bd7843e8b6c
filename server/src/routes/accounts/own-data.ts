import type {FastifyInstance} from 'fastify';
import * as api from '@vairolar/core/api/accounts/own-data';
import {deleteAccount} from '../../flows/accounts/delete-account';
import {readDeletionPreview} from '../../views/accounts/deletion-preview';
import {readOwnData} from '../../views/accounts/own-data';
import {serve} from '../http/serve';

const EXPORT_LIMIT = {times: 20, perSeconds: 3600};

export const ownDataRoutes = async (app: FastifyInstance) => {
  serve(
    app,
    api.exportOwnData,
    ({ctx, viewer}) => readOwnData(ctx, viewer),
    EXPORT_LIMIT,
  );

  serve(app, api.previewDeletion, ({ctx, viewer}) =>
    readDeletionPreview(ctx, viewer.id),
  );

  serve(app, api.deleteAccount, ({ctx, viewer}) =>
    deleteAccount(ctx, viewer.id),
  );
};
