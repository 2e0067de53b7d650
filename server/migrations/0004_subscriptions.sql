-- Up Migration
-- Ties a store subscription to the first account that presents it.
CREATE TABLE subscriptions (
  id text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE
);
CREATE INDEX ON subscriptions (user_id);
