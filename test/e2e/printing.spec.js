import { createWorkOrder } from "../support/factories.js";
import { getField, getText, getTitle, openApp } from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";

test("Ctrl-P prints the document of the screen that is in front", async ({
  page,
  admin,
}) => {
  await createWorkOrder(admin);
  await openApp(page, admin, "work-orders");
  const printedTitle = page.frameLocator("#print-frame").locator("h1");

  await getField(page, "Search work orders").press("Control+p");
  await expect(printedTitle).toHaveText("1 work order");

  await getText(page, /Patch pothole/).click();
  await expect(getText(page, "Status history")).toBeVisible();
  await page.keyboard.press("Control+p");
  await expect(printedTitle).toHaveText("Work order #1");
});

test("a screen without a document prints without the menu", async ({
  page,
  admin,
}) => {
  await openApp(page, admin, "settings");
  await page.emulateMedia({ media: "print" });

  await expect(getTitle(page)).toHaveText("Settings");
  await expect(page.getByRole("navigation", { name: "Menu" })).toBeHidden();
});
