import {
  booksDifferences,
  brokenInvariants,
} from '../../support/server/invariants';
import {endedSession, signInOperator} from '../../support/server/operator';
import {
  DAY,
  HOUR,
  MINUTE,
  OLGA,
  OTTO,
  worldPerTest,
} from '../../support/server/world';

const world = worldPerTest();

const theRefund = () =>
  world.db.selectFrom('refunds').selectAll().executeTakeFirstOrThrow();

const timesPaid = async kind =>
  (await world.store.query('select from dev.movements where kind = $1', [kind]))
    .rowCount;

const refundThatIs = async outcome => {
  const {gm, session} = await endedSession(world);
  world.provider.behaviour.refunds = outcome;
  await gm.post(`/sessions/${session.id}/cancel`);
  await world.advance(0);
  world.provider.behaviour.refunds = 'done';
  return theRefund();
};

const retry = (operator, {id}) => operator.act('/refunds', 'retry_refund', id);

test('a rejected refund goes again under a new id, once for two operators', async () => {
  const refund = await refundThatIs('rejected');
  const staff = [
    await signInOperator(world),
    await signInOperator(world, OTTO),
  ];
  expect((await staff[0].open('/refunds')).text).toMatch(
    /Refunds 1 .*Conta de destino encerrada/,
  );

  const pages = await Promise.all(staff.map(one => retry(one, refund)));
  await world.advance(0);

  expect(pages.map(page => page.status).sort()).toEqual([303, 409]);
  expect((await theRefund()).providerRef).not.toBe(refund.providerRef);
  expect(await timesPaid('refund')).toBe(1);
  expect((await staff[0].open('/refunds')).text).toContain('No stuck refunds');
});

test('a refund that the provider made after all is not made again', async () => {
  const refund = await refundThatIs('rejected');
  await world.store.query(`update dev.orders set outcome = 'pending'`);
  await world.provider.bank.settleOrders('done');

  await retry(await signInOperator(world), refund);
  await world.advance(0);

  expect(await theRefund()).toMatchObject({
    status: 'done',
    providerRef: refund.providerRef,
  });
  expect(await timesPaid('refund')).toBe(1);
});

test.each([
  ['unknown', 'stuck'],
  ['missing', 'pending'],
])(
  'a refund keeps its id when the provider finds it %s',
  async (outcome, status) => {
    const refund = await refundThatIs('rejected');
    jest.spyOn(world.ctx.payments, 'getRefund').mockResolvedValue({outcome});

    await retry(await signInOperator(world), refund);

    expect(await theRefund()).toMatchObject({
      status,
      providerRef: refund.providerRef,
    });
  },
);

test('a pending refund is listed after a day, but cannot be sent again', async () => {
  const refund = await refundThatIs('pending');
  const early = await signInOperator(world);
  expect((await early.open('/refunds')).text).toContain('No stuck refunds');
  await world.advance(DAY);

  const page = await retry(await signInOperator(world), refund);

  expect(page.status).toBe(409);
  expect(page.text).toContain('Waiting for the provider');
});

describe('a refund that is returned by hand', () => {
  const takeOver = (operator, {id}) =>
    operator.act('/refunds', 'take_refund_over', id);
  const handBack = (operator, {id}) =>
    operator.act('/refunds', 'hand_refund_back', id);
  const byHand = (operator, {id}, reference = 'TED 0042') =>
    operator.act('/refunds', 'refund_by_hand', id, {reference});

  const takenByOlga = async () => {
    const refund = await refundThatIs('rejected');
    const olga = await signInOperator(world);
    await takeOver(olga, refund);
    return {olga, refund: await theRefund()};
  };

  test('is booked once for two operators, told to its payer, and lets their erasure finish', async () => {
    const {gm, player, session} = await endedSession(world);
    world.provider.behaviour.refunds = 'rejected';
    await gm.post(`/sessions/${session.id}/cancel`);
    await player.delete('/me');
    await world.advance(0);
    const refund = await theRefund();
    const staff = [
      await signInOperator(world),
      await signInOperator(world, OTTO),
    ];

    for (const step of [takeOver, byHand]) {
      const pages = await Promise.all(staff.map(one => step(one, refund)));
      expect(pages.map(page => page.status).sort()).toEqual([303, 409]);
    }

    expect((await staff[0].open('/log')).text).toContain(
      'Refund returned by hand · R$50.00',
    );
    await world.advance(3 * HOUR);
    expect(await theRefund()).toMatchObject({
      status: 'done',
      externalRef: 'TED 0042',
    });
    expect(world.mailTo(player.email).at(-1).text).toMatch(
      /R\$50\.00.*TED 0042/,
    );
    const {rows} = await world.store.query(
      'select email from users where id = $1',
      [player.id],
    );
    expect(rows).toEqual([{email: null}]);
    expect(await timesPaid('refund')).toBe(0);
    expect(await brokenInvariants(world.store)).toEqual([]);
    expect(await booksDifferences(world.store)).toEqual([]);
  });

  test.each(['unknown', 'pending', 'done'])(
    'is not taken over when the provider finds the last attempt %s',
    async outcome => {
      const refund = await refundThatIs('rejected');
      jest.spyOn(world.ctx.payments, 'getRefund').mockResolvedValue({outcome});

      const page = await takeOver(await signInOperator(world), refund);

      expect(page.status).toBe(409);
      expect(await theRefund()).toEqual(refund);
    },
  );

  test.each([
    ['after a chargeback', 'update arrivals set charged_back_at = now()', 409],
    [
      'to its own payer',
      `update users set email = '${OLGA}' where id = (select user_id from payments)`,
      403,
    ],
  ])('is not taken over %s', async (_, change, status) => {
    const refund = await refundThatIs('rejected');
    await world.store.query(change);

    const page = await takeOver(await signInOperator(world), refund);

    expect(page.status).toBe(status);
    expect(await theRefund()).toEqual(refund);
  });

  test('is not recorded before it is taken over', async () => {
    const refund = await refundThatIs('rejected');

    const page = await byHand(await signInOperator(world), refund);

    expect(page.status).toBe(409);
    expect(await theRefund()).toEqual(refund);
  });

  test("is out of colleagues' reach, and sent again by nobody, until it is handed back", async () => {
    const {olga, refund} = await takenByOlga();
    const otto = await signInOperator(world, OTTO);

    for (const step of [retry, takeOver, handBack, byHand]) {
      const page = await step(otto, refund);
      expect(page.status).toBe(409);
      expect(page.text).toContain(`${OLGA} has taken this refund over`);
      expect(page.html).not.toContain('name="action"');
    }
    expect((await retry(olga, refund)).status).toBe(409);
    expect(await theRefund()).toEqual(refund);

    await handBack(olga, refund);
    await retry(otto, refund);
    await world.advance(0);
    expect(await timesPaid('refund')).toBe(1);
  });

  test('is finished by anyone once its operator has left, even with the provider down', async () => {
    const {olga, refund} = await takenByOlga();
    await world.store.query(`update refunds set taken_by = 'gone@example.com'`);
    jest
      .spyOn(world.ctx.payments, 'getRefund')
      .mockResolvedValue({outcome: 'unknown'});
    expect((await olga.open('/refunds')).text).toMatch(
      /no longer an operator.*Record it as returned/,
    );

    await byHand(olga, refund);

    expect(await theRefund()).toMatchObject({status: 'done'});
  });

  test.each([
    ['stays a loss if they had paid', byHand, 'own_funds'],
    ['counts as the refund if they had not', handBack, 'loss'],
  ])(
    'warns its operator of a chargeback, which %s',
    async (_, finish, account) => {
      const {olga, refund} = await takenByOlga();
      const {rows} = await world.store.query(
        'select provider_ref from payments',
      );
      await world.provider.bank.chargeBack(refund.endToEndId);
      await world.sendWebhook(rows[0].provider_ref);
      await world.advance(5 * MINUTE);
      expect((await olga.open('/refunds')).text).toContain(
        'Do not pay: a chargeback',
      );

      expect((await finish(olga, refund)).status).toBe(303);
      await world.advance(5 * MINUTE);

      const closings = await world.store.query(
        `select to_account from transfers where from_account = 'refunds_due'`,
      );
      expect(closings.rows).toEqual([{to_account: account}]);
      expect(await timesPaid('refund')).toBe(0);
      expect(await brokenInvariants(world.store)).toEqual([]);
      expect(await booksDifferences(world.store)).toEqual([]);
    },
  );

  test('does not show its payer who has it', async () => {
    const {gm, player, session} = await endedSession(world);
    world.provider.behaviour.refunds = 'rejected';
    await gm.post(`/sessions/${session.id}/cancel`);
    await world.advance(0);
    await takeOver(await signInOperator(world), await theRefund());

    const seen = [
      await player.get('/me/export'),
      await player.get('/payments'),
    ];

    expect(await theRefund()).toMatchObject({
      id: seen[0].refunds[0].id,
      takenBy: OLGA,
    });
    expect(JSON.stringify(seen)).not.toContain(OLGA);
  });

  test('needs its reference', async () => {
    const {olga, refund} = await takenByOlga();

    const page = await byHand(olga, refund, ' ');

    expect(page.status).toBe(400);
    expect(page.text).toMatch(
      /reference This field cannot be empty.*I read both sides/,
    );
  });
});

test("a suspended GM's payout waits in the queue until they are reinstated", async () => {
  const {gm, player, session} = await endedSession(world);
  await player.post(`/sessions/${session.id}/confirm`);
  await gm.put('/wallet', {
    payoutMethod: 'pix',
    pixKeyKind: 'email',
    pixKey: 'ivo@example.com',
    autoWithdraw: false,
  });
  await gm.post('/payouts', {amountCents: 4500});
  await (await signInOperator(world)).manage(gm, 'suspend');
  await world.advance(DAY);
  const olga = await signInOperator(world);
  expect((await olga.open('/payouts')).text).toMatch(
    /Payouts 1 .*R\$45\.00 · PIX Account suspended/,
  );
  expect(await timesPaid('payout')).toBe(0);

  await olga.manage(gm, 'reinstate');
  await world.advance(HOUR);

  expect(await timesPaid('payout')).toBe(1);
});

test('money that only the provider knows of is listed as a difference', async () => {
  await endedSession(world);
  await world.provider.bank.placeOrder('payout', 'stray', 1234, 'done');
  await world.advance(2 * DAY);
  await world.advance(DAY);

  const {text} = await (await signInOperator(world)).open('/differences');

  expect(text).toMatch(
    /Differences 1 .*At the provider R\$12\.34 In our ledger R\$0\.00.*stray/,
  );
});
