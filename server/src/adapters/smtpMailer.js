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
  return { sendMail: (message) => transport.sendMail(message) };
}
