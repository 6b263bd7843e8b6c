CREATE TYPE payout_method AS ENUM ('pix', 'usdt');
CREATE TYPE pix_key_kind AS ENUM ('cpf', 'cnpj', 'phone', 'email', 'random');

-- These share a row with the balances, so that one index finds who is owed an automatic payout.
ALTER TABLE wallets
  ADD payout_method payout_method,
  ADD pix_key_kind  pix_key_kind,
  ADD pix_key       text CHECK (payout_method <> 'pix' OR pix_key IS NOT NULL),
  ADD usdt_address  text CHECK (payout_method <> 'usdt' OR usdt_address IS NOT NULL),
  -- After a change of destination, nothing is sent before this.
  ADD delayed_until timestamptz,
  ADD auto_withdraw boolean NOT NULL DEFAULT false,
  -- The earliest time for the next automatic payout.
  ADD auto_at       timestamptz NOT NULL DEFAULT 'epoch';
CREATE INDEX ON wallets (auto_at)
  WHERE auto_withdraw AND payout_method IS NOT NULL AND available_cents >= 2000;

CREATE TYPE payout_status AS ENUM ('queued', 'sent', 'failed');
CREATE TYPE payout_origin AS ENUM ('manual', 'automatic', 'deletion');
CREATE TYPE usdt_network AS ENUM ('trc20', 'erc20');

CREATE TABLE payouts (
  id               uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  number           bigint GENERATED ALWAYS AS IDENTITY,
  gm_id            uuid NOT NULL REFERENCES users,
  amount_cents     bigint NOT NULL CHECK (amount_cents > 0),
  origin           payout_origin NOT NULL,
  status           payout_status NOT NULL DEFAULT 'queued',
  -- The payout's id at the provider.
  provider_ref     text NOT NULL UNIQUE,
  method           payout_method NOT NULL,
  network          usdt_network,
  -- The whole key or address, kept only from the first send until the outcome is known.
  destination      text,
  destination_hint text,
  rate_millionths  bigint CHECK (rate_millionths > 0),
  usdt_millionths  bigint,
  external_ref     text,
  -- The provider's words when it refused.
  failure          text,
  created_at       timestamptz NOT NULL,
  -- From here on the provider may have it, so its destination and quote never change.
  ordered_at       timestamptz,
  settled_at       timestamptz,
  check_at         timestamptz
);
CREATE INDEX ON payouts (gm_id, number);
CREATE INDEX ON payouts (gm_id, settled_at);
CREATE INDEX ON payouts (check_at) WHERE check_at IS NOT NULL;
CREATE INDEX ON payouts (created_at, id) WHERE status = 'queued';
