-- What the deck searches: a narrow row for each listed table, and for an online one, for each zone.
CREATE TABLE listings (
  id                uuid NOT NULL REFERENCES game_tables ON DELETE CASCADE,
  gm_id             uuid NOT NULL,
  created_at        timestamptz NOT NULL,
  format            table_format NOT NULL,
  price_cents       integer NOT NULL,
  slot_mask         integer NOT NULL,
  style_mask        smallint NOT NULL,
  -- Which of the four zones sees these slots, from 0. In person it is -1, for all of them.
  zone              smallint NOT NULL,
  -- The style mask and the first slot as one number.
  shelf             smallint NOT NULL,
  beginners_welcome boolean NOT NULL,
  system_id         text COLLATE "C" NOT NULL,
  venue             venue,
  pin_lat           float8,
  pin_lng           float8,
  PRIMARY KEY (id, zone)
-- Searches read only the indexes below, as long as vacuum keeps up.
) WITH (autovacuum_vacuum_scale_factor = 0.005, autovacuum_vacuum_insert_scale_factor = 0.005);

CREATE INDEX listings_by_place ON listings (system_id, shelf, pin_lat, pin_lng)
  INCLUDE (created_at, id, gm_id, slot_mask, format, price_cents, venue, beginners_welcome)
  WHERE format = 'in_person';
CREATE INDEX listings_by_age ON listings (zone, shelf, system_id, created_at, id)
  INCLUDE (gm_id, slot_mask, format, price_cents, beginners_welcome, venue, pin_lat, pin_lng)
  WHERE format = 'online';
CREATE INDEX listings_by_price ON listings (zone, system_id, price_cents)
  INCLUDE (slot_mask, created_at, id, gm_id, format, style_mask, beginners_welcome, venue, pin_lat, pin_lng);
-- Tells quickly whether a search has few tables or many.
CREATE INDEX listings_sample ON listings (zone, system_id, price_cents)
  WHERE id < '08000000-0000-0000-0000-000000000000';
CREATE INDEX listings_with_several_slots ON listings (zone, style_mask, system_id, coalesce(pin_lat, 0))
  INCLUDE (slot_mask, created_at, id, gm_id, format, price_cents, beginners_welcome, venue, pin_lat, pin_lng)
  WHERE slot_mask & (slot_mask - 1) <> 0;

-- Holds all that the map shows, since neighbours lie together here and far apart in the table.
CREATE INDEX listed_by_pin ON game_tables USING gist (point(pin_lng, pin_lat))
  INCLUDE (pin_lat, pin_lng, next_session_at, id, gm_id, price_cents, format, status, repeat,
           seats, seats_taken, system_id, city_id, time_zone, title, district)
  WHERE listed AND format = 'in_person';

CREATE VIEW derived_listings AS
SELECT id, gm_id, created_at, format, price_cents, slot_mask, style_mask,
       CASE format WHEN 'online' THEN number - 1 ELSE -1 END AS zone,
       style_mask * 21 + bit_count(((slot_mask & -slot_mask) - 1)::bit(32)) AS shelf,
       beginners_welcome, system_id, venue, pin_lat, pin_lng
FROM game_tables, unnest(slot_masks) WITH ORDINALITY AS masks (slot_mask, number)
WHERE listed AND (format = 'online' OR number = 1);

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
