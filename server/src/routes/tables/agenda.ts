import type {FastifyInstance} from 'fastify';

export const agendaRoutes = async (_app: FastifyInstance) => {};
