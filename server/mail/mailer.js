import nodemailer from 'nodemailer';
import { HttpError } from '../errors.js';
import { writeLetter } from './letters.js';

// Someone is waiting for the answer, and the app gives up after 30 seconds.
const TIMEOUT_MS = 10000;

/** Sends our letters over the SMTP server in the settings. Null without one. */
export const createMailer = ({ SMTP_URL, MAIL_FROM }, log) => {
  if (!SMTP_URL) {
    return null;
  }
  const isLocal = ['localhost', '127.0.0.1', '[::1]'].includes(
    new URL(SMTP_URL).hostname,
  );
  const transport = nodemailer.createTransport({
    url: SMTP_URL,
    // A code is as good as a password, so it never crosses a network in the clear.
    requireTLS: !isLocal,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  return {
    send: async ({ email, ...letter }) => {
      try {
        await transport.sendMail({
          from: MAIL_FROM,
          to: email,
          ...writeLetter(letter),
        });
      } catch ({ code, command, responseCode }) {
        // The message is left out, since it can quote the recipient.
        log.error(
          { code, command, responseCode },
          'SMTP_URL did not take a mail',
        );
        throw new HttpError(503, 'mailFailed', 'The mail could not be sent');
      }
    },
  };
};
