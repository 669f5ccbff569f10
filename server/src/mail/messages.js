/** Plain-text mail, so that users' text cannot become markup. Each returns `{ subject, body }`. */
import { ROLE_LABELS } from "@townkeep/domain/enums.js";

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

export function composeUrgentAssignmentMail({ member, workOrder, publicUrl }) {
  return {
    subject: `Urgent: #${workOrder.number} ${workOrder.title}`,
    body: [
      `Hello ${member.name},`,
      "You are assigned to an urgent work order.",
      [`#${workOrder.number} ${workOrder.title}`, workOrder.address]
        .filter(Boolean)
        .join("\n"),
      `${publicUrl}/app/work-orders/${workOrder.id}`,
    ].join("\n\n"),
  };
}

export function appendCodeLink(body, { code, link }) {
  return [body, link, `Or paste this code into the app:\n${code}`].join("\n\n");
}
