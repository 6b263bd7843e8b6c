-- What the deck searches: a narrow row for each slot that a listed table has in any zone.
CREATE TABLE listings (
  id                uuid NOT NULL REFERENCES game_tables ON DELETE CASCADE,
  slot_bit          integer NOT NULL,
  slots_utc2        integer NOT NULL,
  slots_utc3        integer NOT NULL,
  slots_utc4        integer NOT NULL,
  slots_utc5        integer NOT NULL,
  gm_id             uuid NOT NULL,
  format            table_format NOT NULL,
  created_at        timestamptz NOT NULL,
  price_cents       integer NOT NULL,
  style_mask        smallint NOT NULL,
  -- The style mask and the slot as one number, so that an index can take a list of such pairs.
  shelf             smallint NOT NULL,
  beginners_welcome boolean NOT NULL,
  -- True for one row of each table.
  is_first          boolean NOT NULL,
  system_id         text COLLATE "C" NOT NULL,
  venue             venue,
  pin_lat           float8,
  pin_lng           float8,
  PRIMARY KEY (id, slot_bit)
-- Searches read only the indexes below, as long as vacuum keeps up.
) WITH (autovacuum_vacuum_scale_factor = 0.005, autovacuum_vacuum_insert_scale_factor = 0.005);

CREATE INDEX listings_by_place ON listings (system_id, shelf, pin_lat, pin_lng)
  INCLUDE (slots_utc2, slots_utc3, slots_utc4, slots_utc5, created_at, id, gm_id,
           slot_bit, format, price_cents, venue, style_mask, beginners_welcome)
  WHERE format = 'in_person';
CREATE INDEX listings_by_age ON listings (system_id, shelf, created_at, id)
  INCLUDE (slots_utc2, slots_utc3, slots_utc4, slots_utc5, gm_id, slot_bit, format,
           price_cents, style_mask, beginners_welcome, venue, pin_lat, pin_lng)
  WHERE format = 'online';
CREATE INDEX listings_by_price ON listings (system_id, price_cents)
  INCLUDE (slots_utc2, slots_utc3, slots_utc4, slots_utc5, created_at, id,
           gm_id, format, style_mask, beginners_welcome, venue, pin_lat, pin_lng)
  WHERE is_first;

CREATE INDEX listed_by_pin ON game_tables USING gist (point(pin_lng, pin_lat))
  WHERE listed AND format = 'in_person';

CREATE VIEW derived_listings AS
SELECT id, 1 << slot AS slot_bit,
       slot_masks[1] AS slots_utc2, slot_masks[2] AS slots_utc3,
       slot_masks[3] AS slots_utc4, slot_masks[4] AS slots_utc5,
       gm_id, format, created_at, price_cents, style_mask,
       style_mask * 21 + slot AS shelf, beginners_welcome,
       in_any_zone & ((1 << slot) - 1) = 0 AS is_first, system_id, venue, pin_lat, pin_lng
FROM game_tables,
     LATERAL (SELECT bit_or(mask) AS in_any_zone FROM unnest(slot_masks) AS mask) AS masks,
     generate_series(0, 20) AS slot
WHERE listed AND in_any_zone & (1 << slot) <> 0;

-- Touches only that table's own rows, so no other table waits for it.
CREATE FUNCTION relist_table() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM listings
  WHERE id = NEW.id
    AND NOT EXISTS (SELECT listings.* INTERSECT SELECT * FROM derived_listings WHERE id = NEW.id);
  INSERT INTO listings SELECT * FROM derived_listings WHERE id = NEW.id ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;

CREATE TRIGGER relist AFTER INSERT OR UPDATE ON game_tables
  FOR EACH ROW EXECUTE FUNCTION relist_table();
