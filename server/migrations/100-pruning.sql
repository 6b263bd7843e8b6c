CREATE INDEX ON rate_limits (expire);
CREATE INDEX ON operator_tokens (expires_at);
