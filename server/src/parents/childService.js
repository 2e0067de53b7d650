import { createNotFoundError } from '../ApiError.js';
import { groupItems } from '../collections.js';
import { runPipeline } from '../database/query.js';
import { loadProgress } from '../progress/progressService.js';
import { listStudentAssignments } from '../submissions/submissionService.js';
import { getLocalDate } from '../time/localDates.js';
import { selectAttemptsSince, selectChild, selectNames } from './childQueries.js';
import { listWeekDays, summarizeWeek } from './summarizeWeek.js';

function sortNewestFirst(items, field) {
  return items
    .map((item) => ({ item, time: Date.parse(item[field]) }))
    .sort((first, second) => second.time - first.time)
    .map(({ item }) => item);
}

/** Adds titles and labels, and merges the open entries that share a concept and a misconception. */
async function describeProgress(pool, { concepts, mistakes }) {
  const { titles, labels } = await selectNames(pool, {
    conceptIds: [...concepts, ...mistakes].map(({ conceptId }) => conceptId),
    misconceptionIds: mistakes.map(({ misconceptionId }) => misconceptionId),
  });
  const mistakeGroups = groupItems(
    sortNewestFirst(mistakes, 'lastMissedAt'),
    ({ conceptId, misconceptionId }) => `${conceptId} ${misconceptionId}`,
  );
  return {
    concepts: sortNewestFirst(concepts, 'lastPracticedAt').map((concept) => ({
      title: titles[concept.conceptId],
      ...concept,
    })),
    openMistakeCount: mistakes.length,
    mistakes: [...mistakeGroups.values()].map((entries) => ({
      conceptTitle: titles[entries[0].conceptId],
      label: labels[entries[0].misconceptionId] ?? null,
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
  const [progress, [attempts, assignments]] = await Promise.all([
    loadProgress(context, child.id),
    runPipeline(pool, (client) => [
      selectAttemptsSince(client, child.id, weekDays[0].startsAt),
      listStudentAssignments({ pool: client, clock }, child.id),
    ]),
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
