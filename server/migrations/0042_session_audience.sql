-- Up Migration
-- The app's bearer token does not open the back office, nor the back office's cookie the API.
ALTER TABLE sessions
  ADD COLUMN audience text NOT NULL DEFAULT 'api' CHECK (audience IN ('api', 'backoffice'));
