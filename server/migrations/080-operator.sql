-- An operator is an address in the settings, and need not be a user.
CREATE TABLE operator_tokens (
  hash       bytea PRIMARY KEY,
  operator   text NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON operator_tokens (expires_at);

CREATE TYPE operator_action_kind AS ENUM (
  'release_payment', 'refund_payment', 'confirm_session', 'cancel_session', 'retry_refund',
  'refund_by_hand', 'resend_payout', 'redirect_payout', 'mark_founder', 'unmark_founder', 'suspend', 'reinstate',
  'dismiss_report', 'remove_content', 'close_table', 'take_refund_over', 'hand_refund_back'
);

-- Holds users' ids rather than names, so it forgets those who delete their account.
CREATE TABLE operator_actions (
  number       bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  operator     text NOT NULL,
  kind         operator_action_kind NOT NULL,
  reason       text NOT NULL,
  user_id      uuid,
  table_id     uuid,
  session_id   uuid,
  payment_id   uuid,
  report_id    uuid,
  amount_cents bigint,
  created_at   timestamptz NOT NULL
);
CREATE INDEX ON operator_actions (user_id, number) WHERE user_id IS NOT NULL;
CREATE INDEX ON operator_actions (session_id, number) WHERE session_id IS NOT NULL;

-- Without case or accents, so that "joao" finds João.
CREATE FUNCTION folded(name text) RETURNS text LANGUAGE sql IMMUTABLE AS $$
  SELECT lower(regexp_replace(normalize(name, NFD), '[\u0300-\u036f]', '', 'g'))
$$;
CREATE INDEX users_by_name ON users ((folded(display_name) COLLATE "C"), id);
