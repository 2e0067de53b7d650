import { existsSync, readdirSync } from 'node:fs';

import { generateQuestions } from './generation/generateQuestions.js';
import { TOPIC_TITLES } from './topics.js';

const BANK_URL = new URL('./bank/', import.meta.url);
const CURRICULUM_BY_CODE_PREFIX = { SL: 'AA_SL', AHL: 'AA_HL', BC: 'BC' };

/** Returns paths such as `algebra/30-exponents-and-logarithms`. The number sets the order. */
export function listChapterPaths() {
  return Object.keys(TOPIC_TITLES)
    .filter((topic) => existsSync(new URL(topic, BANK_URL)))
    .flatMap((topic) =>
      readdirSync(new URL(topic, BANK_URL))
        .filter((name) => /^\d\d-/.test(name))
        .sort()
        .map((name) => `${topic}/${name}`),
    );
}

async function loadChapterConcepts(chapterPath) {
  const { default: chapter } = await import(new URL(`${chapterPath}/chapter.js`, BANK_URL).href);
  const [topic, directoryName] = chapterPath.split('/');
  return chapter.concepts.map((concept) => ({
    ...concept,
    curriculum: CURRICULUM_BY_CODE_PREFIX[concept.syllabusCodes[0].split(' ')[0]],
    topic: TOPIC_TITLES[topic],
    chapter: chapter.title,
    chapterId: directoryName.replace(/^\d\d-/, ''),
  }));
}

function listMisconceptions(concept) {
  return Object.entries(concept.misconceptions).map(([name, { label, explanation }]) => ({
    id: `${concept.id}.${name}`,
    conceptId: concept.id,
    label,
    explanation,
  }));
}

/** Returns the misconceptions of every chapter. A question can refer to another chapter's. */
export async function loadAllMisconceptions() {
  const chapters = await Promise.all(listChapterPaths().map(loadChapterConcepts));
  return chapters.flat().flatMap(listMisconceptions);
}

/**
 * Loads the seed concepts and generates their questions.
 * @param {string[]} [pathFilters] keeps the chapters whose path contains one of these strings
 */
export async function loadBank(pathFilters = []) {
  const chapterPaths = listChapterPaths().filter(
    (path) => pathFilters.length === 0 || pathFilters.some((filter) => path.includes(filter)),
  );
  if (chapterPaths.length === 0) throw new Error(`No chapter path contains any of: ${pathFilters}`);
  const chapters = await Promise.all(chapterPaths.map(loadChapterConcepts));
  const concepts = chapters.flat().map((concept, index) => ({ ...concept, order: index + 1 }));
  return {
    concepts,
    misconceptions: concepts.flatMap(listMisconceptions),
    questions: concepts.flatMap(generateQuestions),
  };
}
