import { screen } from "@testing-library/react-native";

import {
  fillFields,
  findText,
  pickOption,
  press,
  waitFor,
} from "../support/actions";
import {
  admin,
  api,
  createAssignment,
  killApp,
  launchApp,
  recreateActivity,
  server,
  setConnected,
} from "../support/app";
import { createPickerResult, native } from "../support/nativeModules";
import { testScreen } from "../support/testScreen";

const { createAsset, getWorkOrder, TEST_POSITION, uploadPhoto } =
  globalThis.serverSide;

const PASS_TAPS = ["All pass", "Log work", "Save and complete"];

/** Three hydrants, of which the third is the nearest to the first. */
async function createHydrantClass() {
  const { id: classId } = await admin.post("/asset-classes", {
    name: "Hydrant",
    type: "other",
  });
  for (const [index, offset] of [0, 0.02, 0.001].entries())
    await createAsset(admin, {
      name: `Hydrant ${index + 1}`,
      classId,
      lat: TEST_POSITION.lat + offset,
    });
  return classId;
}

async function scheduleHydrants(fields) {
  return admin.post("/schedules", {
    title: "Hydrant inspection",
    category: "other",
    priority: "normal",
    assetClassId: await createHydrantClass(),
    checklist: ["Caps", "Flow"],
    every: { count: 1, unit: "year" },
    firstDueDate: server.context.clock.now().slice(0, 10),
    leadDays: 7,
    ...fields,
  });
}

/** Opens the first hydrant's order, #2, with no signal. */
async function openInspectionOffline() {
  const { worker } = await createAssignment();
  const { id: scheduleId } = await scheduleHydrants({
    assigneeIds: [worker.member.id],
  });
  await launchApp({ client: worker });
  await findText(/Ready to work offline/);
  setConnected(false);
  await press(/^Hydrant 1/);
  return (await admin.get("/work-orders", { scheduleId })).items.at(-1);
}

async function describeCapsFailure() {
  native.imagePicker.launchCameraAsync.mockResolvedValue(
    await createPickerResult(),
  );
  await press("Fail: Caps");
  await fillFields({ "What is wrong?": "Seized" });
  await press("Take photo");
  await findText("1 of 10 photos");
}

async function failCaps() {
  await describeCapsFailure();
  await press("Save failure");
  await findText("1 failed");
}

function restartOnOrder({ id }) {
  killApp();
  return launchApp({ path: `work-orders/${id}` });
}

function expectStoredOrder(workOrder, expected) {
  setConnected(true);
  return waitFor(async () =>
    expect(await getWorkOrder(admin, workOrder)).toMatchObject(expected),
  );
}

describe("an inspection with no signal", () => {
  test("is rated and passed in four taps, ending on the nearest order of its round", async () => {
    const workOrder = await openInspectionOffline();
    const taps = ["Good", ...PASS_TAPS];
    expect(taps).toHaveLength(4);
    for (const name of taps) await press(name);

    await findText("Work order #4");
    await expectStoredOrder(workOrder, {
      status: "completed",
      asset: { condition: "good" },
      checklist: [{ result: "pass" }, { result: "pass" }],
    });
  });

  test("offers the time since the last stop, not another hour", async () => {
    await openInspectionOffline();
    for (const name of PASS_TAPS) await press(name);
    await findText("Work order #4");
    for (const name of PASS_TAPS) await press(name);

    const [secondOrder] = (await admin.get("/work-orders")).items;
    await expectStoredOrder(secondOrder, {
      status: "completed",
      costTotal: 0.5,
    });
  });

  test("asks for a note before it saves a failure", async () => {
    await openInspectionOffline();
    await press("Fail: Caps");
    await press("Save failure");
    await findText("Say what is wrong.");
  });

  test("puts a failure's note and photo in the inbox", async () => {
    const workOrder = await openInspectionOffline();
    await failCaps();
    await press("N/A: Flow");
    await press("Log work");
    await press("Save and complete");

    await expectStoredOrder(workOrder, {
      checklist: [{ result: "fail" }, { result: "not_applicable" }],
    });
    await waitFor(async () =>
      expect((await admin.get("/issues")).items).toMatchObject([
        { text: "Caps: Seized", photoKeys: [expect.any(String)] },
      ]),
    );
  });

  test("restores an unsaved failure after the app is ended", async () => {
    const workOrder = await openInspectionOffline();
    await describeCapsFailure();
    await restartOnOrder(workOrder);
    await press("Save failure");

    await expectStoredOrder(workOrder, {
      checklist: [{ note: "Seized", photoKeys: [expect.any(String)] }, {}],
    });
  });

  test("keeps the photo that a colleague added while a failure was unsaved", async () => {
    const workOrder = await openInspectionOffline();
    await describeCapsFailure();
    const [caps] = (await getWorkOrder(admin, workOrder)).checklist;
    const photoKey = await uploadPhoto(admin);
    await admin.patch(`/checklist-items/${caps.id}`, {
      result: "fail",
      note: "Cracked",
      addPhotoKeys: [photoKey],
    });
    setConnected(true);
    await waitFor(() =>
      screen.getByText("Cracked", { includeHiddenElements: true }),
    );
    recreateActivity();
    await press(/^Hydrant 1/);
    await findText("2 of 10 photos");
    await press("Save failure");

    await expectStoredOrder(workOrder, {
      checklist: [{ photoKeys: [photoKey, expect.any(String)] }, {}],
    });
  });

  test("does not restore a failure that was saved", async () => {
    const workOrder = await openInspectionOffline();
    await failCaps();
    await restartOnOrder(workOrder);

    await findText("Seized");
    expect(screen.queryByText("Fail this item")).toBeNull();
  });

  test("asks before a pass replaces a failure", async () => {
    const workOrder = await openInspectionOffline();
    await failCaps();
    await press("Caps");
    await press("Remove failure");
    await findText(/^Pass · /);
    await expectStoredOrder(workOrder, {
      failedCount: 0,
      checklist: [{ result: "pass", note: null, photoKeys: [] }, {}],
    });
  });
});

describe("an inspection that two people answered", () => {
  async function createInspectedAsset() {
    const asset = await createAsset(admin);
    const { worker, workOrder } = await createAssignment({
      assetId: asset.id,
      checklist: ["Caps", "Flow"],
    });
    const [caps, flow] = workOrder.checklist;
    await worker.patch(`/checklist-items/${caps.id}`, {
      result: "fail",
      note: "Seized",
    });
    await admin.patch(`/checklist-items/${flow.id}`, { result: "pass" });
    return asset;
  }

  test("names both on the asset's page", async () => {
    const { id } = await createInspectedAsset();
    await launchApp({ client: admin, path: `assets/${id}` });
    await findText(/Ana Field, Ruth Admin/);
  });

  test("lists each one's answers apart in the history of the place", async () => {
    const { lat, lng } = await createInspectedAsset();
    await launchApp({
      client: admin,
      path: `place-history?lat=${lat}&lng=${lng}&radius=10`,
    });
    await findText("Checked 1 of 2 · 1 failed");
    await findText("Checked 1 of 2");
  });
});

describe("schedules", () => {
  testScreen(
    "NewSchedule",
    "covers a class with no typing",
    async (openScreen) => {
      await createHydrantClass();
      await openScreen(admin);
      await press("Hydrant");
      await pickOption("Unit", "Years");
      await press("Save");
      await findText("0 of 3 done");
    },
  );

  testScreen(
    "ScheduleDetail",
    "runs a schedule on demand",
    async (openScreen) => {
      await openScreen(admin, await scheduleHydrants({ onDemand: true }));
      await press("Run now");
      await press("Create 3 work orders");
      await findText("0 of 3 done");
    },
  );

  test("says that a run whose reply was lost lacks the project chosen since", async () => {
    await admin.post("/projects", { name: "January storm" });
    const { id } = await scheduleHydrants({ onDemand: true });
    await launchApp({ client: admin, path: `schedules/${id}` });
    await press("Run now");
    await findText("No project");
    api.switches.dropsReplies = true;
    await press("Create 3 work orders");
    await findText(/A connection is needed/);
    api.switches.dropsReplies = false;
    await press("Project: No project");
    await press("January storm");
    await press("Create 3 work orders");

    await findText(/saved after all.*tick its work orders/);
  });

  testScreen(
    "ScheduleDetail",
    "ends a schedule and cancels its unstarted orders",
    async (openScreen) => {
      await openScreen(admin, await scheduleHydrants());
      await press("End schedule");
      await press("Cancel its work orders that nobody has started");
      await press("End for good");
      await findText("Ended");
      expect(
        (await admin.get("/work-orders", { status: "cancelled" })).items,
      ).toHaveLength(3);
    },
  );
});
