import { listMisconceptionIds } from '@secantly/domain/questions/gradeAnswer.js';
import { MAX_FOLLOW_UP_QUESTION_COUNT } from '@secantly/domain/rules/assignmentFields.js';

import { indexById } from '../collections.js';
import { selectPracticeQuestions } from '../content/contentQueries.js';
import { selectSeenCounts } from './insightQueries.js';

/**
 * Returns the ids of practice questions that can expose the cell's misconception. It prefers those
 * that fewest of the students have seen, then the cell's concept, then the level that they missed.
 */
export async function selectFollowUpQuestions(database, cell, studentIds) {
  const { concept, misconception, questionRows, missedRows } = cell;
  const conceptIds = [concept.id, misconception.conceptId];
  const candidates = (await selectPracticeQuestions(database, { conceptIds })).filter((question) =>
    listMisconceptionIds(question).includes(misconception.id),
  );
  const questionIds = candidates.map(({ id }) => id);
  const seenCounts = indexById(await selectSeenCounts(database, { studentIds, questionIds }));
  const sourceQuestions = indexById(questionRows);

  const getSeenCount = ({ id }) =>
    sourceQuestions.has(id) ? studentIds.length : (seenCounts.get(id)?.studentCount ?? 0);
  const getConceptRank = ({ conceptId }) => conceptIds.indexOf(conceptId);
  const getLevelDistance = ({ level }) =>
    Math.min(...missedRows.map((row) => Math.abs(row.level - level)));
  return candidates
    .sort(
      (first, second) =>
        getSeenCount(first) - getSeenCount(second) ||
        getConceptRank(first) - getConceptRank(second) ||
        getLevelDistance(first) - getLevelDistance(second),
    )
    .slice(0, MAX_FOLLOW_UP_QUESTION_COUNT)
    .sort((first, second) => first.level - second.level)
    .map(({ id }) => id);
}
