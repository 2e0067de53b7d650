/** The forms use these limits. A server test keeps `openapi.yaml` in step with them. */
export const MAX_CLASS_NAME_LENGTH = 60;
export const MAX_CLASS_SIZE = 300;
export const MAX_EXTRA_TIME_PERCENT = 100;
export const JOIN_CODE_LENGTH = 6;

export const FREE_CLASS_LIMIT = 1;
export const FREE_ACTIVE_ASSIGNMENT_LIMIT = 3;

/** Returns how many unarchived classes and active assignments `tier` allows. Null is unlimited. */
export function getTeacherLimits(tier) {
  const isUnlimited = tier === 'teacher_pro';
  return {
    classLimit: isUnlimited ? null : FREE_CLASS_LIMIT,
    activeAssignmentLimit: isUnlimited ? null : FREE_ACTIVE_ASSIGNMENT_LIMIT,
  };
}

export function isLimitReached(count, limit) {
  return limit !== null && count >= limit;
}
