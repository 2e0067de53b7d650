import { MAX_QUESTION_LEVEL } from '@secantly/domain/rules/levels.js';

import { groupItems } from '../../collections.js';
import { listConcepts } from '../../content/contentService.js';
import { selectLevelCounts } from './coverageQueries.js';

const LEVELS = Array.from({ length: MAX_QUESTION_LEVEL }, (_, index) => index + 1);
const ZERO_COUNTS = { practiceCount: 0, examCount: 0, seedReviewCount: 0 };

function groupByChapter(concepts) {
  return [...groupItems(concepts, ({ chapterId }) => chapterId)].map(([id, chapterConcepts]) => {
    const [{ chapter: title, topic }] = chapterConcepts;
    return { id, title, topic, concepts: chapterConcepts };
  });
}

export function listChapters(context, bankCache) {
  return bankCache.fetchValue(['chapters'], async () =>
    groupByChapter(await listConcepts(context)),
  );
}

function addLevelCounts(concept, countsByKey) {
  const levels = LEVELS.map(
    (level) => countsByKey.get(`${concept.id}/${level}`) ?? { level, ...ZERO_COUNTS },
  );
  return {
    ...concept,
    levels,
    gapCount: levels.filter(({ practiceCount }) => practiceCount === 0).length,
    seedReviewCount: levels.reduce((sum, { seedReviewCount }) => sum + seedReviewCount, 0),
  };
}

async function loadConceptCounts(context) {
  const [concepts, rows] = await Promise.all([
    listConcepts(context),
    selectLevelCounts(context.pool),
  ]);
  const countsByKey = new Map(rows.map((row) => [`${row.conceptId}/${row.level}`, row]));
  return concepts.map((concept) => addLevelCounts(concept, countsByKey));
}

/** A gap is a concept's level without a published practice question, where students would stop. */
export async function loadCoverage(context, bankCache, { curriculum, showsGapsOnly }) {
  const allConcepts = await bankCache.fetchValue(['conceptCounts'], () =>
    loadConceptCounts(context),
  );
  const concepts = allConcepts.filter(
    (concept) => !curriculum || concept.curriculum === curriculum,
  );
  return {
    chapters: groupByChapter(concepts.filter(({ gapCount }) => !showsGapsOnly || gapCount > 0)),
    levelCount: concepts.length * LEVELS.length,
    gapCount: concepts.reduce((sum, { gapCount }) => sum + gapCount, 0),
  };
}
