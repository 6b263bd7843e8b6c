import type {FastifyInstance} from 'fastify';

export const avatarRoutes = async (_app: FastifyInstance) => {};
