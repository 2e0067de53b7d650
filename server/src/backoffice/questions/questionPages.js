import { createNotFoundError } from '../../ApiError.js';
import { listQuestionMisconceptions } from '../../content/contentService.js';
import { selectReports } from '../../reports/reportQueries.js';
import { parseFormFields } from '../editor/parseFormFields.js';
import { getPageBounds } from '../pagination.js';
import { isWrittenBy } from '../review/reviewService.js';
import { addAnswerStatistics, SAMPLE_SIZE } from './answerStatistics.js';
import { createQuestionView } from './createQuestionView.js';
import { selectEvents } from './eventQueries.js';
import { selectQuestionDetails, selectQuestionPage } from './questionQueries.js';

const MAX_REPORT_COUNT = 50;

export async function findQuestion({ pool }, questionId) {
  const [question] = await selectQuestionDetails(pool, [questionId]);
  if (!question) throw createNotFoundError('That question');
  return question;
}

/** Returns a view of each stored question, with its misconceptions and answer statistics. */
export async function loadQuestionViews({ pool }, user, storedQuestions) {
  const questions = storedQuestions.map((question) => ({
    ...question,
    ...(question.status === 'draft' && parseFormFields(question.formFields)),
    isOwn: isWrittenBy(question, user),
  }));
  const misconceptions = await listQuestionMisconceptions(pool, questions);
  return (await addAnswerStatistics(pool, questions)).map((question) =>
    createQuestionView(question, misconceptions),
  );
}

export async function loadQuestionPage(context, user, questionId) {
  const question = await findQuestion(context, questionId);
  const originals = question.originalId ? [await findQuestion(context, question.originalId)] : [];
  const [[view, original], events, reports] = await Promise.all([
    loadQuestionViews(context, user, [question, ...originals]),
    selectEvents(context.pool, questionId),
    selectReports(context.pool, questionId, MAX_REPORT_COUNT),
  ]);
  return { view, original, events, reports, sampleSize: SAMPLE_SIZE };
}

export async function searchQuestions({ pool }, user, { source, page = 1, ...filters }) {
  const questions = await selectQuestionPage(
    pool,
    {
      ...filters,
      isSeed: source && source === 'seed',
      authorId: source === 'mine' ? user.id : undefined,
    },
    getPageBounds(page),
  );
  return addAnswerStatistics(pool, questions);
}
