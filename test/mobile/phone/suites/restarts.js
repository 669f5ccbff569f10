import { Platform } from "react-native";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { Paths } from "expo-file-system";

import {
  fillFields,
  findLabeled,
  findText,
  press,
  waitFor,
} from "../support/actions";
import {
  admin,
  createAssignment,
  killApp,
  launchApp,
  server,
  setConnected,
} from "../support/app";
import {
  createPickerResult,
  emptyDirectory,
  native,
} from "../support/nativeModules";

const { getWorkOrder } = globalThis.serverSide;

const MINUTE_MS = 60_000;

async function openLogForm() {
  const { worker, workOrder } = await createAssignment();
  await launchApp({ client: worker, path: `work-orders/${workOrder.id}/log` });
  await findText("Who worked");
  // The order must be in the offline cache before a test disconnects.
  await waitFor(async () =>
    expect((await AsyncStorage.getAllKeys()).join()).toContain("lastSyncedAt"),
  );
  return workOrder;
}

async function saveEntryOffline({ photoCount }) {
  native.imagePicker.launchImageLibraryAsync.mockResolvedValue(
    await createPickerResult(Array(photoCount).fill({})),
  );
  const workOrder = await openLogForm();
  setConnected(false);
  await press("2 h");
  await press("Choose photos");
  await findText(`${photoCount} of 10 photos`);
  await press("Save");
  await findText("Pending sync");
  return workOrder;
}

async function killAppBehindCamera() {
  native.imagePicker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
  await press("Take photo");
  await waitFor(() =>
    expect(native.imagePicker.launchCameraAsync).toHaveBeenCalled(),
  );
  killApp();
}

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
    await killAppBehindCamera();

    jest.setSystemTime(Date.now() + 40 * MINUTE_MS);
    await launchApp();
    await press("Log work");
    expect(await findLabeled("Notes")).toHaveDisplayValue("Cut out the edges");
    expect(await findLabeled("Description")).toHaveDisplayValue("Cold patch");
    await findText(/^0:40:\d\d$/);
  });

  if (Platform.OS === "android") {
    test("the photo that the camera took meanwhile joins the draft", async () => {
      const workOrder = await openLogForm();
      await killAppBehindCamera();
      native.imagePicker.getPendingResultAsync.mockResolvedValueOnce(
        await createPickerResult(),
      );
      await launchApp({ path: `work-orders/${workOrder.id}/log` });
      await findText("1 of 10 photos");
    });
  }
});
