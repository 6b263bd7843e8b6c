import type {FastifyInstance} from 'fastify';

export const operatorPages = async (_app: FastifyInstance) => {};
