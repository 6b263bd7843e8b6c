-- A feed's link is signed with this count and never stored. No row means no reset yet.
CREATE TABLE calendar_resets (
  user_id uuid PRIMARY KEY REFERENCES users,
  count   integer NOT NULL
);
