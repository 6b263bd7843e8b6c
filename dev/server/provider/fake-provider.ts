import {createHmac} from 'node:crypto';
import type pg from 'pg';
import type {Clock} from '../../../server/src/ports/clock';
import type {Payments} from '../../../server/src/ports/payments';
import type {Payouts} from '../../../server/src/ports/payouts';
import {brCode} from './br-code';
import {createFakeBank, type OrderOutcome} from './fake-bank';

export const CHARGE_OUTCOMES = ['approve', 'decline', 'silent'] as const;

export const TEST_CARDS = {
  approved: '4111111111111111',
  declined: '4000000000000002',
};

export const REFUSED_PIX_KEY = 'conta-encerrada@example.com';

const ANSWER_DELAY_MS = 2000;
const USDT_RATE_MILLIONTHS = 5_432_100;

type Behaviour = {
  charges: (typeof CHARGE_OUTCOMES)[number];
  refunds: OrderOutcome;
  payouts: OrderOutcome;
};

const sign = (body: string) =>
  createHmac('sha256', 'fake provider').update(body).digest('hex');

export const webhookAbout = (...chargeIds: string[]) => {
  const body = JSON.stringify({chargeIds});
  return {
    body,
    headers: {'content-type': 'application/json', 'x-signature': sign(body)},
  };
};

const answerFor = (id: string, outcome: OrderOutcome) =>
  outcome === 'rejected'
    ? {outcome, reason: 'Conta de destino encerrada'}
    : {outcome, externalRef: `FAKE${id.slice(0, 8).toUpperCase()}`};

/** A payment provider that moves no real money. `behaviour` sets how later calls turn out. */
export const createFakeProvider = (
  store: pg.Pool,
  clock: Clock,
  sendWebhook: (chargeId: string) => unknown,
) => {
  const bank = createFakeBank(store, clock);
  const behaviour: Behaviour = {
    charges: 'approve',
    refunds: 'done',
    payouts: 'done',
  };

  const answerSoon = async (chargeId: string) => {
    if (behaviour.charges !== 'silent') {
      await bank.sealFate(
        chargeId,
        behaviour.charges === 'approve' ? 'paid' : 'declined',
        ANSWER_DELAY_MS,
      );
      setTimeout(() => sendWebhook(chargeId), ANSWER_DELAY_MS).unref();
    }
  };

  const findOrder = async (id: string) => {
    const outcome = await bank.readOrder(id);
    return outcome ? answerFor(id, outcome) : ({outcome: 'missing'} as const);
  };

  const payments: Payments = {
    createCharge: async ({chargeId, method, amountCents}) => {
      await bank.openCharge(chargeId, amountCents);
      if (method === 'card') {
        return {outcome: 'done', pixCode: null};
      }
      await answerSoon(chargeId);
      return {
        outcome: 'done',
        pixCode: brCode({
          chargeId,
          amountCents,
          merchant: 'Vai Rolar Teste',
          town: 'São Paulo',
        }),
      };
    },
    getCharge: async chargeId => {
      const charge = await bank.readCharge(chargeId);
      return charge ? {outcome: 'done', charge} : {outcome: 'missing'};
    },
    cancelCharge: async chargeId => {
      await bank.close(chargeId, 'cancelled');
      return {outcome: 'done'};
    },
    payByCard: async (chargeId, {number}) => {
      if ((await bank.readCharge(chargeId))?.status !== 'open') {
        return {outcome: 'rejected', reason: 'The charge is not open'};
      }
      if (number === TEST_CARDS.declined || behaviour.charges === 'decline') {
        await bank.close(chargeId, 'declined');
        return {outcome: 'rejected', reason: 'The card was declined'};
      }
      await answerSoon(chargeId);
      return {outcome: 'pending'};
    },
    refund: async ({refundId, amountCents}) => {
      const outcome = behaviour.refunds;
      return (await bank.placeOrder('refund', refundId, amountCents, outcome))
        ? answerFor(refundId, outcome)
        : {outcome: 'rejected', reason: 'This refund id has been used'};
    },
    getRefund: ({refundId}) => findOrder(refundId),
    listMovements: async (from, to) => ({
      outcome: 'done',
      movements: await bank.statement(from, to),
    }),
    verifyWebhook: async ({headers, body}) =>
      headers['x-signature'] === sign(body) ? JSON.parse(body).chargeIds : null,
  };

  const payouts: Payouts = {
    quote: async () => ({
      outcome: 'done',
      rateMillionths: USDT_RATE_MILLIONTHS,
    }),
    send: async order => {
      const {payoutId, amountCents} = order;
      const isRefused =
        order.method === 'pix' && order.pixKey === REFUSED_PIX_KEY;
      const outcome = isRefused ? 'rejected' : behaviour.payouts;
      await bank.placeOrder('payout', payoutId, amountCents, outcome);
      return answerFor(payoutId, (await bank.readOrder(payoutId)) ?? 'pending');
    },
    get: findOrder,
  };

  return {payments, payouts, bank, behaviour};
};
