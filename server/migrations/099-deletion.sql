-- Set from deletion until nothing personal is left: when to look again.
ALTER TABLE users ADD erase_at timestamptz;
CREATE INDEX ON users (erase_at) WHERE erase_at IS NOT NULL;

-- Set only for a deleted account that is suspended, so that its address cannot sign up afresh.
ALTER TABLE users ADD email_hash bytea;
CREATE INDEX ON users (email_hash) WHERE email_hash IS NOT NULL;

-- Stops a request that was let in just before its account was deleted. It runs after
-- the foreign key's check, which waits for the deletion's lock on the user.
CREATE FUNCTION refuse_deleted_user() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM users WHERE id = (to_jsonb(NEW) ->> TG_ARGV[0])::uuid AND deleted_at IS NOT NULL;
  IF FOUND THEN
    RAISE invalid_authorization_specification USING MESSAGE = 'the account has been deleted';
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER live_user AFTER INSERT ON game_tables
  FOR EACH ROW EXECUTE FUNCTION refuse_deleted_user('gm_id');
CREATE TRIGGER live_user AFTER INSERT ON memberships
  FOR EACH ROW EXECUTE FUNCTION refuse_deleted_user('user_id');
CREATE TRIGGER live_user AFTER INSERT ON waitlist
  FOR EACH ROW EXECUTE FUNCTION refuse_deleted_user('user_id');
