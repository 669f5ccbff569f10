import { getLocalDate } from "@townkeep/domain/calendar.js";

import {
  createAsset,
  createWorkOrder,
  getWorkOrder,
} from "../support/factories.js";
import {
  clickInDialog,
  getButton,
  getCheckbox,
  getField,
  getMenuItem,
  getRadio,
  getSummary,
  getTitle,
  openApp,
  waitUntilReadyOffline,
} from "./support/actions.js";
import { expect, PHONE_VIEWPORT, test } from "./support/fixtures.js";

const PARK_NAMES = ["Town Common", "Veterans Park", "Orchard Fields"];

test("a new schedule is listed with its interval and its assets", async ({
  page,
  admin,
}) => {
  for (const name of PARK_NAMES)
    await createAsset(admin, { name, type: "common_space" });
  await openApp(page, admin, "schedules/new");
  await getField(page, "Title").fill("Playground inspection");
  await getRadio(page, "Common space").click();
  await getButton(page, "Choose assets").click();
  for (const name of PARK_NAMES) await getCheckbox(page, name).click();
  await clickInDialog(page, "Done");
  for (const [index, text] of ["Swings", "Slide"].entries()) {
    await getButton(page, "Add checklist item").click();
    await getField(page, `Checklist item ${index + 1}`).fill(text);
  }
  await getButton(page, "Save").click();
  await expect(getTitle(page)).toHaveText("Schedule");
  await getMenuItem(page, "Schedules").click();
  await expect(
    page.getByRole("button", { name: "Playground inspection" }),
  ).toContainText(/Every month.*3 assets/);
});

test("an order is dragged from the tray to a worker's day", async ({
  page,
  admin,
  worker,
}) => {
  const workOrder = await createWorkOrder(admin);
  await openApp(page, admin, "board");
  const sundayCell = page.getByRole("group", { name: "Ana Field, Sunday" });

  await page
    .getByRole("region", { name: "To plan" })
    .getByRole("button", { name: "#1 Patch pothole" })
    .dragTo(sundayCell, { steps: 40 });

  await expect(sundayCell).toContainText("#1 Patch pothole");
  await expect
    .poll(async () => (await getWorkOrder(admin, workOrder)).assigneeIds)
    .toEqual([worker.member.id]);
});

test("the notification of an assignment opens its order", async ({
  page,
  worker,
  workOrder,
}) => {
  await page.setViewportSize(PHONE_VIEWPORT);
  await openApp(page, worker);

  await getButton(page, "Notifications, 1 unread").click();
  await page.getByRole("button", { name: "Assigned to you" }).click();

  await expect(getTitle(page)).toHaveText(`Work order #${workOrder.number}`);
});

test("an order that is completed offline with an unticked item arrives as it was left", async ({
  page,
  admin,
  worker,
}) => {
  const workOrder = await createWorkOrder(admin, {
    assignees: [worker],
    checklist: ["Swings", "Slide"],
  });
  await page.setViewportSize(PHONE_VIEWPORT);
  await openApp(page, worker);
  await waitUntilReadyOffline(page);
  await page.getByRole("button", { name: "#1" }).click();

  await page.context().setOffline(true);
  await getCheckbox(page, "Swings").click();
  await getButton(page, "Log work").click();
  await getButton(page, "Save").click();
  await getButton(page, "Complete").click();
  await expect(page.getByRole("dialog")).toContainText(
    "1 checklist item is not ticked",
  );
  await clickInDialog(page, "Complete anyway");
  await expect(getSummary(page)).toContainText(/Completed.*Pending sync/);
  await page.context().setOffline(false);

  await expect
    .poll(() => getWorkOrder(admin, workOrder))
    .toMatchObject({
      status: "completed",
      checklist: [{ doneBy: worker.member.id }, { done: false }],
    });
});

test("the board reassigns by keyboard alone", async ({
  page,
  server,
  admin,
  worker,
}) => {
  const dueDate = getLocalDate(server.clock.now(), admin.organization.timeZone);
  const workOrder = await createWorkOrder(admin, { dueDate });
  await openApp(page, admin, "board");
  await page
    .getByRole("group", { name: "Unassigned" })
    .getByRole("button", { name: "#1 Patch pothole" })
    .press("Enter");
  await getCheckbox(page, worker.member.name).press("Space");
  await getButton(page, "Save").press("Enter");

  await expect
    .poll(async () => (await getWorkOrder(admin, workOrder)).assigneeIds)
    .toEqual([worker.member.id]);
});

test("an order lands in the cell under the pointer after scrolling mid-drag", async ({
  page,
  admin,
}) => {
  for (const letter of "ABCDEFGHIJKL")
    await admin.post("/members", { name: `Worker ${letter}` });
  await createWorkOrder(admin);
  await openApp(page, admin, "board");
  await page.getByRole("button", { name: "#1 Patch pothole" }).hover();
  await page.mouse.down();
  await page.mouse.move(800, 500, { steps: 30 });
  const lastRowCell = page.getByRole("group", { name: "Worker L, Friday" });
  await lastRowCell.hover();
  await page.mouse.up();

  await expect(lastRowCell).toContainText("#1 Patch pothole");
});
