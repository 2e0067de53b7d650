-- Up Migration
CREATE TABLE parent_links (
  parent_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  student_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  linked_at timestamptz NOT NULL,
  PRIMARY KEY (parent_id, student_id)
);
CREATE INDEX ON parent_links (student_id);

-- Used and expired codes are kept for a while, so that a parent is told why theirs was refused.
CREATE TABLE parent_link_codes (
  code text PRIMARY KEY CHECK (char_length(code) = 8),
  student_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL,
  is_redeemed boolean NOT NULL DEFAULT false
);
CREATE INDEX ON parent_link_codes (student_id);

-- For a child's week, however long their history is.
CREATE INDEX ON attempts (user_id, at);
