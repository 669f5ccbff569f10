const ERROR_CATALOG = {
  invalid: [400, "Some details need correcting."],
  bad_code: [400, "That code has expired or was already used."],
  unauthenticated: [401, "Your session has ended. Sign in again."],
  bad_credentials: [401, "That e-mail and password do not match."],
  inactive: [
    401,
    "Your access has been deactivated. Contact your administrator.",
  ],
  no_membership: [403, "Ask your administrator for an invite."],
  forbidden: [403, "Your role does not allow this."],
  not_found: [
    404,
    "That record does not exist, or you no longer have access to it.",
  ],
  bad_transition: [409, "That change is not possible from the current status."],
  needs_log_entry: [
    409,
    "Add at least one log entry before completing this work order.",
  ],
  invoiced: [
    409,
    "This work order is on an invoice, so it cannot be reopened and its cost cannot change.",
  ],
  period_locked: [409, "These hours have been approved for payroll."],
  unpriced: [409, "Some of this work was logged without a rate."],
  read_only: [409, "This record can no longer be edited."],
  stale: [
    409,
    "This was changed elsewhere in the meantime. Check it, then try again.",
  ],
  already_triaged: [409, "This report has already been handled."],
  out_of_service: [409, "That equipment is out of service."],
  last_admin: [
    409,
    "The organization needs at least one active administrator who can sign in.",
  ],
  already_member: [409, "This account already belongs to an organization."],
  currency_locked: [409, "The currency cannot change once costs are recorded."],
  restore_unconfirmed: [
    409,
    "Townkeep was restored from a backup. Open the checklist on Home and confirm the next invoice number first.",
  ],
  in_use: [
    409,
    "Work orders or schedules use this, so it can only be archived.",
  ],
  taken: [409, "That is already in use."],
  too_large: [413, "That is too large to send."],
  rate_limited: [429, "Too many attempts. Try again later."],
  server_error: [500, "Something went wrong on the server. Try again."],
  mail_unavailable: [503, "This server is not set up to send e-mail."],
};

/**
 * A failure with a stable `code` and a `message` that is fit to show to a user.
 * `fields` maps input names to their own messages, and `details` holds further response properties.
 */
export class ApiError extends Error {
  constructor(code, { message, fields, details } = {}) {
    const [status, defaultMessage] = ERROR_CATALOG[code];
    super(message ?? defaultMessage);
    this.name = "ApiError";
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.details = details;
  }
}

/** Creates an error whose message belongs to one input field. An undefined `message` means the code's own. */
export function createFieldError(fieldName, message, code = "invalid") {
  const error = new ApiError(code, { message });
  error.fields = { [fieldName]: error.message };
  return error;
}

/** Returns `record`, or throws `not_found` when the lookup returned nothing. */
export function requireRecord(record) {
  if (!record) throw new ApiError("not_found");
  return record;
}
