import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 15_000;

/**
 * @typedef {object} Mailer
 * @property {(message: { to: string, subject: string, text: string }) => Promise<unknown>} sendMail
 */

/** @returns {Mailer | null} Null when SMTP_URL is not set. */
export function createMailer({ smtpUrl, mailFrom, isSmtpTlsRequired }) {
  if (!smtpUrl) return null;
  if (!mailFrom) throw new Error('MAIL_FROM is required when SMTP_URL is set');
  const options = {
    url: smtpUrl,
    requireTLS: isSmtpTlsRequired,
    connectionTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  };
  return createTransport(options, { from: mailFrom });
}
