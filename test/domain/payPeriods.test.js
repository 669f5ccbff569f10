import assert from "node:assert/strict";
import { test } from "node:test";

import {
  getPayPeriodAt,
  listWeeks,
} from "@townkeep/domain/timesheets/payPeriods.js";

const SUNDAY = "2026-10-04";

for (const [payPeriod, date, from, to] of [
  ["weekly", "2026-10-10", "2026-10-04", "2026-10-10"],
  ["biweekly", "2026-10-18", "2026-10-18", "2026-10-31"],
  ["biweekly", "2026-10-03", "2026-09-20", "2026-10-03"],
  ["monthly", "2028-02-10", "2028-02-01", "2028-02-29"],
]) {
  test(`the ${payPeriod} period of ${date} is ${from} to ${to}`, () => {
    assert.deepEqual(
      getPayPeriodAt(date, { payPeriod, payPeriodStart: SUNDAY }, []),
      { from, to },
    );
  });
}

test("after a change of schedule, the days left over form a short period", () => {
  const approvals = [{ from: "2026-09-27", to: "2026-10-03" }];
  const getPeriod = (date) =>
    getPayPeriodAt(date, { payPeriod: "monthly" }, approvals);

  assert.deepEqual(getPeriod("2026-10-02"), approvals[0]);
  assert.deepEqual(getPeriod("2026-10-20"), {
    from: "2026-10-04",
    to: "2026-10-31",
  });
});

test("a month's weeks are whole, and begin on the chosen weekday", () => {
  const weeks = listWeeks(
    { from: "2026-10-01", to: "2026-10-31" },
    { payPeriodStart: SUNDAY },
  );

  assert.deepEqual(
    [weeks.length, weeks[0].from, weeks.at(-1).to],
    [5, "2026-09-27", "2026-10-31"],
  );
});
