const MESSAGES_BY_CODE = {
  network_error: 'We can’t reach Secantly. Check your connection and try again.',
  too_many_requests: 'Too many tries. Wait a few minutes, then try again.',
  invalid_request: 'Something you entered isn’t right. Check it and try again.',
  forbidden: 'Your account can’t do this.',
  not_found: 'This is no longer available.',
  storage_full: 'There is no room for this. Remove a downloaded chapter and try again.',

  purchase_failed: 'The purchase didn’t go through, and you haven’t been charged.',
  store_unavailable: 'Plans can’t be bought in this version of Secantly.',
  invalid_receipt: 'We couldn’t confirm that purchase for this account.',
  receipt_in_use: 'That purchase belongs to another Secantly account.',
  nothing_to_restore: 'We found no purchase to restore.',

  class_code_not_found: 'Code not found',
  join_needs_student: 'Sign in as a student to join a class.',
  class_full: 'This class is full. Let your teacher know.',

  email_taken: 'This e-mail address already has an account. Sign in instead.',
  invalid_credentials: 'That e-mail address and password don’t match.',
  wrong_password: 'That password isn’t right.',
  invalid_sign_in_code: 'That code is wrong, used or expired. Check it, or send a new one.',
  codes_unavailable:
    'Sign-in codes are unavailable, because this Secantly service can’t send e-mail. Ask whoever runs it for help.',
  provider_denied: 'The sign-in was declined.',
  provider_failed: 'That sign-in service isn’t working just now. Try again later.',
  provider_flow_expired: 'That sign-in has expired. Please start it again.',
  provider_mismatch: 'That sign-in belongs to a different account.',
};

/** Turns any error into text for the user. */
export function getErrorMessage(error) {
  return MESSAGES_BY_CODE[error?.code] ?? 'Something went wrong on our side. Please try again.';
}
