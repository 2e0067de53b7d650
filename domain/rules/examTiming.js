/** An answer that reaches the server this long after the deadline is still scored. */
const EXAM_GRACE_PERIOD_MS = 30_000;

const MS_PER_MINUTE = 60_000;

const formatInstant = (time) => new Date(time).toISOString();

function getExtraTimeMs({ timeLimitMin }, extraTimePercent) {
  return (timeLimitMin * MS_PER_MINUTE * extraTimePercent) / 100;
}

/** Returns the time limit with extra time. It may be fractional. */
export function getExtendedTimeLimitMin(exam, extraTimePercent) {
  return exam.timeLimitMin + getExtraTimeMs(exam, extraTimePercent) / MS_PER_MINUTE;
}

/** Returns the latest deadline that a student with `extraTimePercent` can have. */
export function getExtendedDueAt(exam, extraTimePercent) {
  return formatInstant(Date.parse(exam.dueAt) + getExtraTimeMs(exam, extraTimePercent));
}

/** The earlier of `startedAt + timeLimitMin` and `dueAt`. Extra time extends both. */
export function getExamDeadline(exam, { startedAt, extraTimePercent }) {
  const limitTime = Date.parse(startedAt) + exam.timeLimitMin * MS_PER_MINUTE;
  const time = Math.min(limitTime, Date.parse(exam.dueAt));
  return formatInstant(time + getExtraTimeMs(exam, extraTimePercent));
}

/** An exam closes one grace period after the last possible deadline. */
export function getExamClosesAt(exam, maxExtraTimePercent) {
  const lastDeadline = getExtendedDueAt(exam, maxExtraTimePercent);
  return formatInstant(Date.parse(lastDeadline) + EXAM_GRACE_PERIOD_MS);
}

export function isExamAnswerLate({ deadlineAt, submittedAt, closesAt }, receivedAt) {
  const time = new Date(receivedAt).getTime();
  const isPastDeadline = time > Date.parse(deadlineAt) + EXAM_GRACE_PERIOD_MS;
  return Boolean(submittedAt) || isPastDeadline || time >= Date.parse(closesAt);
}
