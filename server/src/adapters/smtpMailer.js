import { createTransport } from "nodemailer";

import { isLoopbackHost } from "../utils/isLoopbackHost.js";

const CONNECTION_TIMEOUT_MS = 20_000;
// RFC 5321, 4.5.3.2.6. A client that gives up sooner sends again what the server has accepted.
const ACKNOWLEDGEMENT_TIMEOUT_MS = 10 * 60_000;
const SHUTDOWN_GRACE_MS = 20_000;
const TLS_PARAMETERS = ["requireTLS", "ignoreTLS", "opportunisticTLS"];

/** Whether the connection must fail without TLS. The URL's own parameters come first. */
export function isTlsRequired(smtpUrl) {
  const { username, password, hostname, searchParams } = new URL(smtpUrl);
  const [requireTls, ...optOuts] = TLS_PARAMETERS.map((name) =>
    searchParams.get(name),
  );
  if (requireTls) return requireTls !== "false";
  if (optOuts.includes("true")) return false;
  return Boolean(username || password) || !isLoopbackHost(hostname);
}

/**
 * `sendMail({ to, subject, text }, shutdownSignal)` rejects when the SMTP server does not accept
 * the message, or has not yet done so SHUTDOWN_GRACE_MS after the optional signal aborts.
 */
export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const transport = createTransport(
    {
      url: smtpUrl,
      requireTLS: isTlsRequired(smtpUrl),
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      greetingTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: ACKNOWLEDGEMENT_TIMEOUT_MS,
    },
    { from: mailFrom },
  );

  return {
    async sendMail({ to, subject, text }, shutdownSignal) {
      const controller = new AbortController();
      const scheduleAbort = () =>
        setTimeout(() => controller.abort(), SHUTDOWN_GRACE_MS).unref();
      shutdownSignal?.addEventListener("abort", scheduleAbort);
      try {
        await transport.sendMail({
          // nodemailer parses a string as a list of recipients, and an object as exactly one.
          to: { address: to },
          subject,
          text,
          signal: controller.signal,
        });
      } finally {
        shutdownSignal?.removeEventListener("abort", scheduleAbort);
      }
    },
  };
}
