/**
 * How a draft's lines follow its orders. A line is `{ id, desc, qty, unitPrice, workOrderId, costKind }`.
 * `costKind` is the `field` of one of COST_KINDS. Both it and `workOrderId` are null on a typed line.
 * percentageLines.js describes the further fields of a line that is a percentage.
 */
import groupBy from "lodash/groupBy.js";
import isEqual from "lodash/isEqual.js";
import keyBy from "lodash/keyBy.js";

import { formatNumber } from "./format.js";
import { calculateSubtotalCents } from "./invoicing.js";
import { MAX_AMOUNT } from "./limits.js";
import { toAmount } from "./money.js";
import { mergeLineEdits } from "./percentageLines.js";

// Room for a full entry's materials, labor and equipment on each order of the largest invoice.
export const MAX_INVOICE_LINES = 60_000;

// From the most certain evidence that two lines are the same to the least.
const LINE_MATCH_KEYS = [
  (line) => line.id,
  (line) => line.desc,
  (line) => `${line.qty} ${line.unitPrice}`,
];

function getOrderNumber({ desc }) {
  return desc.match(/^#(\d+) /)?.[1];
}

/** The message that says why an invoice cannot have `lines`, or undefined. */
export function getLinesError(lines) {
  if (lines.length === 0) return "An invoice needs at least one line.";
  if (lines.length > MAX_INVOICE_LINES)
    return `An invoice can have at most ${formatNumber(MAX_INVOICE_LINES)} lines.`;
  if (
    lines.some(({ qty, unitPrice }) => Math.abs(qty * unitPrice) > MAX_AMOUNT)
  )
    return `A line can come to at most ${formatNumber(MAX_AMOUNT)}.`;
  if (calculateSubtotalCents(lines) < 0)
    return "Discounts cannot take the total below zero.";
  return undefined;
}

/**
 * Gives each of `sentLines`, which replace `storedLines`, the id and origin of the stored line that
 * it matches. Any other belongs to the one of `workOrders` whose "#number" starts its text.
 */
export function matchLines({ storedLines, sentLines, workOrders, createId }) {
  const matches = new Map();
  const unmatchedLines = new Set(storedLines);
  for (const getKey of LINE_MATCH_KEYS) {
    const candidates = new Map(
      Object.entries(groupBy([...unmatchedLines].reverse(), getKey)),
    );
    for (const line of sentLines.filter((sent) => !matches.get(sent))) {
      matches.set(line, candidates.get(getKey(line))?.pop());
      unmatchedLines.delete(matches.get(line));
    }
  }

  const ordersByNumber = keyBy(workOrders, "number");
  return sentLines.map((line) => {
    const { id, workOrderId, costKind } = matches.get(line) ?? {
      id: createId(),
      workOrderId: ordersByNumber[getOrderNumber(line)]?.id ?? null,
      costKind: null,
    };
    return {
      ...mergeLineEdits(matches.get(line) ?? {}, line),
      id,
      workOrderId,
      costKind,
    };
  });
}

/** Inserts `addedLines` after the last line of any order, so that discounts stay at the end. */
export function insertOrderLines(lines, addedLines) {
  const index = lines.findLastIndex((line) => line.workOrderId) + 1;
  return [...lines.slice(0, index), ...addedLines, ...lines.slice(index)];
}

/**
 * Each of `repricings` is `{ line, formerCents }`: an order's labor or equipment line as it would be
 * built now, and what that work cost before. It replaces the order's lines of that kind, unless
 * they no longer add up to `formerCents`, which means that someone chose their price.
 */
export function applyRepricings(lines, repricings) {
  const getOrigin = (line) => `${line.workOrderId} ${line.costKind}`;
  const linesByOrigin = groupBy(lines, getOrigin);
  const replacements = new Map();
  const addedLines = [];
  for (const { line, formerCents } of repricings) {
    const formerLines = linesByOrigin[getOrigin(line)] ?? [];
    if (calculateSubtotalCents(formerLines) !== formerCents) continue;
    const [firstLine, ...otherLines] = formerLines;
    if (!firstLine) {
      addedLines.push(line);
      continue;
    }
    const { desc } = otherLines.length === 0 ? firstLine : line;
    replacements.set(firstLine, [{ ...line, id: firstLine.id, desc }]);
    for (const otherLine of otherLines) replacements.set(otherLine, []);
  }
  return insertOrderLines(
    lines.flatMap((line) => replacements.get(line) ?? line),
    addedLines,
  );
}

/** The lines of `lines` that `otherLines` lack or hold with other values. */
export function listDifferingLines(lines, otherLines) {
  const otherLinesById = keyBy(otherLines, "id");
  return lines.filter((line) => !isEqual(line, otherLinesById[line.id]));
}

/** The invoice's `workOrders`, each with its `lineCount` and the `billedAmount` of those lines. */
export function listBilledOrders({ lines, workOrders }) {
  const linesByOrder = groupBy(lines, "workOrderId");
  return workOrders.map((workOrder) => {
    const orderLines = linesByOrder[workOrder.id] ?? [];
    return {
      ...workOrder,
      lineCount: orderLines.length,
      billedAmount: toAmount(calculateSubtotalCents(orderLines)),
    };
  });
}
