import type {FastifyInstance} from 'fastify';

export const peopleRoutes = async (_app: FastifyInstance) => {};
