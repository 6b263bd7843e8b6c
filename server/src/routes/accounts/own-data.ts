import type {FastifyInstance} from 'fastify';

export const ownDataRoutes = async (_app: FastifyInstance) => {};
