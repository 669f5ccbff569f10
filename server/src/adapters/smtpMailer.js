import { createTransport } from "nodemailer";

const TIMEOUT_MS = 20_000;

/** `sendMail({ to, subject, text })` rejects when the SMTP server does not accept the message. */
export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const transport = createTransport(
    {
      url: smtpUrl,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    },
    { from: mailFrom },
  );
  return {
    // nodemailer parses a string as a list of recipients, and an object as exactly one.
    sendMail: ({ to, subject, text }) =>
      transport.sendMail({ to: { address: to }, subject, text }),
  };
}
