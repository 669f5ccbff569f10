import { screen } from "@testing-library/react-native";
import { cacheStorage } from "@townkeep/mobile/src/platform/phone/cacheStorage";

import { findLabeled, findText, press, waitFor } from "../support/actions";
import {
  admin,
  createAssignment,
  killApp,
  launchApp,
  setConnected,
} from "../support/app";
import { DENIED, native } from "../support/nativeModules";

const {
  changeStatus,
  createImage,
  createIssue,
  createWorkOrder,
  getWorkOrder,
  logWork,
  TEST_POSITION,
  uploadPhoto,
} = globalThis.serverSide;

const JPEG_DATA_URI_PREFIX = "data:image/jpeg;base64,/9j/";

/** Three orders to the north of the device, in rising distance: Near, Middle and the urgent Far. */
async function launchWithRoute() {
  const north = (degrees) => ({ lat: TEST_POSITION.lat + degrees });
  const { worker, workOrder } = await createAssignment({
    title: "Near stop",
    ...north(0.001),
  });
  const assignees = [worker];
  await createWorkOrder(admin, {
    title: "Middle stop",
    priority: "high",
    assignees,
    ...north(0.01),
  });
  await createWorkOrder(admin, {
    title: "Far stop",
    priority: "urgent",
    assignees,
    ...north(0.1),
  });
  await launchApp({ client: worker });
  await findText(/Ready to work offline/);
  return workOrder;
}

/** Resolves to the viewer's Image source, as JSON. */
async function viewReportPhotoOffline(issueFields) {
  const { worker } = await createAssignment();
  const issue = await createIssue(admin, issueFields);
  const { id } = await admin.post(`/issues/${issue.id}/convert`, {
    assigneeIds: [worker.member.id],
  });
  await launchApp({ client: worker });
  await waitFor(async () =>
    expect((await cacheStorage.getAllKeys()).join()).toContain("photo_"),
  );
  killApp();
  setConnected(false);

  await launchApp({ path: `work-orders/${id}` });
  await findText(/Offline/);
  await press("View photo 1");
  return JSON.stringify((await findLabeled("Photo 1 of 1")).props.source);
}

function listStopTitles() {
  return screen.getAllByText(/ stop$/).map(({ children }) => children.join(""));
}

describe("an order's page", () => {
  test("opens with the reason for its present hold", async () => {
    const { worker, workOrder } = await createAssignment();
    for (const note of ["Rain", "No dig permit"]) {
      await changeStatus(admin, workOrder, "in_progress");
      await changeStatus(admin, workOrder, "on_hold", { note });
    }
    await launchApp({ client: worker, path: `work-orders/${workOrder.id}` });
    await findText(/On hold: No dig permit/);
    expect(screen.queryByText(/On hold: Rain/)).toBeNull();
  });

  test("flags overlapping hours to the office, and opens the other order", async () => {
    const { worker, workOrder } = await createAssignment();
    await logWork(worker, workOrder);
    await logWork(
      worker,
      await createWorkOrder(admin, { assignees: [worker] }),
    );
    await launchApp({ client: admin, path: `work-orders/${workOrder.id}` });
    await findText(/Hours overlap with #2: Ana Field/);
    await press("Open #2");
    await findText(/Hours overlap with #1/);
  });

  test("offers to stop a running timer with Pause", async () => {
    const { worker, workOrder } = await createAssignment();
    await launchApp({ client: worker, path: `work-orders/${workOrder.id}` });
    await press("Start timer");
    await press("Pause");
    await findText("Stop my timer and log its time");
    await press("Put on hold");
    await press("Save");

    await waitFor(async () =>
      expect(await getWorkOrder(admin, workOrder)).toMatchObject({
        status: "on_hold",
        costTotal: 0.5,
      }),
    );
  });

  test("shows an uploaded report photo after a restart with no signal", async () => {
    const source = await viewReportPhotoOffline({
      photoKeys: [await uploadPhoto(admin)],
    });
    expect(source).toContain(JPEG_DATA_URI_PREFIX);
  });

  test("shows a linked report photo after a restart with no signal", async () => {
    const image = await createImage().jpeg().toBuffer();
    native.fileSystem.downloadFileAsync.mockImplementation(async (url, file) =>
      file.write(image),
    );
    const url = "https://residents.example/1.jpg";

    expect(await viewReportPhotoOffline({ photoUrls: [url] })).toContain(
      JPEG_DATA_URI_PREFIX,
    );
    expect(native.fileSystem.downloadFileAsync).toHaveBeenCalledWith(
      url,
      expect.anything(),
      { headers: undefined },
    );
  });
});

describe("a round of stops", () => {
  test("Save and complete finishes a stop in three taps with no signal, and opens the most urgent", async () => {
    const workOrder = await launchWithRoute();
    setConnected(false);
    await press("Near stop");
    await press("Log work");
    await press("2 h");
    await press("Save and complete");
    await findText("Work order #3");

    setConnected(true);
    await waitFor(async () =>
      expect(await getWorkOrder(admin, workOrder)).toMatchObject({
        status: "completed",
        costTotal: 60,
      }),
    );
  });

  test("Save and complete asks about an unticked checklist, and Not yet keeps the form", async () => {
    const { worker, workOrder } = await createAssignment({
      checklist: ["Cones out"],
    });
    await launchApp({
      client: worker,
      path: `work-orders/${workOrder.id}/log`,
    });
    await press("Save and complete");
    await press("Not yet");
    await press("Save");

    await waitFor(async () =>
      expect(await getWorkOrder(admin, workOrder)).toMatchObject({
        status: "in_progress",
        costTotal: 30,
      }),
    );
  });

  test("Home sorts by nearest, and shows the distance", async () => {
    await launchWithRoute();
    await press("Nearest");
    await findText("110 m");
    expect(listStopTitles()).toEqual(["Near stop", "Middle stop", "Far stop"]);
  });

  test("with Nearest, the next stop is the closest to the finished one", async () => {
    await launchWithRoute();
    await press("Nearest");
    await press("Near stop");
    await press("Log work");
    await press("Save and complete");
    await findText("Work order #2");
  });

  test("Home keeps the most urgent first when location is denied", async () => {
    native.location.getForegroundPermissionsAsync.mockResolvedValue(DENIED);
    await launchWithRoute();
    await press("Nearest");
    await findText(/Your location is not available/);
    expect(listStopTitles()).toEqual(["Far stop", "Middle stop", "Near stop"]);
  });
});
