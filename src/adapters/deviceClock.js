import { lightFormat } from 'date-fns/lightFormat';
import { getCalendars } from 'expo-localization';

export const deviceClock = {
  /** The device's own time. `account.getNow` corrects it by the server's. */
  getNow: () => new Date(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  /** Uses `Date`, because `Intl` with a `timeZone` is unreliable in Hermes. */
  getLocalDate: (date) => lightFormat(date, 'yyyy-MM-dd'),
};
