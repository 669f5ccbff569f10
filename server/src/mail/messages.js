/** Plain-text mail, so that users' text cannot become markup. Each returns `{ subject, body }`. */
import { ROLE_LABELS } from "@townkeep/domain/enums.js";
import { formatCount, formatNumber } from "@townkeep/domain/format.js";

const MAX_LISTED_ORDERS = 50;

export function composeInviteMail({ member, inviter, organization }) {
  return {
    subject: `Join ${organization.name} on Townkeep`,
    body: [
      `Hello ${member.name},`,
      `${inviter.name} has invited you to ${organization.name} on Townkeep. Your role: ${ROLE_LABELS[member.role]}.`,
      "Open this link within 7 days to choose your password:",
    ].join("\n\n"),
  };
}

export function composeResetMail(account) {
  return {
    subject: "Reset your Townkeep password",
    body: [
      `Hello ${account.name},`,
      "Someone asked to reset your Townkeep password.\nIf it was not you, ignore this e-mail.",
      "Open this link within an hour to choose a new one:",
    ].join("\n\n"),
  };
}

export function composeEmailConfirmationMail(member) {
  return {
    subject: "Confirm your new Townkeep address",
    body: [
      `Hello ${member.name},`,
      "You asked to sign in to Townkeep with this address.\nIf it was not you, ignore this e-mail.",
      "Open this link within a day to confirm it:",
    ].join("\n\n"),
  };
}

export function composeEmailChangedMail({ member, email }) {
  return {
    subject: "Your Townkeep address was changed",
    body: [
      `Hello ${member.name},`,
      `You now sign in to Townkeep with ${email}.`,
      "If you did not change it, tell your administrator at once.",
    ].join("\n\n"),
  };
}

/** `subjects` are those of the notices that the mail stands for, or only the first of them if `isPartial`. */
export function composeUrgentAssignmentMail({
  member,
  subjects,
  isPartial,
  publicUrl,
}) {
  const getName = ({ recordNumber, recordTitle }) =>
    `#${recordNumber} ${recordTitle}`;
  const describeOrder = (subject) =>
    [
      getName(subject),
      subject.location,
      `${publicUrl}/app/work-orders/${subject.recordId}`,
    ]
      .filter(Boolean)
      .join("\n");
  const qualifier = isPartial ? "over " : "";
  const otherCount = subjects.length - 1;
  const suffix =
    otherCount > 0 ? ` and ${qualifier}${formatNumber(otherCount)} more` : "";
  return {
    subject: `Urgent: ${getName(subjects[0])}${suffix}`,
    body: [
      `Hello ${member.name},`,
      `You are assigned to ${qualifier}${formatCount(subjects.length, "urgent work order")}.`,
      ...subjects.slice(0, MAX_LISTED_ORDERS).map(describeOrder),
      subjects.length > MAX_LISTED_ORDERS && "The rest are in the app.",
    ]
      .filter(Boolean)
      .join("\n\n"),
  };
}

export function appendCodeLink(body, { code, link }) {
  return [body, link, `Or paste this code into the app:\n${code}`].join("\n\n");
}
