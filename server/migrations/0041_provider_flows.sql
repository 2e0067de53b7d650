-- Up Migration
-- One OpenID Connect sign-in, from the app's first request until it is used or expires.
CREATE TABLE provider_flows (
  -- Only the app that started the flow holds the secret.
  secret_hash bytea PRIMARY KEY,
  -- The callback clears state, so that it runs once.
  state text UNIQUE,
  nonce text NOT NULL,
  code_verifier text NOT NULL,
  expires_at timestamptz NOT NULL,
  -- The callback sets the rest. Only the browser that signed in receives the return code.
  return_code_hash bytea,
  issuer text,
  subject text,
  email text,
  is_email_verified boolean,
  display_name text,
  CONSTRAINT finished_flow_has_identity CHECK (
    num_nulls(return_code_hash, issuer, subject, email, is_email_verified) IN (0, 5)
  )
);
CREATE INDEX ON provider_flows (expires_at);
