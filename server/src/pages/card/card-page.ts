import type {FastifyInstance} from 'fastify';

export const cardPage = async (_app: FastifyInstance) => {};
