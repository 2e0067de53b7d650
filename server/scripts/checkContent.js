// Usage: npm run check:content -- [chapter path filter ...] [--guess-rates]
import { parseArgs } from 'node:util';

import { checkConcept } from '../content/checks/checkConcept.js';
import { MAX_GUESS_RATE, measureGuessRates } from '../content/checks/measureGuessRates.js';
import { loadAllMisconceptions, loadBank } from '../content/loadBank.js';

const MAX_PROBLEMS_PER_SOURCE = 2;

const formatPercent = (share) => `${(100 * share).toFixed(1)}%`;
const formatRates = (rates) =>
  Object.entries(rates)
    .map(([strategy, rate]) => `${strategy} ${formatPercent(rate)}`)
    .join(', ');

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { 'guess-rates': { type: 'boolean' } },
});
const bank = await loadBank(positionals);
const misconceptions = await loadAllMisconceptions();

const problems = bank.concepts.flatMap((concept) =>
  checkConcept(concept, { ...bank, misconceptions }),
);
const printedCounts = new Map();
for (const problem of problems) {
  const [source] = problem.split(':');
  printedCounts.set(source, (printedCounts.get(source) ?? 0) + 1);
  if (printedCounts.get(source) <= MAX_PROBLEMS_PER_SOURCE) console.log(problem);
}

if (values['guess-rates']) {
  for (const templateId of new Set(bank.questions.map((question) => question.templateId))) {
    const questions = bank.questions.filter((question) => question.templateId === templateId);
    console.log(`${templateId}: ${formatRates(measureGuessRates(questions))}`);
  }
}

const templates = bank.concepts.flatMap((concept) => concept.templates);
const verifiedShare = templates.filter(({ verify }) => verify).length / templates.length;
console.log(
  `${bank.concepts.length} concepts, ${templates.length} templates (${formatPercent(verifiedShare)} verified by computation), ${bank.questions.length} questions, ${bank.misconceptions.length} misconceptions`,
);
console.log(
  `Guess rates (limit ${formatPercent(MAX_GUESS_RATE)}): ${formatRates(measureGuessRates(bank.questions))}`,
);
console.log(`${problems.length} problems`);
process.exitCode = problems.length > 0 ? 1 : 0;
