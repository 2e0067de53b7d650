// Imports only from Node and `domain/`, so that the app's Jest tests can use this file too.
import { randomUUID } from 'node:crypto';

import { getWeekStart } from '@secantly/domain/rules/points.js';

import { createApiClient } from './apiClient.js';
import { createCorrectAttempt, fetchQuestions, postAttempts } from './attempts.js';

export async function createSchool(server, name = `School ${randomUUID()}`) {
  return (await createApiClient(server).post('/schools', { name, country: 'GB' })).body;
}

/** Answers three level 1 questions correctly, which is one level-up on a new concept. */
export async function postLevelUp(student, { conceptId, ...overrides } = {}) {
  const questions = await fetchQuestions(student, { conceptId });
  const attempts = questions
    .slice(0, 3)
    .map((question) => createCorrectAttempt(question, overrides));
  return postAttempts(student, attempts);
}

/** Inserts "Student 1", "Student 2" and so on into `school`, with `points` in the week of `at`. */
export function insertRankedStudents(runQuery, school, points, at = new Date()) {
  return runQuery(
    `WITH entry AS (
       SELECT gen_random_uuid() AS id, * FROM unnest($2::integer[]) WITH ORDINALITY AS entry (points, number)
     ), inserted AS (
       INSERT INTO users (id, role, email, display_name, school_id, curriculum, time_zone, created_at)
       SELECT id, 'student', id || '@example.com', 'Student ' || number, $1, 'AA_HL', 'UTC', $3::date
       FROM entry RETURNING id
     )
     INSERT INTO weekly_points (user_id, week_start, points)
     SELECT id, $3::date, points FROM entry WHERE (SELECT count(*) FROM inserted) > 0`,
    [school.id, points, getWeekStart(at)],
  );
}
