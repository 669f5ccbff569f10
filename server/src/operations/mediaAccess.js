/** Who may download an upload: those who may read a record that holds it. */
import { ApiError, requireRecord } from "@townkeep/domain/errors.js";
import {
  canReadWorkOrder,
  hasPermission,
  isOfficeMember,
} from "@townkeep/domain/permissions.js";

import { findChecklistItem } from "../queries/workOrders/checklistItems.js";
import { findComment } from "../queries/comments.js";
import { findInvoice } from "../queries/invoices/invoices.js";
import { findIssue } from "../queries/issues/issues.js";
import { findLogEntry } from "../queries/workLog/logEntries.js";
import { findMedia, listLinkedRecordIds } from "../queries/media.js";
import { findOutsideCost } from "../queries/costs/outsideCosts.js";
import { findWorkOrder } from "../queries/workOrders/workOrders.js";
import { canReadThread } from "./comments/threads.js";

function canReadOrderRecord(db, member, { workOrderId }) {
  return workOrderId
    ? canReadWorkOrder(member, findWorkOrder(db, member.orgId, workOrderId))
    : isOfficeMember(member);
}

/** Each type of record that holds uploads, with the field that lists their keys. */
const MEDIA_OWNERS = [
  {
    find: findOutsideCost,
    fieldName: "mediaKeys",
    canRead: (db, member) => hasPermission(member, "manageOutsideCosts"),
  },
  { find: findComment, fieldName: "mediaKeys", canRead: canReadThread },
  { find: findLogEntry, fieldName: "photoKeys", canRead: canReadOrderRecord },
  {
    find: findChecklistItem,
    fieldName: "photoKeys",
    canRead: canReadOrderRecord,
  },
  { find: findIssue, fieldName: "photoKeys", canRead: canReadOrderRecord },
  {
    find: findInvoice,
    fieldName: "backingPhotoKeys",
    canRead: (db, member) => hasPermission(member, "manageInvoices"),
  },
];

function canReadThroughRecord(db, member, key, recordId) {
  return MEDIA_OWNERS.some(({ find, fieldName, canRead }) => {
    const record = find(db, member.orgId, recordId);
    return record?.[fieldName].includes(key) && canRead(db, member, record);
  });
}

/** Returns the upload `key`. Its uploader may always read a photo, and a PDF until it is attached. */
export function requireReadableMedia({ db }, member, key) {
  const media = requireRecord(findMedia(db, member.orgId, key));
  const recordIds = listLinkedRecordIds(db, key);
  const isAttachedPdf = media.fileName && recordIds.length > 0;
  const canRead =
    (media.uploadedBy === member.id && !isAttachedPdf) ||
    recordIds.some((id) => canReadThroughRecord(db, member, key, id));
  if (!canRead) throw new ApiError("not_found");
  return media;
}
