import type {FastifyInstance} from 'fastify';
import * as api from '@vairolar/core/api/finding/demand';
import {knownCity} from '../../steps/known-choices';
import {readDemand, readGroupDemand} from '../../views/demand/demand';
import {serve} from '../http/serve';

export const demandRoutes = async (app: FastifyInstance) => {
  serve(app, api.getDemand, ({ctx, viewer, query}) => {
    const town =
      query.format === 'in_person'
        ? knownCity(query.cityId ?? viewer.cityId ?? '', 'cityId')
        : undefined;
    return readDemand(ctx, viewer, query.systemId, town);
  });

  serve(app, api.getGroupDemand, ({ctx, viewer, params}) =>
    readGroupDemand(ctx, viewer, params.id),
  );
};
