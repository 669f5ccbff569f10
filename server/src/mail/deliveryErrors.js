/** Interprets nodemailer's errors. */

const MAX_DESCRIPTION_LENGTH = 500;
const UNKNOWN_MAILBOX_CODES = [501, 550, 551, 553];
// RFC 3463 statuses of the destination address, and the wording of servers that send no status.
const RECIPIENT_FAULT_PATTERN =
  /\b5\.1\.(1|2|3|6|10)\b|recipient|mailbox|user|account|unroute?able address/i;
// A relay also answers RCPT TO with these when the sender, the login or this host is not allowed.
const SETUP_FAULT_PATTERN =
  /\b5\.7\.\d|\b5\.1\.[78]\b|sender|\bfrom\b|relay(?! recipient)|auth|block|spam|policy|limit|quota/i;

function redactAddresses(text) {
  return text
    .split(/\s+/)
    .map((word) => (word.includes("@") ? "<…>" : word))
    .join(" ");
}

/** True only when the reply blames the recipient. Any other mail waits for the cause to be corrected. */
export function isUnknownMailbox({ command, responseCode, response }) {
  if (command !== "RCPT TO" || !UNKNOWN_MAILBOX_CODES.includes(responseCode))
    return false;
  const reply = redactAddresses(response);
  return (
    RECIPIENT_FAULT_PATTERN.test(reply) && !SETUP_FAULT_PATTERN.test(reply)
  );
}

/** The cause of `error` without any e-mail address, so that it can be logged and shown. */
export function describeDeliveryError(error) {
  return redactAddresses(error.message).slice(0, MAX_DESCRIPTION_LENGTH);
}
