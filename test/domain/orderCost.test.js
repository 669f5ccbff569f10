import assert from "node:assert/strict";
import { test } from "node:test";

import { calculateOrderCost } from "@townkeep/domain/orderCost.js";

test("an order's cost is the exact sum of each kind", () => {
  const cost = calculateOrderCost({
    logEntries: [
      { laborCost: 0.1, materialsCost: 18.5 },
      { laborCost: 0.2, materialsCost: 0 },
    ],
    equipmentUses: [{ cost: 83.33 }],
  });

  assert.deepEqual(cost, {
    laborCost: 0.3,
    equipmentCost: 83.33,
    materialsCost: 18.5,
    outsideCost: 0,
    costTotal: 102.13,
  });
});

test("an absent amount or list costs nothing", () => {
  const cost = calculateOrderCost({ logEntries: [{ materialsCost: 5 }] });

  assert.equal(cost.costTotal, 5);
});
