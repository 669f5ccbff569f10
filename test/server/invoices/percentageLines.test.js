import assert from "node:assert/strict";
import { after, test } from "node:test";

import { createAdmin } from "../../support/factories.js";
import {
  createCompletedOrder,
  createInvoice,
} from "../../support/financeFactories.js";
import { acquireSharedServer } from "../../support/sharedServer.js";

const OVERHEAD = { desc: "Overhead", percent: 10, percentOf: "subtotal" };
const BENEFITS = { desc: "Benefits", percent: 35, percentOf: "labor" };

const server = await acquireSharedServer();
after(server.release);
const admin = await createAdmin(server);

/** Labor of 100 and a material of 50.05, followed by `addedLines`. */
async function createDraft(...addedLines) {
  const materials = [{ desc: "Post", qty: 1, unitCost: 50.05 }];
  const { id } = await createInvoice(
    admin,
    [await createCompletedOrder(admin, { materials })],
    { taxRatePct: 0 },
  );
  for (const line of addedLines)
    await admin.post(`/invoices/${id}/lines`, line);
  return admin.get(`/invoices/${id}`);
}

const listPrices = ({ lines }) => lines.map(({ unitPrice }) => unitPrice);
const getLinePath = ({ id, lines }, index) =>
  `/invoices/${id}/lines/${lines[index].id}`;

test("overhead is on the subtotal with benefits, which are on labor alone", async () => {
  const draft = await createDraft(OVERHEAD, BENEFITS);

  assert.deepEqual(listPrices(draft), [100, 50.05, 18.51, 35]);
  assert.equal(draft.total, 203.56);
});

test("two percentages of the subtotal do not compound", async () => {
  const draft = await createDraft(OVERHEAD, { ...OVERHEAD, desc: "Handling" });

  assert.deepEqual(listPrices(draft), [100, 50.05, 15.01, 15.01]);
});

test("percentages follow an edited line", async () => {
  const draft = await admin.patch(getLinePath(await createDraft(BENEFITS), 0), {
    qty: 2,
  });

  assert.equal(draft.total, 320.05);
});

test("percentages follow a removed line", async () => {
  const draft = await admin.delete(getLinePath(await createDraft(OVERHEAD), 1));

  assert.equal(draft.total, 110);
});

test("percentages follow an added order", async () => {
  const { id } = await createDraft(BENEFITS);
  const draft = await admin.patch(`/invoices/${id}`, {
    addWorkOrderIds: [(await createCompletedOrder(admin)).id],
  });

  assert.deepEqual(listPrices(draft), [100, 50.05, 100, 70]);
  assert.equal(draft.total, 320.05);
});

test("a changed percent is worked out again", async () => {
  const draft = await admin.patch(getLinePath(await createDraft(BENEFITS), 2), {
    percent: "12.5%",
  });

  assert.equal(draft.lines[2].unitPrice, 12.5);
});

test("a percentage survives a list of lines that holds only text, quantity and price", async () => {
  const { id, lines } = await createDraft(BENEFITS);
  const sentLines = lines.map(({ desc, qty, unitPrice }) => ({
    desc,
    qty,
    unitPrice,
  }));
  sentLines[0].unitPrice = 200;

  const draft = await admin.patch(`/invoices/${id}`, { lines: sentLines });
  assert.deepEqual(listPrices(draft), [200, 50.05, 70]);
});

test("a percentage line that is given a price keeps that price", async () => {
  const draft = await createDraft(OVERHEAD);
  await admin.patch(getLinePath(draft, 2), { unitPrice: 20 });

  assert.deepEqual(
    listPrices(await admin.delete(getLinePath(draft, 1))),
    [100, 20],
  );
});
