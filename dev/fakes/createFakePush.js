/**
 * A `Push` that gives a fixed permission result. `calls` records each call as `[name, argument]`,
 * and `remindersById` holds what is scheduled.
 */
export function createFakePush({ isGranted = true } = {}) {
  const calls = [];
  const remindersById = new Map();
  return {
    calls,
    remindersById,
    async requestPermission() {
      calls.push(['requestPermission']);
      return isGranted;
    },
    async getToken() {
      calls.push(['getToken']);
      return null;
    },
    async scheduleLocal(reminder) {
      calls.push(['scheduleLocal', reminder]);
      remindersById.set(reminder.id, reminder);
    },
    async cancelLocal(reminderId) {
      calls.push(['cancelLocal', reminderId]);
      remindersById.delete(reminderId);
    },
  };
}
