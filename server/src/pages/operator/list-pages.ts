import type {FastifyInstance} from 'fastify';
import {checkInput} from '@vairolar/core/check-input';
import {line} from '@vairolar/core/fields/text';
import {retryRefund} from '../../flows/operator/retry-refund';
import {readActions} from '../../views/operator/actions';
import {QUEUE_NAMES, readQueue} from '../../views/operator/queues';
import {findUsers} from '../../views/operator/users';
import {addPage} from './add-page';

const searchText = line(0, 300);

export const listPages = async (app: FastifyInstance) => {
  const {ctx} = app;

  for (const queue of QUEUE_NAMES) {
    addPage(app, {
      path: queue === 'disputes' ? '' : `/${queue}`,
      template: `queues/${queue}`,
      section: queue,
      read: ({after}) => readQueue(ctx, queue, after),
      actions:
        queue === 'refunds'
          ? {retry_refund: (warrant, {id}) => retryRefund(ctx, warrant, id)}
          : undefined,
    });
  }

  app.get('/operator/', (_, reply) => reply.redirect('/operator'));

  addPage(app, {
    path: '/users',
    template: 'users',
    section: 'users',
    read: async ({q, after}, {language}) => {
      const search = checkInput(searchText, q, language);
      return search.ok
        ? findUsers(ctx, search.value, after)
        : {items: [], problem: search.fields['']};
    },
  });

  addPage(app, {
    path: '/log',
    template: 'log',
    section: 'log',
    read: ({after}) => readActions(ctx, {after}),
  });
};
