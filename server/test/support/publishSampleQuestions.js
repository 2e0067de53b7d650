import { loadBank } from '../../content/loadBank.js';
import { importBank } from '../../src/content/importBank.js';

/**
 * Replaces the database's seed questions with the first variant of each template, so that a test
 * knows which question comes up. Returns those questions.
 * @param {Record<string, string[]>} templateIdsByChapter keyed by the path filters of `loadBank`
 */
export async function publishSampleQuestions(pool, templateIdsByChapter) {
  const bank = await loadBank(Object.keys(templateIdsByChapter));
  const questions = Object.values(templateIdsByChapter)
    .flat()
    .map((id) => bank.questions.find(({ templateId }) => templateId === id));
  await importBank(pool, { ...bank, questions }, 'published');
  return questions;
}
