import type {FastifyInstance} from 'fastify';

export const legalPages = async (_app: FastifyInstance) => {};
