/** Steps in a field worker's log entry form. */
import AsyncStorage from "@react-native-async-storage/async-storage";

import { findText, press, waitFor } from "./actions";
import { createAssignment, launchApp, setConnected } from "./app";
import { createPickerResult, native } from "./nativeModules";

export async function openLogForm() {
  const { worker, workOrder } = await createAssignment();
  await launchApp({ client: worker, path: `work-orders/${workOrder.id}/log` });
  await findText("Who worked");
  // The order must be in the offline cache before a test disconnects.
  await waitFor(async () =>
    expect((await AsyncStorage.getAllKeys()).join()).toContain("lastSyncedAt"),
  );
  return workOrder;
}

export async function saveEntryOffline({ photoCount }) {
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

/** Opens a camera whose launch never settles. */
export async function openCamera() {
  native.imagePicker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
  await press("Take photo");
  await waitFor(() =>
    expect(native.imagePicker.launchCameraAsync).toHaveBeenCalled(),
  );
}
