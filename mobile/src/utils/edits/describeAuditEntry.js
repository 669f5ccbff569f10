import { getLabel } from "@townkeep/domain/enums.js";
import { formatBillName } from "@townkeep/domain/outsideCosts.js";
import difference from "lodash/difference";
import isEqual from "lodash/isEqual";
import lowerCase from "lodash/lowerCase";
import uniqBy from "lodash/uniqBy";
import upperFirst from "lodash/upperFirst";

import { describeChecklistChange } from "./describeChecklistChange";
import { getFieldLabel } from "./fieldLabels";
import { formatFieldValue } from "./formatFieldValue";
import { getDisplayName, joinFacts } from "../text";

const POSITION_FIELD_NAMES = ["lat", "lng"];

const RECORD_TYPE_LABELS = {
  workOrder: "Work order",
  comment: "Comment",
  logEntry: "Log entry",
  equipmentUse: "Equipment use",
  outsideCost: "Outside cost",
};

// An entry holds only the coordinates that changed.
function formatCoordinates(values) {
  return POSITION_FIELD_NAMES.map((name) => values[name]?.toFixed(5))
    .filter(Boolean)
    .join(", ");
}

// A photo is uploaded after its record, so the server logs it as an update.
function isPhotoAddition(before, after) {
  return (
    isEqual(Object.keys(after), ["photoKeys"]) &&
    difference(before.photoKeys, after.photoKeys).length === 0
  );
}

/** The `namesById` for an order's audit entries. `records` are the staff and the equipment. */
export function getAuditNames({ checklist, audit = [] }, records) {
  return new Map([
    ...records.map((record) => [record.id, getDisplayName(record)]),
    ...checklist.map(({ id, text }) => [id, text]),
    ...audit.flatMap(({ names = {} }) => Object.entries(names)),
  ]);
}

/**
 * `{ title, note }` for an audit entry, or for an edit `{ title, changes: [{ label, before, after }] }`,
 * with names in place of ids. `format` is from useFormat.
 */
export function describeAuditEntry(
  { recordType, recordId, action, before, after },
  format,
  namesById,
) {
  const recordLabel = getLabel(RECORD_TYPE_LABELS, recordType);
  if (recordType === "checklistItem") {
    return {
      title: describeChecklistChange(after),
      note: joinFacts(namesById.get(recordId), after.note),
    };
  }
  if (recordType === "outsideCost" && action !== "update") {
    const cost = after ?? before;
    return {
      title: `${recordLabel} ${after ? "added" : "deleted"}`,
      note: joinFacts(formatBillName(cost), format.formatMoney(cost.amount)),
    };
  }
  if (action === "delete") {
    return {
      title: `${recordLabel} deleted`,
      note: joinFacts(
        before?.memberName ?? before?.equipmentName,
        before?.text,
        before?.start && format.formatSpan(before),
      ),
    };
  }
  if (action !== "update")
    return { title: `${recordLabel}: ${lowerCase(action)}` };
  if (isPhotoAddition(before, after))
    return { title: `Photo added to ${lowerCase(recordLabel)}` };

  function describeChange(fieldName) {
    const isPosition = POSITION_FIELD_NAMES.includes(fieldName);
    const formatValues = (values) =>
      isPosition
        ? formatCoordinates(values)
        : formatFieldValue(fieldName, values[fieldName], { format, namesById });
    return {
      label: isPosition ? "Pin" : upperFirst(getFieldLabel(fieldName)),
      before: formatValues(before),
      after: formatValues(after),
    };
  }
  return {
    title: `${recordLabel} edited`,
    changes: uniqBy(Object.keys(after).map(describeChange), "label"),
  };
}
