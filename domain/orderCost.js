/** The kinds of cost that make up a work order's total. */
import sumBy from "lodash/sumBy.js";

import { formatDuration } from "./format.js";
import { sumAmounts } from "./money.js";
import { formatBillName } from "./outsideCosts.js";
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

function itemizeBills(outsideCosts) {
  return outsideCosts.map((cost) => ({
    desc: formatBillName(cost),
    qty: 1,
    unitPrice: cost.amount,
  }));
}

/**
 * - `field` names the kind's sum in an order's cost and in a report's rows.
 * - `listName` names the order's list of records, each of which costs its `amountField`.
 * - `itemize(records, kind)` returns the invoice lines, which add up to the kind's sum.
 * - `isOptional`: the kind is shown only where it has a cost.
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
  {
    field: "outsideCost",
    label: "Outside costs",
    listName: "outsideCosts",
    amountField: "amount",
    itemize: itemizeBills,
    isOptional: true,
  },
];

/** The kinds to show for `rows`, each of which has the kinds' sums under their `field`. */
export function listShownCostKinds(rows) {
  return COST_KINDS.filter(
    ({ field, isOptional }) => !isOptional || rows.some((row) => row[field]),
  );
}

// An amount that the viewer may not see is absent from the record.
function sumRecordAmounts(records, { amountField }) {
  return sumAmounts(records.map((record) => record[amountField] ?? 0));
}

/**
 * The sum of each kind under its `field`, and their `costTotal`. `recordLists` is an order's
 * detail, or any object with its lists of records. A list that is absent costs nothing.
 * The totals in a detail's `importedWork` are added.
 */
export function calculateOrderCost(recordLists) {
  const sums = Object.fromEntries(
    COST_KINDS.map((kind) => [
      kind.field,
      sumAmounts([
        sumRecordAmounts(recordLists[kind.listName] ?? [], kind),
        recordLists.importedWork?.[kind.field] ?? 0,
      ]),
    ]),
  );
  return { ...sums, costTotal: sumAmounts(Object.values(sums)) };
}
