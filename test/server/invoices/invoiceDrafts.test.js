/** A draft bills exactly the work that it holds, whoever else edits it. */
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, describe, test } from "node:test";

import { addDays, getLocalDate } from "@townkeep/domain/calendar.js";
import { addMilliseconds, DAY_MS } from "@townkeep/domain/timeSpans.js";

import {
  allocateEquipment,
  changeStatus,
  createAdmin,
  createEquipment,
  getWorkOrder,
  logWork,
} from "../../support/factories.js";
import {
  createCompletedOrder,
  createInvoice,
  pickColumns,
} from "../../support/financeFactories.js";
import { createTestClock } from "../../support/testClock.js";
import { startTestServer } from "../../support/testServer.js";

const WORK_START = "2026-03-02T13:00:00.000Z";
const FEE_LINE = { desc: "Call-out fee", qty: 1, unitPrice: 25 };

const clock = createTestClock("2026-03-10T15:00:00Z");
let server;
let admin;

before(async () => {
  server = await startTestServer({ clock });
  admin = await createAdmin(server);
});
after(() => server.stop());

const getPath = (invoice, suffix = "") => `/invoices/${invoice.id}${suffix}`;
const getLinePath = (invoice, index = 0) =>
  getPath(invoice, `/lines/${invoice.lines[index].id}`);
const listPrices = ({ lines }) => lines.map((line) => line.unitPrice);

/** Each of its orders cost 100. */
async function createDraft(orderCount = 1, fields = {}) {
  const workOrders = [];
  while (workOrders.length < orderCount)
    workOrders.push(await createCompletedOrder(admin));
  return createInvoice(admin, workOrders, fields);
}

describe("unpriced work", () => {
  const createWorker = (fields) =>
    admin.post("/members", {
      name: `Worker ${randomUUID()}`,
      role: "field",
      ...fields,
    });
  const priceWorker = ({ id }) =>
    admin.patch(`/members/${id}`, { hourlyRate: 20, priceEarlierWork: true });

  /** A worker at 30 and one with no rate log 8 h each. */
  async function createHalfPricedOrder(start = WORK_START) {
    const { id: memberId } = await createWorker({ hourlyRate: 30 });
    const worker = await createWorker();
    const workOrder = await createCompletedOrder(admin, {
      memberId,
      start,
      hours: 8,
    });
    await logWork(admin, workOrder, { memberId: worker.id, start, hours: 8 });
    const unpricedWork = [
      {
        recordType: "member",
        id: worker.id,
        name: worker.name,
        hourlyRate: 0,
        hours: 8,
      },
    ];
    return { workOrder, worker, unpricedWork };
  }

  async function createHalfPricedDraft() {
    const records = await createHalfPricedOrder();
    return {
      ...records,
      draft: await createInvoice(admin, [records.workOrder]),
    };
  }

  test("is named before a draft is made", async () => {
    const { workOrder, unpricedWork } = await createHalfPricedOrder();
    const preview = await admin.post("/invoices/preview", {
      workOrderIds: [workOrder.id],
    });
    assert.deepEqual(preview.unpricedWork, unpricedWork);
  });

  test("is named on the draft", async () => {
    const { draft, unpricedWork } = await createHalfPricedDraft();
    assert.deepEqual(draft.unpricedWork, unpricedWork);
  });

  test("is named by the reports that count it", async () => {
    const { unpricedWork } = await createHalfPricedOrder(
      "2026-02-03T13:00:00.000Z",
    );
    const query = { groupBy: "status", from: "2026-02-03", to: "2026-02-03" };
    assert.deepEqual(
      (await admin.get("/reports", query)).unpricedWork,
      unpricedWork,
    );
    assert.deepEqual(
      (await admin.get("/reports", { ...query, category: "lighting" }))
        .unpricedWork,
      [],
    );
  });

  test("is issued only by an explicit choice", async () => {
    const { draft } = await createHalfPricedDraft();
    await assert.rejects(admin.post(getPath(draft, "/issue")), {
      status: 409,
      code: "unpriced",
    });
    const invoice = await admin.post(getPath(draft, "/issue"), {
      allowUnpriced: true,
    });
    assert.deepEqual([invoice.status, invoice.subtotal], ["issued", 240]);
  });

  test("is billed by the draft once it is priced", async () => {
    const { draft, worker } = await createHalfPricedDraft();
    await priceWorker(worker);
    const { subtotal, total } = await admin.post(getPath(draft, "/issue"));
    assert.deepEqual([subtotal, total], [400, 440]);
  });

  test("of a machine is billed by the draft once it is priced", async () => {
    const workOrder = await createCompletedOrder(admin);
    const machine = await createEquipment(admin, { hourlyRate: 0 });
    await allocateEquipment(admin, workOrder, machine);
    const draft = await createInvoice(admin, [workOrder]);
    assert.deepEqual(pickColumns(draft.unpricedWork, "id", "hours"), [
      [machine.id, 2],
    ]);

    await admin.patch(`/equipment/${machine.id}`, {
      hourlyRate: 65,
      priceEarlierWork: true,
    });

    assert.deepEqual(listPrices(await admin.get(getPath(draft))), [100, 130]);
  });

  test("is priced on a line that was reworded", async () => {
    const { draft, worker } = await createHalfPricedDraft();
    await admin.patch(getPath(draft), {
      lines: [{ desc: "Crew time", qty: 1, unitPrice: 240 }, FEE_LINE],
    });
    await priceWorker(worker);
    const { lines } = await admin.get(getPath(draft));
    assert.deepEqual(pickColumns(lines, "desc", "unitPrice"), [
      ["Crew time", 400],
      ["Call-out fee", 25],
    ]);
  });

  test("leaves a price that was typed by hand", async () => {
    const { draft, worker } = await createHalfPricedDraft();
    await admin.patch(getLinePath(draft), { unitPrice: 380 });
    await priceWorker(worker);
    assert.deepEqual(listPrices(await admin.get(getPath(draft))), [380]);
  });

  test("that arrived late is named too", async () => {
    const draft = await createDraft();
    const worker = await createWorker();
    await logWork(admin, draft.workOrders[0], { memberId: worker.id });
    const { unpricedWork } = await admin.get(getPath(draft));
    assert.deepEqual(pickColumns(unpricedWork, "id"), [[worker.id]]);
  });

  test("that arrived late stays unbilled when it is priced", async () => {
    const { draft, workOrder, worker } = await createHalfPricedDraft();
    await logWork(admin, workOrder, {
      memberId: worker.id,
      start: WORK_START,
      hours: 1,
    });
    await priceWorker(worker);
    const { subtotal, workOrders } = await admin.get(getPath(draft));
    assert.deepEqual([subtotal, workOrders[0].unbilledCost], [400, 20]);
  });

  test("that arrived late and was added is priced with the rest", async () => {
    const { draft, workOrder, worker } = await createHalfPricedDraft();
    await logWork(admin, workOrder, {
      memberId: worker.id,
      start: WORK_START,
      hours: 1,
    });
    await admin.post(getPath(draft, "/bill-late-work"));
    await priceWorker(worker);
    assert.deepEqual(listPrices(await admin.get(getPath(draft))), [420]);
  });
});

describe("a draft's orders", () => {
  test("an added order brings its lines, ahead of typed ones", async () => {
    const draft = await createDraft();
    await admin.post(getPath(draft, "/lines"), FEE_LINE);
    const workOrder = await createCompletedOrder(admin, { hours: 1 });

    const invoice = await admin.patch(getPath(draft), {
      workOrderIds: [...draft.workOrderIds, workOrder.id],
    });

    assert.deepEqual(listPrices(invoice), [100, 50, 25]);
    assert.equal((await getWorkOrder(admin, workOrder)).invoiceId, draft.id);
  });

  test("an order that is added twice is billed once", async () => {
    const draft = await createDraft();
    const patch = { addWorkOrderIds: [(await createCompletedOrder(admin)).id] };
    await admin.patch(getPath(draft), patch);
    assert.equal((await admin.patch(getPath(draft), patch)).subtotal, 200);
  });

  test("a removed order takes its edited lines along, and can be billed again", async () => {
    const draft = await createDraft(2);
    const [removedOrder, keptOrder] = draft.workOrders;
    await admin.patch(getLinePath(draft), { desc: "Crew time", unitPrice: 90 });

    const invoice = await admin.patch(getPath(draft), {
      workOrderIds: [keptOrder.id],
    });

    assert.equal(invoice.total, 110);
    assert.equal((await createInvoice(admin, [removedOrder])).subtotal, 100);
  });

  test("an order on another invoice is refused", async () => {
    const { workOrderIds } = await createDraft();
    await assert.rejects(
      admin.patch(getPath(await createDraft()), {
        addWorkOrderIds: workOrderIds,
      }),
      { code: "invoiced" },
    );
  });

  test("the last order cannot be removed", async () => {
    await assert.rejects(
      admin.patch(getPath(await createDraft()), { workOrderIds: [] }),
      { code: "invalid" },
    );
  });

  test("a removal that would make the total negative changes nothing", async () => {
    const draft = await createDraft(2);
    const [workOrder] = draft.workOrders;
    await admin.post(getPath(draft, "/lines"), {
      desc: "Grant",
      qty: 1,
      unitPrice: -150,
    });

    await assert.rejects(
      admin.patch(getPath(draft), { removeWorkOrderIds: [workOrder.id] }),
      { code: "invalid" },
    );
    assert.equal((await getWorkOrder(admin, workOrder)).invoiceId, draft.id);
  });

  test("late work is added once", async () => {
    const draft = await createDraft();
    await logWork(admin, draft.workOrders[0], {
      start: addMilliseconds(clock.now(), -DAY_MS),
      hours: 1,
    });

    await admin.post(getPath(draft, "/bill-late-work"));
    const { subtotal, workOrders } = await admin.post(
      getPath(draft, "/bill-late-work"),
    );

    assert.deepEqual([subtotal, workOrders[0].unbilledCost], [150, 0]);
  });

  test("a preview sets a reopened order apart", async () => {
    const workOrder = await createCompletedOrder(admin);
    await changeStatus(admin, workOrder, "in_progress");
    const preview = await admin.post("/invoices/preview", {
      workOrderIds: [workOrder.id],
    });
    assert.deepEqual(
      [preview.workOrders, preview.unavailableOrders[0].id],
      [[], workOrder.id],
    );
  });
});

describe("one line", () => {
  test("that is added twice with one id is stored once", async () => {
    const draft = await createDraft();
    const line = { ...FEE_LINE, id: randomUUID() };
    await admin.post(getPath(draft, "/lines"), line);
    assert.equal(
      (await admin.post(getPath(draft, "/lines"), line)).subtotal,
      125,
    );
  });

  test("is edited although another line was added meanwhile", async () => {
    const draft = await createDraft();
    await admin.post(getPath(draft, "/lines"), { ...FEE_LINE, index: 0 });
    const invoice = await admin.patch(getLinePath(draft), {
      unitPrice: 80,
      expected: { unitPrice: 100 },
    });
    assert.deepEqual([listPrices(invoice), invoice.subtotal], [[25, 80], 105]);
  });

  test("is not overwritten after someone else changed it", async () => {
    const draft = await createDraft();
    await admin.patch(getLinePath(draft), { unitPrice: 90 });
    await assert.rejects(
      admin.patch(getLinePath(draft), {
        unitPrice: 80,
        expected: { unitPrice: 100 },
      }),
      { code: "stale" },
    );
  });

  test("of an issued invoice cannot be removed", async () => {
    const draft = await createDraft(2);
    await admin.post(getPath(draft, "/issue"));
    await assert.rejects(admin.delete(getLinePath(draft)), {
      code: "read_only",
    });
  });

  test("is all that the audit log keeps of a replaced list", async () => {
    const draft = await createDraft(3);
    const editedLine = { ...draft.lines[1], unitPrice: 70 };
    await admin.patch(getPath(draft), {
      lines: draft.lines.with(1, editedLine),
    });

    const entries = server.context.db
      .prepare(
        "SELECT before_json, after_json FROM audit_log WHERE record_id = ? AND action = 'update'",
      )
      .raw()
      .all(draft.id);
    assert.deepEqual(
      entries.flat().map((json) => JSON.parse(json)),
      [{ lines: [draft.lines[1]] }, { lines: [editedLine] }],
    );
  });
});

describe("the due date", () => {
  test("is 30 days after issue unless one was chosen", async () => {
    const draft = await createDraft();
    clock.advance(5 * DAY_MS);
    const { dueDate } = await admin.post(getPath(draft, "/issue"));
    assert.equal(
      dueDate,
      addDays(getLocalDate(clock.now(), admin.organization.timeZone), 30),
    );
  });

  test("stays as it was chosen", async () => {
    const draft = await createDraft(1, { dueDate: "2026-06-01" });
    assert.equal(
      (await admin.post(getPath(draft, "/issue"))).dueDate,
      "2026-06-01",
    );
  });
});
