/** The kinds of cost that make up a work order's total. */
import sumBy from "lodash/sumBy.js";

import { formatDuration } from "./format.js";
import { sumAmounts } from "./money.js";
import { getDurationMs } from "./timeSpans.js";

// A quantity of 1 keeps the line equal to the recorded cost: hours × rate would round differently.
function itemizeTime(records, kind) {
  if (records.length === 0) return [];
  return [
    {
      desc: `${kind.label}, ${formatDuration(sumBy(records, getDurationMs))}`,
      qty: 1,
      unitPrice: sumRecordAmounts(records, kind),
    },
  ];
}

function itemizeMaterials(logEntries) {
  return logEntries
    .flatMap((entry) => entry.materials)
    .map(({ desc, qty, unitCost }) => ({ desc, qty, unitPrice: unitCost }));
}

/**
 * - `field` names the kind's sum in an order's cost and in a report's rows.
 * - `listName` names the order's list of records, each of which costs its `amountField`.
 * - `itemize(records, kind)` returns the invoice lines, which add up to the kind's sum.
 */
export const COST_KINDS = [
  {
    field: "laborCost",
    label: "Labor",
    listName: "logEntries",
    amountField: "laborCost",
    itemize: itemizeTime,
  },
  {
    field: "equipmentCost",
    label: "Equipment",
    listName: "equipmentUses",
    amountField: "cost",
    itemize: itemizeTime,
  },
  {
    field: "materialsCost",
    label: "Materials",
    listName: "logEntries",
    amountField: "materialsCost",
    itemize: itemizeMaterials,
  },
];

// An amount that the viewer may not see is absent from the record.
function sumRecordAmounts(records, { amountField }) {
  return sumAmounts(records.map((record) => record[amountField] ?? 0));
}

/**
 * The sum of each kind under its `field`, and their `costTotal`. `recordLists` is an order's
 * detail, or any object with its lists of records. A list that is absent costs nothing.
 */
export function calculateOrderCost(recordLists) {
  const sums = Object.fromEntries(
    COST_KINDS.map((kind) => [
      kind.field,
      sumRecordAmounts(recordLists[kind.listName] ?? [], kind),
    ]),
  );
  return { ...sums, costTotal: sumAmounts(Object.values(sums)) };
}
