import {randomBytes} from 'node:crypto';
import type pg from 'pg';
import type {Clock} from '../../../server/src/ports/clock';
import type {Charge, Movement} from '../../../server/src/ports/payments';

export type OrderOutcome = 'done' | 'pending' | 'rejected';

/** The fake provider's books, and the things that payers and banks do to them. */
export const createFakeBank = (store: pg.Pool, clock: Clock) => {
  const rows = async (text: string, ...values: unknown[]) =>
    (await store.query(text, values)).rows;
  const newEndToEndId = () => `E${randomBytes(16).toString('hex').slice(1)}`;

  /** Money arrives, whatever state the charge is in. Answers its end-to-end id. */
  const pay = async (
    chargeId: string,
    amountCents?: number,
  ): Promise<string> => {
    const [arrival] = await rows(
      `with paid as (update dev.charges set status = 'paid' where id = $1 returning *)
       insert into dev.movements (kind, id, charge_id, amount_cents, at)
       select 'arrival', $2, id, coalesce($3, amount_cents), $4 from paid returning id`,
      chargeId,
      newEndToEndId(),
      amountCents,
      clock.now(),
    );
    return arrival.id;
  };

  const close = (chargeId: string, status: 'declined' | 'cancelled') =>
    rows(
      `update dev.charges set status = $2 where id = $1 and status = 'open'`,
      chargeId,
      status,
    );

  const chargeBack = (endToEndId: string) =>
    rows(
      `insert into dev.movements (kind, id, charge_id, amount_cents, at)
       select 'chargeback', id, charge_id, amount_cents, $2 from dev.movements
       where id = $1 and kind = 'arrival' on conflict do nothing`,
      endToEndId,
      clock.now(),
    );

  const openCharge = (chargeId: string, amountCents: number) =>
    rows(
      'insert into dev.charges values ($1, $2) on conflict do nothing',
      chargeId,
      amountCents,
    );

  /** Decides how an open charge will end, some real milliseconds from now. */
  const sealFate = (
    chargeId: string,
    fate: 'paid' | 'declined',
    delayMs: number,
  ) =>
    rows(
      'update dev.charges set fate = $2, fate_at = $3 where id = $1 and fate is null',
      chargeId,
      fate,
      new Date(Date.now() + delayMs),
    );

  const hurryFate = (chargeId: string) =>
    rows(
      `update dev.charges set fate_at = '-infinity' where id = $1 and fate is not null`,
      chargeId,
    );

  const readCharge = async (chargeId: string): Promise<Charge | undefined> => {
    await rows(
      `with met as (
         update dev.charges set status = fate where id = $1 and status = 'open' and fate_at <= $2 returning *
       )
       insert into dev.movements (kind, id, charge_id, amount_cents, at)
       select 'arrival', $3, id, amount_cents, $4 from met where status = 'paid'`,
      chargeId,
      new Date(),
      newEndToEndId(),
      clock.now(),
    );
    const [charge] = await rows(
      `select status, array(
         select json_build_object('endToEndId', id, 'amountCents', amount_cents, 'chargedBack', count(*) > 1)
         from dev.movements where charge_id = $1 group by id, amount_cents order by min(number)
       ) as arrivals from dev.charges where id = $1`,
      chargeId,
    );
    return charge;
  };

  /** Settles a pending refund or payout, or with no id all of them. */
  const settleOrders = (outcome: OrderOutcome, id?: string) =>
    rows(
      `with settled as (
         update dev.orders set outcome = $1 where outcome = 'pending' and ($2::text is null or id = $2) returning *
       )
       insert into dev.movements (kind, id, amount_cents, at)
       select kind, id, amount_cents, $3 from settled where outcome = 'done'`,
      outcome,
      id,
      clock.now(),
    );

  /** Answers false for an id that has been placed before. */
  const placeOrder = async (
    kind: 'refund' | 'payout',
    id: string,
    cents: number,
    outcome: OrderOutcome,
  ) => {
    const placed = await rows(
      `with placed as (insert into dev.orders values ($1, $2, $3, $4) on conflict do nothing returning *),
       moved as (
         insert into dev.movements (kind, id, amount_cents, at)
         select kind, id, amount_cents, $5 from placed where outcome = 'done'
       )
       select id from placed`,
      id,
      kind,
      cents,
      outcome,
      clock.now(),
    );
    return placed.length > 0;
  };

  const readOrder = async (id: string): Promise<OrderOutcome | undefined> =>
    (await rows('select outcome from dev.orders where id = $1', id))[0]
      ?.outcome;

  const statement = (from: Date, to: Date): Promise<Movement[]> =>
    rows(
      `select kind, id, charge_id as "chargeId", amount_cents as "amountCents", at
       from dev.movements where at >= $1 and at < $2 order by number`,
      from,
      to,
    );

  return {
    pay,
    close,
    chargeBack,
    openCharge,
    sealFate,
    hurryFate,
    readCharge,
    placeOrder,
    settleOrders,
    readOrder,
    statement,
  };
};
