// Usage: npm run --silent export:content -- [chapter path filter ...]
import { loadAllMisconceptions, loadBank } from '../content/loadBank.js';

const bank = await loadBank(process.argv.slice(2));
const conceptsById = new Map(bank.concepts.map((concept) => [concept.id, concept]));
const misconceptions = await loadAllMisconceptions();
const misconceptionsById = new Map(
  misconceptions.map(({ id, label, explanation }) => [id, { id, label, explanation }]),
);

for (const { options, ...question } of bank.questions) {
  const { curriculum, syllabusCodes } = conceptsById.get(question.conceptId);
  const rules = question.params.rules?.map((rule) => ({
    ...rule,
    misconception: misconceptionsById.get(rule.misconceptionId),
  }));
  console.log(
    JSON.stringify({
      ...question,
      curriculum,
      syllabusCodes,
      params: { ...question.params, rules },
      options: options.map(({ id, text, isCorrect, misconceptionId }) => ({
        id,
        text,
        isCorrect,
        misconception: misconceptionsById.get(misconceptionId) ?? null,
      })),
    }),
  );
}
