import type {FastifyInstance} from 'fastify';

export const deckRoutes = async (_app: FastifyInstance) => {};
