import assert from "node:assert/strict";
import { after, describe, test } from "node:test";

import { DAY_MS } from "@townkeep/domain/timeSpans.js";

import {
  changeStatus,
  createAdmin,
  createEquipment,
  createStaffClient,
  createTown,
  createUniqueEmail,
  createWorkOrder,
  registerAccount,
  TEST_PASSWORD,
} from "../../support/factories.js";
import { createTestClock } from "../../support/testClock.js";
import { startTestServer } from "../../support/testServer.js";
import { waitUntil } from "../../support/waitUntil.js";

const clock = createTestClock();
const server = await startTestServer({ clock });
after(server.stop);
const { admin, supervisor, worker, colleague } = await createTown(server);

const getPath = ({ member }) => `/members/${member.id}`;

async function inviteNewMember(fields) {
  const member = await admin.post("/members", {
    name: "Ana",
    email: createUniqueEmail(),
    ...fields,
  });
  await admin.post("/invites", { memberId: member.id });
  return { member, ...(await server.mail.takeMail(member.email)) };
}

function acceptInvite(code, fields) {
  return server
    .createClient()
    .post("/invites/accept", { code, password: TEST_PASSWORD, ...fields });
}

describe("invites", () => {
  test("accepting links the login to the existing staff record, with its rate and orders", async () => {
    const { member, code } = await inviteNewMember({
      email: "Ana@Town.example",
      hourlyRate: 28,
    });
    const workOrder = await createWorkOrder(admin, {
      assigneeIds: [member.id],
    });
    await acceptInvite(code);

    const session = await server.createClient().post("/auth/login", {
      email: "ana@town.example",
      password: TEST_PASSWORD,
    });
    const { items } = await server
      .createClient(session.token)
      .get("/work-orders");
    assert.deepEqual(
      [session.member.id, session.member.hourlyRate, items.map(({ id }) => id)],
      [member.id, 28, [workOrder.id]],
    );
  });

  test("the mailed link opens the app's invite screen", async () => {
    const { link, code } = await inviteNewMember();
    assert.equal(link, `${server.url}/app/invite?code=${code}`);
  });

  test("a code works once", async () => {
    const { code } = await inviteNewMember();
    await acceptInvite(code);
    await assert.rejects(acceptInvite(code), { status: 400, code: "bad_code" });
  });

  test("a code expires after 7 days", async () => {
    const { code } = await inviteNewMember();
    clock.advance(7 * DAY_MS);
    await assert.rejects(acceptInvite(code), { code: "bad_code" });
  });

  test("an invite whose link has expired reads expired", async () => {
    const invite = await inviteNewMember();
    const getInviteStatus = async () =>
      (await admin.get(getPath(invite))).inviteStatus;
    await waitUntil(async () => (await getInviteStatus()) === "sent");

    clock.advance(7 * DAY_MS);

    assert.equal(await getInviteStatus(), "expired");
  });

  test("changing the address cancels the invite", async () => {
    const invite = await inviteNewMember();
    await admin.patch(getPath(invite), { email: createUniqueEmail() });
    await assert.rejects(acceptInvite(invite.code), { code: "bad_code" });
  });

  test("signing up with an invited address gives no membership", async () => {
    const { member } = await inviteNewMember();
    const account = await registerAccount(server, { email: member.email });
    await assert.rejects(account.get("/me"), { code: "no_membership" });
  });

  test("accepting ends the sessions of whoever signed up with the address first", async () => {
    const { member, code } = await inviteNewMember();
    const account = await registerAccount(server, { email: member.email });
    await acceptInvite(code);
    await assert.rejects(account.get("/me"), { code: "unauthenticated" });
  });

  test("a member of another organization must confirm leaving it", async () => {
    const { email } = await createAdmin(server);
    const { code, member } = await inviteNewMember({ email });
    await assert.rejects(acceptInvite(code), {
      status: 409,
      code: "already_member",
    });
    assert.equal(
      (await acceptInvite(code, { leaveCurrent: true })).member.id,
      member.id,
    );
  });

  test("the last administrator cannot leave an organization that holds work", async () => {
    const otherAdmin = await createAdmin(server);
    await createWorkOrder(otherAdmin);
    const { code } = await inviteNewMember({ email: otherAdmin.email });
    await assert.rejects(acceptInvite(code, { leaveCurrent: true }), {
      code: "last_admin",
    });
  });

  test("an undeliverable invite shows on the staff record", async (testContext) => {
    server.mail.rejectionCode = 550;
    testContext.after(() =>
      Object.assign(server.mail, { rejectionCode: null }),
    );
    const member = await admin.post("/members", {
      name: "Typo",
      email: createUniqueEmail(),
    });
    await admin.post("/invites", { memberId: member.id });

    const getInviteStatus = async () =>
      (await admin.get(getPath({ member }))).inviteStatus;
    await waitUntil(async () => (await getInviteStatus()) !== "queued");
    assert.equal(await getInviteStatus(), "failed");
  });
});

describe("the last administrator", () => {
  test("cannot be demoted while the second one's invite is unaccepted", async () => {
    await inviteNewMember({ role: "admin" });
    await assert.rejects(admin.patch(getPath(admin), { role: "supervisor" }), {
      status: 409,
      code: "last_admin",
    });
  });

  test("cannot be deactivated", async () => {
    await assert.rejects(admin.patch(getPath(admin), { active: false }), {
      code: "last_admin",
    });
  });

  test("remains when two administrators demote each other at once", async () => {
    const first = await createAdmin(server);
    const second = await createStaffClient(server, first, { role: "admin" });
    const results = await Promise.allSettled([
      first.patch(getPath(second), { role: "field" }),
      second.patch(getPath(first), { role: "field" }),
    ]);
    assert.deepEqual(results.map(({ status }) => status).sort(), [
      "fulfilled",
      "rejected",
    ]);
  });
});

describe("editing staff", () => {
  const FORBIDDEN_EDITS = [
    ["a supervisor cannot set a rate", supervisor, worker, { hourlyRate: 99 }],
    ["a supervisor cannot set a role", supervisor, worker, { role: "admin" }],
    [
      "a supervisor cannot deactivate office staff",
      supervisor,
      admin,
      { active: false },
    ],
    [
      "a field worker cannot set their own rate",
      worker,
      worker,
      { hourlyRate: 99 },
    ],
    [
      "a field worker cannot rename a colleague",
      worker,
      colleague,
      { name: "Other" },
    ],
    [
      "nobody else can change the address of a member with a login",
      admin,
      worker,
      { email: "other@town.example" },
    ],
  ];
  for (const [name, actor, target, patch] of FORBIDDEN_EDITS) {
    test(name, () =>
      assert.rejects(actor.patch(getPath(target), patch), {
        status: 403,
        code: "forbidden",
      }),
    );
  }

  test("a supervisor cannot add staff with a rate", () =>
    assert.rejects(
      supervisor.post("/members", { name: "New", hourlyRate: 20 }),
      { status: 403 },
    ));

  test("a supervisor can add field staff who have no address", async () => {
    const { role, email } = await supervisor.post("/members", {
      name: "Seasonal",
    });
    assert.deepEqual({ role, email }, { role: "field", email: null });
  });

  test("everyone can edit their own phone number", async () => {
    assert.equal(
      (await worker.patch(getPath(worker), { phone: "555-0100" })).phone,
      "555-0100",
    );
  });

  test("two staff records cannot share an address", () =>
    assert.rejects(
      admin.post("/members", {
        name: "Twin",
        email: worker.email.toUpperCase(),
      }),
      { status: 409, code: "taken" },
    ));

  test("a deactivated member is blocked at their next request", async () => {
    const departingMember = await createStaffClient(server, admin);
    await supervisor.patch(getPath(departingMember), { active: false });
    await assert.rejects(departingMember.get("/work-orders"), {
      status: 401,
      code: "inactive",
    });
  });

  test("a deactivated member cannot sign in", async () => {
    const departingMember = await createStaffClient(server, admin);
    await admin.patch(getPath(departingMember), { active: false });
    await assert.rejects(
      server.createClient().post("/auth/login", {
        email: departingMember.email,
        password: TEST_PASSWORD,
      }),
      { code: "inactive" },
    );
  });
});

describe("work left with a deactivated member", () => {
  async function createAbandonedOrder() {
    const owner = await createAdmin(server);
    const { id } = await owner.post("/members", { name: "Walter" });
    const workOrder = await createWorkOrder(owner, { assigneeIds: [id] });
    await owner.patch(`/members/${id}`, { active: false });
    const listFlagged = async () =>
      (await owner.get("/dashboard/deactivated-assignees")).items;
    return { owner, id, workOrder, listFlagged };
  }

  test("is counted for Home", async () => {
    const { id, listFlagged } = await createAbandonedOrder();
    assert.deepEqual(await listFlagged(), [
      { id, name: "Walter", workOrderCount: 1, scheduleCount: 0 },
    ]);
  });

  test("is not counted once it is finished", async () => {
    const { owner, workOrder, listFlagged } = await createAbandonedOrder();
    await changeStatus(owner, workOrder, "cancelled", { note: "Not needed" });
    assert.deepEqual(await listFlagged(), []);
  });

  test("does not include a schedule that has ended", async () => {
    const owner = await createAdmin(server);
    const { id } = await owner.post("/members", { name: "Walter" });
    const schedule = await owner.post("/schedules", {
      title: "Plow",
      category: "road",
      priority: "normal",
      address: "Mill Road",
      onDemand: true,
      assigneeIds: [id],
    });
    await owner.post(`/schedules/${schedule.id}/end`);
    await owner.patch(`/members/${id}`, { active: false });
    const { items } = await owner.get("/dashboard/deactivated-assignees");
    assert.deepEqual(items, []);
  });

  test("is marked on the order", async () => {
    const { owner, id, workOrder } = await createAbandonedOrder();
    const { assignees } = await owner.get(`/work-orders/${workOrder.id}`);
    assert.deepEqual(assignees, [{ id, name: "Walter", deactivated: true }]);
  });
});

describe("an hourly rate", () => {
  test("that is blank means no rate", async () => {
    assert.equal(
      (await createEquipment(admin, { hourlyRate: " " })).hourlyRate,
      0,
    );
  });

  test("that a patch omits is kept", async () => {
    assert.equal(
      (await admin.patch(getPath(worker), { phone: "555-0101" })).hourlyRate,
      30,
    );
  });
});
