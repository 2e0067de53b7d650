import { queryRows } from '../database/query.js';

/**
 * The sections of the data export, each a query on the user's id. They leave out secrets and other
 * people's results. A test fails when a table that refers to `users` is missing here.
 */
export const EXPORT_QUERIES = {
  providerIdentities:
    'SELECT issuer, subject, created_at FROM provider_identities WHERE user_id = $1',
  subscriptions: 'SELECT id FROM subscriptions WHERE user_id = $1',
  energy: 'SELECT balance, last_refill_date FROM energy_ledgers WHERE user_id = $1',
  concepts: `SELECT concept_id, level, streak, last_practiced_at FROM concept_progress
    WHERE user_id = $1 ORDER BY concept_id`,
  mistakes: `SELECT question_id, concept_id, misconception_id, correct_retries, state, created_at,
      last_missed_at, cleared_at
    FROM mistake_entries WHERE user_id = $1 ORDER BY created_at`,
  weeklyPoints:
    'SELECT week_start, points FROM weekly_points WHERE user_id = $1 ORDER BY week_start',
  enrollments: `SELECT class_id, name AS class_name, roster_name, extra_time_percent, joined_at
    FROM enrollments JOIN classes ON classes.id = class_id WHERE student_id = $1 ORDER BY joined_at`,
  submissions: `SELECT assignment_id, type, title, started_at, last_answered_at, deadline_at, submitted_at
    FROM submissions JOIN assignments ON assignments.id = assignment_id
    WHERE student_id = $1 ORDER BY started_at`,
  followUps: `SELECT assignment_id, title, due_at
    FROM follow_up_students JOIN assignments ON assignments.id = assignment_id
    WHERE student_id = $1 ORDER BY due_at`,
  parentLinks: `SELECT role, display_name, linked_at
    FROM parent_links JOIN users ON users.id IN (parent_id, student_id) AND users.id <> $1
    WHERE $1 IN (parent_id, student_id) ORDER BY linked_at`,
  classes: `SELECT id, name, curriculum, is_archived, created_at FROM classes
    WHERE teacher_id = $1 ORDER BY created_at`,
  assignments: `SELECT assignments.id, class_id, type, title, opens_at, due_at, closes_at, time_limit_min,
      ARRAY(SELECT question_id FROM assignment_questions
        WHERE assignment_id = assignments.id ORDER BY number) AS question_ids
    FROM assignments JOIN classes ON classes.id = class_id WHERE teacher_id = $1 ORDER BY due_at`,
  questionReports: `SELECT question_id, reason, comment, created_at FROM question_reports
    WHERE user_id = $1 ORDER BY created_at`,
  questions: `SELECT id, concept_id, stem, status, author_id IS NOT DISTINCT FROM $1 AS is_author
    FROM questions WHERE author_id = $1 OR reviewer_id = $1`,
  questionEvents:
    'SELECT question_id, action, comment, at FROM question_events WHERE user_id = $1 ORDER BY id',
  pendingImports: 'SELECT drafts FROM pending_imports WHERE user_id = $1',
};

/** The queries run in turn, so that one export cannot take the whole pool. */
export async function selectExportSections(database, userId) {
  const sections = {};
  for (const [name, text] of Object.entries(EXPORT_QUERIES)) {
    sections[name] = await queryRows(database, text, [userId]);
  }
  return sections;
}
