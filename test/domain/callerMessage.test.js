import "moment-timezone";

import assert from "node:assert/strict";
import { test } from "node:test";

import { composeCallerMessage } from "@townkeep/domain/callerMessage.js";

const CALENDAR = { timeZone: "America/New_York", today: "2026-03-10" };
const ISSUE = { state: "converted", submittedAt: "2026-03-03T02:00:00.000Z" };
const ORDER = { status: "open", assigneeIds: ["ana"], dueDate: "2026-03-12" };
const finishedAt = "2026-03-09T15:00:00.000Z";

for (const [issueFields, orderFields, expected] of [
  [
    { state: "new" },
    undefined,
    "We received your report on Mar 2, 2026, and it is waiting to be reviewed.",
  ],
  [
    { state: "new", urgent: true },
    undefined,
    "We received your report on Mar 2, 2026, and it is marked urgent and waiting to be reviewed.",
  ],
  [
    { state: "rejected", rejectReason: "It is a state road." },
    undefined,
    "We looked at your report and will not be taking it on: It is a state road.",
  ],
  [
    {},
    { assigneeIds: [], dueDate: null },
    "The work is waiting for a crew, and it has no due date yet.",
  ],
  [{}, {}, "A crew is assigned to the work, and it is due by Mar 12, 2026."],
  [
    {},
    { status: "in_progress", dueDate: "2026-03-09" },
    "The work has started, and it is running later than the planned Mar 9, 2026.",
  ],
  [
    {},
    { status: "on_hold" },
    "The work has started, and it is on hold for now.",
  ],
  [
    {},
    { status: "completed", finishedAt },
    "The work was completed on Mar 9, 2026.",
  ],
  [
    { submittedAt: "2026-03-10T15:00:00.000Z" },
    { status: "completed", finishedAt },
    "The work was completed on Mar 9, 2026, before your report arrived, so please tell us if the problem is still there.",
  ],
  [
    { notFixedAt: "2026-03-10T15:00:00.000Z" },
    { status: "completed", finishedAt },
    "The work was completed on Mar 9, 2026, and we have your message that it is not fixed.",
  ],
  [
    {},
    { status: "cancelled", finishedAt },
    "The work that we planned was cancelled on Mar 9, 2026.",
  ],
]) {
  test(`the caller is told: ${expected}`, () => {
    const workOrder = orderFields && { ...ORDER, ...orderFields };
    assert.equal(
      composeCallerMessage({ ...ISSUE, ...issueFields }, workOrder, CALENDAR),
      expected,
    );
  });
}
