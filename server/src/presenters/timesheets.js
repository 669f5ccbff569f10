import {
  addDays,
  getLocalDate,
  getNextDayStart,
} from "@townkeep/domain/calendar.js";
import {
  listOverlapFlags,
  listOvertimeFlags,
  listShortDayFlags,
} from "@townkeep/domain/timesheets/flags.js";
import {
  buildLines,
  sumByDate,
  sumFigures,
} from "@townkeep/domain/timesheets/hourLines.js";
import {
  clipRange,
  filterByDate,
  listDates,
  listUnapprovedRanges,
  listWeeks,
} from "@townkeep/domain/timesheets/payPeriods.js";
import groupBy from "lodash/groupBy.js";
import map from "lodash/map.js";
import mapValues from "lodash/mapValues.js";
import unionBy from "lodash/unionBy.js";
import uniq from "lodash/uniq.js";

import { listAllMembers } from "../queries/accounts/members.js";
import { getMemberLabels } from "../queries/namesakes.js";
import { findOrganization } from "../queries/accounts/organizations.js";
import {
  findLatestApproval,
  listAllApprovals,
} from "../queries/timesheets/approvals.js";
import { listHourRecords } from "../queries/timesheets/loggedHours.js";
import {
  getLinesVersion,
  getPeriodLines,
} from "../queries/timesheets/periodLines.js";

/** `{ member, ...lineLists }` for each active field worker, and for anyone else who has hours. */
function splitByMember(members, lineLists) {
  const groupedLists = mapValues(lineLists, (lines) =>
    groupBy(lines, "memberId"),
  );
  return members
    .map((member) => ({
      member,
      ...mapValues(
        groupedLists,
        (linesByMemberId) => linesByMemberId[member.id] ?? [],
      ),
    }))
    .filter(
      ({ member, dayLines, adjustmentLines }) =>
        (member.active && member.role === "field") ||
        dayLines.length > 0 ||
        adjustmentLines.length > 0,
    );
}

function presentRow({ member, dayLines, adjustmentLines }, weeks, labels) {
  return {
    memberId: member.id,
    memberName: labels.get(member.id) ?? member.name,
    employeeId: member.employeeId,
    jobTitle: member.jobTitle,
    active: member.active,
    ...sumFigures(dayLines),
    days: sumByDate(dayLines),
    weeks: weeks.map((week) => ({
      ...week,
      ...sumFigures(filterByDate(dayLines, week)),
    })),
    adjustments: sumByDate(adjustmentLines),
    payable: sumFigures([...dayLines, ...adjustmentLines]),
  };
}

/** The current lines of each day to which an adjustment adds hours, which may repeat approved ones. */
function listAdjustedDayLines(db, organization, { member, adjustmentLines }) {
  const addedLines = adjustmentLines.filter(({ durationMs }) => durationMs > 0);
  return uniq(map(addedLines, "date")).flatMap((date) =>
    buildLines(
      listHourRecords(db, organization, { from: date, to: date }, member.id),
    ),
  );
}

function listFlags(db, organization, sheets, { range, weeks, today }) {
  const pastDates = listDates(range).filter((date) => date < today);
  return sheets.flatMap((sheet) => {
    const { member, loggedLines } = sheet;
    const shownLines = unionBy(
      listAdjustedDayLines(db, organization, sheet),
      filterByDate(loggedLines, range),
      "recordId",
    );
    return [
      ...listOverlapFlags(shownLines),
      ...listOvertimeFlags(loggedLines, weeks),
      ...listShortDayFlags(loggedLines, { member, pastDates, weeks }),
    ].map((flag) => ({ memberId: member.id, ...flag }));
  });
}

function listUnsyncedMembers(sheets, periodEnd, now) {
  if (now < periodEnd) return [];
  return sheets
    .filter(
      ({ member }) => member.hasLogin && (member.lastSeenAt ?? "") < periodEnd,
    )
    .map(({ member }) => ({
      memberId: member.id,
      lastSeenAt: member.lastSeenAt,
    }));
}

function presentApproval(db, orgId, range, approvals) {
  const approval = approvals.find(
    ({ from, to }) => from === range.from && to === range.to,
  );
  if (!approval) return null;
  return {
    ...approval,
    isLatest: approval.id === findLatestApproval(db, orgId).id,
  };
}

function findEarlierUnapproved(range, approvals) {
  if (approvals.length === 0) return null;
  const earlierDays = { from: approvals[0].from, to: addDays(range.from, -1) };
  return listUnapprovedRanges(earlierDays, approvals).at(-1) ?? null;
}

/** The timesheet of everyone, or of `memberId`, as of `now`. */
export function presentTimesheet(db, { orgId, from, to, memberId, now }) {
  const range = { from, to };
  const organization = findOrganization(db, orgId);
  const { timeZone } = organization;
  const approvals = listAllApprovals(db, orgId);
  // A month cuts weeks in two, and overtime is judged on the whole week.
  const weeks = listWeeks(range, organization);
  const wholeWeeks = { from: weeks[0].from, to: weeks.at(-1).to };
  const loggedLines = buildLines(
    listHourRecords(db, organization, wholeWeeks, memberId),
  );
  const lines = getPeriodLines(db, organization, {
    range,
    memberId,
    approvals,
    loggedLines,
  });
  const members = listAllMembers(db, orgId).filter(
    ({ id }) => !memberId || id === memberId,
  );
  const sheets = splitByMember(members, { ...lines, loggedLines });
  const clippedWeeks = weeks.map((week) => clipRange(week, range));
  const labels = getMemberLabels(db, orgId);

  return {
    ...range,
    approved: listUnapprovedRanges(range, approvals).length === 0,
    approval: presentApproval(db, orgId, range, approvals),
    earlierUnapproved: findEarlierUnapproved(range, approvals),
    version: getLinesVersion(lines),
    payable: sumFigures([...lines.dayLines, ...lines.adjustmentLines]),
    rows: sheets.map((sheet) => presentRow(sheet, clippedWeeks, labels)),
    flags: listFlags(db, organization, sheets, {
      range,
      weeks,
      today: getLocalDate(now, timeZone),
    }),
    unsyncedMembers: listUnsyncedMembers(
      sheets,
      getNextDayStart(to, timeZone),
      now,
    ),
  };
}
