-- One row for each São Paulo date, as 2027-01-15, of the provider's statement.
CREATE TABLE statement_days (
  day        text PRIMARY KEY,
  closes_at  timestamptz NOT NULL,
  fetch_at   timestamptz,
  fetched_at timestamptz,
  compare_at timestamptz
);
CREATE INDEX ON statement_days (fetch_at) WHERE fetch_at IS NOT NULL;
CREATE INDEX ON statement_days (compare_at) WHERE compare_at IS NOT NULL;

-- The provider's movements, under the key that each should have in the ledger.
-- A key is not unique: a payout listed twice was paid twice.
CREATE TABLE statement_movements (
  id        bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  key       text NOT NULL,
  charge_id text,
  cents     bigint NOT NULL,
  moved_at  timestamptz NOT NULL
);
CREATE INDEX ON statement_movements (key);
CREATE INDEX ON statement_movements (moved_at);

-- Where the books disagree now. A row goes away when they agree.
CREATE TABLE statement_differences (
  -- arrival, chargeback, refund or payout, then a colon and the provider's id.
  key            text PRIMARY KEY,
  day            text NOT NULL REFERENCES statement_days,
  charge_id      text,
  -- Zero on the side that lacks the movement.
  provider_cents bigint NOT NULL,
  ledger_cents   bigint NOT NULL,
  moved_at       timestamptz NOT NULL,
  created_at     timestamptz NOT NULL
);
CREATE INDEX ON statement_differences (day);
CREATE INDEX ON statement_differences (created_at, key);
