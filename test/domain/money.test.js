import assert from "node:assert/strict";
import { test } from "node:test";

import {
  calculateLaborCents,
  calculateMaterialsCents,
} from "@townkeep/domain/costing.js";
import {
  calculateLineCents,
  calculateTaxCents,
  sumAmounts,
  toAmount,
  toCents,
} from "@townkeep/domain/money.js";
import { assert as assertProperty, integer, property } from "fast-check";

function buildMinutes(minuteCount) {
  return {
    start: new Date(0).toISOString(),
    end: new Date(minuteCount * 60_000).toISOString(),
  };
}

test("1.5 hours at 28.15 rounds half up to 42.23", () => {
  assert.equal(
    calculateLaborCents({ ...buildMinutes(90), hourlyRate: 28.15 }),
    4223,
  );
});

test("50 minutes at 100 is 83.33", () => {
  assert.equal(
    calculateLaborCents({ ...buildMinutes(50), hourlyRate: 100 }),
    8333,
  );
});

test("the multiplier applies only to overtime", () => {
  const entry = {
    ...buildMinutes(120),
    hourlyRate: 30,
    overtimeMultiplier: 1.5,
  };
  assert.deepEqual(
    [
      calculateLaborCents(entry),
      calculateLaborCents({ ...entry, overtime: true }),
    ],
    [6000, 9000],
  );
});

test("each material line is rounded before the lines are added", () => {
  assert.equal(
    calculateMaterialsCents(Array(3).fill({ qty: 1, unitCost: 1.005 })),
    303,
  );
});

test("a discount rounds to the same size as the charge it cancels", () => {
  assert.equal(calculateLineCents(1, -1.005), -101);
});

test("tax is rounded half up", () => {
  assert.equal(calculateTaxCents(1000, 6.25), 63);
});

test("amounts add without floating-point drift", () => {
  assert.equal(sumAmounts([0.1, 0.2]), 0.3);
});

test("labor cost equals integer arithmetic for any minutes and rate", () => {
  const matchesIntegerArithmetic = property(
    integer({ min: 1, max: 960 }),
    integer({ min: 0, max: 1e11 }),
    (minuteCount, rateUnits) => {
      const expectedCents =
        (BigInt(minuteCount) * BigInt(rateUnits) + 3000n) / 6000n;
      assert.equal(
        calculateLaborCents({
          ...buildMinutes(minuteCount),
          hourlyRate: rateUnits / 10_000,
        }),
        Number(expectedCents),
      );
    },
  );
  assertProperty(matchesIntegerArithmetic, { seed: 1, numRuns: 2000 });
});

test("every amount up to the limit survives conversion from cents and back", () => {
  const roundTrips = property(integer({ min: 0, max: 1e14 }), (cents) =>
    assert.equal(toCents(toAmount(cents)), cents),
  );
  assertProperty(roundTrips, { seed: 1, numRuns: 2000 });
});
