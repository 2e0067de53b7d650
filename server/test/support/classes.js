// Imports nothing from the server, so that the app's Jest tests can use this file too.
import { signUpUser } from './apiClient.js';
import { createCorrectAttempt, createWrongAttempt, postAttempts } from './attempts.js';

const MS_PER_MINUTE = 60_000;
const DEFAULT_DUE_MINUTES = 24 * 60;

/** Returns the instant `minuteCount` minutes after `start`, by default now. */
export function getInstantAfter(minuteCount, start = Date.now()) {
  return new Date(new Date(start).getTime() + minuteCount * MS_PER_MINUTE).toISOString();
}

/** Returns the body of a request that must succeed. */
export async function readBody(request) {
  const { status, body } = await request;
  if (status >= 300) throw new Error(`The request returned ${status}: ${JSON.stringify(body)}`);
  return body;
}

export function createClass(teacher, overrides) {
  return readBody(teacher.post('/classes', { name: 'Year 12', curriculum: 'AA_HL', ...overrides }));
}

export function joinClass(student, { joinCode }, rosterName) {
  return readBody(student.post('/classes/join', { code: joinCode, rosterName }));
}

/** Signs up a teacher with a class, and enrols one new student for each of `studentNames`. */
export async function createClassroom(
  server,
  { studentNames = ['Student 1'], timeZone = 'UTC' } = {},
) {
  const teacher = await signUpUser(server, { role: 'teacher', timeZone });
  const schoolClass = await createClass(teacher);
  const students = await Promise.all(
    studentNames.map((displayName) => signUpUser(server, { displayName })),
  );
  await Promise.all(students.map((student) => joinClass(student, schoolClass)));
  return { teacher, schoolClass, students, student: students[0] };
}

/** Returns AssignmentFields: by default, published homework of 3 chain-rule questions. */
export function createAssignmentFields({ schoolClass }, overrides = {}) {
  return {
    classId: schoolClass.id,
    type: 'homework',
    title: 'Chain rule practice',
    state: 'published',
    conceptIds: ['chain-rule'],
    questionCount: 3,
    ...(overrides.type !== 'checkin' && { dueAt: getInstantAfter(DEFAULT_DUE_MINUTES) }),
    ...(overrides.type === 'exam' && { timeLimitMin: 30 }),
    ...overrides,
  };
}

/** Returns the AssignmentDetail, whose `questions` include the correct answers. */
export function createAssignment(classroom, overrides) {
  const fields = createAssignmentFields(classroom, overrides);
  return readBody(classroom.teacher.post('/assignments', fields));
}

export function startAssignment(student, assignment) {
  return readBody(student.post(`/assignments/${assignment.id}/start`));
}

export function closeAssignment(teacher, assignment) {
  return readBody(teacher.post(`/assignments/${assignment.id}/close`));
}

export function fetchStudentWork(student, assignment) {
  return readBody(student.get(`/me/assignments/${assignment.id}`));
}

export function fetchInsights(teacher, assignment) {
  return readBody(teacher.get(`/insights/${assignment.id}`));
}

export function createAssignmentAttempt(assignment, question, { isCorrect, ...overrides }) {
  const createAttempt = isCorrect ? createCorrectAttempt : createWrongAttempt;
  return createAttempt(question, {
    source: 'assignment',
    assignmentId: assignment.id,
    ...overrides,
  });
}

/**
 * Answers the assignment's questions in order, and returns `{ results, progress }`.
 * @param {boolean[]} outcomes whether each answer is correct; later questions stay unanswered
 */
export function answerQuestions(student, assignment, outcomes, overrides) {
  const attempts = outcomes.map((isCorrect, index) =>
    createAssignmentAttempt(assignment, assignment.questions[index], { isCorrect, ...overrides }),
  );
  return postAttempts(student, attempts);
}
