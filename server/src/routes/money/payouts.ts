import type {FastifyInstance} from 'fastify';

export const payoutRoutes = async (_app: FastifyInstance) => {};
