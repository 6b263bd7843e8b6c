import {paymentById} from '../../../server/src/db/find';
import {decideDispute} from '../../../server/src/flows/disputes/decide-dispute';
import {openDispute} from '../../../server/src/flows/disputes/open-dispute';
import {ruleOnSession} from '../../../server/src/flows/disputes/rule-on-session';
import {
  handRefundBack,
  refundByHand,
  retryRefund,
  takeRefundOver,
} from '../../../server/src/flows/operator/stuck-refund';
import {refundAsFavour} from '../../../server/src/flows/payments/refund-as-favour';
import {sendCard} from '../../../server/src/flows/payments/send-card';
import {startPayment} from '../../../server/src/flows/payments/start-payment';
import {saveWallet} from '../../../server/src/flows/payouts/save-wallet';
import {withdraw} from '../../../server/src/flows/payouts/withdraw';
import {TEST_CARDS} from '../../../dev/server/provider/fake-provider';
import {HOUR, MINUTE} from '../server/world';
import {Crash, hasDied} from './faults';
import {is, one, seatedAt} from './table-moves';

export const WARRANT = {
  operator: 'operador@example.com',
  reason: 'Both sides were heard.',
};

const always = () => true;
const anyGm = ({dice, gms}) => dice.pick(gms);
const verdict = dice => dice.pick(['release', 'refund']);

const disputed = one('payments', payment => payment.dispute === 'open');
const takenOver = one(
  'refunds',
  refund => refund.status === 'stuck' && refund.taken_by,
);
const favour = ({ctx}, {gm_id, id}) => refundAsFavour(ctx, gm_id, id);

const charge = fits => play =>
  play.dice.favour(
    play.payments.filter(payment => payment.at_provider),
    fits,
  );

const unpaidSeat = play => {
  const seat = seatedAt(
    ({status, price_cents}) => status === 'scheduled' && price_cents > 0,
  )(play);
  const isPaid = play.payments.some(
    ({status, user_id, session_id}) =>
      status === 'held' &&
      user_id === seat?.userId &&
      session_id === seat.sessionId,
  );
  return (!isPaid || play.dice.chance(0.03)) && seat;
};

// Its webhook comes once, twice or never, at some later step and in any order.
const announce = ({dice, webhooks}, chargeId) =>
  webhooks.push(...Array(dice.pick([0, 1, 1, 1, 2])).fill(chargeId));

const arrive = async (play, {provider_ref: chargeId, amount_cents: cents}) => {
  await play.world.provider.bank.pay(
    chargeId,
    play.dice.chance(0.05) ? cents + 1 : cents,
  );
  announce(play, chargeId);
};

const chargeBack = async (play, arrival) => {
  await play.world.provider.bank.chargeBack(arrival.id);
  announce(play, arrival.charge_id);
};

// The route turns any error into a reply, a crash too.
const deliver = async ({world}, chargeIds, fault) => {
  const {statusCode, body} = await world.sendWebhook(...chargeIds);
  if (statusCode !== 200) {
    throw hasDied(fault) ? new Crash() : new Error(body);
  }
};

const takeFrom = (queue, most) => play => {
  const taken = play[queue].splice(
    play.dice.upTo(play[queue].length),
    1 + play.dice.upTo(most),
  );
  return taken.length > 0 && taken;
};

const SWEPT_CALLS = {
  movements: ['listMovements'],
  charges: ['getCharge', 'cancelCharge'],
  tables: [],
  refunds: ['refund', 'refund', 'getRefund'],
  withdrawals: [],
  payouts: ['quote', 'send', 'send', 'get'],
  books: [],
  erasures: [],
};

export const MONEY_SWEEPS = Object.keys(SWEPT_CALLS);

// After time passes the sweeps run in any order, with people acting between them.
const SWEEP_MOVES = Object.fromEntries(
  MONEY_SWEEPS.map(name => [
    `sweep ${name}`,
    [
      300,
      play => play.unswept.delete(name),
      async ({world}) => (await world.scheduler.sweep(name)) || 'idle',
      SWEPT_CALLS[name],
    ],
  ]),
);

/** As TABLE_MOVES, with the provider calls that a fault may strike. */
export const MONEY_MOVES = {
  ...SWEEP_MOVES,
  checkout: [
    400,
    unpaidSeat,
    ({ctx, dice}, {userId, sessionId}) =>
      startPayment(ctx, userId, {
        id: dice.uuid(),
        sessionId,
        method: dice.pick(['pix', 'pix', 'card']),
      }),
    ['createCharge'],
  ],
  repeatCheckout: [
    20,
    one('payments', is('pending')),
    ({ctx}, {id, user_id, session_id, method}) =>
      startPayment(ctx, user_id, {id, sessionId: session_id, method}),
    ['createCharge'],
  ],
  sendCard: [
    40,
    charge(
      payment => payment.method === 'card' && payment.status === 'pending',
    ),
    async ({ctx, dice}, {id}) =>
      sendCard(ctx, await paymentById(ctx.db, id), {
        number: dice.pick(Object.values(TEST_CARDS)),
      }),
    ['payByCard'],
  ],
  moneyArrives: [
    400,
    charge(payment => payment.at_provider === 'open'),
    arrive,
  ],
  moneyArrivesLateOrTwice: [6, charge(is('failed', 'held')), arrive],
  webhook: [300, takeFrom('webhooks', 2), deliver, ['getCharge']],
  chargeBack: [3, one('arrivals', always), chargeBack],
  chargeBackHeld: [6, one('arrivals', is('held')), chargeBack],
  favour: [2, one('payments', is('held')), favour],
  favourInDispute: [20, disputed, favour],
  dispute: [
    40,
    play =>
      play.dice.favour(
        play.payments,
        ({status, session_id}) =>
          status === 'held' &&
          play.sessions.some(({id, started}) => started && id === session_id),
      ),
    ({ctx}, payment) =>
      openDispute(ctx, payment.user_id, {
        paymentId: payment.id,
        kind: 'other',
        reason: 'It went badly.',
      }),
  ],
  decide: [
    20,
    disputed,
    ({ctx, dice}, {id}) => decideDispute(ctx, WARRANT, id, verdict(dice)),
  ],
  rule: [
    15,
    one(
      'sessions',
      session =>
        session.status === 'disputed' ||
        (session.overdue_at && !session.settled_at),
    ),
    ({ctx, dice}, {id}) => ruleOnSession(ctx, WARRANT, id, verdict(dice)),
  ],
  retryRefund: [
    20,
    one('refunds', is('stuck')),
    ({ctx}, {id}) => retryRefund(ctx, WARRANT, id),
    ['getRefund'],
  ],
  takeRefundOver: [
    15,
    one('refunds', is('stuck')),
    ({ctx}, {id}) => takeRefundOver(ctx, WARRANT, id),
    ['getRefund'],
  ],
  handRefundBack: [
    10,
    takenOver,
    ({ctx}, {id}) => handRefundBack(ctx, WARRANT, id),
  ],
  refundByHand: [
    15,
    takenOver,
    ({ctx}, {id}) => refundByHand(ctx, WARRANT, id, 'TED 0042'),
  ],
  withdraw: [
    40,
    one('wallets', wallet => wallet.available_cents >= 2000),
    ({ctx, dice}, wallet) =>
      withdraw(ctx, wallet.gm_id, {
        id: dice.uuid(),
        amountCents: dice.pick([2000, 2001, 4491]),
      }),
  ],
  autoWithdraw: [
    3,
    anyGm,
    ({ctx, dice}, gm) => saveWallet(ctx, gm, {autoWithdraw: dice.chance(0.6)}),
  ],
  providerChangesMood: [
    8,
    always,
    ({dice, world: {provider}}) => {
      const mood = () => dice.pick(['done', 'done', 'pending', 'rejected']);
      Object.assign(provider.behaviour, {refunds: mood(), payouts: mood()});
      return provider.bank.settleOrders(mood());
    },
  ],
  timePasses: [
    80,
    always,
    ({dice, unswept, world: {clock}}) => {
      clock.set(
        clock.now().getTime() +
          dice.pick([
            MINUTE,
            5 * MINUTE,
            40 * MINUTE,
            6 * HOUR,
            13 * HOUR,
            25 * HOUR,
          ]),
      );
      MONEY_SWEEPS.forEach(name => unswept.add(name));
    },
  ],
};
