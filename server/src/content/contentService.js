import { hash } from 'node:crypto';

import { listMisconceptionIds } from '@secantly/domain/questions/gradeAnswer.js';
import { CURRICULA, listConceptCurricula } from '@secantly/domain/rules/curricula.js';

import { createFieldError, createNotFoundError } from '../ApiError.js';
import {
  selectConceptRevisions,
  selectConcepts,
  selectMisconceptions,
  selectPracticeQuestions,
} from './contentQueries.js';

export function listConcepts({ pool }, curriculum) {
  return selectConcepts(pool, curriculum ? listConceptCurricula(curriculum) : CURRICULA);
}

export function listQuestionMisconceptions(database, questions) {
  return selectMisconceptions(database, [...new Set(questions.flatMap(listMisconceptionIds))]);
}

/** Returns the concepts that a request names, and a version that changes with their questions. */
export async function findQuestionSet({ pool }, { conceptId, chapterId, level }) {
  if (Boolean(conceptId) === Boolean(chapterId)) {
    throw createFieldError('conceptId', 'or chapterId is required, but not both');
  }
  const concepts = await selectConceptRevisions(pool, { conceptId, chapterId });
  if (concepts.length === 0) throw createNotFoundError(conceptId ? 'conceptId' : 'chapterId');
  const version = hash('sha1', JSON.stringify([concepts, level]), 'base64url');
  return { conceptIds: concepts.map(({ id }) => id), level, version };
}

export async function loadQuestionSet({ pool }, questionSet) {
  const questions = await selectPracticeQuestions(pool, questionSet);
  return { questions, misconceptions: await listQuestionMisconceptions(pool, questions) };
}
