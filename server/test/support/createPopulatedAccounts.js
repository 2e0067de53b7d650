import { randomUUID } from 'node:crypto';

import { signUpUser } from './apiClient.js';
import { createCorrectAttempt, fetchQuestions, findDistractor, postAttempts } from './attempts.js';
import { grantTeacherPlan } from './classFixtures.js';
import {
  answerQuestions,
  createAssignment,
  createClass,
  joinClass,
  startAssignment,
} from './classes.js';
import { linkParent } from './parents.js';

/**
 * Signs up a teacher, a student in their class and the student's parent, each with a unique name.
 * The student has practised, missed a homework question and started an exam. There is also a draft.
 */
export async function createPopulatedAccounts(server) {
  const [student, teacher, parent] = await Promise.all(
    ['student', 'teacher', 'parent'].map((role) =>
      signUpUser(server, { role, displayName: `Name ${randomUUID()}` }),
    ),
  );
  await grantTeacherPlan(server, teacher);
  const schoolClass = await createClass(teacher);
  await joinClass(student, schoolClass);
  await linkParent(parent, student);

  const classroom = { teacher, schoolClass };
  const homework = await createAssignment(classroom);
  const exam = await createAssignment(classroom, { type: 'exam' });
  const draft = await createAssignment(classroom, { state: 'draft' });
  await postAttempts(student, [createCorrectAttempt((await fetchQuestions(student))[0])]);
  await answerQuestions(student, homework, [false]);
  await startAssignment(student, exam);

  const { misconceptionId } = findDistractor(homework.questions[0]);
  return { student, teacher, parent, schoolClass, homework, exam, draft, misconceptionId };
}
