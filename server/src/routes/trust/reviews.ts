import type {FastifyInstance} from 'fastify';

export const reviewRoutes = async (_app: FastifyInstance) => {};
