import { MASTERED_LEVEL } from './levels.js';

export const LEVEL_UP_POINTS = 10;
export const MASTERY_POINTS = 50;

export function getLevelUpPoints(newLevel) {
  return LEVEL_UP_POINTS + (newLevel === MASTERED_LEVEL ? MASTERY_POINTS : 0);
}

/** Returns the Monday, as `YYYY-MM-DD`, of the UTC week that contains `instant`. */
export function getWeekStart(instant) {
  const date = new Date(instant);
  date.setUTCDate(date.getUTCDate() - ((date.getUTCDay() + 6) % 7));
  return date.toISOString().slice(0, 10);
}
