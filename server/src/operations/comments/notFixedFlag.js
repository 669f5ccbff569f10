/** A report's `notFixedAt`: when a resident last said that its finished work is not fixed. */
import { ApiError, requireRecord } from "@townkeep/domain/errors.js";

import { findIssue, updateIssue } from "../../queries/issues/issues.js";
import { recordAudit } from "../shared/recordAudit.js";

/** Leaves the report's `updatedAt`, which tells a paired app that its status changed. */
export function setNotFixedFlag(context, actor, issueId, notFixedAt) {
  const { db } = context;
  const before = { notFixedAt: findIssue(db, actor.orgId, issueId).notFixedAt };
  updateIssue(db, actor.orgId, issueId, { notFixedAt });
  recordAudit(context, actor, {
    recordType: "issue",
    recordId: issueId,
    action: "update",
    before,
    after: { notFixedAt },
  });
}

/** `expectedTime` is the `notFixedAt` that the actor saw, so that a newer complaint is not cleared unread. */
export function clearNotFixedFlag(context, actor, issueId, expectedTime) {
  const { notFixedAt } = requireRecord(
    findIssue(context.db, actor.orgId, issueId),
  );
  if (!notFixedAt) return;
  if (expectedTime && expectedTime !== notFixedAt) {
    throw new ApiError("stale", {
      message: "A resident has written again. Read their comment first.",
    });
  }
  setNotFixedFlag(context, actor, issueId, null);
}
