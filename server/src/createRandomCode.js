import { randomInt } from 'node:crypto';

import { CODE_ALPHABET } from '@secantly/domain/rules/codes.js';

export function createRandomCode(length) {
  return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}
