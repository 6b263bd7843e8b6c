import type {FastifyInstance} from 'fastify';

export const deletionPage = async (_app: FastifyInstance) => {};
