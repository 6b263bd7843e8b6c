-- How many players are free when. A key may have several rows, which add up.
CREATE TABLE demand_tallies (
  id        bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  system_id text NOT NULL,
  -- Empty for all towns together.
  city_id   text NOT NULL,
  -- The start of the UTC day on which they were last active.
  active_on timestamptz NOT NULL,
  -- How many are free in each of the week's 21 slots.
  players   integer[] NOT NULL
) WITH (fillfactor = 80);
CREATE INDEX ON demand_tallies (system_id, city_id, active_on);
CREATE INDEX ON demand_tallies (active_on);

-- The tallies that a user is in. The bits of `free` follow the order of `players`.
CREATE FUNCTION demand_of(u users)
RETURNS TABLE (system_id text, city_id text, active_on timestamptz, free integer)
LANGUAGE sql STABLE AS $$
  SELECT system_id, city_id, date_trunc('day', u.last_active_at, 'UTC'), u.slot_mask
  FROM unnest(u.system_ids) AS system_id, unnest(ARRAY[u.city_id, '']) AS city_id
  WHERE u.city_id IS NOT NULL AND u.suspended_at IS NULL AND u.deleted_at IS NULL
$$;

CREATE FUNCTION tally_demand(gone users[], come users[]) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  change record;
  added  integer[];
BEGIN
  FOR change IN
    SELECT system_id, city_id, active_on, array_agg(free) AS frees, array_agg(sign) AS signs
    FROM (SELECT d.*, -1 AS sign FROM unnest(gone) AS u, demand_of(u) AS d
          UNION ALL
          SELECT d.*, 1 FROM unnest(come) AS u, demand_of(u) AS d) AS changes
    GROUP BY system_id, city_id, active_on
  LOOP
    added := ARRAY(
      SELECT sum(sign * ((free >> n) & 1)::integer)
      FROM unnest(change.frees, change.signs) AS player (free, sign), generate_series(0, 20) AS n
      GROUP BY n ORDER BY n);
    CONTINUE WHEN 0 = ALL (added);

    -- A row in use is passed over for another or a new one, so no user ever waits for another.
    UPDATE demand_tallies
    SET players = ARRAY(SELECT a + b FROM unnest(players, added) AS pair (a, b))
    WHERE id = (SELECT id FROM demand_tallies
                WHERE (system_id, city_id, active_on) = (change.system_id, change.city_id, change.active_on)
                LIMIT 1 FOR UPDATE SKIP LOCKED);
    IF NOT FOUND THEN
      INSERT INTO demand_tallies (system_id, city_id, active_on, players)
      VALUES (change.system_id, change.city_id, change.active_on, added);
    END IF;
  END LOOP;
END $$;

CREATE FUNCTION retally_users() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  gone users[];
  come users[];
BEGIN
  IF TG_OP <> 'INSERT' THEN
    gone := ARRAY(SELECT ROW(u.*)::users FROM old_users AS u);
  END IF;
  IF TG_OP <> 'DELETE' THEN
    come := ARRAY(SELECT ROW(u.*)::users FROM new_users AS u);
  END IF;
  PERFORM tally_demand(gone, come);
  RETURN NULL;
END $$;

-- Once for each statement, so that a bulk change writes each tally once.
CREATE TRIGGER tally_inserted AFTER INSERT ON users REFERENCING NEW TABLE AS new_users
  FOR EACH STATEMENT EXECUTE FUNCTION retally_users();
CREATE TRIGGER tally_updated AFTER UPDATE ON users REFERENCING OLD TABLE AS old_users NEW TABLE AS new_users
  FOR EACH STATEMENT EXECUTE FUNCTION retally_users();
CREATE TRIGGER tally_deleted AFTER DELETE ON users REFERENCING OLD TABLE AS old_users
  FOR EACH STATEMENT EXECUTE FUNCTION retally_users();
