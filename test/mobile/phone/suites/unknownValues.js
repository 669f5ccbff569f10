import { getLocalDate } from "@townkeep/domain/calendar.js";

import { fillFields, findText, press } from "../support/actions";
import { admin, api, createAssignment, launchApp } from "../support/app";

const { createEquipment, getWorkOrder, logWork } = globalThis.serverSide;

const LATER_VALUES = {
  status: "awaiting_parts",
  to: "awaiting_parts",
  priority: "life_safety",
  category: "storm_water",
};

/** Makes the server answer as a later release might, with `valuesByField` in every record. */
function replaceResponseValues(valuesByField) {
  api.switches.reviver = (fieldName, value) =>
    Object.hasOwn(valuesByField, fieldName) ? valuesByField[fieldName] : value;
}

describe("with values from a later server", () => {
  test("a worker's Home names an unknown status, priority and category", async () => {
    const { worker } = await createAssignment();
    replaceResponseValues(LATER_VALUES);
    await launchApp({ client: worker });
    for (const label of ["Awaiting parts", "Life safety", "Storm water"])
      await findText(label);
  });

  test("an order with an unknown status in its history opens", async () => {
    const { worker, workOrder } = await createAssignment();
    await logWork(worker, workOrder);
    replaceResponseValues(LATER_VALUES);
    await launchApp({ client: worker, path: `work-orders/${workOrder.id}` });
    await findText("Status history");
    await findText("Awaiting parts");
  });

  test("an order can be edited without replacing its unknown values", async () => {
    const { workOrder } = await createAssignment({ priority: "high" });
    replaceResponseValues(LATER_VALUES);
    await launchApp({ client: admin, path: `work-orders/${workOrder.id}` });
    await press("Edit");
    await fillFields({ Title: "Clear the inlet" });
    await press("Save");
    await findText("Clear the inlet");
    expect(await getWorkOrder(admin, workOrder)).toMatchObject({
      title: "Clear the inlet",
      priority: "high",
    });
  });

  test("a member with an unknown role sees their own orders", async () => {
    const { worker, workOrder } = await createAssignment();
    replaceResponseValues({ role: "inspector" });
    await launchApp({ client: worker });
    await findText(/Ready to work offline/);
    await findText(workOrder.title);
  });

  test.each([
    ["delete", "Dig permit deleted"],
    ["sign_off", "Dig permit: sign off"],
  ])(
    "the edit history names the action %s on an unknown record",
    async (action, expectedTitle) => {
      const { workOrder } = await createAssignment();
      await admin.patch(`/work-orders/${workOrder.id}`, { title: "Renamed" });
      replaceResponseValues({
        recordType: "digPermit",
        action,
        before: null,
        after: null,
      });
      await launchApp({ client: admin, path: `work-orders/${workOrder.id}` });
      await findText(expectedTitle);
    },
  );

  test.each(["board", "equipment"])(
    "/%s names an unknown status",
    async (path) => {
      await createAssignment({
        dueDate: getLocalDate(Date.now(), admin.organization.timeZone),
      });
      await createEquipment(admin);
      replaceResponseValues(LATER_VALUES);
      await launchApp({ client: admin, path });
      await findText(/Awaiting parts/);
    },
  );
});
