import {isValidPixPayload} from '@brazilian-utils/brazilian-utils';
import {newProviderRef} from '../../../server/src/money/provider';
import {
  eventually,
  minutesFromNow,
  sandboxPerFile,
  statementLines,
} from './sandbox';

// As a float, 19.99 × 100 is 1998.9999999999998.
const amountCents = 1999;

const sandbox = sandboxPerFile();

const newCharge = async (method = 'pix') => {
  const order = {
    chargeId: newProviderRef(),
    method,
    amountCents,
    expiresAt: minutesFromNow(30),
  };
  const answer = await sandbox.payments.createCharge(order);
  expect(answer.outcome).toBe('done');
  return {order, answer, chargeId: order.chargeId, pixCode: answer.pixCode};
};

const untilItIs = (status, chargeId) =>
  eventually(async () => {
    const found = await sandbox.payments.getCharge(chargeId);
    expect(found).toMatchObject({outcome: 'done', charge: {status}});
    return found.charge.arrivals;
  });

const paidCharge = async () => {
  const {chargeId, pixCode} = await newCharge();
  await sandbox.payPix({chargeId, pixCode});
  const arrivals = await untilItIs('paid', chargeId);
  return {chargeId, arrivals, endToEndId: arrivals[0].endToEndId};
};

const ONE_ARRIVAL = [
  {endToEndId: expect.any(String), amountCents, chargedBack: false},
];

test('a new PIX charge is open and has a valid BR Code; its id again answers the same', async () => {
  const {order, answer, chargeId, pixCode} = await newCharge();

  expect(isValidPixPayload(pixCode)).toBe(true);
  expect(await sandbox.payments.createCharge(order)).toEqual(answer);
  expect(await untilItIs('open', chargeId)).toEqual([]);
});

test('an unknown charge is missing', async () => {
  expect(await sandbox.payments.getCharge(newProviderRef())).toEqual({
    outcome: 'missing',
  });
});

test('each arrival has exact cents and a lasting id of its own', async () => {
  const [one, other] = [await paidCharge(), await paidCharge()];

  expect(one.arrivals).toEqual(ONE_ARRIVAL);
  expect(await untilItIs('paid', one.chargeId)).toEqual(one.arrivals);
  expect(other.endToEndId).not.toBe(one.endToEndId);
});

test('cancelling closes an open charge, and can be repeated', async () => {
  const {chargeId} = await newCharge();
  await sandbox.payments.cancelCharge(chargeId);
  await sandbox.payments.cancelCharge(chargeId);

  expect(await untilItIs('cancelled', chargeId)).toEqual([]);
});

test('cancelling a paid charge hides none of its money', async () => {
  const {chargeId, arrivals} = await paidCharge();
  await sandbox.payments.cancelCharge(chargeId);

  expect(await untilItIs('paid', chargeId)).toEqual(arrivals);
});

test('a card is charged once, however often it is sent', async () => {
  const {chargeId, pixCode} = await newCharge('card');
  const send = () =>
    sandbox.payments.payByCard(chargeId, sandbox.cards.approved);
  await Promise.all([send(), send()]);
  await untilItIs('paid', chargeId);
  await send();

  expect(pixCode).toBeNull();
  expect(await untilItIs('paid', chargeId)).toEqual(ONE_ARRIVAL);
});

test('a refused card leaves the charge declined, and is not quoted back', async () => {
  const {chargeId} = await newCharge('card');
  const answer = await sandbox.payments.payByCard(
    chargeId,
    sandbox.cards.declined,
  );

  expect(['rejected', 'pending']).toContain(answer.outcome);
  expect(JSON.stringify(answer)).not.toContain(sandbox.cards.declined.number);
  expect(await untilItIs('declined', chargeId)).toEqual([]);
});

test('a cancelled charge takes no card', async () => {
  const {chargeId} = await newCharge('card');
  await sandbox.payments.cancelCharge(chargeId);

  expect(
    await sandbox.payments.payByCard(chargeId, sandbox.cards.approved),
  ).toMatchObject({
    outcome: 'rejected',
  });
});

test('a refund is missing until ordered, and is made once for its id', async () => {
  const {payments} = sandbox;
  const {endToEndId} = await paidCharge();
  const order = {refundId: newProviderRef(), endToEndId, amountCents};
  expect(await payments.getRefund(order)).toEqual({outcome: 'missing'});

  expect(['done', 'pending']).toContain((await payments.refund(order)).outcome);
  await payments.refund(order);

  await eventually(async () => {
    expect(await payments.getRefund(order)).toMatchObject({outcome: 'done'});
    expect(await statementLines(sandbox, order.refundId)).toMatchObject([
      {kind: 'refund', amountCents},
    ]);
  });
});

test('the statement keeps to its window: from its start up to, but not at, its end', async () => {
  const {chargeId, endToEndId} = await paidCharge();
  const [line] = await eventually(async () => {
    const lines = await statementLines(sandbox, endToEndId);
    expect(lines).toMatchObject([{kind: 'arrival', chargeId, amountCents}]);
    return lines;
  });

  const justAfter = new Date(line.at.getTime() + 1);
  const windows = [
    {from: minutesFromNow(-10), to: line.at, listed: []},
    {from: line.at, to: justAfter, listed: [line]},
    {from: justAfter, to: minutesFromNow(10), listed: []},
  ];
  for (const {from, to, listed} of windows) {
    const {movements} = await sandbox.payments.listMovements(from, to);
    expect(movements.filter(({id}) => id === endToEndId)).toEqual(listed);
    expect(movements.filter(({at}) => at < from || at >= to)).toEqual([]);
  }
});

test('a genuine webhook names its charge, and one without its proof is null', async () => {
  const {payments} = sandbox;
  const {chargeId} = await paidCharge();
  const webhook = await sandbox.webhookAbout(chargeId);

  expect(await payments.verifyWebhook(webhook)).toContain(chargeId);
  expect(await payments.verifyWebhook({...webhook, headers: {}})).toBeNull();
  expect(
    await payments.verifyWebhook({headers: {}, body: '<not json'}),
  ).toBeNull();
});
