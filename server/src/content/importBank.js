import { runTransaction } from '../database/query.js';
import { incrementContentRevisions } from './contentQueries.js';
import {
  insertMisconceptions,
  insertQuestions,
  removeSeedQuestions,
  restoreSeedQuestions,
  selectSeedQuestionIds,
  upsertConcepts,
} from './importQueries.js';

/**
 * Makes the seed questions in the database match `bank`, all or nothing. Importing the same bank
 * again changes nothing.
 * @param {'review' | 'published'} status of the questions that are new
 */
export function importBank(pool, bank, status) {
  return runTransaction(pool, async (client) => {
    await client.query('LOCK TABLE concepts IN SHARE ROW EXCLUSIVE MODE');
    const storedIds = new Set((await selectSeedQuestionIds(client)).map(({ id }) => id));
    const bankIds = new Set(bank.questions.map(({ id }) => id));
    const newQuestions = bank.questions.filter(({ id }) => !storedIds.has(id));

    await upsertConcepts(
      client,
      bank.concepts.map(({ templates, misconceptions, ...concept }) => concept),
    );
    await insertMisconceptions(client, bank.misconceptions);
    await insertQuestions(
      client,
      newQuestions.map((question) => ({ ...question, status })),
    );
    const retiredQuestions = await removeSeedQuestions(
      client,
      [...storedIds].filter((id) => !bankIds.has(id)),
    );
    const restoredQuestions = await restoreSeedQuestions(client, [...bankIds]);

    const changedConceptIds = [...newQuestions, ...retiredQuestions, ...restoredQuestions].map(
      ({ conceptId }) => conceptId,
    );
    await incrementContentRevisions(client, [...new Set(changedConceptIds)]);
    return {
      addedCount: newQuestions.length,
      retiredCount: retiredQuestions.length,
      restoredCount: restoredQuestions.length,
    };
  });
}
