import assert from "node:assert/strict";
import { test } from "node:test";

import {
  getPreviousYearRange,
  resolveDateRange,
  splitIntoMonths,
} from "@townkeep/domain/reporting.js";
import { reportLinkSchema } from "@townkeep/domain/schemas/reports.js";

const ROLLING_RANGE_CASES = [
  ["last_30_days", "2026-03-01", "2026-01-31", "2026-03-01"],
  ["this_month", "2026-02-10", "2026-02-01", "2026-02-28"],
  ["last_month", "2028-03-31", "2028-02-01", "2028-02-29"],
  ["last_month", "2026-01-01", "2025-12-01", "2025-12-31"],
  ["this_year", "2026-06-15", "2026-01-01", "2026-12-31"],
  ["last_12_months", "2026-03-31", "2025-04-01", "2026-03-31"],
];

for (const [rollingRange, today, from, to] of ROLLING_RANGE_CASES) {
  test(`${rollingRange} on ${today} runs from ${from} to ${to}`, () => {
    assert.deepEqual(resolveDateRange({ rollingRange }, today), { from, to });
  });
}

const FISCAL_RANGE_CASES = [
  ["this_fiscal_year", "2026-06-30", "2025-07-01", "2026-06-30"],
  ["this_fiscal_year", "2026-07-01", "2026-07-01", "2027-06-30"],
  ["last_fiscal_year", "2026-07-01", "2025-07-01", "2026-06-30"],
];

for (const [rollingRange, today, from, to] of FISCAL_RANGE_CASES) {
  test(`from July, ${rollingRange} on ${today} runs from ${from} to ${to}`, () => {
    assert.deepEqual(resolveDateRange({ rollingRange }, today, 7), {
      from,
      to,
    });
  });
}

test("the February before a whole February includes its leap day", () => {
  assert.deepEqual(
    getPreviousYearRange({ from: "2029-02-01", to: "2029-02-28" }),
    { from: "2028-02-01", to: "2028-02-29" },
  );
});

test("a range's first and last months are clipped to it", () => {
  assert.deepEqual(splitIntoMonths({ from: "2025-12-31", to: "2026-02-01" }), [
    { month: "2025-12", from: "2025-12-31", to: "2025-12-31" },
    { month: "2026-01", from: "2026-01-01", to: "2026-01-31" },
    { month: "2026-02", from: "2026-02-01", to: "2026-02-01" },
  ]);
});

test("invalid params in a link to a report take their defaults", () => {
  assert.deepEqual(
    reportLinkSchema.parse({
      measures: "profit",
      groupBy: "ward",
      rollingRange: "forever",
    }),
    {
      measures: ["cost", "hours", "count"],
      groupBy: "category",
      rollingRange: undefined,
      compare: false,
    },
  );
});
