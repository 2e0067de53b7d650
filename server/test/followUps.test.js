import { listMisconceptionIds } from '@secantly/domain/questions/gradeAnswer.js';
import { beforeEach, describe, expect, it } from 'vitest';

import { createCorrectAttempt, findDistractor, postAttempts } from './support/attempts.js';
import {
  answerQuestions,
  closeAssignment,
  createAssignment,
  createAssignmentAttempt,
  createClassroom,
  fetchInsights,
  readBody,
  startAssignment,
} from './support/classes.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();
let classroom;
let teacher;
let students;
let source;
let misconceptionId;

const listIds = (items) => items.map(({ id }) => id);
const postFollowUp = () =>
  teacher.post(`/insights/${source.id}/follow-ups`, { conceptId: 'chain-rule', misconceptionId });

/** The first 3 of the 4 students make the same mistake. */
async function createSource(type) {
  const { questions } = await readBody(
    teacher.get(`/classes/${classroom.schoolClass.id}/questions?conceptId=chain-rule&type=${type}`),
  );
  source = await createAssignment(classroom, { type, questionIds: [questions[0].id] });
  ({ misconceptionId } = findDistractor(questions[0]));
  for (const student of students.slice(0, 3)) {
    await startAssignment(student, source);
    await answerQuestions(student, source, [false]);
  }
}

async function createFollowUp() {
  const { id } = await readBody(postFollowUp());
  return readBody(teacher.get(`/assignments/${id}`));
}

beforeEach(async () => {
  classroom = await createClassroom(server, { studentNames: ['A', 'B', 'C', 'D'] });
  ({ teacher, students } = classroom);
});

describe('from homework', () => {
  beforeEach(() => createSource('homework'));

  it('assigns what the cell offers', async () => {
    const path = `/insights/${source.id}/cell?conceptId=chain-rule&misconceptionId=${misconceptionId}`;
    const { followUpOffer: offer } = await readBody(teacher.get(path));
    const { title, dueAt } = offer;
    expect(offer).toMatchObject({ blocker: null, studentCount: 3, questionCount: 3 });
    expect((await postFollowUp()).body).toMatchObject({
      type: 'homework',
      title,
      dueAt,
      questionCount: 3,
      completion: { total: 3 },
    });
  });

  it('has new questions that can expose the misconception', async () => {
    const { questions } = await createFollowUp();
    expect(listIds(questions)).not.toContain(source.questions[0].id);
    for (const question of questions)
      expect(listMisconceptionIds(question)).toContain(misconceptionId);
  });

  it('prefers questions that the students have not practised', async () => {
    const first = await createFollowUp();
    await closeAssignment(teacher, first);
    await postAttempts(students[0], [createCorrectAttempt(first.questions[0])]);
    expect(listIds((await createFollowUp()).questions)).not.toContain(first.questions[0].id);
  });

  it('does not reach a student who enters the cell later', async () => {
    const followUp = await createFollowUp();
    await answerQuestions(students[3], source, [false]);
    expect(listIds((await students[3].get('/me/assignments')).body.assignments)).toEqual([
      source.id,
    ]);
    expect((await answerQuestions(students[3], followUp, [true])).results[0].status).toBe(
      'rejected',
    );
  });

  it('is assigned once for two concurrent requests', async () => {
    const responses = await Promise.all([postFollowUp(), postFollowUp()]);
    expect(responses.map(({ body }) => body.error?.code).sort()).toEqual([
      'follow_up_exists',
      undefined,
    ]);
  });

  it('goes only to the new students the second time', async () => {
    await createFollowUp();
    await answerQuestions(students[3], source, [false]);
    expect((await postFollowUp()).body.completion.total).toBe(1);
  });

  it('counts towards the free limit', async () => {
    await Promise.all([createAssignment(classroom), createAssignment(classroom)]);
    expect((await postFollowUp()).body.error.code).toBe('assignment_limit_reached');
  });

  it('is resolved only by answering every question without the misconception', async () => {
    const followUp = await createFollowUp();
    const [question] = followUp.questions;
    const optionId = question.options.find(
      (option) => option.misconceptionId === misconceptionId,
    ).id;
    await answerQuestions(students[0], followUp, [true, true, true]);
    await answerQuestions(students[1], followUp, [true, true]);
    await postAttempts(students[2], [
      createAssignmentAttempt(followUp, question, { answer: { optionId } }),
    ]);

    const insights = await fetchInsights(teacher, followUp);
    expect(insights.students.map(({ followUpOutcome }) => followUpOutcome)).toEqual([
      'resolved',
      'pending',
      'persisting',
    ]);
    expect(insights.followUp).toMatchObject({
      resolvedCount: 1,
      pendingCount: 1,
      persistingCount: 1,
    });
  });

  it("reports its outcome in the source's Insights", async () => {
    const followUp = await createFollowUp();
    await answerQuestions(students[0], followUp, [true, true, true]);
    expect((await fetchInsights(teacher, source)).followUps).toMatchObject([
      { id: followUp.id, misconceptionId, studentCount: 3, resolvedCount: 1 },
    ]);
  });
});

describe('from an exam', () => {
  it('waits for the close', async () => {
    await createSource('exam');
    expect((await postFollowUp()).body.error.code).toBe('exam_open');
    await closeAssignment(teacher, source);
    expect((await postFollowUp()).status).toBe(201);
  });
});
