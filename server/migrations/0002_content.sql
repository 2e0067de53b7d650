-- Up Migration
CREATE TABLE concepts (
  id text PRIMARY KEY,
  curriculum curriculum NOT NULL,
  topic text NOT NULL,
  chapter_id text NOT NULL,
  chapter text NOT NULL,
  title text NOT NULL,
  sort_order integer NOT NULL,
  syllabus_codes text[] NOT NULL,
  -- Increases whenever what GET /questions returns for the concept changes.
  content_revision integer NOT NULL DEFAULT 0,
  practice_question_count integer NOT NULL DEFAULT 0
);
CREATE INDEX ON concepts (chapter_id);

CREATE TABLE misconceptions (
  id text PRIMARY KEY,
  concept_id text NOT NULL REFERENCES concepts,
  label text NOT NULL CHECK (label <> ''),
  explanation text NOT NULL CHECK (explanation <> '')
);
CREATE INDEX ON misconceptions (concept_id);

CREATE TABLE questions (
  id uuid PRIMARY KEY,
  concept_id text NOT NULL REFERENCES concepts,
  level smallint NOT NULL CHECK (level BETWEEN 1 AND 5),
  kind text NOT NULL CHECK (kind IN ('mcq', 'unit_circle', 'secant', 'solid')),
  question_pool text NOT NULL CHECK (question_pool IN ('practice', 'exam')),
  stem text NOT NULL,
  solution text NOT NULL,
  params jsonb NOT NULL,
  correct_answer jsonb NOT NULL,
  tolerance real,
  status text NOT NULL CHECK (status IN ('draft', 'review', 'published', 'retired')),
  -- A retired question whose correct answer was wrong. It opens no mistake entries.
  is_voided boolean NOT NULL DEFAULT false CHECK (status = 'retired' OR NOT is_voided),
  -- Set for seed questions, which are model-written and have no author.
  template_id text,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  reviewer_id uuid REFERENCES users ON DELETE SET NULL,
  CONSTRAINT reviewer_is_not_author CHECK (reviewer_id <> author_id)
);
CREATE INDEX ON questions (concept_id, level);
CREATE INDEX ON questions (author_id) WHERE author_id IS NOT NULL;
CREATE INDEX ON questions (reviewer_id) WHERE reviewer_id IS NOT NULL;

CREATE TABLE options (
  id uuid PRIMARY KEY,
  question_id uuid NOT NULL REFERENCES questions ON DELETE CASCADE,
  sort_order smallint NOT NULL,
  text text NOT NULL,
  is_correct boolean NOT NULL,
  misconception_id text REFERENCES misconceptions,
  UNIQUE (question_id, sort_order),
  CONSTRAINT distractor_has_misconception CHECK (is_correct = (misconception_id IS NULL))
);
CREATE UNIQUE INDEX ON options (question_id) WHERE is_correct;
CREATE INDEX ON options (misconception_id);
