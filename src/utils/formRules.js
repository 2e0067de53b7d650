import {
  EMAIL_PATTERN,
  MIN_PASSWORD_LENGTH,
  SIGN_IN_CODE_LENGTH,
} from '@secantly/domain/rules/accountLimits.js';
import { normalizeCode } from '@secantly/domain/rules/codes.js';

import { getErrorMessage } from './getErrorMessage';

export function requireText(message) {
  return { validate: (text) => text.trim() !== '' || message };
}

export const EMAIL_RULES = {
  required: 'Enter your e-mail address.',
  pattern: { value: EMAIL_PATTERN, message: 'Enter an address like name@example.com.' },
};

export const NEW_PASSWORD_RULES = {
  validate: (password) =>
    [...password].length >= MIN_PASSWORD_LENGTH ||
    `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
};

export const SIGN_IN_CODE_RULES = {
  validate: (text) =>
    normalizeCode(text).length === SIGN_IN_CODE_LENGTH ||
    `Enter the ${SIGN_IN_CODE_LENGTH} letters and digits from the e-mail.`,
};

/** Shows a request's error beside the field that it names, or as the form's `root` error. */
export function setRequestError(form, error) {
  const name = error.field in form.getValues() ? error.field : 'root';
  form.setError(name, { message: getErrorMessage(error) });
}
