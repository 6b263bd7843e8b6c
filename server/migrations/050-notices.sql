-- Holds ids rather than names, so the text follows the reader's language and forgets deleted users.
CREATE TABLE notices (
  id           uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  number       bigint GENERATED ALWAYS AS IDENTITY,
  user_id      uuid NOT NULL REFERENCES users,
  kind         text NOT NULL,
  actor_id     uuid,
  table_id     uuid,
  session_id   uuid,
  payment_id   uuid,
  starts_at    timestamptz,
  due_at       timestamptz,
  amount_cents bigint,
  count        integer,
  note         text,
  read         boolean NOT NULL DEFAULT false,
  created_at   timestamptz NOT NULL,
  -- Null once it has been e-mailed, or need not be.
  mail_at      timestamptz,
  -- Takes its place for alerts, which come by the thousand and wait for all other mail.
  bulk_mail_at timestamptz
);
CREATE INDEX ON notices (user_id, number);
CREATE INDEX ON notices (user_id) WHERE NOT read;
CREATE INDEX ON notices (mail_at) WHERE mail_at IS NOT NULL;
CREATE INDEX ON notices (bulk_mail_at) WHERE bulk_mail_at IS NOT NULL;
CREATE INDEX ON notices (created_at);
CREATE INDEX ON notices (created_at) WHERE mail_at IS NOT NULL;
CREATE INDEX ON notices (created_at) WHERE bulk_mail_at IS NOT NULL;
