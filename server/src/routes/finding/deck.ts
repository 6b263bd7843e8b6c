import type {FastifyInstance} from 'fastify';
import * as api from '@vairolar/core/api/finding/deck';
import {readDeck} from '../../views/finding/deck';
import {readMap} from '../../views/finding/map';
import {readWidenings} from '../../views/finding/widenings';
import {serve} from '../http/serve';

export const deckRoutes = async (app: FastifyInstance) => {
  serve(app, api.getDeck, ({ctx, viewer, query}) =>
    readDeck(ctx, viewer, query),
  );

  serve(app, api.getWidenings, async ({ctx, viewer, query}) => ({
    items: await readWidenings(ctx, viewer, query),
    next: null,
  }));

  serve(app, api.getMapTables, ({ctx, viewer, query}) =>
    readMap(ctx, {userId: viewer.id, ...query}),
  );
};
