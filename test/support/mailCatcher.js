import { once } from "node:events";

import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

import { waitUntil } from "./waitUntil.js";

/**
 * A real SMTP server on loopback; `serverOptions` go to smtp-server. Set `rejectionCode` to make it
 * refuse recipients with that code and `rejectionText`. It acknowledges a message once
 * `beforeAcknowledge(recipient)` has settled.
 */
export async function startMailCatcher(serverOptions) {
  const messages = [];
  const catcher = {
    messages,
    rejectionCode: null,
    rejectionText: "Recipient refused",
    beforeAcknowledge: null,
  };

  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo(address, session, callback) {
      const responseCode = catcher.rejectionCode;
      callback(
        responseCode
          ? Object.assign(new Error(catcher.rejectionText), { responseCode })
          : undefined,
      );
    },
    async onData(stream, session, callback) {
      // Parsing fails when the client is killed mid-message.
      const mail = await simpleParser(stream).catch(() => null);
      if (!mail) return;

      const { subject, text, html, headers } = mail;
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      messages.push({
        to: recipients.join(),
        subject,
        text,
        html,
        headers,
        link: text.match(/http\S+/)?.[0],
        code: text.match(/code=(\w+)/)?.[1],
      });
      await catcher.beforeAcknowledge?.(recipients.join());
      callback();
    },
    ...serverOptions,
  });
  // A client that is killed mid-connection raises an error on the server.
  smtpServer.on("error", () => {});
  const listener = smtpServer.listen(0, "127.0.0.1");
  await once(listener, "listening");

  return Object.assign(catcher, {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),

    /** Waits for the oldest mail to `recipient`, and removes it from `messages`. */
    async takeMail(recipient) {
      const message = await waitUntil(
        () => messages.find(({ to }) => to === recipient),
        `mail to ${recipient}`,
      );
      messages.splice(messages.indexOf(message), 1);
      return message;
    },
  });
}
