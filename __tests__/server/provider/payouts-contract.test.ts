import {newProviderRef} from '../../../server/src/money/provider';
import {eventually, sandboxPerFile, statementLines} from './sandbox';

// As a float, 20.15 × 100 is 2014.9999999999998.
const amountCents = 2015;

const sandbox = sandboxPerFile();

const pixOrder = pixKey => ({
  payoutId: newProviderRef(),
  amountCents,
  method: 'pix',
  pixKey,
});

const usdtOrder = async network => {
  const {outcome, rateMillionths} = await sandbox.payouts.quote(network);
  expect(outcome).toBe('done');
  expect(Number.isInteger(rateMillionths)).toBe(true);
  // A dollar costs more than a real, so a smaller rate is upside down or in the wrong unit.
  expect(rateMillionths).toBeGreaterThan(1_000_000);
  return {
    payoutId: newProviderRef(),
    amountCents,
    method: 'usdt',
    network,
    address: sandbox.usdtAddresses[network],
    usdtMillionths: Math.floor((amountCents * 1e10) / rateMillionths),
  };
};

const untilItIs = (outcome, {payoutId}) =>
  eventually(async () => {
    const found = await sandbox.payouts.get(payoutId);
    expect(found.outcome).toBe(outcome);
    return found;
  });

test('an unknown payout is missing', async () => {
  expect(await sandbox.payouts.get(newProviderRef())).toEqual({
    outcome: 'missing',
  });
});

test.each([
  ['PIX', () => pixOrder(sandbox.pixKeys.accepted)],
  ['TRC-20', () => usdtOrder('trc20')],
  ['ERC-20', () => usdtOrder('erc20')],
])('a payout by %s is sent once for its id', async (_, newOrder) => {
  const order = await newOrder();
  const send = () => sandbox.payouts.send(order);
  const answers = await Promise.all([send(), send()]);
  const sent = await untilItIs('done', order);

  // A rejection would put money that has left back in the GM's balance.
  expect(answers.map(({outcome}) => outcome)).not.toContain('rejected');
  expect(sent.externalRef).toMatch(/\S/);
  expect(await send()).toEqual(sent);
  await eventually(async () =>
    expect(await statementLines(sandbox, order.payoutId)).toMatchObject([
      {kind: 'payout', amountCents},
    ]),
  );
});

test('a refused payout says why, stays refused for its id and moves no money', async () => {
  const order = pixOrder(sandbox.pixKeys.refused);
  await sandbox.payouts.send(order);

  expect((await untilItIs('rejected', order)).reason).toMatch(/\S/);
  // The money is back in the GM's balance, so not even an order that could be paid may use the id.
  for (const pixKey of Object.values(sandbox.pixKeys)) {
    expect((await sandbox.payouts.send({...order, pixKey})).outcome).toBe(
      'rejected',
    );
  }
  expect((await sandbox.payouts.get(order.payoutId)).outcome).toBe('rejected');
  expect(await statementLines(sandbox, order.payoutId)).toEqual([]);
});
