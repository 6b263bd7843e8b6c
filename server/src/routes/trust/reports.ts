import type {FastifyInstance} from 'fastify';
import * as api from '@vairolar/core/api/reports';
import {fileReport} from '../../flows/reports/file-report';
import {serve} from '../http/serve';

export const reportRoutes = async (app: FastifyInstance) => {
  serve(
    app,
    api.fileReport,
    ({ctx, viewer, body}) => fileReport(ctx, viewer.id, body),
    {times: 20, perSeconds: 3600},
  );
};
