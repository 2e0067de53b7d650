-- Up Migration
-- The state is not stored. It follows from opens_at (null for a draft), closes_at and the time.
CREATE TABLE assignments (
  id uuid PRIMARY KEY,
  class_id uuid NOT NULL REFERENCES classes ON DELETE CASCADE,
  type text NOT NULL CHECK (type IN ('homework', 'exam', 'checkin')),
  title text NOT NULL CHECK (title <> ''),
  opens_at timestamptz,
  due_at timestamptz NOT NULL,
  closes_at timestamptz,
  time_limit_min smallint CHECK (time_limit_min > 0),
  -- The concepts, level range and count from which the questions were selected.
  selection jsonb,
  repeat jsonb CHECK (repeat IS NULL OR type = 'checkin'),
  series_id uuid,
  -- For a follow-up, the Insights cell that it was assigned from.
  source_assignment_id uuid REFERENCES assignments ON DELETE CASCADE,
  source_concept_id text REFERENCES concepts,
  source_misconception_id text REFERENCES misconceptions,
  CONSTRAINT published_has_close CHECK ((opens_at IS NULL) = (closes_at IS NULL)),
  CONSTRAINT exam_has_time_limit CHECK ((type = 'exam') = (time_limit_min IS NOT NULL)),
  CONSTRAINT follow_up_has_cell CHECK (
    num_nulls(source_assignment_id, source_concept_id, source_misconception_id) IN (0, 3)
  )
);
CREATE INDEX ON assignments (class_id, closes_at);
CREATE INDEX ON assignments (source_assignment_id) WHERE source_assignment_id IS NOT NULL;

CREATE TABLE assignment_questions (
  assignment_id uuid NOT NULL REFERENCES assignments ON DELETE CASCADE,
  question_id uuid NOT NULL REFERENCES questions,
  number smallint NOT NULL CHECK (number > 0),
  is_dropped boolean NOT NULL DEFAULT false,
  PRIMARY KEY (assignment_id, question_id)
);
CREATE INDEX ON assignment_questions (question_id);

CREATE TABLE follow_up_students (
  assignment_id uuid NOT NULL REFERENCES assignments ON DELETE CASCADE,
  student_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (assignment_id, student_id)
);
CREATE INDEX ON follow_up_students (student_id);

-- It outlives the enrolment, so that leaving and rejoining a class does not restart an exam.
CREATE TABLE submissions (
  assignment_id uuid NOT NULL REFERENCES assignments ON DELETE CASCADE,
  student_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  started_at timestamptz NOT NULL,
  last_answered_at timestamptz,
  -- Increases with each change to the submission's answers.
  revision integer NOT NULL DEFAULT 0,
  -- The remaining columns are for exams. submitted_at is set only by the student's own submit.
  deadline_at timestamptz,
  submitted_at timestamptz,
  -- True until the closed exam's results have been applied to the student's attempts and mistakes.
  is_release_pending boolean NOT NULL DEFAULT false,
  PRIMARY KEY (assignment_id, student_id)
) WITH (fillfactor = 80);
CREATE INDEX ON submissions (student_id);
CREATE INDEX ON submissions (student_id) WHERE is_release_pending;

-- The answer that counts for each question. An exam question can also have a late one.
CREATE TABLE submission_answers (
  assignment_id uuid NOT NULL,
  student_id uuid NOT NULL,
  question_id uuid NOT NULL,
  is_late boolean NOT NULL,
  answer jsonb NOT NULL,
  correct boolean NOT NULL,
  misconception_id text REFERENCES misconceptions,
  at timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  PRIMARY KEY (assignment_id, student_id, question_id, is_late),
  FOREIGN KEY (assignment_id, student_id) REFERENCES submissions ON DELETE CASCADE,
  FOREIGN KEY (assignment_id, question_id) REFERENCES assignment_questions ON DELETE CASCADE
);
-- Insights reads this index alone, already in the order that it groups by.
CREATE INDEX ON submission_answers (assignment_id, question_id, is_late, correct, misconception_id)
  INCLUDE (student_id);

-- An exam attempt is stored ungraded until the exam closes, so no reader of attempts can leak it.
ALTER TABLE attempts
  ALTER correct DROP NOT NULL,
  ADD FOREIGN KEY (assignment_id) REFERENCES assignments ON DELETE SET NULL;
CREATE INDEX ON attempts (assignment_id, user_id) WHERE assignment_id IS NOT NULL;

CREATE VIEW scored_questions AS
SELECT assignment_id, question_id, number, concept_id
FROM assignment_questions JOIN questions ON questions.id = question_id
WHERE NOT is_dropped AND NOT is_voided;

-- Everyone enrolled and assigned, with their submission if they have started.
CREATE VIEW assignment_students AS
SELECT assignments.id AS assignment_id, enrollments.student_id, roster_name, extra_time_percent,
  started_at, last_answered_at, revision, deadline_at, submitted_at, is_release_pending
FROM assignments
JOIN enrollments USING (class_id)
LEFT JOIN submissions
  ON submissions.assignment_id = assignments.id AND submissions.student_id = enrollments.student_id
WHERE opens_at IS NOT NULL AND (
  source_assignment_id IS NULL OR EXISTS (
    SELECT FROM follow_up_students
    WHERE assignment_id = assignments.id AND student_id = enrollments.student_id
  )
);
