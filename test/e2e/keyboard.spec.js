import { createIssue } from "../support/factories.js";
import {
  getButton,
  getCheckbox,
  getField,
  getText,
  openApp,
} from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";

const MAX_TAB_PRESSES = 60;

function hasVisibleFocus(element) {
  return (
    element === document.activeElement &&
    getComputedStyle(element).outlineStyle !== "none"
  );
}

/** Presses Tab until `locator` has the focus and shows it, then presses `key`. */
async function tabToAndPress(locator, key) {
  const { keyboard } = locator.page();
  await locator.waitFor();
  for (
    let pressCount = 0;
    !(await locator.evaluate(hasVisibleFocus));
    pressCount += 1
  ) {
    if (pressCount === MAX_TAB_PRESSES)
      throw new Error(
        `${locator} was not focused after ${MAX_TAB_PRESSES} Tab presses`,
      );
    await keyboard.press("Tab");
  }
  await keyboard.press(key);
}

test("a report is converted and assigned by keyboard alone", async ({
  page,
  admin,
  worker,
}) => {
  await createIssue(admin);
  await openApp(page, admin, "inbox");
  await tabToAndPress(
    page.getByRole("button", { name: "Deep pothole" }),
    "Enter",
  );
  await tabToAndPress(getButton(page, "Convert"), "Enter");
  await tabToAndPress(getCheckbox(page, worker.member.name), "Space");
  await tabToAndPress(getButton(page, "Create work order"), "Enter");

  await expect(getText(page, "Work order #1 created.")).toBeVisible();
  expect((await worker.get("/work-orders")).items).toHaveLength(1);
});

test("a dialog holds the focus, and returns it when Escape closes it", async ({
  page,
  admin,
}) => {
  await openApp(page, admin, "settings");
  const opener = page.getByRole("button", { name: "Edit profile" });
  await tabToAndPress(opener, "Enter");
  for (let pressCount = 0; pressCount < 8; pressCount += 1) {
    await page.keyboard.press("Tab");
    await expect(page.getByRole("dialog").locator(":focus")).toHaveCount(1);
  }

  await page.keyboard.press("Escape");
  await expect(opener).toBeFocused();
});

test("the frame of a focused date input has the focus ring", async ({
  page,
  admin,
}) => {
  await openApp(page, admin, "work-orders/new");
  const input = getField(page, "Due date");

  await input.focus();

  await expect(input.locator("../..")).toHaveCSS("outline-style", "solid");
});
