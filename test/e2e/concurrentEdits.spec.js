import { createWorkOrder, getWorkOrder } from "../support/factories.js";
import {
  clickInDialog,
  getButton,
  getField,
  getRadio,
  getTitle,
  openApp,
} from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";

test("two open editors each add a line to the description, and both are kept", async ({
  page,
  otherPage,
  admin,
}) => {
  const workOrder = await createWorkOrder(admin, { description: "Deep" });
  const path = `work-orders/${workOrder.id}/edit`;
  await openApp(page, admin, path);
  await openApp(otherPage, admin, path);
  await getField(page, "Description").fill("Deep\nGas line");
  await getField(otherPage, "Description").fill("Deep\nCall first");
  await getButton(page, "Save").click();
  await expect(getTitle(page)).toHaveText("Work order #1");

  await getButton(otherPage, "Save").click();
  await otherPage.getByRole("radio", { name: "Keep both" }).click();
  await getButton(otherPage, "Save choice").click();

  await expect
    .poll(() => getWorkOrder(admin, workOrder))
    .toMatchObject({ description: "Deep\nGas line\nCall first" });
});

test("a one-step drag on a stale board keeps the person whom a colleague added", async ({
  page,
  admin,
  worker,
}) => {
  const workOrder = await createWorkOrder(admin);
  await openApp(page, admin, "board");
  await page.getByRole("button", { name: "#1 Patch pothole" }).hover();
  await page.mouse.down();
  await admin.patch(`/work-orders/${workOrder.id}`, {
    addAssigneeIds: [admin.member.id],
  });
  await page.getByRole("group", { name: "Ana Field, Sunday" }).hover();
  await page.mouse.up();

  await expect
    .poll(() => getWorkOrder(admin, workOrder))
    .toMatchObject({ assigneeIds: [admin.member.id, worker.member.id] });
});

test("a drag from the Overdue tray moves the order to that worker", async ({
  page,
  admin,
  worker,
}) => {
  const workOrder = await createWorkOrder(admin, {
    assignees: [admin],
    dueDate: "2020-01-06",
  });
  await openApp(page, admin, "board");
  await getRadio(page, "Overdue (1)").click();
  await page
    .getByRole("button", { name: "#1 Patch pothole" })
    .dragTo(page.getByRole("group", { name: "Ana Field, Sunday" }));

  await expect
    .poll(() => getWorkOrder(admin, workOrder))
    .toMatchObject({ assigneeIds: [worker.member.id] });
});

test("Undo of a drag that overruled a colleague's date restores their date", async ({
  page,
  admin,
  worker,
}) => {
  const workOrder = await createWorkOrder(admin);
  await openApp(page, admin, "board");
  await page.getByRole("button", { name: "#1 Patch pothole" }).hover();
  await page.mouse.down();
  await admin.patch(`/work-orders/${workOrder.id}`, { dueDate: "2040-05-01" });
  await page
    .getByRole("group", { name: `${worker.member.name}, Sunday` })
    .hover();
  await page.mouse.up();
  await clickInDialog(page, "Keep mine");
  await getButton(page, "Undo").click();

  await expect
    .poll(() => getWorkOrder(admin, workOrder))
    .toMatchObject({ dueDate: "2040-05-01", assigneeIds: [] });
});
