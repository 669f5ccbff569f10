/** The lines of a period: frozen where it is approved, and as logged elsewhere. */
import { hash } from "node:crypto";

import {
  buildLines,
  mergeLines,
  subtractLines,
} from "@townkeep/domain/timesheets/hourLines.js";
import {
  containsDate,
  doRangesOverlap,
  filterByDate,
  findRangeAt,
  isNextUnapprovedPeriod,
} from "@townkeep/domain/timesheets/payPeriods.js";
import memoize from "lodash/memoize.js";
import partition from "lodash/partition.js";

import { listApprovalLines, listChangedRecordLines } from "./approvals.js";
import { listChangedRecords } from "./loggedHours.js";

/** What is logged on approved days, less what approvals have included. */
export function listPendingAdjustments(db, organization, approvals) {
  const loggedLines = buildLines(listChangedRecords(db, organization)).filter(
    ({ date }) => findRangeAt(approvals, date),
  );
  return subtractLines(
    loggedLines,
    listChangedRecordLines(db, organization.id),
  );
}

/** `{ dayLines, adjustmentLines }` of `range`. `loggedLines` are the current lines of at least that range. */
export function getPeriodLines(
  db,
  organization,
  { range, memberId, approvals, loggedLines },
) {
  const isCarried = memoize((date) =>
    isNextUnapprovedPeriod(range, date, approvals),
  );
  const dayGroups = [
    loggedLines.filter(({ date }) => !findRangeAt(approvals, date)),
  ];
  const adjustmentGroups = [
    listPendingAdjustments(db, organization, approvals).filter(
      (line) =>
        (!memberId || line.memberId === memberId) && isCarried(line.date),
    ),
  ];
  for (const approval of approvals) {
    if (!doRangesOverlap(approval, range)) continue;
    const [ownLines, carriedLines] = partition(
      listApprovalLines(db, organization.id, approval.id, memberId),
      ({ date }) => containsDate(approval, date),
    );
    dayGroups.push(ownLines);
    // Of two ranges that split an approved period, only the first shows its adjustments.
    if (containsDate(range, approval.from)) adjustmentGroups.push(carriedLines);
  }
  return {
    dayLines: filterByDate(dayGroups.flat(), range),
    adjustmentLines: adjustmentGroups.flat(),
  };
}

/** A digest of the result of getPeriodLines, which changes whenever one of its figures does. */
export function getLinesVersion({ dayLines, adjustmentLines }) {
  return hash(
    "sha256",
    JSON.stringify(mergeLines([...dayLines, ...adjustmentLines])),
  );
}
