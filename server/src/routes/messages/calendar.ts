import type {FastifyInstance} from 'fastify';

export const calendarRoutes = async (_app: FastifyInstance) => {};
