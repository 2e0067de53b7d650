/** The assignment form and the server both validate with this module. */
export const ASSIGNMENT_TYPES = ['homework', 'exam', 'checkin'];
export const MAX_TITLE_LENGTH = 80;
export const MAX_TIME_LIMIT_MIN = 300;
export const MAX_DUE_DAYS = 366;
export const MAX_REPEAT_DAYS = 180;
export const MAX_FOLLOW_UP_QUESTION_COUNT = 3;

export const QUESTION_COUNT_LIMITS = {
  homework: { min: 1, max: 100, default: 10 },
  exam: { min: 1, max: 100, default: 10 },
  checkin: { min: 3, max: 5, default: 3 },
};

const MS_PER_DAY = 86_400_000;

/** Exams, and only exams, use the exam pool. */
export function getQuestionPool(type) {
  return type === 'exam' ? 'exam' : 'practice';
}

/**
 * Returns the dates from `firstDate` to `until`, inclusive, that fall on `weekdays`.
 * @param {{ weekdays: number[], until: string }} repeat weekdays are 1 (Monday) to 7 (Sunday)
 * @param {string} firstDate `YYYY-MM-DD`, like `until` and the result
 */
export function listRepeatDates({ weekdays, until }, firstDate) {
  const dates = [];
  for (let time = Date.parse(firstDate); time <= Date.parse(until); time += MS_PER_DAY) {
    const date = new Date(time);
    if (weekdays.includes(date.getUTCDay() || 7)) dates.push(date.toISOString().slice(0, 10));
  }
  return dates;
}

/** Returns the error code for an assignment of `type` with `questionCount` questions, or null. */
export function checkQuestionCount(type, questionCount) {
  const { min, max } = QUESTION_COUNT_LIMITS[type];
  if (questionCount === 0) return 'no_questions';
  if (questionCount >= min && questionCount <= max) return null;
  return type === 'checkin' ? 'checkin_question_count' : 'too_many_questions';
}

export function checkDueAt(dueAt, now) {
  if (!dueAt) return 'due_date_required';
  const dayCount = (new Date(dueAt) - new Date(now)) / MS_PER_DAY;
  if (dayCount > MAX_DUE_DAYS) return 'due_date_too_late';
  return dayCount > 0 ? null : 'due_date_in_past';
}

function checkRepeat(repeat, localDate) {
  const dayCount = (Date.parse(repeat.until) - Date.parse(localDate)) / MS_PER_DAY;
  if (dayCount > MAX_REPEAT_DAYS) return 'repeat_too_long';
  return listRepeatDates(repeat, localDate).length > 0 ? null : 'repeat_has_no_days';
}

function checkTimeLimit(timeLimitMin) {
  const isValid =
    Number.isInteger(timeLimitMin) && timeLimitMin >= 1 && timeLimitMin <= MAX_TIME_LIMIT_MIN;
  return isValid ? null : 'invalid_time_limit';
}

function listQuestionChecks({ type, questionIds, conceptIds, questionCount, minLevel, maxLevel }) {
  if (questionIds?.length > 0 || !(conceptIds?.length > 0)) {
    const field = questionIds || !conceptIds ? 'questionIds' : 'conceptIds';
    return [[field, checkQuestionCount(type, new Set(questionIds).size)]];
  }
  const count = questionCount ?? QUESTION_COUNT_LIMITS[type].default;
  return [
    ['questionCount', checkQuestionCount(type, count)],
    ['minLevel', minLevel > maxLevel ? 'invalid_level_range' : null],
  ];
}

/**
 * Validates the API's AssignmentFields. A field that `fields.type` does not use is ignored.
 * @param {{ now: Date | string, localDate: string }} time `localDate` is the teacher's date
 * @returns {{ field: string, code: string }[]} the codes are the API's error codes
 */
export function listAssignmentProblems(fields, { now, localDate }) {
  const { type, title, dueAt, timeLimitMin, repeat } = fields;
  const isRepeating = type === 'checkin' && Boolean(repeat);
  const usesDueAt = type !== 'checkin' || (Boolean(dueAt) && !isRepeating);
  return [
    ['title', title?.trim() ? null : 'title_required'],
    ...listQuestionChecks(fields),
    ['dueAt', usesDueAt && checkDueAt(dueAt, now)],
    ['timeLimitMin', type === 'exam' && checkTimeLimit(timeLimitMin)],
    ['repeat', isRepeating && checkRepeat(repeat, localDate)],
  ]
    .filter(([, code]) => code)
    .map(([field, code]) => ({ field, code }));
}
