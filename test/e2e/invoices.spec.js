import {
  createCompletedOrder,
  createInvoice,
} from "../support/financeFactories.js";
import {
  clickInDialog,
  fillFields,
  getButton,
  getCheckbox,
  getField,
  getRadio,
  getSummary,
  getText,
  openApp,
} from "./support/actions.js";
import { expect, PHONE_VIEWPORT, test } from "./support/fixtures.js";

function getInvoiceTotal(page) {
  return page.getByRole("group", { name: "Invoice total" });
}

function getLaborLines(page) {
  return page.getByRole("button", { name: "Labor, 2 h" });
}

/** Opens a draft of 100 plus 10% tax. */
async function openDraft(page, admin, fields) {
  const { id } = await createInvoice(
    admin,
    [await createCompletedOrder(admin)],
    fields,
  );
  await openApp(page, admin, `invoices/${id}`);
  await expect(getInvoiceTotal(page)).toContainText("$110.00");
}

test("two orders of 200 with 10% tax are billed at 220.00 and locked", async ({
  page,
  admin,
}) => {
  for (const title of ["Reset stop sign", "Repair guardrail"])
    await createCompletedOrder(admin, { orderFields: { title } });
  await openApp(page, admin, "invoices/new");

  await getCheckbox(page, "Reset stop sign").click();
  await getField(page, "Search completed work").fill("guardrail");
  await expect(getCheckbox(page, "Reset stop sign")).toBeHidden();
  await getCheckbox(page, "Repair guardrail").click();
  await getButton(page, "Bill $200.00").click();
  await getField(page, "Bill to").fill("Granite Mutual");
  await clickInDialog(page, "Create draft");
  await expect(getInvoiceTotal(page)).toContainText("$220.00");
  await expect(getLaborLines(page)).toHaveCount(2);

  await getButton(page, "Issue").click();
  await clickInDialog(page, "Issue invoice");
  await expect(getSummary(page)).toContainText("Issued");
  await expect(getLaborLines(page)).toHaveCount(0);
  await expect(getButton(page, "Add line")).toBeHidden();

  await getButton(page, "#1 Reset stop sign").click();
  await expect(getSummary(page)).toContainText("Invoiced");
  await expect(getButton(page, "Reopen")).toBeHidden();
});

test("an earlier billing party fills in its address", async ({
  page,
  admin,
}) => {
  await createInvoice(admin, [await createCompletedOrder(admin)], {
    billToAddress: "200 Commerce Way",
  });
  await createCompletedOrder(admin);
  await openApp(page, admin, "invoices/new");

  await getButton(page, "Select all").click();
  await getButton(page, "Bill $100.00").click();
  await clickInDialog(page, "Granite Mutual");

  await expect(getField(page, "Billing address")).toHaveValue(
    "200 Commerce Way",
  );
});

test("a discount is entered on a phone without a minus key", async ({
  page,
  admin,
}) => {
  await page.setViewportSize(PHONE_VIEWPORT);
  await openDraft(page, admin);

  await getButton(page, "Add line").click();
  await getRadio(page, "Discount").click();
  await fillFields(page, { Description: "Deductible", "Unit price": "400" });
  await clickInDialog(page, "Save line");
  await expect(getText(page, "cannot take the total below zero")).toBeVisible();
  await fillFields(page, { "Unit price": "40" });
  await clickInDialog(page, "Save line");

  await expect(getInvoiceTotal(page)).toContainText("$66.00");
});

test("Undo restores a removed line", async ({ page, admin }) => {
  const materials = [{ desc: "Sign post", qty: 1, unitCost: 50 }];
  const { id } = await createInvoice(admin, [
    await createCompletedOrder(admin, { materials }),
  ]);
  await openApp(page, admin, `invoices/${id}`);

  await getLaborLines(page).click();
  await clickInDialog(page, "Remove line");
  await expect(getInvoiceTotal(page)).toContainText("$55.00");
  await getButton(page, "Undo").click();

  await expect(getInvoiceTotal(page)).toContainText("$165.00");
});

test("a draft's tax rate can be overridden", async ({ page, admin }) => {
  await openDraft(page, admin);

  await getButton(page, "Edit details").click();
  await fillFields(page, { "Tax rate (%)": "6.25" });
  await getButton(page, "Save").click();

  await expect(getInvoiceTotal(page)).toContainText("$106.25");
});

test("the printed invoice keeps typed markup as text", async ({
  page,
  admin,
}) => {
  const fields = {
    billTo: "<b>Smith</b> & Sons",
    billToAddress: "<b>1 High Street</b>",
    reference: "<b>CL-7</b>",
    note: "<b>Thank you</b>",
  };
  await openDraft(page, admin, fields);

  await getButton(page, "Share PDF").click();

  const printedPage = page.frameLocator("#print-frame").locator("body");
  for (const text of [...Object.values(fields), "Draft", "$110.00"])
    await expect(printedPage).toContainText(text);
});

test("offline, issuing says that a connection is needed", async ({
  page,
  context,
  admin,
}) => {
  await openDraft(page, admin);
  await context.setOffline(true);

  await getButton(page, "Issue").click();
  await clickInDialog(page, "Issue invoice");

  await expect(getText(page, "A connection is needed for this.")).toBeVisible();
  await expect(getSummary(page)).toContainText("Draft");
});
