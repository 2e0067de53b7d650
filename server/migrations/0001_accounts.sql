-- Up Migration
CREATE DOMAIN curriculum AS text CHECK (VALUE IN ('AA_HL', 'AA_SL', 'BC'));

CREATE TABLE schools (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 120),
  country text NOT NULL CHECK (country ~ '^[A-Z]{2}$'),
  -- The name in lower case, without accents or punctuation.
  search_name text NOT NULL,
  UNIQUE (search_name, country)
);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  role text NOT NULL CHECK (role IN ('student', 'teacher', 'parent')),
  email text NOT NULL UNIQUE,
  password_hash text,
  display_name text NOT NULL CHECK (char_length(display_name) BETWEEN 1 AND 60),
  school_id uuid REFERENCES schools,
  curriculum curriculum,
  time_zone text NOT NULL,
  tier text NOT NULL DEFAULT 'free',
  tier_started_at timestamptz,
  tier_expires_at timestamptz,
  is_reviewer boolean NOT NULL DEFAULT false,
  is_on_leaderboards boolean NOT NULL DEFAULT true,
  created_at timestamptz NOT NULL,
  CONSTRAINT student_has_course CHECK (role <> 'student' OR curriculum IS NOT NULL),
  CONSTRAINT reviewer_is_teacher CHECK (role = 'teacher' OR NOT is_reviewer),
  CONSTRAINT tier_matches_role CHECK (
    tier = 'free' OR (tier, role) IN (('pro', 'student'), ('teacher_pro', 'teacher'))
  )
);
CREATE INDEX ON users (school_id);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- The columns are those that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
