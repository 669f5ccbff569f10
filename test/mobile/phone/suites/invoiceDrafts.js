import { fillFields, findText, press, waitFor } from "../support/actions";
import { admin, api } from "../support/app";
import { testScreen } from "../support/testScreen";

const { changeStatus, createCompletedOrder, createInvoice, logWork } =
  globalThis.serverSide;

const UNPRICED_TEXT = /without a rate.*2 h by Nora Norate/;

/** Each order cost 100, and the tax is 10%. */
async function createTwoOrderDraft() {
  return createInvoice(admin, [
    await createCompletedOrder(admin),
    await createCompletedOrder(admin),
  ]);
}

async function createHalfPricedOrder() {
  const { id: memberId } = await admin.post("/members", {
    name: "Nora Norate",
    role: "field",
  });
  const workOrder = await createCompletedOrder(admin);
  await logWork(admin, workOrder, { memberId });
  return workOrder;
}

describe("unpriced work", () => {
  testScreen(
    "NewInvoice",
    "names it for the ticked orders",
    async (openScreen) => {
      await createHalfPricedOrder();
      await openScreen(admin);
      await press(/Patch pothole/);
      await findText(UNPRICED_TEXT);
    },
  );

  testScreen("Reports", "names it", async (openScreen) => {
    await createHalfPricedOrder();
    await openScreen(admin, {}, { from: "2026-01-01", to: "2026-01-31" });
    await findText(UNPRICED_TEXT);
  });

  testScreen(
    "InvoiceDetail",
    "prices it from the draft",
    async (openScreen) => {
      await openScreen(
        admin,
        await createInvoice(admin, [await createHalfPricedOrder()]),
      );
      await press("Set rate");
      await fillFields({ "Hourly rate (USD)": "25" });
      await press("Price the work");
      await findText("$165.00");
    },
  );

  testScreen(
    "InvoiceDetail",
    "issues it by an explicit choice",
    async (openScreen) => {
      await openScreen(
        admin,
        await createInvoice(admin, [await createHalfPricedOrder()]),
      );
      await press("Issue");
      await press("Issue without pricing");
      await findText("Mark paid");
    },
  );
});

describe("a draft's orders", () => {
  testScreen(
    "NewInvoice",
    "unticks an order that was reopened",
    async (openScreen) => {
      const reopenedOrder = await createCompletedOrder(admin);
      await createCompletedOrder(admin, { hours: 1 });
      await openScreen(admin);
      await press("#2 Patch pothole");
      await changeStatus(admin, reopenedOrder, "in_progress");
      await press("#1 Patch pothole");
      await findText(/No longer ticked.*#1/);
      await findText("Bill $50.00");
    },
  );

  testScreen("AddInvoiceOrders", "adds an order", async (openScreen) => {
    const draft = await createTwoOrderDraft();
    await createCompletedOrder(admin);
    await openScreen(admin, draft);
    await press("#3 Patch pothole");
    await press("Add $100.00");
    await findText("$330.00");
  });

  testScreen(
    "InvoiceDetail",
    "offers to free an order whose last line is removed",
    async (openScreen) => {
      const draft = await createTwoOrderDraft();
      await openScreen(admin, draft);
      await press("#1 Patch pothole: Labor, 2 h");
      await press("Remove line");
      await press("Take off draft");
      await press("Take it off");
      await waitFor(async () =>
        expect(
          await admin.get(`/work-orders/${draft.workOrderIds[0]}`),
        ).toMatchObject({ invoiceId: null }),
      );
    },
  );

  testScreen(
    "InvoiceDetail",
    "adds work that arrived late",
    async (openScreen) => {
      const draft = await createTwoOrderDraft();
      await logWork(admin, draft.workOrders[0]);
      await openScreen(admin, draft);
      await press("Add it");
      await findText("$330.00");
    },
  );
});

describe("Save line", () => {
  async function editFirstLine(openScreen) {
    const draft = await createTwoOrderDraft();
    await openScreen(admin, draft);
    await press(draft.lines[0].desc);
    await fillFields({ "Unit price": "300" });
    return `/invoices/${draft.id}/lines/${draft.lines[0].id}`;
  }

  testScreen(
    "InvoiceDetail",
    "says why a discount is refused",
    async (openScreen) => {
      await editFirstLine(openScreen);
      await press("Discount");
      await press("Save line");
      await findText("Discounts cannot take the total below zero.");
    },
  );

  testScreen(
    "InvoiceDetail",
    "adds one line after a lost reply",
    async (openScreen) => {
      await openScreen(admin, await createTwoOrderDraft());
      await press("Add line");
      await fillFields({ Description: "Call-out fee", "Unit price": "50" });
      api.switches.dropsReplies = true;
      await press("Save line");
      await findText(/A connection is needed for this/);
      api.switches.dropsReplies = false;
      await press("Save line");
      await findText("$275.00");
    },
  );

  testScreen(
    "InvoiceDetail",
    "asks which price to keep after a conflict",
    async (openScreen) => {
      await admin.patch(await editFirstLine(openScreen), { unitPrice: 90 });
      await press("Save line");
      await press("Keep mine");
      await press("Save choice");
      await findText("$440.00");
    },
  );

  testScreen(
    "InvoiceDetail",
    "puts back a line that someone removed",
    async (openScreen) => {
      await admin.delete(await editFirstLine(openScreen));
      await press("Save line");
      await findText(/Saving puts it back/);
      await press("Save line");
      await findText("$440.00");
    },
  );
});
