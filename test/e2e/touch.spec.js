import { addMilliseconds, HOUR_MS } from "@townkeep/domain/timeSpans.js";

import { getWorkOrder, logWork } from "../support/factories.js";
import {
  getButton,
  getCheckbox,
  getRadio,
  getSummary,
  getText,
  openApp,
} from "./support/actions.js";
import { expect, PHONE_VIEWPORT, test } from "./support/fixtures.js";

test.use({ viewport: PHONE_VIEWPORT, hasTouch: true, isMobile: true });

test.beforeEach(async ({ page, worker, workOrder }) => {
  await openApp(page, worker, `work-orders/${workOrder.id}/log`);
  await getRadio(page, "2 h").waitFor();
});

function suspendAnimationFrames(page) {
  return page.evaluate(() => {
    window.requestAnimationFrame = () => 0;
  });
}

test("a tapped control is dimmed before its action runs", async ({ page }) => {
  await suspendAnimationFrames(page);
  await getRadio(page, "2 h").tap();

  await expect(getRadio(page, "2 h")).toHaveCSS("opacity", "0.8");
  await expect(getRadio(page, "2 h")).not.toBeChecked();
});

test("a tap takes effect when the page is hidden before the next frame", async ({
  page,
}) => {
  await suspendAnimationFrames(page);
  await getButton(page, "Save").tap();
  await page.evaluate(() =>
    document.dispatchEvent(new Event("visibilitychange")),
  );

  await expect(getSummary(page)).toBeVisible();
});

test("taps within one frame take effect in their order", async ({
  page,
  admin,
  workOrder,
}) => {
  await suspendAnimationFrames(page);
  await getCheckbox(page, "Overtime").tap();
  await getButton(page, "Save").tap();
  await page.keyboard.press("Shift");

  await expect
    .poll(async () => (await getWorkOrder(admin, workOrder)).logEntries)
    .toMatchObject([{ overtime: true }]);
});

test("a tap on Take photo opens the browser's picker", async ({ page }) => {
  const chooser = page.waitForEvent("filechooser");
  await getButton(page, "Take photo").tap();

  expect(await (await chooser).element().getAttribute("accept")).toContain(
    "image/",
  );
});

test("an overlap that the device knows of moves no control after the form is drawn", async ({
  page,
  worker,
  workOrder,
}) => {
  const start = addMilliseconds(new Date().toISOString(), -HOUR_MS);
  await logWork(worker, workOrder, { start, hours: 1 });
  await page.goto(`/app/work-orders/${workOrder.id}`);
  await page.getByRole("list", { name: "Work log" }).waitFor();
  const selector = '[aria-label="Who worked"]';
  await page.evaluate((chipsSelector) => {
    new MutationObserver(() => {
      const chips = document.querySelector(chipsSelector);
      window.initialY ??= chips?.getBoundingClientRect().y;
    }).observe(document.body, { childList: true, subtree: true });
  }, selector);
  await getButton(page, "Log work").tap();
  await getText(page, "already has time logged").waitFor();

  const { y } = await page.locator(selector).boundingBox();
  expect(y).toBe(await page.evaluate(() => window.initialY));
});
