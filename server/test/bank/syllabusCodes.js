import { listIntegers } from '#authoring/numerics.js';

/** The item numbers under each code prefix: IB Mathematics AA, and the integration topics of BC. */
const ITEM_NUMBERS_BY_PREFIX = {
  'SL 1': listIntegers(1, 9),
  'AHL 1': listIntegers(10, 16),
  'SL 2': listIntegers(1, 11),
  'AHL 2': listIntegers(12, 16),
  'SL 3': listIntegers(1, 8),
  'AHL 3': listIntegers(9, 18),
  'SL 4': listIntegers(1, 12),
  'AHL 4': listIntegers(13, 14),
  'SL 5': listIntegers(1, 11),
  'AHL 5': listIntegers(12, 19),
  'BC 6': listIntegers(1, 14),
  'BC 7': listIntegers(1, 9),
  'BC 8': listIntegers(1, 13),
  'BC 9': [3, 5, 6, 8, 9],
  'BC 10': [4, 15],
};

export const SYLLABUS_CODES = Object.entries(ITEM_NUMBERS_BY_PREFIX).flatMap(
  ([prefix, itemNumbers]) => itemNumbers.map((itemNumber) => `${prefix}.${itemNumber}`),
);
