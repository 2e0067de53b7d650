import { EMAIL_PATTERN } from '@secantly/domain/rules/accountLimits.js';

import { isTimeZone } from '../time/localDates.js';

const DATE_PATTERN = /^[1-8]\d{3}-\d\d-\d\d$/;
const TIME_PATTERN = /^T([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d{1,9})?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;

/** `Date` moves 30 February into March, so a real date is one that keeps its day. */
function isDate(text) {
  return DATE_PATTERN.test(text) && new Date(text).getUTCDate() === Number(text.slice(8));
}

/** The validator's own `uuid`, `date` and `date-time` accept values that PostgreSQL refuses. */
export const CONTRACT_FORMATS = {
  uuid: /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i,
  date: isDate,
  'date-time': (text) => isDate(text.slice(0, 10)) && TIME_PATTERN.test(text.slice(10)),
  'time-zone': isTimeZone,
  'email-address': (text) => text.length < 1000 && EMAIL_PATTERN.test(text),
  'non-blank': /[^\s\p{C}]/u,
};
