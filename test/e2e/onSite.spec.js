import { createWorkType } from "../support/dispatchFactories.js";
import {
  createEquipment,
  createIssue,
  createWorkOrder,
  uploadPhoto,
} from "../support/factories.js";
import {
  getButton,
  getCheckbox,
  getRadio,
  getText,
  openApp,
  waitUntilReadyOffline,
} from "./support/actions.js";
import { expect, PHONE_VIEWPORT, test } from "./support/fixtures.js";

test.use({ viewport: PHONE_VIEWPORT });

test("the duration, a crew of three, the quantity and the camera fit the log form's first screen", async ({
  page,
  admin,
  worker,
}) => {
  const assigneeIds = [worker.member.id];
  for (const name of ["Grace Lindqvist", "Marcus Bell"])
    assigneeIds.push((await admin.post("/members", { name })).id);
  await admin.post("/crews", { name: "Road crew", memberIds: assigneeIds });
  const { id: workTypeId } = await createWorkType(admin, { unit: "each" });
  const workOrder = await createWorkOrder(admin, { assigneeIds, workTypeId });
  await createEquipment(admin);
  await openApp(page, worker, `work-orders/${workOrder.id}/log`);

  for (const control of [
    getRadio(page, "2 h"),
    getCheckbox(page, "Marcus Bell"),
    getButton(page, "One more"),
    getButton(page, "Take photo"),
    getButton(page, "Save and complete"),
  ])
    await expect(control).toBeInViewport({ ratio: 1 });
});

test("a resident's photo is on its order, first opened with no signal", async ({
  page,
  context,
  admin,
  worker,
}) => {
  const issue = await createIssue(admin, {
    photoKeys: [await uploadPhoto(admin)],
  });
  const { title } = await admin.post(`/issues/${issue.id}/convert`, {
    assigneeIds: [worker.member.id],
  });
  await openApp(page, worker, "home");
  await waitUntilReadyOffline(page);
  await context.setOffline(true);
  await getText(page, title).click();

  await expect(
    getButton(page, "View photo 1").first().locator("img"),
  ).toHaveAttribute("src", /^data:image\/jpeg/);
});

test("a pin placed with no signal lands in the town", async ({
  page,
  context,
  worker,
  workOrder,
}) => {
  await openApp(page, worker, "home");
  await waitUntilReadyOffline(page);
  await context.setOffline(true);
  await page.getByText("Report", { exact: true }).click();
  await getButton(page, "Pin map center").click();

  await expect(
    getText(page, `Pin at ${workOrder.lat.toFixed(2)}`),
  ).toBeVisible();
});
