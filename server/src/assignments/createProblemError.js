import {
  MAX_DUE_DAYS,
  MAX_REPEAT_DAYS,
  MAX_TIME_LIMIT_MIN,
  QUESTION_COUNT_LIMITS,
} from '@secantly/domain/rules/assignmentFields.js';

import { ApiError } from '../ApiError.js';

const { homework, checkin } = QUESTION_COUNT_LIMITS;

const MESSAGES_BY_CODE = {
  title_required: 'must not be blank',
  no_questions: 'must give at least 1 question',
  too_many_questions: `must give at most ${homework.max} questions`,
  checkin_question_count: `must give ${checkin.min} to ${checkin.max} questions for a check-in`,
  question_unavailable: "has a question that is not published in this type's question pool",
  invalid_level_range: 'must not exceed maxLevel',
  due_date_required: 'is required',
  due_date_in_past: 'is in the past',
  due_date_too_late: `must be within ${MAX_DUE_DAYS} days`,
  due_date_not_later: 'must be later than the current due date',
  invalid_time_limit: `must be from 1 to ${MAX_TIME_LIMIT_MIN} for an exam`,
  repeat_has_no_days: 'includes no date from today until repeat.until',
  repeat_too_long: `must end within ${MAX_REPEAT_DAYS} days`,
};

export function createProblemError({ field, code }) {
  return new ApiError(400, code, `${field} ${MESSAGES_BY_CODE[code]}`, { field });
}

/** @param {string|null} code the result of one of the shared `check…` rules */
export function assertNoProblem(field, code) {
  if (code) throw createProblemError({ field, code });
}
