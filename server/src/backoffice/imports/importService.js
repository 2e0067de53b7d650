import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { listConcepts } from '../../content/contentService.js';
import { CsvFileError, readCsvTable } from '../../csv/readCsvTable.js';
import { runTransaction } from '../../database/query.js';
import { createConflictError } from '../createConflictError.js';
import { createDrafts, submitDrafts } from '../editor/draftService.js';
import { selectMisconceptionLabels } from '../misconceptions/misconceptionQueries.js';
import { convertCsvRow, createCatalog, CSV_COLUMNS } from './convertCsvRow.js';
import { deletePendingImport, upsertPendingImport } from './importQueries.js';

export const MAX_ROW_COUNT = 5000;

/**
 * Checks every row. A file without problems is kept for `confirmImport`, under `importId`.
 * @throws {CsvFileError}
 */
export async function prepareImport(context, user, buffer) {
  const csvRows = readCsvTable(buffer, CSV_COLUMNS);
  if (csvRows.length > MAX_ROW_COUNT) {
    throw new CsvFileError(`The file has ${csvRows.length} rows. The limit is ${MAX_ROW_COUNT}.`);
  }
  const concepts = await listConcepts(context);
  const catalog = createCatalog(concepts, await selectMisconceptionLabels(context.pool));
  const rows = [];
  const problems = [];
  for (const csvRow of csvRows) {
    const { fields, problems: rowProblems } = convertCsvRow(csvRow, catalog);
    const conceptTitle = concepts.find(({ id }) => id === fields.conceptId)?.title;
    rows.push({ rowNumber: csvRow.rowNumber, conceptTitle, fields });
    problems.push(...rowProblems);
    // KaTeX is synchronous, and a long file must not hold up students' requests.
    await setImmediate();
  }
  if (problems.length > 0) return { rows, problems };

  const importId = randomUUID();
  const drafts = rows.map(({ fields }) => fields);
  await upsertPendingImport(context.pool, { id: importId, userId: user.id, drafts });
  return { rows, problems, importId };
}

/** Creates all of the prepared drafts or none. With `isSubmitting`, it also sends them for review. */
export function confirmImport({ pool, clock }, user, { importId, isSubmitting }) {
  return runTransaction(pool, async (client) => {
    const pendingImport = await deletePendingImport(client, { id: importId, userId: user.id });
    if (!pendingImport) {
      throw createConflictError(
        'This file was already imported, or you have checked another since.',
      );
    }
    const actor = { user, now: clock.getNow() };
    const drafts = await createDrafts(client, pendingImport.drafts, actor);
    if (isSubmitting) await submitDrafts(client, drafts, actor);
  });
}
