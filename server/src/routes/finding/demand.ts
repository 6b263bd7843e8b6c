import type {FastifyInstance} from 'fastify';

export const demandRoutes = async (_app: FastifyInstance) => {};
