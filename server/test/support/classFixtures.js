import { randomUUID } from 'node:crypto';

import { queryRows } from '../../src/database/query.js';
import { createUser } from '../../src/users/userService.js';

export function grantTeacherPlan(server, teacher, expiresAt = null) {
  return queryRows(
    server.context.pool,
    "UPDATE users SET tier = 'teacher_pro', tier_expires_at = $2 WHERE id = $1",
    [teacher.user.id, expiresAt],
  );
}

/** Enrols students who have no password or session, which is much faster than signing up. */
export async function enrollStudents(server, schoolClass, studentCount) {
  const createStudent = (_, index) =>
    createUser(server.context, {
      role: 'student',
      email: `${randomUUID()}@example.com`,
      displayName: `Enrolled ${index + 1}`,
      curriculum: 'AA_HL',
      timeZone: 'UTC',
    });
  const students = await Promise.all(Array.from({ length: studentCount }, createStudent));
  await queryRows(
    server.context.pool,
    `INSERT INTO enrollments (class_id, student_id, roster_name, joined_at)
     SELECT $1, id, display_name, created_at FROM users WHERE id = ANY ($2)`,
    [schoolClass.id, students.map(({ id }) => id)],
  );
  return students;
}

/** Voids a question while `work` runs, and then restores it for the file's other tests. */
export async function runWithVoidedQuestion(server, question, work) {
  const updateQuestion = (status, isVoided) =>
    queryRows(
      server.context.pool,
      'UPDATE questions SET status = $2, is_voided = $3 WHERE id = $1',
      [question.id, status, isVoided],
    );
  await updateQuestion('retired', true);
  try {
    return await work();
  } finally {
    await updateQuestion('published', false);
  }
}
