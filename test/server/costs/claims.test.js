import assert from "node:assert/strict";
import { after, describe, test } from "node:test";

import readExcelFile from "read-excel-file/node";

import {
  allocateEquipment,
  changeStatus,
  createEquipment,
  createTown,
  createWorkOrder,
  getWorkOrder,
  logWork,
} from "../../support/factories.js";
import { createInvoice, pickColumns } from "../../support/financeFactories.js";
import {
  createOutsideCost,
  createProject,
} from "../../support/projectFactories.js";
import { acquireSharedServer } from "../../support/sharedServer.js";

const server = await acquireSharedServer();
after(server.release);
const { admin, supervisor, worker, organization } = await createTown(server);
await admin.patch(`/organizations/${organization.id}`, {
  fringePct: 40,
  overtimeFringePct: 10,
});

const NIGHT_SHIFT = { start: "2026-01-12T22:00:00-05:00", hours: 8 };

/** A project with one order, and a new member who logs on it at 30 an hour. */
async function createStorm(memberFields) {
  const project = await createProject(admin);
  const workOrder = await createWorkOrder(admin, { projectId: project.id });
  const member = await admin.post("/members", {
    name: "Dan Driver",
    hourlyRate: 30,
    jobTitle: "Driver",
    ...memberFields,
  });
  return {
    project,
    workOrder,
    member,
    logShift: (fields) =>
      logWork(admin, workOrder, {
        ...NIGHT_SHIFT,
        memberId: member.id,
        ...fields,
      }),
    getClaim: (claimWindow) =>
      supervisor.get(`/projects/${project.id}/claim`, claimWindow),
  };
}

describe("a claim's labor", () => {
  test("is split at the town's midnight", async () => {
    const { logShift, getClaim } = await createStorm();
    await logShift();

    assert.deepEqual((await getClaim()).labor[0].hoursByDate, {
      "2026-01-12": 2,
      "2026-01-13": 6,
    });
  });

  test("is split at the new midnight after the clocks change", async () => {
    const { logShift, getClaim } = await createStorm();
    await logShift({ start: "2026-03-08T20:00:00-04:00", hours: 5 });

    assert.deepEqual((await getClaim()).labor[0].hoursByDate, {
      "2026-03-08": 4,
      "2026-03-09": 1,
    });
  });

  test("keeps regular time and overtime apart, each with its default benefits", async () => {
    const { logShift, getClaim } = await createStorm();
    await logShift();
    await logShift({ overtime: true, hours: 2 });

    assert.deepEqual(
      pickColumns(
        (await getClaim()).labor,
        "overtime",
        "hourlyRate",
        "pay",
        "fringe",
      ),
      [
        [false, 30, 240, 96],
        [true, 45, 90, 9],
      ],
    );
  });

  test("takes benefits that were set after the work, even of zero", async () => {
    const { member, logShift, getClaim } = await createStorm();
    await logShift();
    await admin.patch(`/members/${member.id}`, { fringePct: 0 });

    assert.equal((await getClaim()).totals.fringe, 0);
  });

  test("has benefits that only an administrator sets", async () => {
    await assert.rejects(
      supervisor.patch(`/members/${worker.member.id}`, { fringePct: 5 }),
      { status: 403 },
    );
    await assert.rejects(
      supervisor.post("/members", { name: "Nan New", overtimeFringePct: 0 }),
      { status: 403 },
    );
  });
});

describe("a claim's equipment", () => {
  test("takes the present claim rate, which leaves the order's cost alone", async () => {
    const { workOrder, getClaim } = await createStorm();
    const truck = await createEquipment(admin);
    await allocateEquipment(admin, workOrder, truck);
    await supervisor.patch(`/equipment/${truck.id}`, { claimRate: 80.25 });

    assert.equal((await getClaim()).totals.equipment, 160.5);
    assert.equal((await getWorkOrder(admin, workOrder)).costTotal, 130);
  });

  test("can be given its operator after invoicing, and stays billed", async () => {
    const { workOrder, member, logShift } = await createStorm();
    const { id } = await allocateEquipment(
      admin,
      workOrder,
      await createEquipment(admin),
    );
    await logShift();
    await changeStatus(admin, workOrder, "completed");
    await createInvoice(admin, [workOrder]);
    const use = await admin.patch(`/equipment-uses/${id}`, {
      operatorId: member.id,
    });

    assert.deepEqual([use.operatorName, use.unbilled], ["Dan Driver", false]);
  });
});

describe("a claim's window", () => {
  test("rounds a share once, across midnight too", async () => {
    const { logShift, getClaim } = await createStorm({ hourlyRate: 100 });
    await logShift();
    const { totals, days } = await getClaim({
      from: "2026-01-12T23:40:00-05:00",
      to: "2026-01-13T00:20:00-05:00",
    });

    assert.equal(totals.regularLabor, 66.67);
    assert.deepEqual(
      days.map((day) => day.regularLabor),
      [33.33, 33.34],
    );
  });

  test("takes the bills of each date that it touches", async () => {
    const { workOrder, getClaim } = await createStorm();
    for (const date of ["2026-01-11", "2026-01-12", "2026-01-13", "2026-01-14"])
      await createOutsideCost(admin, workOrder, { date });
    const { outsideCosts } = await getClaim({
      from: "2026-01-12T18:00:00-05:00",
      to: "2026-01-14T00:00:00-05:00",
    });

    assert.deepEqual(
      outsideCosts.map(({ date }) => date),
      ["2026-01-12", "2026-01-13"],
    );
  });

  test("takes materials whole, on the date that their entry began", async () => {
    const { logShift, getClaim } = await createStorm();
    await logShift({ materials: [{ desc: "Salt", qty: 2, unitCost: 70 }] });
    const getMaterials = async (from) =>
      (await getClaim({ from })).totals.materials;

    assert.equal(await getMaterials("2026-01-12T23:00:00-05:00"), 140);
    assert.equal(await getMaterials("2026-01-13T00:00:00-05:00"), 0);
  });

  test("must end after it starts", async () => {
    const { getClaim } = await createStorm();

    await assert.rejects(
      getClaim({ from: NIGHT_SHIFT.start, to: NIGHT_SHIFT.start }),
      { status: 400 },
    );
  });
});

test("a claim lists each missing detail once, with the record to correct", async () => {
  const { workOrder, member, logShift, getClaim } = await createStorm({
    hourlyRate: 0,
    jobTitle: "",
  });
  await logShift();
  const truck = await createEquipment(admin, { hourlyRate: 0 });
  const use = await allocateEquipment(admin, workOrder, truck, NIGHT_SHIFT);

  assert.deepEqual(pickColumns((await getClaim()).missing, "kind", "id"), [
    ["memberRate", member.id],
    ["jobTitle", member.id],
    ["equipmentRate", truck.id],
    ["costCode", truck.id],
    ["operator", use.id],
  ]);
});

test("a claim names a machine that lacks a claim rate when another has one", async () => {
  const { workOrder, member, getClaim } = await createStorm();
  const machines = [
    await createEquipment(admin, { costCode: "8720" }),
    await createEquipment(admin, { costCode: "8393", claimRate: 80 }),
  ];
  for (const machine of machines)
    await allocateEquipment(admin, workOrder, machine, {
      operatorId: member.id,
    });

  assert.deepEqual(pickColumns((await getClaim()).missing, "kind", "id"), [
    ["claimRate", machines[0].id],
  ]);
});

test("a claim's workbook has figures as numbers and users' text as text", async () => {
  const { project, logShift } = await createStorm({
    name: "=1+1 <b>&",
    employeeId: "007",
  });
  await logShift();
  const sheets = await readExcelFile(
    await admin.get(`/projects/${project.id}/claim.xlsx`),
  );
  const { data } = sheets.find(({ sheet }) => sheet === "Labor");

  assert.deepEqual(
    data.find((row) => row[1] === "Regular"),
    ["=1+1 <b>&", "Regular", "Driver", "007", 2, 6, 8, 30, 12, 336],
  );
});
