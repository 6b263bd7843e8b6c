import type {FastifyInstance} from 'fastify';

export const gmRoutes = async (_app: FastifyInstance) => {};
