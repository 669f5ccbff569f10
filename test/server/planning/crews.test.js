import assert from "node:assert/strict";
import { after, test } from "node:test";

import { createCrew } from "../../support/dispatchFactories.js";
import { createTown } from "../../support/factories.js";
import { startTestServer } from "../../support/testServer.js";

const server = await startTestServer();
after(server.stop);
const { admin, supervisor, worker, colleague } = await createTown(server);

test("a crew cannot lose its last member", async () => {
  const { id, memberIds } = await createCrew(supervisor, [worker]);
  await assert.rejects(
    supervisor.patch(`/crews/${id}`, { removeMemberIds: memberIds }),
    { code: "invalid" },
  );
});

test("two people's additions to a crew both stand", async () => {
  const path = `/crews/${(await createCrew(supervisor, [worker])).id}`;
  await supervisor.patch(path, { addMemberIds: [colleague.member.id] });
  const { memberIds } = await admin.patch(path, {
    addMemberIds: [admin.member.id],
  });
  assert.equal(memberIds.length, 3);
});

test("a deactivated member stays in the crew, but not among its active members", async () => {
  const member = await admin.post("/members", { name: "Sue Seasonal" });
  const { id } = await createCrew(supervisor, [worker, { member }]);
  await admin.patch(`/members/${member.id}`, { active: false });
  const crew = await supervisor.patch(`/crews/${id}`, { name: "Summer" });
  assert.deepEqual(crew.memberIds, [worker.member.id, member.id]);
  assert.deepEqual(crew.activeMemberIds, [worker.member.id]);
});

test("two crews cannot share a name", async () => {
  const { name } = await createCrew(supervisor, [worker]);
  await assert.rejects(createCrew(supervisor, [colleague], { name }), {
    code: "taken",
  });
});

test("a repeated deletion is audited once", async () => {
  const { id } = await createCrew(supervisor, [worker]);
  await supervisor.delete(`/crews/${id}`);
  await supervisor.delete(`/crews/${id}`);
  const actions = server.context.db
    .prepare("SELECT action FROM audit_log WHERE record_id = ?")
    .pluck()
    .all(id);
  assert.deepEqual(actions, ["delete"]);
});
