// Coordinates are relative to the circle's centre, with y downwards. A worklet captures the functions
// that it calls when it is defined, so each one here comes after those that it uses.

export const TICK_INTERVAL_DEGREES = 15;
const SECTOR_RADIUS_RATIO = 0.3;

export function normalizeDegrees(degrees) {
  'worklet';
  return ((Math.round(degrees) % 360) + 360) % 360;
}

export function getAngleDegrees(x, y) {
  'worklet';
  return normalizeDegrees((Math.atan2(-y, x) * 180) / Math.PI);
}

/** Rounds to 2 decimal places, so that no path holds a number in exponent notation. */
export function getCirclePoint(degrees, radius) {
  'worklet';
  const radians = (degrees * Math.PI) / 180;
  return {
    x: Math.round(100 * radius * Math.cos(radians)) / 100,
    y: Math.round(-100 * radius * Math.sin(radians)) / 100,
  };
}

export function getRadiusPath(degrees, radius) {
  'worklet';
  const { x, y } = getCirclePoint(degrees, radius);
  return `M0 0L${x} ${y}`;
}

export function getCosinePath(degrees, radius) {
  'worklet';
  return `M0 0L${getCirclePoint(degrees, radius).x} 0`;
}

export function getSinePath(degrees, radius) {
  'worklet';
  const { x, y } = getCirclePoint(degrees, radius);
  return `M${x} 0L${x} ${y}`;
}

export function getSectorPath(degrees, radius) {
  'worklet';
  const sectorRadius = Math.round(radius * SECTOR_RADIUS_RATIO);
  if (degrees === 0) return `M0 0L${sectorRadius} 0`;
  const { x, y } = getCirclePoint(degrees, sectorRadius);
  const largeArcFlag = degrees > 180 ? 1 : 0;
  return `M0 0L${sectorRadius} 0A${sectorRadius} ${sectorRadius} 0 ${largeArcFlag} 0 ${x} ${y}Z`;
}

/** Whether the shorter way between two whole angles lands on a tick or passes over one. */
export function isTickReached(fromDegrees, toDegrees) {
  const change = normalizeDegrees(toDegrees - fromDegrees + 180) - 180;
  const roundTowardsStart = change > 0 ? Math.floor : Math.ceil;
  return (
    roundTowardsStart(fromDegrees / TICK_INTERVAL_DEGREES) !==
    roundTowardsStart((fromDegrees + change) / TICK_INTERVAL_DEGREES)
  );
}
