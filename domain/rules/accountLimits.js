/** The forms use these limits. A server test keeps `openapi.yaml` in step with them. */
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_DISPLAY_NAME_LENGTH = 60;
export const MAX_SCHOOL_NAME_LENGTH = 120;
export const EMAIL_PATTERN = /^\s*[^\s@,;<>"]+@[^\s@,;<>".]+(\.[^\s@,;<>".]+)+\s*$/;
export const SIGN_IN_CODE_LENGTH = 8;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 15;
