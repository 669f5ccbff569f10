import { updateIssue } from "../queries/issues.js";

/** Runs after a report is triaged or its order changes status. `workOrder` is undefined when it has none. */
export function publishIssueProgress({ db, clock }, issue) {
  updateIssue(db, issue.orgId, issue.id, { updatedAt: clock.now() });
}
