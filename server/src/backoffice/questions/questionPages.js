import { createNotFoundError } from '../../ApiError.js';
import { indexById } from '../../collections.js';
import { listQuestionMisconceptions } from '../../content/contentService.js';
import { selectReports } from '../../reports/reportQueries.js';
import { parseFormFields } from '../editor/parseFormFields.js';
import { getPageBounds } from '../pagination.js';
import { isWrittenBy } from '../review/reviewService.js';
import { addAnswerStatistics, SAMPLE_SIZE } from './answerStatistics.js';
import { createQuestionView } from './createQuestionView.js';
import { selectEvents } from './eventQueries.js';
import {
  selectAuthors,
  selectQuestionDetails,
  selectQuestionPage,
  selectQuestionSummaries,
} from './questionQueries.js';

const MAX_REPORT_COUNT = 50;
/** A list's statistics read thousands of attempts. A question's own page always reads them anew. */
const LIST_STATISTICS_MAX_AGE_MS = 60_000;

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

async function loadSummaryPage(pool, conditions, page) {
  const { questionIds, totalCount } = await selectQuestionPage(
    pool,
    conditions,
    getPageBounds(page),
  );
  const summaries = await selectQuestionSummaries(pool, questionIds);
  return { summaries: await addAnswerStatistics(pool, summaries), totalCount };
}

async function addAuthorNames(pool, questions) {
  const authorIds = questions.map(({ authorId }) => authorId).filter(Boolean);
  if (authorIds.length === 0) return questions;
  const authorsById = indexById(await selectAuthors(pool, authorIds));
  return questions.map((question) => ({
    ...question,
    authorName: authorsById.get(question.authorId)?.displayName,
  }));
}

/** Authors' names are not bank data, so they are added after the cache. */
export async function searchQuestions(
  { pool, clock },
  { user, bankCache },
  { source, page = 1, ...filters },
) {
  const conditions = {
    ...filters,
    isSeed: source && source === 'seed',
    authorId: source === 'mine' ? user.id : undefined,
    excludedAuthorId: source === 'others' ? user.id : undefined,
  };
  const { summaries, totalCount } = await bankCache.fetchValue(
    ['questions', conditions, page, Math.floor(clock.getNow() / LIST_STATISTICS_MAX_AGE_MS)],
    () => loadSummaryPage(pool, conditions, page),
  );
  return { questions: await addAuthorNames(pool, summaries), totalCount };
}

/** Returns the first page of other teachers' questions in review. */
export function searchPendingQuestions(context, request) {
  return searchQuestions(context, request, { status: 'review', source: 'others' });
}
