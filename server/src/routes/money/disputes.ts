import type {FastifyInstance} from 'fastify';

export const disputeRoutes = async (_app: FastifyInstance) => {};
