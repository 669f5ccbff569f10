import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, describe, test } from "node:test";

import times from "lodash/times.js";

import {
  createAdmin,
  createIssue,
  createTown,
  createWorkOrder,
  getWorkOrder,
  TEST_POSITION,
  uploadPhoto,
} from "../../support/factories.js";
import { acquireSharedServer } from "../../support/sharedServer.js";

const server = await acquireSharedServer();
after(server.release);
const { supervisor, worker, colleague } = await createTown(server);

const decideIssue = (issue, action, body) =>
  supervisor.post(`/issues/${issue.id}/${action}`, body);
const getIssue = (issue) => supervisor.get(`/issues/${issue.id}`);
const createIssues = (count) =>
  Promise.all(times(count, () => createIssue(supervisor)));

async function getStates(issues) {
  return (await Promise.all(issues.map(getIssue))).map(({ state }) => state);
}

describe("converting", () => {
  test("fills the order from the report", async () => {
    const issue = await createIssue(supervisor, { address: "12 Main Street" });
    const { title, description, category, lat, lng, address } =
      await decideIssue(issue, "convert");
    assert.deepEqual(
      { title, description, category, lat, lng, address },
      {
        title: issue.text,
        description: issue.text,
        category: "road",
        address: "12 Main Street",
        ...TEST_POSITION,
      },
    );
  });

  test("links the report and the order both ways", async () => {
    const issue = await createIssue(supervisor);
    const workOrder = await decideIssue(issue, "convert");
    const { state, workOrderId } = await getIssue(issue);
    assert.deepEqual(
      [state, workOrderId, workOrder.sourceIssueId],
      ["converted", workOrder.id, issue.id],
    );
  });

  test("prefers the fields that were sent", async () => {
    const issue = await createIssue(supervisor);
    const { title, priority } = await decideIssue(issue, "convert", {
      title: "Patch it",
      priority: "high",
    });
    assert.deepEqual([title, priority], ["Patch it", "high"]);
  });

  test("makes an order without a pin from a report that has only an address", async () => {
    const issue = await createIssue(supervisor, {
      lat: null,
      lng: null,
      address: "Mill Road",
    });
    const { lat, address } = await decideIssue(issue, "convert");
    assert.deepEqual([lat, address], [null, "Mill Road"]);
  });

  test("takes a pin for a report that has only an address", async () => {
    const issue = await createIssue(supervisor, {
      lat: null,
      lng: null,
      address: "Mill Road",
    });
    assert.equal(
      (await decideIssue(issue, "convert", TEST_POSITION)).lat,
      TEST_POSITION.lat,
    );
  });

  test("succeeds once when two people try at the same time", async () => {
    const { id } = await createIssue(supervisor);
    const responses = await Promise.all(
      times(2, () => supervisor.request("POST", `/issues/${id}/convert`)),
    );
    assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 409]);
  });

  test("answers a replay with the same order", async () => {
    const issue = await createIssue(supervisor);
    const input = { id: randomUUID() };
    const { number } = await decideIssue(issue, "convert", input);
    assert.equal((await decideIssue(issue, "convert", input)).number, number);
  });

  test("cannot be undone", async () => {
    const issue = await createIssue(supervisor);
    await decideIssue(issue, "convert");
    await assert.rejects(decideIssue(issue, "restore"), {
      code: "already_triaged",
    });
  });

  test("gives the assignee all the text and photos, and no contact details", async () => {
    const text = `${"Pothole. ".repeat(44)}End.`;
    const photoKeys = await Promise.all(
      times(3, () => uploadPhoto(supervisor)),
    );
    const issue = await createIssue(supervisor, {
      text,
      photoKeys,
      reporterContact: "helen@mail.example",
    });
    const workOrder = await decideIssue(issue, "convert", {
      assigneeIds: [worker.member.id],
    });

    const detail = await getWorkOrder(worker, workOrder);
    assert.deepEqual([detail.description, detail.issues[0].text], [text, text]);
    assert.deepEqual(detail.issues[0].photoKeys, photoKeys);
    for (const key of photoKeys)
      assert.equal((await worker.request("GET", `/media/${key}`)).status, 200);
    assert.doesNotMatch(JSON.stringify(detail), /helen/);
  });

  test("keeps the photos from a field worker who is not assigned", async () => {
    const key = await uploadPhoto(supervisor);
    const issue = await createIssue(supervisor, { photoKeys: [key] });
    await decideIssue(issue, "convert", { assigneeIds: [worker.member.id] });
    await assert.rejects(colleague.get(`/media/${key}`), { code: "not_found" });
  });
});

describe("marking as duplicate", () => {
  test("shows the report on the order", async () => {
    const issue = await createIssue(supervisor);
    const workOrder = await createWorkOrder(supervisor);
    await decideIssue(issue, "duplicate", { workOrderId: workOrder.id });
    const [{ id, state }] = (await getWorkOrder(supervisor, workOrder)).issues;
    assert.deepEqual([id, state], [issue.id, "duplicate"]);
  });

  test("can be undone", async () => {
    const issue = await createIssue(supervisor);
    await decideIssue(issue, "duplicate", {
      workOrderId: (await createWorkOrder(supervisor)).id,
    });
    const { state, workOrderId } = await decideIssue(issue, "restore");
    assert.deepEqual([state, workOrderId], ["new", null]);
  });

  test("refuses another organization's order", async () => {
    const issue = await createIssue(supervisor);
    const { id: workOrderId } = await createWorkOrder(
      await createAdmin(server),
    );
    await assert.rejects(decideIssue(issue, "duplicate", { workOrderId }), {
      code: "not_found",
    });
  });
});

describe("rejecting", () => {
  test("stores the reason", async () => {
    const { state, rejectReason } = await decideIssue(
      await createIssue(supervisor),
      "reject",
      { reason: "Private" },
    );
    assert.deepEqual([state, rejectReason], ["rejected", "Private"]);
  });

  test("needs a reason", async () => {
    await assert.rejects(
      decideIssue(await createIssue(supervisor), "reject", { reason: " " }),
      { fields: { reason: "Give a reason." } },
    );
  });

  test("can be undone", async () => {
    const issue = await createIssue(supervisor);
    await decideIssue(issue, "reject", { reason: "Private" });
    const { state, rejectReason } = await decideIssue(issue, "restore");
    assert.deepEqual([state, rejectReason], ["new", null]);
  });
});

describe("several reports at once", () => {
  test("become one order and its duplicates", async () => {
    const [issue, ...others] = await createIssues(3);
    const workOrder = await decideIssue(issue, "convert", {
      otherIssueIds: others.map(({ id }) => id),
    });
    assert.equal(workOrder.issues.length, 3);
    assert.deepEqual(await getStates([issue, ...others]), [
      "converted",
      "duplicate",
      "duplicate",
    ]);
  });

  test("are marked as duplicates", async () => {
    const [issue, other] = await createIssues(2);
    const { id: workOrderId } = await createWorkOrder(supervisor);
    await decideIssue(issue, "duplicate", {
      workOrderId,
      otherIssueIds: [other.id],
    });
    assert.deepEqual(await getStates([issue, other]), [
      "duplicate",
      "duplicate",
    ]);
  });

  test("are rejected and restored", async () => {
    const [issue, other] = await createIssues(2);
    await decideIssue(issue, "reject", {
      reason: "Private",
      otherIssueIds: [other.id],
    });
    assert.deepEqual(await getStates([issue, other]), ["rejected", "rejected"]);
    await decideIssue(issue, "restore", { otherIssueIds: [other.id] });
    assert.deepEqual(await getStates([issue, other]), ["new", "new"]);
  });

  test("all stay as they were when one is already handled", async () => {
    const [issue, other] = await createIssues(2);
    await decideIssue(other, "reject", { reason: "Private" });
    await assert.rejects(
      decideIssue(issue, "reject", {
        reason: "Private",
        otherIssueIds: [other.id],
      }),
      { code: "already_triaged" },
    );
    assert.deepEqual(await getStates([issue, other]), ["new", "rejected"]);
  });

  test("are converted without one that was handled meanwhile", async () => {
    const [issue, other] = await createIssues(2);
    await decideIssue(other, "reject", { reason: "Private" });
    await decideIssue(issue, "convert", { otherIssueIds: [other.id] });
    assert.deepEqual(await getStates([issue, other]), [
      "converted",
      "rejected",
    ]);
  });
});

test("each decision names the next new report, wrapping around until none is left", async () => {
  const admin = await createAdmin(server);
  const oldest = await createIssue(admin);
  const middle = await createIssue(admin);
  const newest = await createIssue(admin);
  const nextIds = [];
  for (const { id } of [middle, oldest, newest])
    nextIds.push((await admin.post(`/issues/${id}/convert`)).nextIssueId);
  assert.deepEqual(nextIds, [oldest.id, newest.id, null]);
});

test("a field worker cannot triage", async () => {
  const { id } = await createIssue(worker);
  for (const action of ["convert", "duplicate", "reject", "restore"])
    await assert.rejects(worker.post(`/issues/${id}/${action}`), {
      code: "forbidden",
    });
});
