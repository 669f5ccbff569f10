import { assertExpected } from "@townkeep/domain/expectedValues.js";
import { mergeFields } from "@townkeep/domain/fieldMerge.js";
import { hasChecklistConflict } from "@townkeep/domain/listEdits.js";
import difference from "lodash/difference.js";
import isEmpty from "lodash/isEmpty.js";
import isEqual from "lodash/isEqual.js";
import omit from "lodash/omit.js";
import omitBy from "lodash/omitBy.js";
import pick from "lodash/pick.js";

import { getFieldTimes, setFieldTimes } from "../../queries/fieldTimes.js";
import { clampTimestampToNow } from "../../utils/timestamps.js";
import { recordAudit } from "./recordAudit.js";
import { resolveListEdits } from "./resolveListEdits.js";

/** With `checklistEdits`, someone else's edit of another item is no conflict. */
function narrowExpected(record, { expected, checklistEdits }) {
  return checklistEdits &&
    !hasChecklistConflict(record.checklist, checklistEdits)
    ? omit(expected, "checklist")
    : expected;
}

/**
 * Merges `patch` into `record` field by field and audits the difference. Returns `superseded`
 * and the `changes` that the caller must store: empty, or the new values with `updatedAt`.
 * Throws `stale` if `patch.expected` no longer holds.
 * The caller audits `unauditedFields` itself.
 * A caller that then rejects the changes throws, which rolls all of this back.
 */
export function mergePatch(
  context,
  actor,
  { recordType, record, patch, workOrderId, unauditedFields = [] },
) {
  const { db, clock } = context;
  const { updatedAt, expected, ...edits } = patch;
  const { values, lists } = resolveListEdits(record, edits);
  assertExpected(record, narrowExpected(record, patch), values);
  const editedAt = clampTimestampToNow(updatedAt, clock);

  const { accepted, superseded } = mergeFields(
    getFieldTimes(db, actor.orgId, record.id),
    values,
    editedAt,
  );
  setFieldTimes(db, actor.orgId, record.id, Object.keys(accepted), editedAt);

  // List edits apply to the stored list, so a newer edit never supersedes them.
  const after = omitBy({ ...accepted, ...lists }, (value, fieldName) =>
    isEqual(value, record[fieldName]),
  );
  if (isEmpty(after)) return { changes: {}, superseded };

  const auditedNames = difference(Object.keys(after), unauditedFields);
  if (auditedNames.length > 0) {
    recordAudit(context, actor, {
      recordType,
      recordId: record.id,
      workOrderId,
      action: "update",
      before: pick(record, auditedNames),
      after: pick(after, auditedNames),
    });
  }
  return { changes: { ...after, updatedAt: clock.now() }, superseded };
}
