import { getWeekStart } from '@secantly/domain/rules/points.js';
import { addHours } from 'date-fns/addHours';
import { addWeeks } from 'date-fns/addWeeks';
import { beforeEach, describe, expect, it } from 'vitest';

import { signUpUser } from './support/apiClient.js';
import {
  createCorrectAttempt,
  createWrongAttempt,
  fetchQuestions,
  findDistractor,
  postAttempts,
} from './support/attempts.js';
import {
  answerQuestions,
  createAssignment,
  createClassroom,
  joinClass,
} from './support/classes.js';
import { postLevelUp } from './support/leaderboards.js';
import { linkParent, signUpParent } from './support/parents.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();
let student;
let parent;

const fetchProgress = async () => (await parent.get(`/children/${student.user.id}/progress`)).body;

beforeEach(async () => {
  student = await signUpUser(server, { timeZone: 'Asia/Tokyo' });
  parent = await linkParent(await signUpParent(server), student);
});

describe('GET /children/:studentId/progress', () => {
  it('returns 404 to a parent who is not linked', async () => {
    parent = await signUpParent(server);
    expect((await fetchProgress()).error.code).toBe('not_found');
  });

  it('is empty before any practice', async () => {
    const expected = { lastPracticedAt: null, week: { minutes: 0 }, concepts: [], mistakes: [] };
    expect(await fetchProgress()).toMatchObject(expected);
  });

  it('lists concepts with level and streak, most recent first', async () => {
    await postLevelUp(student, { conceptId: 'power-rule' });
    await postAttempts(student, [createCorrectAttempt((await fetchQuestions(student))[0])]);
    expect((await fetchProgress()).concepts).toMatchObject([
      { title: 'Chain rule', level: 1, streak: 1 },
      { title: 'Power rule', level: 2, streak: 0 },
    ]);
  });

  it('counts this week’s level-ups', async () => {
    await postLevelUp(student);
    expect((await fetchProgress()).week.levelUpCount).toBe(1);
  });

  it('groups open mistakes under their misconception’s label', async () => {
    const { questions, misconceptions } = (await student.get('/questions?conceptId=chain-rule'))
      .body;
    const { misconceptionId } = findDistractor(questions[0]);
    const findOption = ({ options }) =>
      options.find((option) => option.misconceptionId === misconceptionId);
    const attempts = questions
      .filter(findOption)
      .slice(0, 2)
      .map((question) =>
        createWrongAttempt(question, { answer: { optionId: findOption(question).id } }),
      );
    await postAttempts(student, attempts);
    const { label } = misconceptions.find(({ id }) => id === misconceptionId);
    expect(await fetchProgress()).toMatchObject({
      openMistakeCount: 2,
      mistakes: [{ conceptTitle: 'Chain rule', label, questionCount: 2 }],
    });
  });

  it('reports homework status', async () => {
    const classroom = await createClassroom(server);
    await joinClass(student, classroom.schoolClass);
    await answerQuestions(student, await createAssignment(classroom), [true]);
    expect((await fetchProgress()).assignments).toMatchObject([
      { questionCount: 3, submission: { state: 'in_progress', answered: 1 } },
    ]);
  });
});

describe('week.days', () => {
  const mondayInTokyo = new Date(`${getWeekStart(addWeeks(new Date(), 2))}T00:00:00+09:00`);

  /** @param {[number, number][]} timings hours after Monday 00:00 in Tokyo, and seconds spent */
  async function recordTimings(timings) {
    const [question] = await fetchQuestions(student);
    server.context.clock.setNow(addHours(mondayInTokyo, 100));
    const attempts = timings.map(([hourCount, secondCount]) =>
      createCorrectAttempt(question, {
        at: addHours(mondayInTokyo, hourCount).toISOString(),
        durationMs: secondCount * 1000,
      }),
    );
    await postAttempts(student, attempts);
    return (await fetchProgress()).week;
  }

  it('starts on Monday and splits at midnight in the child’s time zone', async () => {
    const { days } = await recordTimings([
      [-1, 240],
      [0, 60],
      [23, 60],
      [24, 180],
    ]);
    expect(days.map(({ minutes }) => minutes)).toEqual([2, 3, 0, 0, 0, 0, 0]);
  });

  it('caps an attempt at 5 minutes', async () => {
    expect((await recordTimings([[1, 1800]])).minutes).toBe(5);
  });

  it('adds up to week.minutes after rounding', async () => {
    const week = await recordTimings([
      [1, 90],
      [25, 90],
    ]);
    expect(week.minutes).toBe(3);
    expect(week.days.reduce((sum, { minutes }) => sum + minutes, 0)).toBe(3);
  });
});
