/** A running device clock that a test can move, in `timeZone`. */
export function createFakeClock() {
  let offsetMs = 0;
  const clock = {
    timeZone: 'UTC',
    getNow: () => new Date(Date.now() + offsetMs),
    getTimeZone: () => clock.timeZone,
    getLocalDate: (date) => date.toLocaleDateString('sv', { timeZone: clock.timeZone }),
    advance(durationMs) {
      offsetMs += durationMs;
    },
  };
  return clock;
}
