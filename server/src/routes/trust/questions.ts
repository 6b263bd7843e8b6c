import type {FastifyInstance} from 'fastify';
import * as api from '@vairolar/core/api/trust/questions';
import {answerQuestion} from '../../flows/trust/answer-question';
import {askQuestion} from '../../flows/trust/ask-question';
import {readQuestions} from '../../views/trust/questions';
import {serve} from '../http/serve';

export const questionRoutes = async (app: FastifyInstance) => {
  serve(app, api.listQuestions, ({ctx, viewer, params, query}) =>
    readQuestions(ctx, viewer.id, params.id, query),
  );

  serve(
    app,
    api.askQuestion,
    ({ctx, viewer, params, body}) =>
      askQuestion(ctx, viewer.id, params.id, body),
    {times: 15, perSeconds: 3600},
  );

  serve(app, api.answerQuestion, ({ctx, viewer, params, body}) =>
    answerQuestion(ctx, viewer.id, params.id, body),
  );
};
