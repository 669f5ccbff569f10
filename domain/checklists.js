/** The answers to checklist items, and the report that their failures make. */
import truncate from "lodash/truncate.js";

import { MAX_LONG_TEXT_LENGTH } from "./limits.js";

export const CHECKLIST_RESULT_LABELS = {
  pass: "Pass",
  fail: "Fail",
  not_applicable: "Not applicable",
};

export const FAILURE_REPORT_CATEGORY = "Failed inspection";

/** A tick, which is `done` alone, passes an item unless it already has a `result`. */
export function resolveResult({ done, result }) {
  return done ? (result ?? "pass") : null;
}

export function listFailedItems(checklist) {
  return checklist.filter(({ result }) => result === "fail");
}

export function describeFailures(failedItems) {
  const lines = failedItems.map(({ text, note }) =>
    note ? `${text}: ${note}` : text,
  );
  return truncate(lines.join("\n"), {
    length: MAX_LONG_TEXT_LENGTH,
    omission: "… The rest is on the inspection.",
  });
}
