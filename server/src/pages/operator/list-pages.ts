import type {FastifyInstance} from 'fastify';
import * as v from 'valibot';
import {checkInput} from '@vairolar/core/check-input';
import {line} from '@vairolar/core/fields/text';
import {resendPayout} from '../../flows/operator/resend-payout';
import {
  handRefundBack,
  refundByHand,
  retryRefund,
  takeRefundOver,
} from '../../flows/operator/stuck-refund';
import {cleanInput} from '../../routes/http/serve';
import {readActions} from '../../views/operator/actions';
import {QUEUE_NAMES, readQueue} from '../../views/operator/queues';
import {findUsers} from '../../views/operator/users';
import {typedDestination} from '../shared/typed-destination';
import {addPage, type Actions} from './add-page';

const searchText = line(0, 300);
const bankTransfer = v.object({reference: line(4, 100)});

export const listPages = async (app: FastifyInstance) => {
  const {ctx} = app;

  const actions: Record<string, Actions> = {
    refunds: {
      retry_refund: (warrant, {id}) => retryRefund(ctx, warrant, id),
      take_refund_over: (warrant, {id}) => takeRefundOver(ctx, warrant, id),
      hand_refund_back: (warrant, {id}) => handRefundBack(ctx, warrant, id),
      refund_by_hand: (warrant, form, language) =>
        refundByHand(
          ctx,
          warrant,
          form.id,
          cleanInput(bankTransfer, form, language).reference,
        ),
    },
    returned: {
      resend_payout: (warrant, form, language) =>
        resendPayout(ctx, warrant, form.id, typedDestination(form, language)),
    },
  };

  for (const queue of QUEUE_NAMES) {
    addPage(app, {
      path: queue === 'disputes' ? '' : `/${queue}`,
      template: `queues/${queue}`,
      section: queue,
      read: ({after}) => readQueue(ctx, queue, after),
      actions: actions[queue],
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
