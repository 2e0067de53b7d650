import { MAX_SCHOOL_NAME_LENGTH } from '@secantly/domain/rules/accountLimits.js';

import { createFieldError } from '../ApiError.js';
import { normalizeName } from '../normalizeText.js';
import { selectSchools, upsertSchool } from './schoolQueries.js';

const MAX_RESULT_COUNT = 30;
const REGION_NAMES = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });

/** "St. Zoë's" gives "st zoes". The result holds no LIKE wildcard. */
function getSearchName(name) {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
}

export function searchSchools({ pool }, query) {
  const likePatterns = getSearchName(query)
    .split(' ')
    .map((word) => `%${word}%`);
  return selectSchools(pool, { likePatterns, limit: MAX_RESULT_COUNT });
}

export function normalizeSchool(school) {
  const country = school.country.toUpperCase();
  const name = normalizeName(school.name);
  const searchName = getSearchName(name);
  if ([...name].length > MAX_SCHOOL_NAME_LENGTH) {
    throw createFieldError('name', `must have at most ${MAX_SCHOOL_NAME_LENGTH} characters`);
  }
  if (searchName === '') throw createFieldError('name', 'must contain a letter or a digit');
  if (!REGION_NAMES.of(country)) throw createFieldError('country', 'must be an ISO 3166-1 code');
  return { name, country, searchName };
}

export function addSchool({ pool }, school) {
  return upsertSchool(pool, normalizeSchool(school));
}
