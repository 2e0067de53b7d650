import { randomUUID } from 'node:crypto';

import { addSchool } from '../../src/schools/schoolService.js';
import {
  answerQuestions,
  closeAssignment,
  createAssignment,
  createClassroom,
  readBody,
  startAssignment,
} from './classes.js';

const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;
const INSTANT_PATTERN = /\d{4}-\d\d-\d\dT[\d:.]+Z/g;

/** Removes what differs between any two students: times, generated ids and the option order. */
function normalizeBody(body) {
  const sortOptions = (key, value) =>
    key === 'options'
      ? value.toSorted((first, second) => first.id.localeCompare(second.id))
      : value;
  const text = JSON.stringify(body, sortOptions)
    .replace(UUID_PATTERN, '<id>')
    .replace(INSTANT_PATTERN, '<instant>');
  return JSON.parse(text);
}

/**
 * Has one student answer a whole exam correctly and another wrongly, and compares what is readable.
 * @param {(student: object, exam: object) => Promise<object>} readEndpoints returns response bodies,
 *   read as the student or as their parent
 * @returns `readViews()`, which resolves to `{ correctView, wrongView }`, and the steps of the exam
 */
export async function createSecrecyScenario(server, readEndpoints) {
  const classroom = await createClassroom(server, { studentNames: ['Student', 'Student'] });
  const school = { name: `School ${randomUUID()}`, country: 'GB' };
  const { id: schoolId } = await addSchool(server.context, school);
  await Promise.all(
    classroom.students.map((student) => readBody(student.patch('/me', { schoolId }))),
  );
  const exam = await createAssignment(classroom, { type: 'exam' });
  const answerResponses = [];
  for (const [index, student] of classroom.students.entries()) {
    await startAssignment(student, exam);
    const outcomes = exam.questions.map(() => index === 0);
    answerResponses.push(await answerQuestions(student, exam, outcomes));
  }

  const readView = async (student, index) =>
    normalizeBody([answerResponses[index], await readEndpoints(student, exam)]);
  return {
    async readViews() {
      const [correctView, wrongView] = await Promise.all(classroom.students.map(readView));
      return { correctView, wrongView };
    },
    submitExams: () =>
      Promise.all(
        classroom.students.map((student) =>
          readBody(student.post(`/assignments/${exam.id}/submit`)),
        ),
      ),
    closeExam: () => closeAssignment(classroom.teacher, exam),
  };
}

export function readPaths(client, paths) {
  return Promise.all(paths.map((path) => readBody(client.get(path))));
}
