/** Explains a rejected or superseded item in the member's words. */
import { ApiError } from "@townkeep/domain/errors.js";

import { getRecordType } from "./recordTypes";
import { isCreateItem } from "./sendOrder";

// The server gives this one answer for whatever is missing or hidden, so the item must supply the cause.
const NOT_FOUND_MESSAGE = new ApiError("not_found").message;

function carriesFields(item) {
  return ["create", "patch"].includes(item.action);
}

export function canEditItem(item) {
  return carriesFields(item) && Boolean(getRecordType(item).editScreenName);
}

/** Whether another work order could accept it. A correction's record is locked on, or gone from, its order. */
export function canMoveItem(item) {
  const isLocked = !isCreateItem(item) && item.errorCode === "invoiced";
  if (isLocked || ["out_of_service", "period_locked"].includes(item.errorCode))
    return false;
  return Boolean(getRecordType(item).isMovable && item.payload.workOrderId);
}

function describeMissingOrder(item) {
  const assignmentStep = "the office to assign you and then retry";
  return {
    cause: item.predatesRestore
      ? "The server was restored from a backup that lacks this work order, or your assignment to it."
      : "You are no longer assigned to this work order.",
    nextStep: canMoveItem(item)
      ? `Move it to another work order, or ask ${assignmentStep}.`
      : `Ask ${assignmentStep}, or discard it.`,
  };
}

function describeMissingRecord(item) {
  const noun = getRecordType(item).label.toLowerCase();
  if (item.predatesRestore) {
    return {
      cause: `The server was restored from a backup that lacks a work order, person or item that this ${noun} needs.`,
      nextStep: getNextStep(item),
    };
  }
  if (isCreateItem(item) || canMoveItem(item)) {
    return item.workOrderId
      ? describeMissingOrder(item)
      : {
          cause: `This ${noun} is about something that the office has removed.`,
          nextStep: getNextStep(item),
        };
  }
  return {
    cause: `This ${noun} was removed before your change arrived.`,
    nextStep: "Discard the change, and tell the office if it still matters.",
  };
}

function getNextStep(item) {
  if (item.payload.pdf)
    return "Discard it, then check the file and attach it to the comment again.";
  if (item.errorCode === "photo_missing")
    return "Discard it, and add the photo again if you still have it.";
  if (item.errorCode === "period_locked")
    return "Ask the office to make the correction, then discard this.";
  if (item.errorCode === "needs_log_entry")
    return "Retry once that is done, or discard it.";
  if (item.errorCode === "out_of_service")
    return "Edit it to choose other equipment, or discard it.";
  if (item.errorCode === "invalid" && canEditItem(item))
    return "Edit it, and it is sent again.";
  return canMoveItem(item)
    ? "Move it to another work order, or ask the office and then retry."
    : "Discard it, or ask the office and then retry.";
}

/** Returns `{ cause, nextStep }`. `hasOrderAccess` is whether the member can still open the item's order. */
export function describeRejection(item, { hasOrderAccess = true } = {}) {
  if (item.lastError !== NOT_FOUND_MESSAGE)
    return { cause: item.lastError, nextStep: getNextStep(item) };
  return item.workOrderId && !hasOrderAccess
    ? describeMissingOrder(item)
    : describeMissingRecord(item);
}

/**
 * The fields of an accepted `item` that lost to someone else's edit. An item that is sent again
 * after a crash also loses to the member's own later edits, which are then still in `queuedItems`.
 */
export function listSupersededFields({ item, record }, queuedItems) {
  if (!Array.isArray(record?.superseded)) return [];
  return record.superseded.filter(
    (fieldName) =>
      !queuedItems.some(
        ({ recordId, sequence, payload }) =>
          recordId === item.recordId &&
          sequence > item.sequence &&
          fieldName in payload,
      ),
  );
}
