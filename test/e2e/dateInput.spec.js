import { createWorkOrder, getWorkOrder } from "../support/factories.js";
import { getButton, getField, getText, openApp } from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";

const CASES = {
  "a half-typed date is refused": { dueDate: null, keys: "03" },
  "an impossible date does not erase the stored one": {
    dueDate: "2040-03-31",
    keys: "02",
  },
};

for (const [title, { dueDate, keys }] of Object.entries(CASES)) {
  test(title, async ({ page, admin }) => {
    const workOrder = await createWorkOrder(admin, { dueDate });
    await openApp(page, admin, `work-orders/${workOrder.id}/edit`);
    await getField(page, "Due date").pressSequentially(keys);
    await getButton(page, "Save").click();

    await expect(getText(page, "Enter a valid date")).toBeVisible();
    expect((await getWorkOrder(admin, workOrder)).dueDate).toBe(dueDate);
  });
}
