import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, describe, test } from "node:test";

import { uploadPdf } from "../../support/commentFactories.js";
import {
  changeStatus,
  createAdmin,
  createAsset,
  createTown,
  createWorkOrder,
  getWorkOrder,
  logWork,
} from "../../support/factories.js";
import {
  createCompletedOrder,
  createInvoice,
  parseCsv,
  pickColumns,
} from "../../support/financeFactories.js";
import { createOutsideCost } from "../../support/projectFactories.js";
import { acquireSharedServer } from "../../support/sharedServer.js";

const server = await acquireSharedServer();
after(server.release);
const { admin, supervisor, worker, organization } = await createTown(server);

const getCostTotal = async (workOrder) =>
  (await getWorkOrder(admin, workOrder)).costTotal;

describe("an outside cost", () => {
  test("adds to the order's cost, and a credit subtracts", async () => {
    const workOrder = await createCompletedOrder(admin);
    await createOutsideCost(supervisor, workOrder, { amount: 500.1 });
    await createOutsideCost(supervisor, workOrder, { amount: -0.2 });

    assert.equal(await getCostTotal(workOrder), 599.9);
  });

  test("counts once when it is sent twice", async () => {
    const workOrder = await createWorkOrder(admin);
    const id = randomUUID();
    await createOutsideCost(admin, workOrder, { id });
    await createOutsideCost(admin, workOrder, { id });

    assert.equal(await getCostTotal(workOrder), 500);
  });

  test("refuses a fraction of a cent", async () => {
    const workOrder = await createWorkOrder(admin);

    await assert.rejects(
      createOutsideCost(admin, workOrder, { amount: 1.005 }),
      {
        fields: { amount: "Use at most 2 decimals." },
      },
    );
  });

  test("does not stand in for a log entry on completion", async () => {
    const workOrder = await createWorkOrder(admin);
    await createOutsideCost(admin, workOrder);
    await changeStatus(admin, workOrder, "in_progress");

    await assert.rejects(changeStatus(admin, workOrder, "completed"), {
      code: "needs_log_entry",
    });
  });

  test("is audited from its creation to its deletion", async () => {
    const workOrder = await createWorkOrder(admin);
    const { id } = await createOutsideCost(admin, workOrder);
    await admin.patch(`/outside-costs/${id}`, { amount: 450 });
    await admin.delete(`/outside-costs/${id}`);
    const { audit } = await getWorkOrder(admin, workOrder);

    assert.deepEqual(
      audit.map((entry) => [
        entry.action,
        (entry.after ?? entry.before).amount,
      ]),
      [
        ["create", 500],
        ["update", 450],
        ["delete", 450],
      ],
    );
  });

  test("stays on its date when the time zone changes", async () => {
    const client = await createAdmin(server);
    const date = "2026-02-01";
    await createOutsideCost(client, await createWorkOrder(client), { date });
    await client.patch(`/organizations/${client.organization.id}`, {
      timeZone: "Pacific/Honolulu",
    });
    const [row] = parseCsv(
      await client.get("/reports.csv", {
        groupBy: "month",
        from: date,
        to: date,
      }),
    );

    assert.equal(row["Outside costs (USD)"], 500);
  });
});

describe("on an invoice, an outside cost", () => {
  async function createInvoicedBill() {
    const workOrder = await createCompletedOrder(admin);
    const cost = await createOutsideCost(admin, workOrder, { reference: "77" });
    return {
      workOrder,
      cost,
      invoice: await createInvoice(admin, [workOrder]),
    };
  }

  test("has a line of its own", async () => {
    const { workOrder, invoice } = await createInvoicedBill();

    assert.deepEqual(pickColumns(invoice.lines, "desc", "unitPrice").at(-1), [
      `#${workOrder.number} Patch pothole: Acme Paving, bill 77`,
      500,
    ]);
  });

  test("is locked", async () => {
    const path = `/outside-costs/${(await createInvoicedBill()).cost.id}`;

    await assert.rejects(admin.patch(path, { amount: 1 }), {
      code: "invoiced",
    });
    await assert.rejects(admin.delete(path), { code: "invoiced" });
  });

  test("cannot take the total below zero", async () => {
    const workOrder = await createCompletedOrder(admin);
    await createOutsideCost(admin, workOrder, { amount: -100.01 });

    await assert.rejects(createInvoice(admin, [workOrder]), {
      status: 400,
      message: /nothing to bill/,
    });
  });

  test("that arrives later is unbilled", async () => {
    const { workOrder } = await createInvoicedBill();
    await createOutsideCost(admin, workOrder, {
      amount: -40,
      date: "2030-01-01",
    });

    assert.equal((await getWorkOrder(admin, workOrder)).unbilledCost, -40);
  });
});

describe("a field worker", () => {
  test("gets the same answers whatever a bill's amount is", async () => {
    await admin.patch(`/organizations/${organization.id}`, {
      fieldCanUseAssets: true,
    });
    const asset = await createAsset(admin);
    const workOrder = await createWorkOrder(admin, {
      assignees: [worker],
      assetId: asset.id,
    });
    await logWork(worker, workOrder);
    await changeStatus(worker, workOrder, "completed");
    await createInvoice(admin, [workOrder]);
    const { id } = await createOutsideCost(admin, workOrder);
    const paths = [
      `/work-orders/${workOrder.id}`,
      "/work-orders",
      `/assets/${asset.id}`,
      "/assets",
      "/dashboard",
      "/notifications",
    ];
    async function readAnswers() {
      const responses = await Promise.all(
        paths.map((path) => worker.request("GET", path)),
      );
      return JSON.stringify(
        responses.map(({ body }) => body),
        (key, value) => (key === "updatedAt" ? undefined : value),
      );
    }
    const answersBefore = await readAnswers();
    await admin.patch(`/outside-costs/${id}`, { amount: 7654.32 });

    assert.equal(await readAnswers(), answersBefore);
  });

  test("cannot download a bill's file, which the office can", async () => {
    const workOrder = await createWorkOrder(admin, { assignees: [worker] });
    const key = await uploadPdf(admin);
    await createOutsideCost(admin, workOrder, { mediaKeys: [key] });
    const getStatus = async (client) =>
      (await client.request("GET", `/media/${key}`)).status;

    assert.deepEqual(
      [await getStatus(worker), await getStatus(supervisor)],
      [404, 200],
    );
  });
});
