import * as limits from '@secantly/domain/rules/accountLimits.js';
import { describe, expect, it } from 'vitest';

import { CONTRACT_FORMATS } from '../src/middleware/contractFormats.js';
import { loadOperations } from './support/loadOperations.js';

const operations = await loadOperations();

/** Returns the schema of each request field called `name`, in every operation or in one. */
function findFieldSchemas(name, operationId) {
  return operations
    .filter((operation) => !operationId || operation.operationId === operationId)
    .flatMap(({ bodySchema }) => bodySchema?.properties?.[name] ?? []);
}

describe('the contract and accountLimits.js', () => {
  it.each([
    ['MIN_PASSWORD_LENGTH', 'minLength', 'password', 'signUp'],
    ['MIN_PASSWORD_LENGTH', 'minLength', 'newPassword'],
    ['MAX_PASSWORD_LENGTH', 'maxLength', 'password'],
    ['MAX_PASSWORD_LENGTH', 'maxLength', 'newPassword'],
    ['MAX_EMAIL_LENGTH', 'maxLength', 'email'],
    ['MAX_DISPLAY_NAME_LENGTH', 'maxLength', 'displayName'],
    ['MAX_SCHOOL_NAME_LENGTH', 'maxLength', 'name', 'addSchool'],
  ])('agree that %s is the %s of %s', (limitName, keyword, fieldName, operationId) => {
    const values = findFieldSchemas(fieldName, operationId).map((schema) => schema[keyword]);
    expect(new Set(values)).toEqual(new Set([limits[limitName]]));
  });

  it.each(['zoe@example.com', ' zoe@example.com ', 'zoe@example', 'a,b@example.com'])(
    'agree on whether %j is an e-mail address',
    (text) => {
      const [{ format }] = findFieldSchemas('email', 'signUp');
      expect(CONTRACT_FORMATS[format](text)).toBe(limits.EMAIL_PATTERN.test(text));
    },
  );
});
