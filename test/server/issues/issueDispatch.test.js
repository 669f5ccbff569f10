import assert from "node:assert/strict";
import { after, describe, test } from "node:test";

import {
  changeStatus,
  createIssue,
  createTown,
  createWorkOrder,
  logWork,
} from "../../support/factories.js";
import { createPairedApp } from "../../support/open311Client.js";
import { acquireSharedServer } from "../../support/sharedServer.js";

const server = await acquireSharedServer();
after(server.release);
const { admin, supervisor, worker } = await createTown(server);

const decideIssue = ({ id }, action, body) =>
  supervisor.post(`/issues/${id}/${action}`, body);
const convertEach = (issues, fields) =>
  supervisor.post("/issues/convert-each", {
    issueIds: issues.map(({ id }) => id),
    ...fields,
  });

describe("converting each report", () => {
  test("makes an order at each place, with the shared assignees and date", async () => {
    const issues = [
      await createIssue(admin, { lat: 42.1 }),
      await createIssue(admin, { lat: 42.2 }),
    ];
    const assigneeIds = [worker.member.id];
    const { items } = await convertEach(issues, {
      assigneeIds,
      dueDate: "2027-03-01",
    });
    assert.deepEqual(
      items.map((order) => [
        order.sourceIssueId,
        order.lat,
        order.assigneeIds,
        order.dueDate,
      ]),
      issues.map(({ id, lat }) => [id, lat, assigneeIds, "2027-03-01"]),
    );
  });

  test("names the reports that lack something, and converts the rest", async () => {
    const issues = [
      await createIssue(admin, { lat: 0, lng: 0 }),
      await createIssue(admin, {
        lat: null,
        lng: null,
        address: "4 Mill Lane",
      }),
      await createIssue(admin),
    ];
    const { items, skipped } = await convertEach(issues, { requirePin: true });
    assert.deepEqual(
      items.map(({ sourceIssueId }) => sourceIssueId),
      [issues[2].id],
    );
    assert.deepEqual(
      skipped.map(({ id, reason }) => [id, reason]),
      [
        [issues[0].id, "no_location"],
        [issues[1].id, "no_pin"],
      ],
    );
  });

  test("makes no second order when it is resent", async () => {
    const issues = [await createIssue(admin)];
    await convertEach(issues);
    const { items, skipped } = await convertEach(issues);
    assert.deepEqual([items, skipped[0].reason], [[], "already_triaged"]);
  });
});

describe("a report whose order was cancelled", () => {
  async function createCancelledConversion() {
    const issue = await createIssue(admin);
    const cancelledOrder = await decideIssue(issue, "convert");
    await changeStatus(admin, cancelledOrder, "cancelled");
    return {
      issue,
      cancelledOrder,
      workOrderId: (await createWorkOrder(admin)).id,
    };
  }

  test("can be linked to another order", async () => {
    const { issue, workOrderId } = await createCancelledConversion();
    const linked = await decideIssue(issue, "duplicate", { workOrderId });
    assert.deepEqual(
      [linked.state, linked.workOrderId],
      ["duplicate", workOrderId],
    );
  });

  test("returns to its own order on undo, so it is never converted twice", async () => {
    const { issue, cancelledOrder, workOrderId } =
      await createCancelledConversion();
    await decideIssue(issue, "duplicate", { workOrderId });
    const restored = await decideIssue(issue, "restore");
    assert.deepEqual(
      [restored.state, restored.workOrderId],
      ["converted", cancelledOrder.id],
    );
  });

  test("is joined by no duplicates", async () => {
    const { cancelledOrder } = await createCancelledConversion();
    await assert.rejects(
      decideIssue(await createIssue(admin), "duplicate", {
        workOrderId: cancelledOrder.id,
      }),
      { code: "bad_transition" },
    );
  });
});

test("a rejected report says who rejected it", async () => {
  const issue = await decideIssue(await createIssue(admin), "reject", {
    reason: "Private",
  });
  assert.equal(issue.decidedByName, supervisor.member.name);
});

test("a paired app's position of 0, 0 is no position", async () => {
  const app = await createPairedApp(admin);
  const { lat, lng } = await admin.get(
    `/issues/${await app.submitReport({ lat: 0, long: 0 })}`,
  );
  assert.deepEqual([lat, lng], [null, null]);
});

describe("refuseEarlierFinish", () => {
  async function createCompletedOrder() {
    const workOrder = await createWorkOrder(admin);
    await logWork(admin, workOrder);
    await changeStatus(admin, workOrder, "completed", {
      at: "2026-01-12T15:00:00Z",
    });
    return workOrder;
  }

  async function linkIssues(submissionTimes) {
    const issues = await Promise.all(
      submissionTimes.map((submittedAt) => createIssue(admin, { submittedAt })),
    );
    return decideIssue(issues[0], "duplicate", {
      workOrderId: (await createCompletedOrder()).id,
      otherIssueIds: issues.slice(1).map(({ id }) => id),
      refuseEarlierFinish: true,
    });
  }

  test("links a report that arrived before the work was finished", async () => {
    const { state } = await linkIssues(["2026-01-11T12:00:00Z"]);
    assert.equal(state, "duplicate");
  });

  test("refuses when any of the reports arrived afterwards", () =>
    assert.rejects(
      linkIssues(["2026-01-11T12:00:00Z", "2026-01-13T12:00:00Z"]),
      { code: "bad_transition" },
    ));
});
