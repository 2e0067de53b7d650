/** Records each message in `messages` and sends nothing. */
export function createFakeMailer() {
  const messages = [];
  return { messages, sendMail: async (message) => messages.push(message) };
}

/** Returns the sign-in code in the latest of `messages` that was sent to `email`. */
export function findSignInCode(messages, email) {
  return messages.findLast(({ to }) => to === email)?.text.match(/\w{4}-\w{4}/)[0];
}
