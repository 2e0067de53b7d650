import { createNotFoundError } from '../ApiError.js';
import { groupItems, indexById } from '../collections.js';
import { selectMisconceptions } from '../content/contentQueries.js';
import { runPipeline } from '../database/query.js';
import { loadProgress } from '../progress/progressService.js';
import { listStudentAssignments } from '../submissions/submissionService.js';
import { getLocalDate } from '../time/localDates.js';
import { selectAttemptsSince, selectChild, selectConceptTitles } from './childQueries.js';
import { listWeekDays, summarizeWeek } from './summarizeWeek.js';

function sortNewestFirst(items, field) {
  return items
    .map((item) => ({ item, time: Date.parse(item[field]) }))
    .sort((first, second) => second.time - first.time)
    .map(({ item }) => item);
}

/** Adds titles and labels, and merges the open entries that share a concept and a misconception. */
async function describeProgress(pool, { concepts, mistakes }) {
  const [conceptsById, misconceptionsById] = await runPipeline(pool, (client) => [
    selectConceptTitles(
      client,
      [...concepts, ...mistakes].map(({ conceptId }) => conceptId),
    ).then(indexById),
    selectMisconceptions(
      client,
      mistakes.map(({ misconceptionId }) => misconceptionId),
    ).then(indexById),
  ]);
  const mistakeGroups = groupItems(
    sortNewestFirst(mistakes, 'lastMissedAt'),
    ({ conceptId, misconceptionId }) => `${conceptId} ${misconceptionId}`,
  );
  return {
    concepts: sortNewestFirst(concepts, 'lastPracticedAt').map((concept) => ({
      title: conceptsById.get(concept.conceptId).title,
      ...concept,
    })),
    openMistakeCount: mistakes.length,
    mistakes: [...mistakeGroups.values()].map((entries) => ({
      conceptTitle: conceptsById.get(entries[0].conceptId).title,
      label: misconceptionsById.get(entries[0].misconceptionId)?.label ?? null,
      questionCount: entries.length,
      lastMissedAt: entries[0].lastMissedAt,
    })),
  };
}

/** Progress and assignments come from the student's own services, which keep open exams secret. */
export async function getChildProgress(context, parent, studentId) {
  const { pool, clock } = context;
  const child = await selectChild(pool, { parentId: parent.id, studentId });
  if (!child) throw createNotFoundError('studentId');

  const now = clock.getNow();
  const weekDays = listWeekDays(now, child.timeZone);
  const [progress, attempts, assignments] = await Promise.all([
    loadProgress(context, child.id),
    selectAttemptsSince(pool, child.id, weekDays[0].startsAt),
    listStudentAssignments(context, child.id),
  ]);
  return {
    displayName: child.displayName,
    lastPracticedAt: child.lastPracticedAt,
    localDate: getLocalDate(now, child.timeZone),
    week: summarizeWeek(weekDays, attempts),
    ...(await describeProgress(pool, progress)),
    assignments,
  };
}
