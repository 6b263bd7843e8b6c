import type {FastifyInstance} from 'fastify';

export const questionRoutes = async (_app: FastifyInstance) => {};
