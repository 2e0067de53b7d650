-- Up Migration
CREATE TABLE classes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  teacher_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL CHECK (name <> ''),
  curriculum curriculum NOT NULL,
  join_code text NOT NULL UNIQUE CHECK (char_length(join_code) = 6),
  is_archived boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON classes (teacher_id);

CREATE TABLE enrollments (
  class_id uuid NOT NULL REFERENCES classes ON DELETE CASCADE,
  student_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  roster_name text NOT NULL CHECK (roster_name <> ''),
  extra_time_percent smallint NOT NULL DEFAULT 0 CHECK (extra_time_percent BETWEEN 0 AND 100),
  joined_at timestamptz NOT NULL,
  PRIMARY KEY (class_id, student_id)
);
CREATE INDEX ON enrollments (student_id);
