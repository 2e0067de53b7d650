const TIME_PATTERN = /^([01]?\d|2[0-3])(?:[:.]?([0-5]\d))?$/;

/** Parses a 24-hour time such as "9", "930" or "09:30". Returns `{ hours, minutes }`, or null. */
export function parseTimeOfDay(text) {
  const match = TIME_PATTERN.exec(text.trim());
  return match && { hours: Number(match[1]), minutes: Number(match[2] ?? 0) };
}
