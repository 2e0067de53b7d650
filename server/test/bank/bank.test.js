import { describe, expect, it } from 'vitest';

import { checkConcept } from '../../content/checks/checkConcept.js';
import { MAX_GUESS_RATE, measureGuessRates } from '../../content/checks/measureGuessRates.js';
import { listChapterPaths, loadBank } from '../../content/loadBank.js';
import { SYLLABUS_CODES } from './syllabusCodes.js';

const bank = await loadBank();

const listDuplicates = (values) => values.filter((value, index) => values.indexOf(value) !== index);

describe('seed questions', () => {
  it.each(bank.concepts)('$id passes every check', (concept) => {
    expect(checkConcept(concept, bank)).toEqual([]);
  });

  it('gives each concept its own id', () => {
    expect(listDuplicates(bank.concepts.map(({ id }) => id))).toEqual([]);
  });

  it('covers exactly the 126 syllabus codes', () => {
    const coveredCodes = new Set(bank.concepts.flatMap(({ syllabusCodes }) => syllabusCodes));
    expect(coveredCodes).toEqual(new Set(SYLLABUS_CODES));
    expect(coveredCodes.size).toBe(126);
  });

  it.each([
    [150, 'concepts'],
    [9000, 'questions'],
    [450, 'misconceptions'],
  ])('has at least %i %s', (minimumCount, listName) => {
    expect(bank[listName].length).toBeGreaterThanOrEqual(minimumCount);
  });

  it('has 8 practice and 4 exam-only variants at every level of every concept', () => {
    const actualCounts = {};
    for (const { conceptId, level, questionPool } of bank.questions) {
      const key = `${conceptId} L${level}`;
      actualCounts[key] ??= { practice: 0, exam: 0 };
      actualCounts[key][questionPool] += 1;
    }
    const expectedCounts = bank.concepts.flatMap(({ id }) =>
      [1, 2, 3, 4, 5].map((level) => [`${id} L${level}`, { practice: 8, exam: 4 }]),
    );
    expect(actualCounts).toEqual(Object.fromEntries(expectedCounts));
  });

  it('verifies at least 85% of the templates by computation', () => {
    const templates = bank.concepts.flatMap((concept) => concept.templates);
    const verifiedCount = templates.filter(({ verify }) => verify).length;
    expect(verifiedCount / templates.length).toBeGreaterThanOrEqual(0.85);
  });

  it('keeps every guessing strategy under 35%', () => {
    const rates = Object.entries(measureGuessRates(bank.questions));
    expect(rates.filter(([, rate]) => !(rate < MAX_GUESS_RATE))).toEqual([]);
  });
});

describe('seed chapters', () => {
  const chapterIds = [...new Set(bank.concepts.map(({ chapterId }) => chapterId))];
  const chapters = chapterIds.map((id) => {
    const concepts = bank.concepts.filter(({ chapterId }) => chapterId === id);
    return { id, title: concepts[0].chapter, conceptCount: concepts.length };
  });

  it('have 3 to 7 concepts each', () => {
    expect(chapters.filter(({ conceptCount }) => conceptCount < 3 || conceptCount > 7)).toEqual([]);
  });

  it('have one id per directory', () => {
    expect(chapterIds).toHaveLength(listChapterPaths().length);
  });

  it('have distinct titles', () => {
    expect(listDuplicates(chapters.map(({ title }) => title))).toEqual([]);
  });
});

describe('widget questions', () => {
  it.each([
    ['unit_circle', 'SL 3.4'],
    ['unit_circle', 'SL 3.5'],
    ['unit_circle', 'SL 3.8'],
    ['unit_circle', 'AHL 1.13'],
    ['secant', 'SL 5.1'],
    ['secant', 'AHL 5.12'],
    ['solid', 'AHL 5.17'],
    ['solid', 'BC 8.9'],
    ['solid', 'BC 8.10'],
    ['solid', 'BC 8.11'],
    ['solid', 'BC 8.12'],
  ])('%s is practised at 3 or more levels of a concept in %s', (kind, syllabusCode) => {
    const questions = bank.questions.filter(
      (question) => question.kind === kind && question.questionPool === 'practice',
    );
    const countLevels = ({ id }) =>
      new Set(questions.filter(({ conceptId }) => conceptId === id).map(({ level }) => level)).size;
    const levelCounts = bank.concepts
      .filter(({ syllabusCodes }) => syllabusCodes.includes(syllabusCode))
      .map(countLevels);
    expect(Math.max(...levelCounts)).toBeGreaterThanOrEqual(3);
  });

  it('shows no degree readout where the stem names the answer in degrees', () => {
    const revealingQuestions = bank.questions.filter(
      ({ stem, params, correctAnswer }) =>
        params.showsAngle && stem.includes(`${correctAnswer.angleDegrees}^\\circ`),
    );
    expect(revealingQuestions.map(({ templateId }) => templateId)).toEqual([]);
  });
});
