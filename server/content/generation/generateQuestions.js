import { validateQuestionStructure } from '@secantly/domain/questions/validation/validateQuestion.js';

import { buildQuestion } from './buildQuestion.js';
import { createRandom } from './createRandom.js';

const LEVELS = [1, 2, 3, 4, 5];
const VARIANT_POOLS = [...Array(8).fill('practice'), ...Array(4).fill('exam')];
const MAX_DRAW_COUNT = 500;

/** Two variants that differ only in their distractors are the same question. */
export function getVariantKey({ stem, params, options }) {
  const correctText = options.find(({ isCorrect }) => isCorrect)?.text;
  return JSON.stringify([stem, params.figure, params.secant, params.solid, correctText]);
}

function drawQuestion({ concept, template, questionPool, variantIndex, usedKeys }) {
  const random = createRandom(`${concept.id}/${template.id}/${variantIndex}`);
  for (let drawCount = 0; drawCount < MAX_DRAW_COUNT; drawCount += 1) {
    const variant = template.generate(random);
    const question = variant && buildQuestion({ variant, concept, template, questionPool, random });
    if (!question || usedKeys.has(getVariantKey(question))) continue;
    const [problem] = validateQuestionStructure(question);
    if (problem) throw new Error(`${problem.field} ${problem.message}`);
    return question;
  }
  throw new Error(`no valid, distinct variant ${variantIndex + 1} in ${MAX_DRAW_COUNT} draws`);
}

function generateLevel(concept, level) {
  const templates = concept.templates.filter((template) => template.level === level);
  if (templates.length === 0) {
    throw new Error(`Concept ${concept.id} has no template for level ${level}`);
  }
  const usedKeys = new Set();
  return VARIANT_POOLS.map((questionPool, variantIndex) => {
    const template = templates[variantIndex % templates.length];
    try {
      const question = drawQuestion({ concept, template, questionPool, variantIndex, usedKeys });
      usedKeys.add(getVariantKey(question));
      return question;
    } catch (cause) {
      throw new Error(`Template ${concept.id}/${template.id}: ${cause.message}`, { cause });
    }
  });
}

/** Returns 8 practice and 4 exam-only questions for each level of `concept`. */
export function generateQuestions(concept) {
  return LEVELS.flatMap((level) => generateLevel(concept, level));
}
