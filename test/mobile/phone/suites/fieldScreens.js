import { screen } from "@testing-library/react-native";

import {
  fillFields,
  findLabeled,
  findText,
  pickDateTime,
  press,
  waitFor,
} from "../support/actions";
import {
  admin,
  api,
  createAssignment,
  killApp,
  launchApp,
  setConnected,
} from "../support/app";
import { createPickerResult, DENIED, native } from "../support/nativeModules";
import { testScreen } from "../support/testScreen";

const {
  allocateEquipment,
  createEquipment,
  createWorkOrder,
  getWorkOrder,
  logWork,
  TEST_POSITION,
  uploadPhoto,
} = globalThis.serverSide;

function expectSavedOrder(workOrder, expectedFields) {
  return waitFor(async () =>
    expect(await getWorkOrder(admin, workOrder)).toMatchObject(expectedFields),
  );
}

async function fillReport() {
  await press("Lighting");
  await fillFields({
    "What is the problem?": "Lamp is out",
    Address: "4 Mill Lane",
  });
}

function expectSavedIssue(expectedFields) {
  return waitFor(async () =>
    expect((await admin.get("/issues")).items).toMatchObject([expectedFields]),
  );
}

/** Leaves a report that the server refused in the outbox of a stopped app. */
async function queueRejectedReport() {
  const { worker } = await createAssignment();
  let reportId;
  api.switches.override = ({ path, body }) => {
    if (path !== "/issues") return {};
    reportId = JSON.parse(body).id;
    return {
      refusal: { status: 400, code: "invalid", message: "Say which lamp." },
    };
  };
  await launchApp({ client: worker, path: "report-a-problem" });
  await fillReport();
  await press("Save report");
  await findText("1 item needs attention");
  killApp();
  api.switches.override = null;
  return { worker, reportId };
}

describe("field screens", () => {
  testScreen("Home", "opens a worker's assigned order", async (openScreen) => {
    const { worker, workOrder } = await createAssignment();
    await openScreen(worker);
    await press(workOrder.title);
    await findText("Work order #1");
  });

  testScreen("WorkOrderDetail", "completes an order", async (openScreen) => {
    const { worker, workOrder } = await createAssignment();
    await logWork(worker, workOrder);
    await openScreen(worker, workOrder);
    await press("Complete");
    await expectSavedOrder(workOrder, { status: "completed" });
  });

  testScreen(
    "WorkOrderDetail",
    "hands the session token to the native image view",
    async (openScreen) => {
      const { worker, workOrder } = await createAssignment();
      await logWork(worker, workOrder, {
        photoKeys: [await uploadPhoto(worker)],
      });
      await openScreen(worker, workOrder);
      await press("View photo 1");
      const { props } = await findLabeled("Photo 1 of 1");
      const [{ headers }] = props.source;
      expect(headers).toEqual({ Authorization: `Bearer ${worker.token}` });
    },
  );

  testScreen(
    "LogWork",
    "saves picked times in the organization's zone",
    async (openScreen) => {
      const { worker, workOrder } = await createAssignment();
      await openScreen(worker, { workOrderId: workOrder.id });
      await press(/Exact times/);
      await pickDateTime("Date", "2026-01-12T00:30");
      await pickDateTime("Start time", "2001-01-15T08:00");
      await pickDateTime("End time", "2001-01-15T10:00");
      await press("Save");
      await expectSavedOrder(workOrder, {
        logEntries: [
          {
            start: "2026-01-12T13:00:00.000Z",
            end: "2026-01-12T15:00:00.000Z",
            ...TEST_POSITION,
          },
        ],
      });
    },
  );

  testScreen(
    "LogWork",
    "saves no position when location is denied",
    async (openScreen) => {
      native.location.getForegroundPermissionsAsync.mockResolvedValue(DENIED);
      const { worker, workOrder } = await createAssignment();
      await openScreen(worker, { workOrderId: workOrder.id });
      await press("Save");
      await expectSavedOrder(workOrder, {
        logEntries: [{ lat: null, lng: null }],
      });
    },
  );

  testScreen("EditLogEntry", "corrects the hours", async (openScreen) => {
    const { worker, workOrder } = await createAssignment();
    await openScreen(worker, await logWork(worker, workOrder));
    await fillFields({ Hours: "3" });
    await press("Save");
    await expectSavedOrder(workOrder, { costTotal: 90 });
  });

  testScreen("AllocateEquipment", "adds a use", async (openScreen) => {
    const { worker, workOrder } = await createAssignment();
    const truck = await createEquipment(admin);
    await openScreen(worker, { workOrderId: workOrder.id });
    await press(truck.name);
    await press("2 h");
    await press("Save");
    await expectSavedOrder(workOrder, { costTotal: 130 });
  });

  testScreen(
    "EditEquipmentUse",
    "deletes a use after a confirmation",
    async (openScreen) => {
      const { worker, workOrder } = await createAssignment();
      await openScreen(
        worker,
        await allocateEquipment(
          worker,
          workOrder,
          await createEquipment(admin),
        ),
      );
      await press("Delete equipment use");
      await press("Delete");
      await expectSavedOrder(workOrder, { equipmentUses: [] });
    },
  );

  testScreen(
    "ReportProblem",
    "sends a report with a photo",
    async (openScreen) => {
      native.imagePicker.launchCameraAsync.mockResolvedValue(
        await createPickerResult(),
      );
      await openScreen((await createAssignment()).worker);
      await fillReport();
      await press("Take photo");
      await press("Save report");
      await expectSavedIssue({
        text: "Lamp is out",
        photoKeys: [expect.any(String)],
      });
    },
  );

  testScreen("UnsentWork", "retries a refused item", async (openScreen) => {
    await openScreen((await queueRejectedReport()).worker);
    await findText("Say which lamp.");
    await press("Retry");
    await expectSavedIssue({ text: "Lamp is out" });
  });

  testScreen("UnsentWork", "has no link to itself", async (openScreen) => {
    await openScreen((await queueRejectedReport()).worker);
    await findText("1 item needs attention");
    expect(screen.queryAllByText("View").length).toBe(0);
  });

  testScreen("EditProblem", "corrects a refused report", async (openScreen) => {
    const { worker, reportId } = await queueRejectedReport();
    await openScreen(worker, { id: reportId });
    await fillFields({ "What is the problem?": "Lamp 12 is out" });
    await press("Save report");
    await expectSavedIssue({ text: "Lamp 12 is out" });
  });
});

test("with no signal, a search finds the stored orders that match", async () => {
  const { worker } = await createAssignment({ title: "Clear the culvert" });
  await createWorkOrder(admin, { title: "Mow the green", assignees: [worker] });
  await launchApp({ client: worker });
  await findText(/Ready to work offline/);
  killApp();
  setConnected(false);
  await launchApp({ path: "work-orders?q=culvert" });
  await findText("Clear the culvert");
  expect(screen.queryAllByText("Mow the green").length).toBe(0);
});
