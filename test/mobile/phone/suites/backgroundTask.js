import { BackgroundTaskResult } from "expo-background-task";

import { fillFields, findText, press, waitFor } from "../support/actions";
import {
  admin,
  api,
  createAssignment,
  killApp,
  launchApp,
  runBackgroundTask,
  setConnected,
  startProcess,
} from "../support/app";
import { saveEntryOffline } from "../support/logForm";
import { native } from "../support/nativeModules";

const { getWorkOrder, logWork } = globalThis.serverSide;

function runHeadlessTask() {
  startProcess();
  return runBackgroundTask();
}

describe("the background task", () => {
  test("is registered for every 15 minutes", async () => {
    startProcess();
    await waitFor(() =>
      expect(native.backgroundTask.registerTaskAsync).toHaveBeenCalledWith(
        "sendOutbox",
        { minimumInterval: 15 },
      ),
    );
  });

  test("sends an entry and its photo with no screen mounted", async () => {
    const workOrder = await saveEntryOffline({ photoCount: 1 });
    killApp();
    setConnected(true);
    expect(await runHeadlessTask()).toBe(BackgroundTaskResult.Success);
    expect((await getWorkOrder(admin, workOrder)).logEntries).toMatchObject([
      { photoKeys: { length: 1 } },
    ]);
  });

  test("keeps the work when the server cannot be reached", async () => {
    await saveEntryOffline({ photoCount: 1 });
    killApp();
    await runHeadlessTask();
    jest.clearAllTimers();
    await launchApp();
    await findText(/Offline · 2 unsent/);
  });

  test("repeats no request of a running app that is also sending", async () => {
    await saveEntryOffline({ photoCount: 1 });
    const writeMethods = [];
    api.switches.override = ({ method }) => {
      if (method === "GET") return {};
      writeMethods.push(method);
      return { delayMs: 100 };
    };
    setConnected(true);
    await runBackgroundTask();
    expect(writeMethods).toEqual(["POST", "POST", "PATCH"]);
  });

  test("makes no request while nobody is signed in", async () => {
    api.switches.override = jest.fn();
    expect(await runHeadlessTask()).toBe(BackgroundTaskResult.Success);
    expect(api.switches.override).not.toHaveBeenCalled();
  });

  test("leaves word of a superseded correction for the next start", async () => {
    const { worker, workOrder } = await createAssignment();
    const entry = await logWork(worker, workOrder);
    await launchApp({
      client: worker,
      path: `work-orders/${workOrder.id}/log/${entry.id}`,
    });
    await fillFields({ Notes: "Filled two holes" });
    setConnected(false);
    await press("Save");
    await findText(/Offline · 1 unsent/);
    killApp();
    await admin.patch(`/log-entries/${entry.id}`, { notes: "Filled three" });
    setConnected(true);
    await runHeadlessTask();

    await launchApp();
    await findText(/after you did, so their change was kept/);
  });
});
