import { screen } from "@testing-library/react-native";
import { HOUR_MS } from "@townkeep/domain/timeSpans.js";

import {
  fillFields,
  findLabeled,
  findText,
  press,
  waitFor,
} from "../support/actions";
import {
  admin,
  api,
  killApp,
  launchApp,
  server,
  setAppTime,
  setConnected,
} from "../support/app";
import { createPickerResult, DENIED, native } from "../support/nativeModules";
import { testScreen } from "../support/testScreen";

const {
  createEquipment,
  createIssue,
  createStaffClient,
  createWorkOrder,
  getWorkOrder,
  postComment,
  TEST_POSITION,
} = globalThis.serverSide;

const POSITION_HINT = "Your position is saved with the job.";

function setSwitch(fieldCanCreateOrders) {
  return admin.patch(`/organizations/${admin.organization.id}`, {
    fieldCanCreateOrders,
  });
}

async function createPermittedWorker() {
  await setSwitch(true);
  return createStaffClient(server, admin);
}

function createTreeWork(fields) {
  return admin.post("/work-types", {
    name: "Tree work",
    category: "common_space",
    ...fields,
  });
}

async function createCrewWithTruck() {
  const worker = await createPermittedWorker();
  const { id: equipmentId } = await createEquipment(admin);
  await admin.post("/crews", {
    name: "Night crew",
    memberIds: [worker.member.id, admin.member.id],
    equipmentIds: [equipmentId],
  });
  return { worker, equipmentId };
}

async function launchThenDisconnect(worker) {
  await launchApp({ client: worker });
  await findText("All work sent. Ready to work offline.");
  setConnected(false);
}

async function startTreeWork() {
  await press("Start a job");
  await press("Tree work");
  await findText(POSITION_HINT);
  await press("Start job");
}

/** Resolves to the organization's only order, once it has `expectedFields`. */
function expectOnlyOrder(expectedFields) {
  return waitFor(async () => {
    const { items } = await admin.get("/work-orders");
    expect(items).toHaveLength(1);
    const workOrder = await getWorkOrder(admin, items[0]);
    expect(workOrder).toMatchObject(expectedFields);
    return workOrder;
  });
}

describe("jobs started in the field", () => {
  test("a crew of three goes from Home to completed in 7 taps, with no typing", async () => {
    const worker = await createPermittedWorker();
    const coworkers = await Promise.all(
      ["Ben", "Cy"].map((name) =>
        admin.post("/members", { name, role: "field", hourlyRate: 20 }),
      ),
    );
    const memberIds = [worker.member, ...coworkers].map(({ id }) => id);
    await admin.post("/crews", { name: "Night crew", memberIds });
    await createTreeWork({ checklist: ["Cones out"] });
    await launchApp({ client: worker });
    const taps = [
      "Start a job",
      "Tree work",
      "Night crew",
      "Start job",
      "2 h",
      "Save and complete",
      "Complete anyway",
    ];

    for (const name of taps) await press(name);

    await expectOnlyOrder({
      ...TEST_POSITION,
      status: "completed",
      assigneeIds: memberIds,
      costTotal: 140,
    });
    expect(taps.length).toBeLessThanOrEqual(7);
  });

  test("a crew's chip brings its usual machines to the log form", async () => {
    const { worker, equipmentId } = await createCrewWithTruck();
    await createTreeWork();
    await launchApp({ client: worker });

    for (const name of [
      "Start a job",
      "Tree work",
      "Night crew",
      "Start job",
      "Save",
    ])
      await press(name);

    await expectOnlyOrder({ equipmentUses: [{ equipmentId }] });
  });

  test("the log form warns of hours that overlap those of an unsent job", async () => {
    await createTreeWork();
    await launchThenDisconnect(await createPermittedWorker());
    await startTreeWork();
    await press("Save");
    await findText("New job");
    killApp();
    await launchApp();

    await startTreeWork();
    await press("2 h");

    await findText(/Ana Field already has time logged/);
  });

  test("Just me undoes the machines of a crew's chip", async () => {
    const { worker } = await createCrewWithTruck();
    await createTreeWork();
    await launchApp({ client: worker });

    for (const name of [
      "Start a job",
      "Tree work",
      "Night crew",
      "Just me",
      "Start job",
    ])
      await press(name);

    await findLabeled("Remove Ana Field");
    expect(screen.queryByLabelText("Remove Dump truck")).toBeNull();
  });

  test("a job that is started before midnight keeps its crew after it", async () => {
    const { worker } = await createCrewWithTruck();
    await createTreeWork();
    await launchThenDisconnect(worker);
    setAppTime("2026-01-12T23:00:00-05:00");
    for (const name of ["Start a job", "Tree work", "Night crew", "Start job"])
      await press(name);
    await findText("Who worked");
    await press("Back");

    setAppTime("2026-01-13T01:00:00-05:00");
    await press(/^Tree work/);
    await press("Log work");

    await findLabeled("Remove Ruth Admin");
  });

  test("a job is logged, discussed and completed offline, and arrives once after a restart", async () => {
    native.imagePicker.launchCameraAsync.mockResolvedValue(
      await createPickerResult(),
    );
    await createTreeWork({ checklist: ["Cones out"] });
    await launchThenDisconnect(await createPermittedWorker());
    await startTreeWork();
    await press("Take photo");
    await findLabeled("View photo 1");
    await press("Save");
    await press("Cones out");
    await press("More actions");
    await press("Write a comment");
    await fillFields({ Comment: "Who takes the logs?" });
    await press("Post comment");
    await findText("Write a comment");
    killApp();
    await launchApp();
    await press("Tree work");
    await press("Complete");
    await findText("Reopen");

    setConnected(true);

    const { id } = await expectOnlyOrder({
      status: "completed",
      needsReview: true,
      checklist: [{ done: true }],
      logEntries: [{ photoKeys: [expect.any(String)] }],
      comments: [{ text: "Who takes the logs?" }],
    });
    await findText("Work order #1");
    expect((await admin.get("/notifications")).items).toContainEqual(
      expect.objectContaining({ kind: "comment", recordId: id }),
    );
    await postComment(admin, {
      workOrderId: id,
      text: "Leave them at the yard.",
    });
    killApp();
    await launchApp({ path: `work-orders/${id}` });
    await findText("Leave them at the yard.");
  });

  testScreen(
    "StartJob",
    "waits for a first position fix",
    async (openScreen) => {
      let resolveFix;
      native.location.getCurrentPositionAsync.mockReturnValue(
        new Promise((resolve) => {
          resolveFix = resolve;
        }),
      );
      await openScreen(await createPermittedWorker());
      await press("Lighting");
      await press("Start job");

      resolveFix({ coords: { latitude: 41, longitude: -71 } });

      await expectOnlyOrder({ lat: 41, lng: -71 });
    },
  );

  test("a job whose reply was lost is listed once", async () => {
    await createTreeWork();
    await launchApp({ client: await createPermittedWorker() });
    api.switches.override = ({ method }) => ({
      dropsReplies: method === "POST",
    });
    await startTreeWork();
    await expectOnlyOrder({ number: 1 });
    killApp();

    await launchApp();

    await findText("#1");
    expect(screen.getAllByText("Pending sync")).toHaveLength(1);
  });

  test("a job begun offline after the switch was turned off arrives with its hours", async () => {
    await createTreeWork();
    await launchThenDisconnect(await createPermittedWorker());
    jest.setSystemTime(Date.now() + HOUR_MS);
    await setSwitch(false);
    jest.setSystemTime(Date.now() + HOUR_MS);
    await startTreeWork();
    await press("Save");
    await findText("New job");

    setConnected(true);

    await expectOnlyOrder({ costTotal: 30 });
  });

  testScreen(
    "StartJob",
    "takes a category and an address without types or location",
    async (openScreen) => {
      native.location.getForegroundPermissionsAsync.mockResolvedValue(DENIED);
      await openScreen(await createPermittedWorker());
      await press("Lighting");
      await press("Start job");
      await findText("Enter an address, or use your position.");
      await fillFields({ Address: "9 Oak Lane" });

      await press("Start job");

      await expectOnlyOrder({
        title: "Lighting job",
        address: "9 Oak Lane",
        lat: null,
      });
    },
  );

  testScreen(
    "Home",
    "offers no job while the switch is off",
    async (openScreen) => {
      await openScreen(await createStaffClient(server, admin));

      await findText("No work orders yet");
      expect(screen.queryByText("Start a job")).toBeNull();
    },
  );

  testScreen(
    "Home",
    "leads the office through a job's review",
    async (openScreen) => {
      const issue = await createIssue(admin);
      const job = await createWorkOrder(await createPermittedWorker());
      await openScreen(admin);

      await press("Jobs to review");
      await press(job.title);
      await press("Mark report #1 as duplicate");
      await press("Mark reviewed");

      await expectOnlyOrder({ needsReview: false, issues: [{ id: issue.id }] });
    },
  );
});
