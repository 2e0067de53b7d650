-- Up Migration
ALTER TABLE questions
  -- Increases with every change, so that a form opened earlier cannot overwrite or approve it.
  ADD COLUMN version integer NOT NULL DEFAULT 1,
  -- The editor's fields as typed, until publication. A draft has these and no options rows.
  ADD COLUMN form_fields jsonb,
  -- Set on a correction. Publishing it retires that question.
  ADD COLUMN original_id uuid REFERENCES questions,
  ADD COLUMN updated_at timestamptz;
CREATE INDEX ON questions (original_id) WHERE original_id IS NOT NULL;
CREATE UNIQUE INDEX one_pending_correction ON questions (original_id)
  WHERE original_id IS NOT NULL AND status IN ('draft', 'review');

ALTER TABLE misconceptions ADD COLUMN version integer NOT NULL DEFAULT 1;

CREATE TABLE question_events (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  question_id uuid NOT NULL REFERENCES questions ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  action text NOT NULL CHECK (
    action IN ('created', 'edited', 'submitted', 'returned', 'approved', 'retired', 'voided')
  ),
  comment text NOT NULL,
  at timestamptz NOT NULL
);
CREATE INDEX ON question_events (question_id, id);
CREATE INDEX ON question_events (user_id);

CREATE TABLE question_reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  question_id uuid NOT NULL REFERENCES questions,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  reason text NOT NULL CHECK (
    reason IN ('wrong_answer', 'unclear_question', 'wrong_explanation', 'display_problem', 'other')
  ),
  comment text NOT NULL CHECK (char_length(comment) <= 500),
  created_at timestamptz NOT NULL,
  UNIQUE (question_id, user_id)
);
CREATE INDEX ON question_reports (user_id);

-- The checked rows of a reviewer's latest CSV upload, until they confirm the import.
CREATE TABLE pending_imports (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  drafts jsonb NOT NULL
);

-- Answer statistics read only a question's latest attempts.
CREATE INDEX ON attempts (question_id, record_number);
