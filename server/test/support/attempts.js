import { randomUUID } from 'node:crypto';

export async function fetchQuestions(student, { conceptId = 'chain-rule', level = 1 } = {}) {
  const { body } = await student.get(`/questions?conceptId=${conceptId}&level=${level}`);
  return body.questions;
}

export function findDistractor(question) {
  return question.options.find(({ isCorrect }) => !isCorrect);
}

/** Returns a practice attempt with the correct answer, dated now. */
export function createCorrectAttempt(question, overrides) {
  return {
    id: randomUUID(),
    questionId: question.id,
    answer: question.correctAnswer,
    source: 'practice',
    at: new Date().toISOString(),
    durationMs: 5000,
    ...overrides,
  };
}

export function createWrongAttempt(question, overrides) {
  const answer = { optionId: findDistractor(question).id };
  return createCorrectAttempt(question, { answer, ...overrides });
}

/** Returns the response body: `{ results, progress }`. */
export async function postAttempts(student, attempts, energy) {
  const { status, body } = await student.post('/attempts', { attempts, energy });
  if (status !== 200) throw new Error(`POST /attempts returned ${status}: ${JSON.stringify(body)}`);
  return body;
}
