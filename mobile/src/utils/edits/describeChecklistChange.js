const VERBS_BY_RESULT = {
  fail: "failed",
  not_applicable: "marked not applicable",
};

/** Names the change of a checklist item to these values. */
export function describeChecklistChange({ done, result }) {
  if (done === false) return "Checklist item unticked";
  if (!done && !result) return "Checklist item's note or photos changed";
  return `Checklist item ${VERBS_BY_RESULT[result] ?? "ticked"}`;
}
