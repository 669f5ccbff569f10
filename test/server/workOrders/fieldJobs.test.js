import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, describe, test } from "node:test";

import { DAY_MS, HOUR_MS } from "@townkeep/domain/timeSpans.js";

import { createWorkType } from "../../support/dispatchFactories.js";
import {
  changeStatus,
  createAdmin,
  createAsset,
  createIssue,
  createTown,
  createWorkOrder,
  getWorkOrder,
  logWork,
  TEST_POSITION,
} from "../../support/factories.js";
import { createTestClock } from "../../support/testClock.js";
import { startTestServer } from "../../support/testServer.js";

const clock = createTestClock();
const server = await startTestServer({ clock });
after(server.stop);
const { admin, supervisor, worker, colleague } = await createTown(server);
const otherTown = await createTown(server);

const setSwitch = (client, fieldCanCreateOrders) =>
  client.patch(`/organizations/${client.organization.id}`, {
    fieldCanCreateOrders,
  });
await setSwitch(admin, true);

/** Returns the present time, and moves the clock on as if a device had been offline since. */
function goOffline(durationMs = HOUR_MS) {
  const savedAt = clock.now();
  clock.advance(durationMs);
  return savedAt;
}

describe("a job started in the field", () => {
  test("needs only a work type and a position", async () => {
    const workType = await createWorkType(admin, { checklist: ["Cones out"] });

    const job = await worker.post("/work-orders", {
      workTypeId: workType.id,
      ...TEST_POSITION,
    });

    assert.deepEqual(
      [job.title, job.category, job.needsReview, job.checklist[0].text],
      [workType.name, "road", true, "Cones out"],
    );
  });

  test("is assigned to its author and to who is there", async () => {
    const job = await createWorkOrder(worker, { assignees: [colleague] });

    assert.deepEqual(job.assigneeIds, [worker.member.id, colleague.member.id]);
  });

  test("dates from when the device saved it", async () => {
    const savedAt = goOffline(3 * DAY_MS);
    await createWorkOrder(admin);
    const job = await createWorkOrder(worker, { savedAt });

    const { items } = await admin.get("/work-orders", {
      to: savedAt.slice(0, 10),
    });

    assert.deepEqual([job.createdAt, job.reportedAt], [savedAt, savedAt]);
    assert.equal(items[0].id, job.id);
  });

  test("takes ticks under the device's checklist ids", async () => {
    const item = { id: randomUUID(), text: "Cones out" };
    const job = await createWorkOrder(worker, { checklistItems: [item] });

    await worker.patch(`/checklist-items/${item.id}`, { done: true });

    const { checklist } = await getWorkOrder(admin, job);
    assert.deepEqual(
      checklist.map(({ id, done }) => [id, done]),
      [[item.id, true]],
    );
  });

  test("cannot reuse another order's checklist id", async () => {
    const { checklist } = await createWorkOrder(admin, {
      checklist: ["Sweep"],
    });

    await assert.rejects(
      createWorkOrder(worker, { checklistItems: checklist }),
      { code: "taken" },
    );
  });
});

describe("a job that was queued offline is accepted", () => {
  test("with a type that was archived meanwhile", async () => {
    const { id: workTypeId } = await createWorkType(admin);
    const savedAt = goOffline();
    await admin.patch(`/work-types/${workTypeId}`, { archived: true });

    const job = await createWorkOrder(worker, { workTypeId, savedAt });

    assert.equal(job.workTypeId, workTypeId);
  });

  test("without a type that was deleted meanwhile", async () => {
    const { id: workTypeId } = await createWorkType(admin);
    const savedAt = goOffline();
    await admin.delete(`/work-types/${workTypeId}`);

    const job = await createWorkOrder(worker, { workTypeId, savedAt });

    assert.equal(job.workTypeId, null);
  });

  test("with the hours of someone who was deactivated meanwhile", async () => {
    const member = await admin.post("/members", {
      name: "Lee Leaver",
      role: "field",
      hourlyRate: 20,
    });
    const savedAt = goOffline();
    await admin.patch(`/members/${member.id}`, { active: false });

    const job = await createWorkOrder(worker, {
      assignees: [{ member }],
      savedAt,
    });
    await logWork(worker, job, {
      memberId: member.id,
      start: savedAt,
      hours: 1,
    });

    const { assigneeIds, costTotal } = await getWorkOrder(admin, job);
    assert.deepEqual([assigneeIds, costTotal], [[worker.member.id], 20]);
  });
});

describe("with the switch off", () => {
  const crew = otherTown.worker;

  test("a job is refused, whatever time it claims", async () => {
    await assert.rejects(createWorkOrder(crew, { savedAt: goOffline() }), {
      status: 403,
    });
  });

  test("a field worker gets no list of staff", async () => {
    assert.deepEqual((await crew.get("/me/coworkers")).items, []);
  });

  test("a job without settingsUpdatedAt must have been saved while it was on", async () => {
    await setSwitch(otherTown.admin, true);
    const savedAt = goOffline();
    await setSwitch(otherTown.admin, false);

    assert.equal((await createWorkOrder(crew, { savedAt })).needsReview, true);
    await assert.rejects(createWorkOrder(crew, { savedAt: goOffline() }), {
      status: 403,
    });
  });

  test("a job that has arrived can be resent", async () => {
    await setSwitch(otherTown.admin, true);
    const { id, number } = await createWorkOrder(crew, { id: randomUUID() });
    await setSwitch(otherTown.admin, false);

    assert.equal((await createWorkOrder(crew, { id })).number, number);
  });
});

describe("the office's review", () => {
  const listReviewIds = async () =>
    (await admin.get("/work-orders", { needsReview: "true" })).items.map(
      ({ id }) => id,
    );

  test("lists and counts a job until it is marked reviewed", async () => {
    const formerIds = await listReviewIds();
    await createWorkOrder(admin);
    const job = await createWorkOrder(worker);
    assert.deepEqual(await listReviewIds(), [job.id, ...formerIds]);
    assert.equal(
      (await admin.get("/dashboard")).needsReview,
      formerIds.length + 1,
    );

    await supervisor.patch(`/work-orders/${job.id}`, { needsReview: false });

    assert.deepEqual(await listReviewIds(), formerIds);
    assert.equal((await admin.get("/dashboard")).needsReview, formerIds.length);
  });

  test("offers the new reports nearby or at its address, to the office only", async () => {
    const nearby = await createIssue(admin);
    const atAddress = await createIssue(admin, {
      lat: null,
      lng: null,
      address: "9 Oak Ln",
    });
    await createIssue(admin, { lat: 43 });

    const job = await createWorkOrder(worker, { address: "9 Oak Lane" });

    const { nearbyIssues } = await getWorkOrder(admin, job);
    assert.deepEqual(
      nearbyIssues.map(({ id }) => id),
      [nearby.id, atAddress.id],
    );
    assert.equal(job.nearbyIssues, undefined);
  });
});

test("a report's page offers a completed job at its place until that is reviewed", async () => {
  const place = { lat: 41, lng: -71, address: "5 Ash Road" };
  const job = await createWorkOrder(worker, place);
  await logWork(worker, job);
  await changeStatus(worker, job, "completed");
  const issues = [
    await createIssue(admin, { ...place, address: null }),
    await createIssue(admin, { ...place, lat: null, lng: null }),
  ];
  async function listOfferedIds({ id }) {
    const { nearbyWorkOrders } = await admin.get(`/issues/${id}`);
    return nearbyWorkOrders.map((workOrder) => workOrder.id);
  }
  assert.deepEqual(await Promise.all(issues.map(listOfferedIds)), [
    [job.id],
    [job.id],
  ]);

  await admin.patch(`/work-orders/${job.id}`, { needsReview: false });

  assert.deepEqual(await Promise.all(issues.map(listOfferedIds)), [[], []]);
});

describe("access with the switch on", () => {
  test("a colleague who was not there cannot read the job", async () => {
    await assert.rejects(
      getWorkOrder(colleague, await createWorkOrder(worker)),
      { status: 404 },
    );
  });

  test("its author cannot skip or clear the review", async () => {
    const job = await createWorkOrder(worker, { needsReview: false });

    assert.equal(job.needsReview, true);
    await assert.rejects(
      worker.patch(`/work-orders/${job.id}`, { needsReview: false }),
      { status: 403 },
    );
  });

  test("a job cannot name an asset while field workers may not use assets", async () => {
    const { id: assetId } = await createAsset(admin);

    await assert.rejects(createWorkOrder(worker, { assetId }), { status: 403 });
  });

  test("posting another order's id reads nothing", async () => {
    const { id } = await createWorkOrder(admin);

    await assert.rejects(createWorkOrder(worker, { id }), { code: "taken" });
  });

  test("an author who was taken off reads nothing by resending", async () => {
    const { id } = await createWorkOrder(worker);
    await admin.patch(`/work-orders/${id}`, { assigneeIds: [] });

    assert.deepEqual(await createWorkOrder(worker, { id }), { id });
  });

  test("another organization's type, asset or member is not found", async () => {
    const foreignAdmin = await createAdmin(server);
    for (const fields of [
      { workTypeId: (await createWorkType(foreignAdmin)).id },
      { assetId: (await createAsset(foreignAdmin)).id },
      { assignees: [foreignAdmin] },
    ])
      await assert.rejects(createWorkOrder(worker, fields), { status: 404 });
  });

  test("the list of staff holds and searches only names", async () => {
    const search = async (q) =>
      (await worker.get("/me/coworkers", { q })).items;

    assert.deepEqual(await search("Carl"), [
      { id: colleague.member.id, name: "Carl Colleague" },
    ]);
    assert.deepEqual(await search(colleague.email), []);
  });
});

// Last, because it moves the clock past the end of the other tests' sessions.
describe("a job from a device that has not learned that the switch is off", () => {
  async function postJobAfter(dayCount) {
    const town = await createTown(server);
    const { updatedAt } = await setSwitch(town.admin, true);
    goOffline();
    await setSwitch(town.admin, false);
    for (let day = 0; day < dayCount; day += 1) {
      clock.advance(DAY_MS);
      await town.worker.get("/me");
    }
    return createWorkOrder(town.worker, {
      savedAt: clock.now(),
      settingsUpdatedAt: updatedAt,
    });
  }

  test("is accepted", async () => {
    assert.equal((await postJobAfter(1)).needsReview, true);
  });

  test("is refused after 30 days", () =>
    assert.rejects(postJobAfter(31), { status: 403 }));
});
