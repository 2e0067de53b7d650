/** Returns the tier that is in force at `instant`. A missing start or expiry is unbounded. */
export function getActiveTier({ tier, tierStartedAt, tierExpiresAt }, instant) {
  const time = new Date(instant).getTime();
  const hasStarted = !tierStartedAt || Date.parse(tierStartedAt) <= time;
  const hasExpired = Boolean(tierExpiresAt) && Date.parse(tierExpiresAt) <= time;
  return hasStarted && !hasExpired ? tier : 'free';
}

export function hasUnlimitedEnergy(plan, instant) {
  return getActiveTier(plan, instant) === 'pro';
}

/** The tier that each role can buy. Parents pay nothing. */
export const PAID_TIERS = { student: 'pro', teacher: 'teacher_pro' };
