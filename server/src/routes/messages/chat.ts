import type {FastifyInstance} from 'fastify';

export const chatRoutes = async (_app: FastifyInstance) => {};
