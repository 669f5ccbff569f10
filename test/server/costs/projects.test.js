import assert from "node:assert/strict";
import { after, test } from "node:test";

import pick from "lodash/pick.js";

import {
  createAdmin,
  createTown,
  createWorkOrder,
  getWorkOrder,
} from "../../support/factories.js";
import {
  createCompletedOrder,
  createInvoice,
  pickColumns,
} from "../../support/financeFactories.js";
import {
  createOutsideCost,
  createProject,
} from "../../support/projectFactories.js";
import { acquireSharedServer } from "../../support/sharedServer.js";

const server = await acquireSharedServer();
after(server.release);
const { admin, worker, organization } = await createTown(server);

const listOrderIds = async (query) =>
  (await admin.get("/work-orders", query)).items.map(({ id }) => id);

test("a project sums its orders by kind of cost and by status", async () => {
  const { id: projectId } = await createProject(admin);
  await createCompletedOrder(admin, { orderFields: { projectId } });
  await createOutsideCost(admin, await createWorkOrder(admin, { projectId }));
  await createCompletedOrder(admin);

  const expected = {
    costTotal: 600,
    laborCost: 100,
    outsideCost: 500,
    orderCounts: { completed: 1, open: 1 },
  };
  assert.deepEqual(
    pick(await admin.get(`/projects/${projectId}`), Object.keys(expected)),
    expected,
  );
});

test("open and invoiced orders join a project together", async () => {
  const { id: projectId } = await createProject(admin);
  const invoicedOrder = await createCompletedOrder(admin);
  await createInvoice(admin, [invoicedOrder]);
  const workOrderIds = [(await createWorkOrder(admin)).id, invoicedOrder.id];
  await admin.post("/work-orders/bulk-edit", { workOrderIds, projectId });

  assert.deepEqual(await listOrderIds({ projectId }), workOrderIds);
});

test("orders are found by their project's new name", async () => {
  const { id: projectId } = await createProject(admin);
  const workOrder = await createWorkOrder(admin, { projectId });
  await admin.patch(`/projects/${projectId}`, { name: "Hurricane Zelda" });

  assert.deepEqual(await listOrderIds({ q: "zelda" }), [workOrder.id]);
});

test("a report groups and filters by project", async () => {
  const { id: projectId } = await createProject(admin, { name: "Paving" });
  await createCompletedOrder(admin, { orderFields: { projectId } });
  const { rows } = await admin.get("/reports", {
    groupBy: "project",
    projectId,
    from: "2026-01-01",
    to: "2026-01-31",
  });

  assert.deepEqual(pickColumns(rows, "key", "label", "cost"), [
    [projectId, "Paving", 100],
  ]);
});

test("an order cannot join another organization's project", async () => {
  const { id: projectId } = await createProject(await createAdmin(server));

  await assert.rejects(createWorkOrder(admin, { projectId }), { status: 404 });
});

test("a job started in the field cannot choose a project", async () => {
  await admin.patch(`/organizations/${organization.id}`, {
    fieldCanCreateOrders: true,
  });
  const { id: projectId } = await createProject(admin);
  const job = await createWorkOrder(worker, { projectId });

  assert.equal((await getWorkOrder(admin, job)).projectId, null);
});
