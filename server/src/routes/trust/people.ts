import type {FastifyInstance} from 'fastify';
import * as api from '@vairolar/core/api/trust/people';
import {blockPerson, unblockPerson} from '../../flows/trust/block-person';
import {previewBlock, readBlocked} from '../../views/trust/blocks';
import {readPerson} from '../../views/trust/person';
import {serve} from '../http/serve';

export const peopleRoutes = async (app: FastifyInstance) => {
  serve(app, api.getPerson, ({ctx, viewer, params}) =>
    readPerson(ctx, viewer, params.id),
  );

  serve(
    app,
    api.blockPerson,
    ({ctx, viewer, params}) => blockPerson(ctx, viewer.id, params.userId),
    {times: 100, perSeconds: 3600},
  );

  serve(app, api.unblockPerson, ({ctx, viewer, params}) =>
    unblockPerson(ctx, viewer.id, params.userId),
  );

  serve(app, api.listBlocked, ({ctx, viewer, query}) =>
    readBlocked(ctx, viewer.id, query.after),
  );

  serve(app, api.previewBlock, ({ctx, viewer, params}) =>
    previewBlock(ctx, viewer.id, params.userId),
  );
};
