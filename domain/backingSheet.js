/** The detail behind an invoice's lines. It names job titles, and never people. */
import groupBy from "lodash/groupBy.js";
import pick from "lodash/pick.js";
import sumBy from "lodash/sumBy.js";

import { getLocalDate } from "./calendar.js";
import { calculateLineCents, sumAmounts, toAmount } from "./money.js";
import { calculateOrderCost } from "./orderCost.js";
import { isPercentageLine } from "./percentageLines.js";
import { getDurationMs } from "./timeSpans.js";

export const MAX_BACKING_PHOTOS = 30;

const ORDER_FIELD_NAMES = [
  "id",
  "number",
  "title",
  "address",
  "lat",
  "lng",
  "assetName",
  "assetTag",
  "reportedAt",
  "finishedAt",
];
const BILL_FIELD_NAMES = ["date", "vendor", "reference"];

/** One row for each distinct `getRowFields(record)`. Its `cost` adds the records' rounded costs. */
function sumTimeRecords(records, amountField, getRowFields) {
  const groups = groupBy(records, (record) =>
    JSON.stringify(getRowFields(record)),
  );
  return Object.values(groups).map((group) => ({
    ...getRowFields(group[0]),
    durationMs: sumBy(group, getDurationMs),
    cost: sumAmounts(group.map((record) => record[amountField])),
  }));
}

/** One order's part of the sheet. `recordLists` holds its billed records, by `listName` of COST_KINDS. */
export function buildOrderBacking(
  workOrder,
  recordLists,
  { timeZone, getJobTitle },
) {
  const { logEntries, equipmentUses, outsideCosts } = recordLists;
  const getDate = ({ start }) => getLocalDate(start, timeZone);
  return {
    ...pick(workOrder, ORDER_FIELD_NAMES),
    ...calculateOrderCost(recordLists),
    labor: sumTimeRecords(logEntries, "laborCost", (entry) => ({
      date: getDate(entry),
      jobTitle: getJobTitle(entry.memberId),
      hourlyRate: entry.hourlyRate,
      overtimeMultiplier: entry.overtime ? entry.overtimeMultiplier : null,
    })),
    equipment: sumTimeRecords(equipmentUses, "cost", (use) => ({
      date: getDate(use),
      name: use.equipmentName,
      hourlyRate: use.hourlyRate,
    })),
    materials: logEntries.flatMap((entry) =>
      entry.materials.map(({ desc, unit = null, qty, unitCost }) => ({
        date: getDate(entry),
        desc,
        unit,
        qty,
        unitCost,
        cost: toAmount(calculateLineCents(qty, unitCost)),
      })),
    ),
    bills: outsideCosts.map((bill) => ({
      ...pick(bill, BILL_FIELD_NAMES),
      cost: bill.amount,
    })),
  };
}

/**
 * The `{ label, amount }` parts that add up to the invoice's subtotal: the sheet's recorded cost, each
 * percentage, and the net of any lines that were typed, changed or removed.
 */
export function listSubtotalParts({ lines, subtotal }, { workOrders }) {
  const parts = [
    {
      label: "Cost of the work, as detailed below",
      amount: sumAmounts(workOrders.map(({ costTotal }) => costTotal)),
    },
    ...lines
      .filter(isPercentageLine)
      .map(({ desc, unitPrice }) => ({ label: desc, amount: unitPrice })),
  ];
  const remainder = sumAmounts([
    subtotal,
    ...parts.map(({ amount }) => -amount),
  ]);
  if (remainder === 0) return parts;
  const label = remainder > 0 ? "Other charges" : "Reductions";
  return [...parts, { label, amount: remainder }];
}
