import type {FastifyInstance} from 'fastify';
import * as api from '@vairolar/core/api/trust/reports';
import {fileReport} from '../../flows/reports/file-report';
import {readBlockable} from '../../views/trust/blocks';
import {serve} from '../http/serve';

export const reportRoutes = async (app: FastifyInstance) => {
  serve(
    app,
    api.fileReport,
    async ({ctx, viewer, body}) => {
      const {id, accusedId} = await fileReport(ctx, viewer.id, body);
      return {id, blockable: await readBlockable(ctx, viewer.id, accusedId)};
    },
    {times: 20, perSeconds: 3600},
  );
};
