import { Paths } from "expo-file-system";

import { fillFields, findLabeled, findText, press } from "../support/actions";
import {
  admin,
  killApp,
  launchApp,
  server,
  setConnected,
} from "../support/app";
import { openCamera, openLogForm, saveEntryOffline } from "../support/logForm";
import { emptyDirectory } from "../support/nativeModules";

const { getWorkOrder } = globalThis.serverSide;

const MINUTE_MS = 60_000;

describe("after the system ends the app", () => {
  test("photos saved offline reach the server although the cache directory was emptied", async () => {
    const workOrder = await saveEntryOffline({ photoCount: 2 });
    killApp();
    emptyDirectory(Paths.cache);
    await launchApp();
    await findText(/Offline · 3 unsent/);
    setConnected(true);
    await findText("All work sent. Ready to work offline.");

    const [{ photoKeys }] = (await getWorkOrder(admin, workOrder)).logEntries;
    const headers = { authorization: `Bearer ${admin.token}` };
    const responses = await Promise.all(
      photoKeys.map((key) =>
        server.sendRequest({ method: "GET", path: `/media/${key}`, headers }),
      ),
    );
    expect(
      responses.map((response) => response.headers["content-type"]),
    ).toEqual(["image/jpeg", "image/jpeg"]);
  });

  test("the hours sync and the loss is named when a photo's file is gone", async () => {
    const workOrder = await saveEntryOffline({ photoCount: 1 });
    killApp();
    emptyDirectory(Paths.document);
    setConnected(true);
    await launchApp({ path: "unsent" });
    await findText(/This photo is no longer on the device/);
    expect((await getWorkOrder(admin, workOrder)).costTotal).toBe(60);
  });

  test("the draft is back and the timer has kept running", async () => {
    await openLogForm();
    setConnected(false);
    await press("Start timer");
    await findText("Elapsed");
    await press("Add material");
    await fillFields({ Notes: "Cut out the edges", Description: "Cold patch" });
    await openCamera();
    killApp();

    jest.setSystemTime(Date.now() + 40 * MINUTE_MS);
    await launchApp();
    expect(await findLabeled("Notes")).toHaveDisplayValue("Cut out the edges");
    expect(await findLabeled("Description")).toHaveDisplayValue("Cold patch");
    await findText(/^0:40:\d\d$/);
  });
});
