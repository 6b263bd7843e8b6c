import type {FastifyInstance} from 'fastify';

export const reportRoutes = async (_app: FastifyInstance) => {};
