import type {FastifyInstance} from 'fastify';

export const tablePage = async (_app: FastifyInstance) => {};
