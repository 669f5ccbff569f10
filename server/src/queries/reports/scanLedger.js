/** Sums a report's rows and its total in one pass over the ledger's records. */
import {
  FIELDS_BY_GROUPING,
  splitIntoMonths,
} from "@townkeep/domain/reporting.js";
import sortedLastIndex from "lodash/sortedLastIndex.js";

import { getStatement } from "../../db/statements.js";
import {
  getFieldOffset,
  HEADER,
  HEADER_LENGTH,
  LINE,
  LINE_LENGTH,
  NO_VALUE,
  toEpochMinute,
  visitPeriodRecords,
} from "../costs/ledgerBlocks.js";
import { findKeyNumber } from "../costs/ledgerKeys.js";
import { listFilteredFields } from "../workOrders/orderFieldSql.js";
import {
  buildPeriod,
  createDayEndGetter,
  toEpochDay,
} from "./reportPeriods.js";
import {
  addDueOrder,
  addLine,
  addResponseTime,
  countOrder,
  createSums,
} from "./reportSums.js";

const NON_MEMBER_KEYS = ["equipment", "imported", "outside"];
const WORK_TYPE_OFFSET = getFieldOffset("workTypeId");

function getUnitsByKeyNumber(db, orgId) {
  const sql =
    "SELECT k.number, t.unit FROM work_types t CROSS JOIN ledger_keys k ON k.key = t.id WHERE t.org_id = ?";
  return new Map(getStatement(db, sql).raw().all(orgId));
}

/** What `query` means in the ledger's numbers, and the sums so far. */
function createScan(db, { id: orgId, timeZone }, query) {
  const { groupBy } = query;
  const period = buildPeriod(query, timeZone);
  const months = groupBy === "month" ? splitIntoMonths(query) : [];
  return {
    period,
    startMinute: toEpochMinute(period.startMs),
    endMinute: toEpochMinute(period.endMs),
    firstDay: toEpochDay(query.from),
    lastDay: toEpochDay(query.to),
    today: toEpochDay(query.today),
    getDayEndMs: createDayEndGetter(timeZone),
    filters: listFilteredFields(query).map(({ name }) => ({
      offset: getFieldOffset(name),
      keyNumber: findKeyNumber(db, query[name]),
    })),
    unitsByKeyNumber: getUnitsByKeyNumber(db, orgId),

    isByMonth: groupBy === "month",
    isByAssignee: groupBy === "assignee",
    groupOffset: getFieldOffset(FIELDS_BY_GROUPING[groupBy]?.name),
    monthKeys: months.map(({ month }) => month),
    monthEndMinutes: months.map((month) =>
      toEpochMinute(buildPeriod(month, timeZone).endMs),
    ),
    unassignedKeyNumber: findKeyNumber(db, "unassigned"),
    nonMemberKeyNumbers: NON_MEMBER_KEYS.map((key) => findKeyNumber(db, key)),

    orderCount: 0,
    totalSums: createSums(),
    sumsByKeyNumber: new Map(),
  };
}

function getRowSums({ sumsByKeyNumber }, keyNumber) {
  let sums = sumsByKeyNumber.get(keyNumber);
  if (!sums) {
    sums = createSums(keyNumber);
    sumsByKeyNumber.set(keyNumber, sums);
  }
  return sums;
}

// A month's key number is its index in the period.
function getMonthSums(scan, minute) {
  return getRowSums(scan, sortedLastIndex(scan.monthEndMinutes, minute));
}

function getFieldSums(scan, order) {
  order.fieldSums ??= getRowSums(
    scan,
    order.values[order.start + scan.groupOffset],
  );
  return order.fieldSums;
}

function getLineSums(scan, order, line) {
  const { values } = order;
  if (scan.isByMonth) return getMonthSums(scan, values[line + LINE.minute]);
  if (scan.isByAssignee) return getRowSums(scan, values[line + LINE.assignee]);
  return getFieldSums(scan, order);
}

/** Calls `add(sums, value)` for the total, and for each row under which the whole order counts at `minute`. */
function addToOrderRows(scan, order, minute, add, value) {
  const { values, start, firstLine } = order;
  const firstAssignee = start + HEADER_LENGTH;
  add(scan.totalSums, value);
  if (scan.isByMonth) add(getMonthSums(scan, minute), value);
  else if (!scan.isByAssignee) add(getFieldSums(scan, order), value);
  else if (firstAssignee === firstLine)
    add(getRowSums(scan, scan.unassignedKeyNumber), value);
  else
    for (let index = firstAssignee; index < firstLine; index += 1)
      add(getRowSums(scan, values[index]), value);
}

function isInPeriod({ startMinute, endMinute }, minute) {
  return minute >= startMinute && minute < endMinute;
}

// An order counts where it was created or worked on.
function addWork(scan, order) {
  const { values, start, firstLine } = order;
  const end = start + values[start + HEADER.recordLength];
  let hasLine = false;
  let hasMemberLine = false;
  for (let line = firstLine; line < end; line += LINE_LENGTH) {
    if (!isInPeriod(scan, values[line + LINE.minute])) continue;
    addLine(scan.totalSums, order, values, line);
    addLine(getLineSums(scan, order, line), order, values, line);
    hasLine = true;
    hasMemberLine ||=
      scan.isByAssignee &&
      !scan.nonMemberKeyNumbers.includes(values[line + LINE.assignee]);
  }

  const createdMinute = values[start + HEADER.createdMinute];
  const isCounted =
    isInPeriod(scan, createdMinute) || (scan.isByAssignee && hasLine);
  // An order that someone logged work on is not "unassigned".
  const hasOnlyLoggers =
    hasMemberLine && values[start + HEADER.assigneeCount] === 0;
  if (isCounted && !hasOnlyLoggers)
    addToOrderRows(scan, order, createdMinute, countOrder, order);
}

// An unfinished order is due, and late, once today is past its target date.
function addResponse(scan, order) {
  const { values, start } = order;
  const completedMinute = values[start + HEADER.completedMinute];
  if (isInPeriod(scan, completedMinute)) {
    const seconds = values[start + HEADER.responseSeconds];
    addToOrderRows(scan, order, completedMinute, addResponseTime, seconds);
  }

  const targetDay = values[start + HEADER.targetDay];
  if (targetDay < scan.firstDay || targetDay > scan.lastDay) return;
  const isCompleted = completedMinute !== NO_VALUE;
  if (isCompleted || targetDay < scan.today) {
    const lastMinute = toEpochMinute(scan.getDayEndMs(targetDay)) - 1;
    const isOnTime = isCompleted && completedMinute <= lastMinute;
    addToOrderRows(scan, order, lastMinute, addDueOrder, isOnTime);
  }
}

function addRecord(scan, values, start) {
  for (const { offset, keyNumber } of scan.filters)
    if (values[start + offset] !== keyNumber) return;
  const order = {
    index: scan.orderCount,
    values,
    start,
    firstLine: start + HEADER_LENGTH + values[start + HEADER.assigneeCount],
    unit: scan.unitsByKeyNumber.get(values[start + WORK_TYPE_OFFSET]) ?? null,
    fieldSums: null,
  };
  scan.orderCount += 1;
  addWork(scan, order);
  addResponse(scan, order);
}

/** `{ totalSums, sumsByKeyNumber, monthKeys }`. A row can have response figures and a `count` of 0. */
export function scanLedger(db, organization, query) {
  const scan = createScan(db, organization, query);
  visitPeriodRecords(db, organization.id, scan.period, (values, start) =>
    addRecord(scan, values, start),
  );
  return scan;
}

/** The sums of each order that the row `keyNumber` counts, with the order's `seq` as their `key`. */
export function listOrderShares(db, organization, query, keyNumber) {
  const scan = createScan(db, organization, query);
  const shares = [];
  visitPeriodRecords(db, organization.id, scan.period, (values, start, seq) => {
    addRecord(scan, values, start);
    const share = scan.sumsByKeyNumber.get(keyNumber);
    if (!share) return;
    scan.sumsByKeyNumber.delete(keyNumber);
    share.key = seq;
    if (share.count > 0) shares.push(share);
  });
  return shares;
}
