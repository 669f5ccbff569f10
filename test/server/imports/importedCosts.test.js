import assert from "node:assert/strict";
import { after, test } from "node:test";

import { createAdmin, logWork } from "../../support/factories.js";
import { createInvoice } from "../../support/financeFactories.js";
import { importFile } from "../../support/imports.js";
import { createProject } from "../../support/projectFactories.js";
import { acquireSharedServer } from "../../support/sharedServer.js";

const server = await acquireSharedServer();
after(server.release);

async function importCompletedOrder() {
  const admin = await createAdmin(server);
  await importFile(admin, "workOrders", [
    "Title,Status,Labor Cost,Equipment Cost",
    "Plowing,Completed,300.10,20.20",
  ]);
  const [workOrder] = (await admin.get("/work-orders")).items;
  return { admin, workOrder };
}

test("a claim and its importedCost add up to the project's cost", async () => {
  const { admin, workOrder } = await importCompletedOrder();
  const { id: projectId } = await createProject(admin);
  await admin.patch(`/work-orders/${workOrder.id}`, { projectId });
  await logWork(admin, workOrder);
  const { totals, importedCost, project } = await admin.get(
    `/projects/${projectId}/claim`,
  );

  assert.deepEqual(
    [totals.total, importedCost, project.costTotal],
    [100, 320.3, 420.3],
  );
});

test("a draft does not count imported costs as billable", async () => {
  const { admin, workOrder } = await importCompletedOrder();
  await logWork(admin, workOrder);
  const { subtotal, workOrders } = await createInvoice(admin, [workOrder]);

  assert.deepEqual([subtotal, workOrders[0].costTotal], [100, 100]);
});

test("an order with only imported work cannot be invoiced", async () => {
  const { admin, workOrder } = await importCompletedOrder();

  await assert.rejects(createInvoice(admin, [workOrder]), {
    status: 409,
    code: "bad_transition",
  });
});
