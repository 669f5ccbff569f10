import { ApiError, createFieldError } from "@townkeep/domain/errors.js";

import { getNextNumbers, raiseNextNumbers } from "../queries/nextNumbers.js";
import {
  findUnconfirmedRestore,
  markRestoresConfirmed,
} from "../queries/restores.js";
import { recordAudit } from "./shared/recordAudit.js";

/** Call before an invoice number is allocated. */
export function assertRestoreConfirmed({ db }, orgId) {
  if (findUnconfirmedRestore(db, orgId))
    throw new ApiError("restore_unconfirmed");
}

/** Returns the next numbers. A second administrator's higher numbers apply too. */
export function confirmRestore(context, actor, nextNumbers) {
  const { db } = context;
  const { orgId } = actor;
  const before = getNextNumbers(db, orgId);
  // Work orders are not held back, so theirs may have passed the value that the form loaded.
  if (nextNumbers.nextInvoiceNo < before.nextInvoiceNo) {
    throw createFieldError(
      "nextInvoiceNo",
      `Lower numbers are in use. Enter ${before.nextInvoiceNo} or more.`,
    );
  }
  raiseNextNumbers(db, orgId, nextNumbers);
  markRestoresConfirmed(db, orgId);

  const after = getNextNumbers(db, orgId);
  recordAudit(context, actor, {
    recordType: "organization",
    recordId: orgId,
    action: "confirmRestore",
    before,
    after,
  });
  return after;
}
