import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, describe, test } from "node:test";

import pick from "lodash/pick.js";
import range from "lodash/range.js";

import {
  allocateEquipment,
  changeStatus,
  createAdmin,
  createEquipment,
  createTown,
  createWorkOrder,
  getWorkOrder,
  logWork,
} from "../../support/factories.js";
import {
  createCompletedOrder,
  createInvoice,
} from "../../support/financeFactories.js";
import { createTestClock } from "../../support/testClock.js";
import { startTestServer } from "../../support/testServer.js";

let server;
let town;
let admin;

before(async () => {
  // 22:00 on March 9 in New York.
  server = await startTestServer({
    clock: createTestClock("2026-03-10T02:00:00Z"),
  });
  town = await createTown(server);
  admin = town.admin;
});
after(() => server.stop());

/** A draft for one order that cost 100. */
async function createDraft(fields, client = admin) {
  return createInvoice(client, [await createCompletedOrder(client)], fields);
}

function applyAction(invoice, actionName, client = admin) {
  return client.post(`/invoices/${invoice.id}/${actionName}`);
}

function patchInvoice(invoice, patch) {
  return admin.patch(`/invoices/${invoice.id}`, patch);
}

describe("a draft", () => {
  test("of two orders totalling 200 with 10% tax comes to 220", async () => {
    const workOrders = [
      await createCompletedOrder(admin),
      await createCompletedOrder(admin),
    ];
    const { status, subtotal, tax, total } = await createInvoice(
      admin,
      workOrders,
    );
    assert.deepEqual(
      { status, subtotal, tax, total },
      { status: "draft", subtotal: 200, tax: 20, total: 220 },
    );
  });

  test("has a line for labor, one for equipment and one per material", async () => {
    const workOrder = await createCompletedOrder(admin, {
      materials: [{ desc: "Cold patch", qty: 2.5, unitCost: 18.999 }],
    });
    await logWork(admin, workOrder, { hours: 0.25 });
    await allocateEquipment(admin, workOrder, await createEquipment(admin));

    const { lines } = await createInvoice(admin, [workOrder]);

    const prefix = `#${workOrder.number} Patch pothole`;
    const printedLines = lines.map((line) =>
      pick(line, ["desc", "qty", "unitPrice"]),
    );
    assert.deepEqual(printedLines, [
      { desc: `${prefix}: Labor, 2 h 15 min`, qty: 1, unitPrice: 112.5 },
      { desc: `${prefix}: Equipment, 2 h`, qty: 1, unitPrice: 130 },
      { desc: `${prefix}: Cold patch`, qty: 2.5, unitPrice: 18.999 },
    ]);
  });

  test("is linked from its order", async () => {
    const invoice = await createDraft();
    const { invoiceId } = await getWorkOrder(admin, invoice.workOrders[0]);
    assert.equal(invoiceId, invoice.id);
  });

  test("stops its order from being reopened", async () => {
    const { workOrders } = await createDraft();
    await assert.rejects(changeStatus(admin, workOrders[0], "in_progress"), {
      code: "invoiced",
    });
  });

  test("rejects an order that is not completed", async () => {
    await assert.rejects(createInvoice(admin, [await createWorkOrder(admin)]), {
      code: "bad_transition",
    });
  });

  test("needs at least one order", async () => {
    await assert.rejects(createInvoice(admin, []), {
      fields: { workOrderIds: "Choose at least one work order." },
    });
  });

  test("bills an order that is named twice only once", async () => {
    const workOrder = await createCompletedOrder(admin);
    const { subtotal } = await createInvoice(admin, [workOrder, workOrder]);
    assert.equal(subtotal, 100);
  });

  test("sent twice with one id is stored once", async () => {
    const { id, workOrderIds, billTo, number } = await createDraft({
      id: randomUUID(),
    });
    const replay = await admin.request("POST", "/invoices", {
      id,
      workOrderIds,
      billTo,
    });
    assert.deepEqual([replay.status, replay.body.number], [200, number]);
  });
});

describe("editing a draft", () => {
  test("rounds each line once and the tax once", async () => {
    const line = { desc: "Sweeping", qty: 1.5, unitPrice: 28.15 };
    const { subtotal, tax, total } = await patchInvoice(await createDraft(), {
      lines: [line, line],
      taxRatePct: 6.25,
    });
    assert.deepEqual([subtotal, tax, total], [84.46, 5.28, 89.74]);
  });

  test("accepts a discount", async () => {
    const draft = await createDraft();
    const lines = [
      ...draft.lines,
      { desc: "Deductible", qty: 1, unitPrice: -40 },
    ];
    assert.equal((await patchInvoice(draft, { lines })).total, 66);
  });

  test("leaves the fields that it does not name", async () => {
    const draft = await createDraft({ note: "Photos on request" });
    const { note, lines } = await patchInvoice(draft, { reference: "CL-7" });
    assert.deepEqual([note, lines], [draft.note, draft.lines]);
  });

  const INVALID_LINES = {
    "a negative total": [{ desc: "Refund", qty: 1, unitPrice: -0.01 }],
    "no lines": [],
    "a line without a price": [{ desc: "Sweeping", qty: 1 }],
    "a total over the limit": [{ desc: "Bridge", qty: 1, unitPrice: 1e12 }],
    "lines over the limit that cancel out": [
      { desc: "Bridge", qty: 1e7, unitPrice: 1e12 },
      { desc: "Grant", qty: 1e7, unitPrice: -1e12 },
    ],
  };
  for (const [description, lines] of Object.entries(INVALID_LINES)) {
    test(`rejects ${description}`, async () => {
      await assert.rejects(patchInvoice(await createDraft(), { lines }), {
        code: "invalid",
      });
    });
  }
});

describe("status", () => {
  test("an issued invoice is read-only", async () => {
    const invoice = await applyAction(await createDraft(), "issue");
    await assert.rejects(patchInvoice(invoice, { billTo: "Someone else" }), {
      code: "read_only",
    });
  });

  test("issuing freezes the organization's details", async () => {
    const founder = await createAdmin(server);
    const organizationPath = `/organizations/${founder.organization.id}`;
    const draft = await createDraft({}, founder);
    await founder.patch(organizationPath, { address: "1 Old Road" });
    await applyAction(draft, "issue", founder);

    await founder.patch(organizationPath, {
      name: "Renamed",
      address: "2 New Road",
    });

    const { issuer } = await founder.get(`/invoices/${draft.id}`);
    assert.deepEqual(
      [issuer.name, issuer.address],
      ["Testbury Public Works", "1 Old Road"],
    );
  });

  test("issuing twice keeps the first issue time", async () => {
    const invoice = await applyAction(await createDraft(), "issue");
    assert.equal(
      (await applyAction(invoice, "issue")).issuedAt,
      invoice.issuedAt,
    );
  });

  test("a draft cannot be marked paid", async () => {
    await assert.rejects(applyAction(await createDraft(), "pay"), {
      code: "bad_transition",
    });
  });

  test("a void invoice cannot be issued", async () => {
    const invoice = await applyAction(await createDraft(), "void");
    await assert.rejects(applyAction(invoice, "issue"), {
      code: "bad_transition",
    });
  });

  test("voiding a paid invoice frees its orders for a new number", async () => {
    const invoice = await createDraft();
    for (const actionName of ["issue", "pay", "void"])
      await applyAction(invoice, actionName);
    const replacement = await createInvoice(admin, invoice.workOrders);
    assert.equal(replacement.number, invoice.number + 1);
  });

  test("voiding again leaves the orders on their new invoice", async () => {
    const invoice = await applyAction(await createDraft(), "void");
    const replacement = await createInvoice(admin, invoice.workOrders);
    await applyAction(invoice, "void");
    const { invoiceId } = await getWorkOrder(admin, invoice.workOrders[0]);
    assert.equal(invoiceId, replacement.id);
  });
});

describe("numbers", () => {
  test("fifty orders, each requested twice at once, get fifty numbers with no gap", async () => {
    const founder = await createAdmin(server);
    const workOrders = await Promise.all(
      range(50).map(() => createCompletedOrder(founder)),
    );

    const results = await Promise.allSettled(
      [...workOrders, ...workOrders].map((workOrder) =>
        createInvoice(founder, [workOrder]),
      ),
    );

    const invoices = results.flatMap(({ value }) => value ?? []);
    const numbers = invoices.map(({ number }) => number).sort((a, b) => a - b);
    assert.deepEqual(numbers, range(1, 51));
    assert.equal(
      new Set(invoices.flatMap(({ workOrderIds }) => workOrderIds)).size,
      50,
    );
  });

  test("follow the organization's next number when it moves forward", async () => {
    await admin.patch(`/organizations/${town.organization.id}`, {
      nextInvoiceNo: 5000,
    });
    assert.equal((await createDraft()).number, 5000);
  });

  describe("after a mistyped jump from 2 to 9000", () => {
    let founder;
    const setNextNumber = (nextInvoiceNo) =>
      founder.patch(`/organizations/${founder.organization.id}`, {
        nextInvoiceNo,
      });

    before(async () => {
      founder = await createAdmin(server);
      await applyAction(await createDraft({}, founder), "void", founder);
      await setNextNumber(9000);
    });

    test("cannot go back to a used number", () =>
      assert.rejects(setNextNumber(1), {
        fields: { nextInvoiceNo: "Number 1 has been used. Enter 2 or more." },
      }));

    test("can go back to the first unused number", async () => {
      await setNextNumber(2);
      assert.equal((await createDraft({}, founder)).number, 2);
    });
  });
});

describe("lists", () => {
  let founder;

  before(async () => {
    founder = await createAdmin(server);
    const invoices = [
      [
        {
          billTo: "Café Noël",
          billToAddress: "1 Old Road",
          dueDate: "2026-01-01",
        },
        [],
      ],
      [{ dueDate: "2026-03-08", reference: "CL-77" }, ["issue"]],
      [{ dueDate: "2026-03-09" }, ["issue"]],
      [
        {
          billTo: "Café Noël",
          billToAddress: "2 New Road",
          dueDate: "2026-01-01",
        },
        ["issue", "pay"],
      ],
    ];
    for (const [fields, actionNames] of invoices) {
      const draft = await createDraft(fields, founder);
      for (const actionName of actionNames)
        await applyAction(draft, actionName, founder);
    }
  });

  async function listNumbers(query) {
    const { items } = await founder.get("/invoices", query);
    return items.map(({ number }) => number);
  }

  test("filter by status, newest first", async () => {
    assert.deepEqual(await listNumbers({ status: "draft,paid" }), [4, 1]);
  });

  test("an issued invoice is overdue from the local midnight after its due date", async () => {
    assert.deepEqual(await listNumbers({ overdue: true }), [2]);
  });

  test("search ignores case and accents", async () => {
    assert.deepEqual(await listNumbers({ q: "cafe noel" }), [4, 1]);
  });

  test("search finds a reference", async () => {
    assert.deepEqual(await listNumbers({ q: "cl-77" }), [2]);
  });

  test("the summary adds up what is drafted, outstanding and overdue", async () => {
    assert.deepEqual(await founder.get("/invoices/summary"), {
      draft: { count: 1, total: 110 },
      outstanding: { count: 2, total: 220 },
      overdue: { count: 1, total: 110 },
    });
  });

  test("a billing party is suggested once, with its latest address", async () => {
    const { items } = await founder.get("/invoices/billing-parties", {
      q: "caf",
    });
    assert.deepEqual(
      items.map(({ billTo, billToAddress }) => [billTo, billToAddress]),
      [["Café Noël", "2 New Road"]],
    );
  });

  test("another organization's billing parties are not suggested", async () => {
    const { items } = await admin.get("/invoices/billing-parties", {
      q: "caf",
    });
    assert.deepEqual(items, []);
  });
});

describe("access", () => {
  test("a supervisor cannot read invoices", async () => {
    await assert.rejects(town.supervisor.get("/invoices"), {
      code: "forbidden",
    });
  });

  test("another organization cannot void an invoice", async () => {
    await assert.rejects(
      applyAction(await createDraft(), "void", await createAdmin(server)),
      { code: "not_found" },
    );
  });

  test("another organization's order cannot be invoiced", async () => {
    const workOrder = await createCompletedOrder(admin);
    await assert.rejects(
      createInvoice(await createAdmin(server), [workOrder]),
      { code: "not_found" },
    );
  });
});

test("a draft that changed since it was shown is neither edited nor issued", async () => {
  const draft = await createDraft();
  await patchInvoice(draft, { taxRatePct: 20 });
  const precondition = { expectedUpdatedAt: draft.updatedAt };

  await assert.rejects(
    patchInvoice(draft, { lines: draft.lines, ...precondition }),
    { status: 409, code: "stale" },
  );
  await assert.rejects(
    admin.post(`/invoices/${draft.id}/issue`, precondition),
    { code: "stale" },
  );
});
