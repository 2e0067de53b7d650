import { setImmediate } from 'node:timers/promises';

import { indexById } from '../../collections.js';
import { runTransaction } from '../../database/query.js';
import { lockQuestionRows } from '../questions/questionQueries.js';
import { checkFormFields } from './checkFormFields.js';
import { selectAuthorDrafts, selectKnownIds } from './draftQueries.js';
import { submitDrafts } from './draftService.js';

const RETURNED_REASON = 'It went back to draft and has not been changed since.';
const CHANGED_REASON = 'Someone changed it while it was being checked.';

/** Returns why `draft` cannot be sent with others, as sentences for its author. */
function listSkipReasons({ formFields, originalId, lastAction }, knownIds) {
  if (lastAction === 'returned') return [RETURNED_REASON];
  return checkFormFields(formFields, knownIds, { isCorrection: Boolean(originalId) }).map(
    ({ label, message }) => `${label} ${message}.`,
  );
}

async function checkOwnDrafts(pool, user) {
  const drafts = await selectAuthorDrafts(pool, user.id);
  const fieldRecords = drafts.map(({ formFields }) => formFields);
  const knownIds = await selectKnownIds(pool, fieldRecords);
  const checkedDrafts = [];
  for (const draft of drafts) {
    checkedDrafts.push({ ...draft, skipReasons: listSkipReasons(draft, knownIds) });
    // KaTeX is synchronous, and thousands of drafts must not block other requests.
    await setImmediate();
  }
  return checkedDrafts;
}

/** Locks `drafts`, which were checked without a lock, and marks those whose version has changed. */
async function lockCheckedDrafts(client, drafts) {
  const questionIds = drafts.map(({ id }) => id);
  const rowsById = indexById(await lockQuestionRows(client, questionIds));
  return drafts
    .filter(({ id }) => rowsById.has(id))
    .map((draft) =>
      rowsById.get(draft.id).version === draft.version
        ? draft
        : { ...draft, skipReasons: [CHANGED_REASON] },
    );
}

/**
 * Sends every valid draft that `user` started for review, and leaves the others as they are.
 * @returns {Promise<{ submittedCount: number, skippedDrafts: { id: string, skipReasons: string[] }[] }>}
 */
export async function submitOwnDrafts({ pool, clock }, user) {
  const checkedDrafts = await checkOwnDrafts(pool, user);
  return runTransaction(pool, async (client) => {
    const drafts = await lockCheckedDrafts(client, checkedDrafts);
    const validDrafts = drafts.filter(({ skipReasons }) => skipReasons.length === 0);
    await submitDrafts(client, validDrafts, { user, now: clock.getNow() });
    return {
      submittedCount: validDrafts.length,
      skippedDrafts: drafts.filter(({ skipReasons }) => skipReasons.length > 0),
    };
  });
}
