import { randomUUID } from 'node:crypto';

import { validateMisconception } from '@secantly/domain/questions/validation/validateMisconception.js';
import katex from 'katex';

import { createNotFoundError } from '../../ApiError.js';
import { incrementContentRevisions } from '../../content/contentQueries.js';
import { insertMisconceptions } from '../../content/importQueries.js';
import { runTransaction } from '../../database/query.js';
import { selectKnownIds } from '../editor/draftQueries.js';
import {
  selectConceptsUsingMisconception,
  selectMisconception,
  updateMisconception,
} from './misconceptionQueries.js';

const FIELD_LABELS = { conceptId: 'Concept', label: 'Label', explanation: 'Explanation' };

export async function findMisconception({ pool }, misconceptionId) {
  const misconception = await selectMisconception(pool, misconceptionId);
  if (!misconception) throw createNotFoundError('That misconception');
  return misconception;
}

export async function checkMisconception({ pool }, fields) {
  const { conceptIds } = await selectKnownIds(pool, [fields]);
  return [
    ...(conceptIds.has(fields.conceptId)
      ? []
      : [{ field: 'conceptId', message: 'must be chosen' }]),
    ...validateMisconception(fields, { katex }),
  ].map((problem) => ({ ...problem, label: FIELD_LABELS[problem.field] }));
}

/** Returns the new id. `fields` must have passed `checkMisconception`. */
export async function createMisconception({ pool }, fields) {
  const id = `${fields.conceptId}.${randomUUID().slice(0, 8)}`;
  await insertMisconceptions(pool, [{ ...fields, id }]);
  return id;
}

/** Returns false, and changes nothing, when someone else has saved since `version` was read. */
export function editMisconception({ pool }, misconception) {
  return runTransaction(pool, async (client) => {
    if (!(await updateMisconception(client, misconception))) return false;
    const concepts = await selectConceptsUsingMisconception(client, misconception.id);
    await incrementContentRevisions(
      client,
      concepts.map(({ conceptId }) => conceptId),
    );
    return true;
  });
}
