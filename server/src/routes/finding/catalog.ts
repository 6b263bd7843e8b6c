import type {FastifyInstance} from 'fastify';
import * as api from '@vairolar/core/api/finding/catalog';
import {searchCities} from '../../catalog/city-search';
import {addSystem} from '../../flows/tables/add-system';
import {findSystems} from '../../views/tables/systems';
import {serve} from '../http/serve';

export const catalogRoutes = async (app: FastifyInstance) => {
  serve(app, api.searchCities, ({query}) => ({
    items: searchCities(query.q),
    next: null,
  }));

  serve(app, api.searchSystems, async ({ctx, query}) => ({
    items: await findSystems(ctx.db, query.q),
    next: null,
  }));

  serve(app, api.addSystem, ({ctx, body}) => addSystem(ctx, body.name), {
    times: 100,
    perSeconds: 3600,
  });
};
