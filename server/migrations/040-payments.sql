CREATE TYPE payment_method AS ENUM ('pix', 'card');
CREATE TYPE payment_status AS ENUM ('pending', 'held', 'released', 'refunded', 'failed');
CREATE TYPE payment_failure AS ENUM ('declined', 'expired', 'cancelled');

CREATE TABLE payments (
  id            uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  number        bigint GENERATED ALWAYS AS IDENTITY,
  table_id      uuid NOT NULL REFERENCES game_tables,
  session_id    uuid NOT NULL REFERENCES sessions,
  membership_id uuid NOT NULL REFERENCES memberships,
  user_id       uuid NOT NULL REFERENCES users,
  gm_id         uuid NOT NULL REFERENCES users,
  amount_cents  integer NOT NULL CHECK (amount_cents > 0),
  fee_cents     integer NOT NULL DEFAULT 0,
  method        payment_method NOT NULL,
  status        payment_status NOT NULL DEFAULT 'pending',
  failure       payment_failure,
  -- The charge's id at the provider: a Pix txid.
  provider_ref  text NOT NULL UNIQUE,
  -- The provider has confirmed that the charge exists.
  issued        boolean NOT NULL DEFAULT false,
  pix_code      text,
  -- The secret part of the card page's link.
  card_link     text UNIQUE,
  -- The session moved or changed address after this was paid, so a late skip refunds it.
  free_skip     boolean NOT NULL DEFAULT false,
  created_at    timestamptz NOT NULL,
  expires_at    timestamptz NOT NULL,
  held_at       timestamptz,
  -- When it left the hold, by release or refund.
  settled_at    timestamptz,
  -- When the provider was last asked about it, and when it is to be asked next.
  checked_at    timestamptz,
  check_at      timestamptz
);
CREATE UNIQUE INDEX ON payments (session_id, user_id) WHERE status = 'pending';
CREATE UNIQUE INDEX ON payments (session_id, user_id) WHERE status IN ('held', 'released');
CREATE INDEX ON payments (session_id);
CREATE INDEX ON payments (membership_id);
CREATE INDEX ON payments (user_id, number);
CREATE INDEX ON payments (gm_id, settled_at) WHERE held_at IS NOT NULL;
CREATE INDEX ON payments (check_at) WHERE check_at IS NOT NULL;

-- Money that came in. One charge can be paid more than once.
CREATE TABLE arrivals (
  end_to_end_id   text PRIMARY KEY,
  payment_id      uuid NOT NULL REFERENCES payments,
  amount_cents    integer NOT NULL CHECK (amount_cents > 0),
  -- False for money that bought nothing and went straight to a refund.
  held            boolean NOT NULL,
  created_at      timestamptz NOT NULL,
  charged_back_at timestamptz
);
CREATE INDEX ON arrivals (payment_id);

CREATE TYPE refund_status AS ENUM ('pending', 'done', 'stuck');
CREATE TYPE refund_reason AS ENUM
  ('skipped', 'unseated', 'cancelled', 'favour', 'dispute', 'chargeback', 'bought_nothing');

CREATE TABLE refunds (
  id            uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  payment_id    uuid NOT NULL REFERENCES payments,
  end_to_end_id text NOT NULL UNIQUE REFERENCES arrivals,
  provider_ref  text NOT NULL UNIQUE,
  amount_cents  integer NOT NULL,
  reason        refund_reason NOT NULL,
  status        refund_status NOT NULL DEFAULT 'pending',
  -- The provider's words when it refused.
  failure       text,
  -- The operator who took a stuck one over to pay it by hand, and then the bank's reference.
  taken_by      text,
  external_ref  text,
  created_at    timestamptz NOT NULL,
  done_at       timestamptz,
  check_at      timestamptz
);
CREATE INDEX ON refunds (payment_id);
CREATE INDEX ON refunds (check_at) WHERE check_at IS NOT NULL;
CREATE INDEX ON refunds (created_at, id) WHERE status <> 'done';

CREATE TYPE dispute_status AS ENUM ('open', 'resolved_release', 'resolved_refund');
CREATE TYPE dispute_kind AS ENUM
  ('did_not_happen', 'cut_short', 'not_as_described', 'misconduct', 'other');

CREATE TABLE disputes (
  id          uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  payment_id  uuid NOT NULL UNIQUE REFERENCES payments,
  opened_by   uuid NOT NULL REFERENCES users,
  kind        dispute_kind NOT NULL,
  reason      text NOT NULL,
  status      dispute_status NOT NULL DEFAULT 'open',
  created_at  timestamptz NOT NULL,
  answer      text,
  answered_at timestamptz,
  decision    text,
  decided_at  timestamptz
);
CREATE INDEX ON disputes (created_at, id) WHERE status = 'open';

CREATE TABLE wallets (
  gm_id           uuid PRIMARY KEY REFERENCES users,
  held_cents      bigint NOT NULL DEFAULT 0 CHECK (held_cents >= 0),
  available_cents bigint NOT NULL DEFAULT 0 CHECK (available_cents >= 0),
  sending_cents   bigint NOT NULL DEFAULT 0 CHECK (sending_cents >= 0),
  paid_out_cents  bigint NOT NULL DEFAULT 0
);

CREATE TYPE account AS ENUM
  ('held', 'available', 'sending', 'outside', 'fees_held', 'revenue', 'refunds_due', 'loss', 'own_funds');

-- The ledger. held, available and sending belong to gm_id; the rest are the platform's.
CREATE TABLE transfers (
  id           bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  key          text NOT NULL UNIQUE,
  from_account account NOT NULL,
  to_account   account NOT NULL CHECK (to_account <> from_account),
  cents        bigint NOT NULL CHECK (cents > 0),
  gm_id        uuid REFERENCES users,
  created_at   timestamptz NOT NULL,
  CHECK ((gm_id IS NOT NULL) = (least(from_account, to_account) <= 'sending'))
);
CREATE INDEX ON transfers (created_at) WHERE 'outside' IN (from_account, to_account);
CREATE INDEX ON transfers (gm_id) WHERE gm_id IS NOT NULL;

CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append-only', TG_TABLE_NAME;
END $$;

CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON transfers
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
