import { randomUUID } from "node:crypto";

import { addMilliseconds, DAY_MS } from "@townkeep/domain/timeSpans.js";
import { createImportedOrders } from "@townkeep/server/src/imports/kinds/workOrderWrites.js";

const PAST_ORDERS = [
  {
    daysAgo: 520,
    externalId: "PW-0412",
    title: "Seal cracks",
    laborHours: 14,
    laborCost: 392,
    equipmentCost: 310.5,
    materialsCost: 188.4,
  },
  {
    daysAgo: 470,
    externalId: "PW-0477",
    title: "Clear the ditch",
    laborHours: 9.5,
    laborCost: 266,
    equipmentCost: 427.5,
  },
  {
    daysAgo: 410,
    externalId: "PW-0530",
    title: "Replace the guardrail",
    outsideCost: 2150,
  },
];

/** History from the town's former system, done by someone who has since left. */
export function seedImportedOrders({ context, admin, now }) {
  const inputs = PAST_ORDERS.map(({ daysAgo, ...values }) => ({
    ...values,
    category: "road",
    priority: "normal",
    status: "completed",
    assignees: "Dunn, Walter",
    createdAt: addMilliseconds(now, -daysAgo * DAY_MS),
    finishedAt: addMilliseconds(now, (2 - daysAgo) * DAY_MS),
  }));
  createImportedOrders({ ...context, allocateId: randomUUID }, admin, inputs);
}
