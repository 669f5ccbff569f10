import { screen } from "@testing-library/react-native";

import { fillFields, findText, press, waitFor } from "../support/actions";
import { admin, api, createAssignment, launchApp } from "../support/app";
import { createPickerResult, native } from "../support/nativeModules";
import { testScreen } from "../support/testScreen";

const { changeStatus, createWorkOrder, getWorkOrder, logWork, uploadPhoto } =
  globalThis.serverSide;

const REFUSAL = { status: 409, code: "bad_transition", message: "Too late." };

/** Opens a worker's order, on which the server rejects every write. */
async function openRejectingOrder() {
  const { worker, workOrder } = await createAssignment();
  const otherOrder = await createWorkOrder(admin, {
    assignees: [worker],
    title: "The right order",
  });
  api.switches.override = ({ body }) =>
    String(body).includes(workOrder.id) && { refusal: REFUSAL };
  await launchApp({ client: worker, path: `work-orders/${workOrder.id}` });
  return { otherOrder };
}

describe("rejected work", () => {
  test("is listed on its order as not counted", async () => {
    await openRejectingOrder();
    await press("Log work");
    await press("Save");

    await findText("Not counted");
  });

  test("is moved together with the order's other rejected hours", async () => {
    const { otherOrder } = await openRejectingOrder();
    for (const hours of ["1", "3"]) {
      await press("Log work");
      await fillFields({ Hours: hours });
      await press("Save");
      await findText(hours === "1" ? /1 item needs/ : /2 items need/);
    }
    await press("Review");
    await press("Move all hours");
    await press(/The right order/);

    await waitFor(async () =>
      expect((await getWorkOrder(admin, otherOrder)).costTotal).toBe(120),
    );
  });

  test("is discarded together, after a question that names its photo", async () => {
    native.imagePicker.launchCameraAsync.mockResolvedValue(
      await createPickerResult(),
    );
    await openRejectingOrder();
    await press("Start");
    await findText(/1 item needs/);
    await press("Log work");
    await press("Take photo");
    await press("Save");
    await findText(/2 items need/);
    await press("Review");
    await press("Discard all");
    await findText(/This also removes 1 photo\./);
    await press("Discard");

    await findText("Everything is sent");
  });
});

describe("an entry's actions", () => {
  testScreen(
    "EditLogEntry",
    "names the materials and photos that a deletion removes",
    async (openScreen) => {
      const { worker, workOrder } = await createAssignment();
      const entry = await logWork(worker, workOrder, {
        materials: [{ desc: "Cold patch", qty: 2, unitCost: 18.5 }],
        photoKeys: [await uploadPhoto(worker)],
      });
      await openScreen(worker, entry);
      await press("Delete entry");

      await findText(/This also removes 2 × Cold patch, 1 photo\./);
    },
  );

  testScreen(
    "EditLogEntry",
    "does not offer to move work to an order that was cancelled before it began",
    async (openScreen) => {
      const { worker, workOrder } = await createAssignment();
      const assignees = [worker];
      await createWorkOrder(admin, { assignees, title: "Still open" });
      const cancelledOrder = await createWorkOrder(admin, {
        assignees,
        title: "Called off",
      });
      await changeStatus(admin, cancelledOrder, "cancelled");
      const start = (await getWorkOrder(admin, cancelledOrder)).finishedAt;
      await openScreen(worker, await logWork(worker, workOrder, { start }));
      await press("Move to another work order");
      await findText("#2 Still open");

      expect(screen.queryByText("#3 Called off")).toBeNull();
    },
  );
});
