import type {FastifyInstance} from 'fastify';
import * as api from '@vairolar/core/api/money/payouts';
import {withdraw} from '../../flows/payouts/withdraw';
import {readPayouts} from '../../views/payouts/history';
import {readStatement} from '../../views/payouts/statement';
import {statementCsv} from '../../views/payouts/statement-csv';
import {cleanInput, serve} from '../http/serve';

export const payoutRoutes = async (app: FastifyInstance) => {
  serve(app, api.listPayouts, ({ctx, viewer, query}) =>
    readPayouts(ctx, viewer.id, query.after),
  );

  serve(app, api.withdraw, ({ctx, viewer, body}) =>
    withdraw(ctx, viewer.id, body),
  );

  serve(app, api.getStatement, ({ctx, viewer, query}) =>
    readStatement(ctx, viewer, query.month),
  );

  app.get(
    api.getStatementCsv.path,
    {config: {endpoint: api.getStatementCsv}},
    async ({query, viewer, language}, reply) => {
      const {month} = cleanInput(api.getStatementCsv.query, query, language);
      const statement = await readStatement(app.ctx, viewer, month);
      return reply
        .type('text/csv; charset=utf-8')
        .header(
          'content-disposition',
          `attachment; filename="vai-rolar-${statement.month}.csv"`,
        )
        .send(statementCsv(statement, language));
    },
  );
};
