const MESSAGES_BY_CODE = {
  network_error: 'We can’t reach Secantly. Check your connection and try again.',
  too_many_requests: 'Too many tries. Wait a few minutes, then try again.',
  invalid_request: 'Something you entered isn’t right. Check it and try again.',
  forbidden: 'Your account can’t do this.',
  not_found: 'This is no longer available.',
  storage_full: 'There is no room for this. Remove a downloaded chapter and try again.',

  email_taken: 'This e-mail address already has an account. Sign in instead.',
  invalid_credentials: 'That e-mail address and password don’t match.',
};

/** Turns any error into text for the user. */
export function getErrorMessage(error) {
  return MESSAGES_BY_CODE[error?.code] ?? 'Something went wrong on our side. Please try again.';
}
