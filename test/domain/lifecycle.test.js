import assert from "node:assert/strict";
import { test } from "node:test";

import { WORK_ORDER_STATUS_LABELS } from "@townkeep/domain/enums.js";
import {
  assertTransition,
  getStatusActions,
  isOverdue,
} from "@townkeep/domain/lifecycle.js";

const STATUSES = Object.keys(WORK_ORDER_STATUS_LABELS);

function isAllowed(status, to) {
  try {
    assertTransition({ status }, { to, hasLogEntry: status !== "open" });
    return true;
  } catch {
    return false;
  }
}

test("only the specified transitions are allowed", () => {
  const targetsByStatus = Object.fromEntries(
    STATUSES.map((status) => [
      status,
      STATUSES.filter((to) => isAllowed(status, to)),
    ]),
  );
  assert.deepEqual(targetsByStatus, {
    open: ["in_progress", "cancelled"],
    in_progress: ["on_hold", "completed", "cancelled"],
    on_hold: ["in_progress", "cancelled"],
    completed: ["in_progress"],
    cancelled: [],
  });
});

test("an invoiced order cannot be reopened", () => {
  assert.throws(
    () =>
      assertTransition(
        { status: "completed", invoiceId: "invoice" },
        { to: "in_progress" },
      ),
    { code: "invoiced" },
  );
});

test("a field worker is not offered Cancel", () => {
  const labels = getStatusActions({ status: "open" }, { role: "field" }).map(
    ({ label }) => label,
  );
  assert.deepEqual(labels, ["Start", "Complete"]);
});

test("an unfinished order is overdue from the day after its due date", () => {
  const workOrder = { status: "open", dueDate: "2026-03-01" };
  assert.deepEqual(
    [isOverdue(workOrder, "2026-03-01"), isOverdue(workOrder, "2026-03-02")],
    [false, true],
  );
});

test("a completed order is never overdue", () => {
  assert.equal(
    isOverdue({ status: "completed", dueDate: "2026-03-01" }, "2027-01-01"),
    false,
  );
});
