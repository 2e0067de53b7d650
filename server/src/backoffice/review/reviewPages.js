import { createNotFoundError } from '../../ApiError.js';
import { groupItems } from '../../collections.js';
import { listConcepts } from '../../content/contentService.js';
import { loadCoverage } from '../coverage/coverageService.js';
import {
  loadQuestionViews,
  searchPendingQuestions,
  searchQuestions,
} from '../questions/questionPages.js';
import { selectSeedQuestionDetails } from '../questions/questionQueries.js';
import { selectReportedQuestionCount } from './reviewQueries.js';

const MAX_LISTED_CONCEPT_COUNT = 8;

export async function loadQueuePage(context, request) {
  const [pending, submitted, drafts, coverage, { reportedCount }] = await Promise.all([
    searchPendingQuestions(context, request),
    searchQuestions(context, request, { status: 'review', source: 'mine' }),
    searchQuestions(context, request, { status: 'draft', source: 'mine' }),
    loadCoverage(context, request.bankCache, {}),
    selectReportedQuestionCount(context.pool),
  ]);
  const pendingConcepts = coverage.chapters
    .flatMap(({ concepts }) => concepts)
    .filter(({ seedReviewCount }) => seedReviewCount > 0);
  return {
    pending,
    submittedCount: submitted.totalCount,
    drafts,
    reportedCount,
    gapCount: coverage.gapCount,
    pendingConceptCount: pendingConcepts.length,
    pendingConcepts: pendingConcepts.slice(0, MAX_LISTED_CONCEPT_COUNT),
  };
}

const listApprovable = (views) =>
  views.filter(({ status, isOwn }) => status === 'review' && !isOwn);

function groupByTemplate(views) {
  return [...groupItems(views, ({ templateId }) => templateId)].map(([id, variants]) => {
    const published = variants.filter(({ status }) => status === 'published');
    return {
      name: id.split('/')[1],
      variants,
      approvable: listApprovable(variants),
      hasDoubtfulVariant: variants.some(({ statistics }) => statistics?.isCorrectAnswerDoubtful),
      publishedCount: published.length,
      draftCount: variants.filter(({ status }) => status === 'draft').length,
      reviewerNames: [...new Set(published.map(({ reviewerName }) => reviewerName))].filter(
        Boolean,
      ),
    };
  });
}

/** Returns a concept's seed questions, template by template. */
export async function loadConceptPage(context, { user, bankCache }, conceptId) {
  const concepts = await bankCache.fetchValue(['concepts'], () => listConcepts(context));
  const index = concepts.findIndex(({ id }) => id === conceptId);
  if (index === -1) throw createNotFoundError('That concept');
  const questions = await selectSeedQuestionDetails(context.pool, conceptId);
  const views = await loadQuestionViews(context, user, questions);
  return {
    concept: concepts[index],
    nextConcept: concepts[index + 1],
    templates: groupByTemplate(views),
    approvable: listApprovable(views),
  };
}
