import { ApiError } from "@townkeep/domain/errors.js";
import { formatNumber } from "@townkeep/domain/format.js";
import { MAX_IMPORT_ROWS } from "@townkeep/domain/limits.js";
import truncate from "lodash/truncate.js";

const MAX_QUOTED_LENGTH = 60;

/**
 * Stops an import that needs a value for `option`. Each of `choices` is `{ label, options }`,
 * where `options` are the import options that give that answer. `details` join the question.
 */
export class MissingOptionError extends Error {
  constructor(option, message, choices = [], details = {}) {
    super(message);
    this.name = "MissingOptionError";
    this.question = { option, message, choices, ...details };
  }
}

/** An error that skips one row. `message` is the reason that the user reads. */
export function createRowError(message) {
  return new ApiError("invalid", { message });
}

/** A row error for a new record that lacks `fieldName`. If every row has it, the import asks for the column. */
export function createMissingFieldError(fieldName, message) {
  return Object.assign(createRowError(message), { missingField: fieldName });
}

export function createRowLimitError() {
  return new ApiError("too_large", {
    message: `A file can have at most ${formatNumber(MAX_IMPORT_ROWS)} rows. Split it into several files.`,
  });
}

/** A cell's value as it appears in a message. */
export function quoteCell(cell) {
  return `“${truncate(String(cell), { length: MAX_QUOTED_LENGTH, omission: "…" })}”`;
}

/** The reason to skip a row that raised `error`. Rethrows anything but an ApiError. */
export function describeRowError(error, fields) {
  if (!(error instanceof ApiError)) throw error;
  const [fieldPath] = Object.keys(error.fields ?? {});
  const field = fields[fieldPath?.split(".")[0]];
  return field && !error.message.startsWith(field.label)
    ? `${field.label}: ${error.message}`
    : error.message;
}
