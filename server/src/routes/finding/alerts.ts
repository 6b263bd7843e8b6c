import type {FastifyInstance} from 'fastify';

export const alertRoutes = async (_app: FastifyInstance) => {};
