import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/**
 * Accepts mail on a free local port, and passes each `{ to, subject, text }` to `onMessage`.
 * Returns `stop` and the `environment` that points the mailer at it.
 */
export async function startDevSmtpServer(onMessage) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream)
        .then(({ to, subject, text }) => onMessage({ to: to.text, subject, text }))
        .then(() => callback(), callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1').unref();
  await once(listener, 'listening');
  return {
    environment: {
      SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`,
      SMTP_REQUIRE_TLS: 'false',
      MAIL_FROM: 'Secantly <no-reply@example.org>',
    },
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
