-- A card has been handed to the provider for this payment. Nothing of the card is kept.
CREATE TABLE card_attempts (
  payment_id    uuid PRIMARY KEY REFERENCES payments,
  -- The card page takes no other card until then.
  awaited_until timestamptz NOT NULL
);
