import { gradeAnswer } from '@secantly/domain/questions/gradeAnswer.js';
import { isAngleQuestion } from '@secantly/domain/questions/questionKinds.js';

import { groupItems } from '../../collections.js';
import { selectAnswerCounts } from './questionQueries.js';

/** Bounds what is read for one question, however many attempts there are. */
export const SAMPLE_SIZE = 200;
const MIN_COUNT_FOR_WARNINGS = 20;
const RARE_SHARE = 0.03;

const sumCounts = (rows) => rows.reduce((sum, { answerCount }) => sum + answerCount, 0);

/** An option is identified by its id, and a wrong angle by its rule's misconception. */
function getChoiceKey(question, answer) {
  return isAngleQuestion(question)
    ? gradeAnswer(question, answer).misconceptionId
    : answer.optionId;
}

function summarizeAnswers(question, rows) {
  const answerCount = sumCounts(rows);
  if (answerCount === 0) return undefined;
  const correctShare = sumCounts(rows.filter(({ correct }) => correct)) / answerCount;
  const distractorShares = new Map();
  for (const row of rows.filter(({ correct }) => !correct)) {
    const key = getChoiceKey(question, row.answer);
    distractorShares.set(key, (distractorShares.get(key) ?? 0) + row.answerCount / answerCount);
  }
  const hasEnoughAnswers = answerCount >= MIN_COUNT_FOR_WARNINGS;

  function getDistractorStatistics(key) {
    const share = distractorShares.get(key) ?? 0;
    return {
      share,
      isRare: hasEnoughAnswers && share < RARE_SHARE,
      isAboveCorrect: hasEnoughAnswers && key !== null && share > correctShare,
    };
  }
  const isCorrectAnswerDoubtful = [...distractorShares.keys()].some(
    (key) => getDistractorStatistics(key).isAboveCorrect,
  );
  return { answerCount, correctShare, isCorrectAnswerDoubtful, getDistractorStatistics };
}

/** Returns `questions`, each with `statistics` if it has been answered. */
export async function addAnswerStatistics(database, questions) {
  if (questions.length === 0) return [];
  const questionIds = questions.map(({ id }) => id);
  const rows = await selectAnswerCounts(database, questionIds, SAMPLE_SIZE);
  const rowsByQuestionId = groupItems(rows, ({ questionId }) => questionId);
  return questions.map((question) => ({
    ...question,
    statistics: summarizeAnswers(question, rowsByQuestionId.get(question.id) ?? []),
  }));
}
