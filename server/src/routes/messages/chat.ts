import type {FastifyInstance} from 'fastify';
import * as api from '@vairolar/core/api/messages/chat';
import {markMessagesRead} from '../../flows/chat/mark-messages-read';
import {readChats, readMessages} from '../../views/chat/messages';
import {serve} from '../http/serve';

export const chatRoutes = async (app: FastifyInstance) => {
  serve(app, api.listChats, ({ctx, viewer}) => readChats(ctx, viewer.id));

  serve(app, api.listMessages, ({ctx, viewer, params, query}) =>
    readMessages(ctx, viewer.id, params.id, query),
  );

  serve(app, api.markMessagesRead, ({ctx, viewer, params, body}) =>
    markMessagesRead(ctx, viewer.id, params.id, body.upToNumber),
  );
};
