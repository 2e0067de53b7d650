-- Up Migration
ALTER TABLE users
  -- Sign-up does not verify the address. A sign-in code or the provider does.
  ADD COLUMN is_email_verified boolean NOT NULL DEFAULT false,
  -- Incremented when the password is replaced or removed.
  ADD COLUMN credential_version integer NOT NULL DEFAULT 0;

-- A session is valid only at its user's version, so a sign-in that races with a password change
-- cannot outlive the old password.
ALTER TABLE sessions ADD COLUMN credential_version integer NOT NULL DEFAULT 0;

-- A new code replaces the user's previous one.
CREATE TABLE sign_in_codes (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  code_hash text NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE provider_identities (
  issuer text NOT NULL,
  subject text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (issuer, subject)
);
CREATE INDEX ON provider_identities (user_id);
