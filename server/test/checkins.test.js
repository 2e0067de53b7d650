import { beforeEach, describe, expect, it } from 'vitest';

import { fetchQuestions } from './support/attempts.js';
import {
  closeAssignment,
  createAssignment,
  createClassroom,
  fetchStudentWork,
  readBody,
} from './support/classes.js';
import { useTestServer } from './support/useTestServer.js';

// New York's clocks go forward on Sunday 10 March 2030.
const FRIDAY = '2030-03-08T15:00:00Z';
const SATURDAY = '2030-03-09T15:00:00Z';
const MONDAY = '2030-03-11T15:00:00Z';
const TUESDAY = '2030-03-12T15:00:00Z';
const REPEAT = { weekdays: [1, 2, 5], until: '2030-03-12' };

const server = useTestServer();
let classroom;

const setNow = (instant) => server.context.clock.setNow(instant);
const createCheckin = (overrides) => createAssignment(classroom, { type: 'checkin', ...overrides });
const fetchTeacherList = () => readBody(classroom.teacher.get('/assignments'));
const fetchStudentList = async () =>
  (await readBody(classroom.student.get('/me/assignments'))).assignments;

async function fetchQuestionIdsByDay() {
  setNow(TUESDAY);
  const days = (await fetchStudentList()).reverse();
  const works = await Promise.all(days.map((day) => fetchStudentWork(classroom.student, day)));
  return works.map(({ questions }) => questions.map(({ id }) => id));
}

beforeEach(async () => {
  setNow(FRIDAY);
  classroom = await createClassroom(server, { timeZone: 'America/New_York' });
});

describe('a single check-in', () => {
  it("is due at midnight in the teacher's time zone", async () => {
    expect((await createCheckin()).dueAt).toBe('2030-03-09T05:00:00.000Z');
  });

  it('moves a given dueAt on to midnight', async () => {
    expect((await createCheckin({ dueAt: SATURDAY })).dueAt).toBe('2030-03-10T05:00:00.000Z');
  });

  it('is due on the day that an older draft is published', async () => {
    const draft = await createCheckin({ state: 'draft' });
    setNow(MONDAY);
    const { body } = await classroom.teacher.post(`/assignments/${draft.id}/publish`);
    expect(body.dueAt).toBe('2030-03-12T04:00:00.000Z');
  });
});

describe('a repeating check-in', () => {
  it('gives each chosen weekday its own assignment in one series', async () => {
    const { seriesId } = await createCheckin({ repeat: REPEAT });
    setNow(TUESDAY);
    expect((await fetchTeacherList()).assignments).toMatchObject([
      { seriesId, state: 'published', dueAt: '2030-03-13T04:00:00.000Z' },
      { seriesId, state: 'closed', dueAt: '2030-03-12T04:00:00.000Z' },
      { seriesId, state: 'closed', dueAt: '2030-03-09T05:00:00.000Z' },
    ]);
  });

  it('shows the next day to the teacher, and to no student, while none is open', async () => {
    await createCheckin({ repeat: REPEAT });
    setNow(SATURDAY);
    expect((await fetchTeacherList()).assignments).toMatchObject([
      { state: 'scheduled' },
      { state: 'closed' },
    ]);
    expect(await fetchStudentList()).toMatchObject([{ state: 'closed' }]);
  });

  it('uses all 8 questions of a level before repeating one from the first day', async () => {
    await createCheckin({ repeat: REPEAT, maxLevel: 1 });
    const [friday, monday, tuesday] = await fetchQuestionIdsByDay();
    expect(new Set([...friday, ...monday, ...tuesday]).size).toBe(8);
    expect(tuesday.filter((id) => friday.includes(id))).toHaveLength(1);
  });

  it('continues picked questions with others of their concept', async () => {
    const questionIds = (await fetchQuestions(classroom.teacher)).slice(0, 3).map(({ id }) => id);
    await createCheckin({ repeat: REPEAT, questionIds });
    const [friday, monday] = await fetchQuestionIdsByDay();
    expect(friday).toEqual(questionIds);
    expect(new Set([...friday, ...monday]).size).toBe(6);
  });

  it('counts as one active assignment', async () => {
    await createCheckin({ repeat: REPEAT });
    expect((await fetchTeacherList()).usage.activeAssignmentCount).toBe(1);
  });

  it('stops when it is closed', async () => {
    await closeAssignment(classroom.teacher, await createCheckin({ repeat: REPEAT }));
    setNow(TUESDAY);
    expect(await fetchStudentList()).toMatchObject([{ state: 'closed' }]);
  });
});
