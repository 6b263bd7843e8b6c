import type {FastifyInstance} from 'fastify';

export const healthRoutes = async (app: FastifyInstance) => {
  // An entry migrates before it listens, so a database that answers is migrated.
  app.get(
    '/health',
    {config: {access: 'public'}, logLevel: 'warn'},
    async (_, reply) =>
      app.ctx.db
        .selectFrom('gameSystems')
        .select('id')
        .limit(1)
        .execute()
        .then(
          () => ({status: 'ok'}),
          () => reply.code(503).send({status: 'no_database'}),
        ),
  );
};
