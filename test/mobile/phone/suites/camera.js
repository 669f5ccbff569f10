import { screen } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";

import {
  fillFields,
  findLabeled,
  findText,
  press,
  waitFor,
} from "../support/actions";
import { killApp, launchApp, recreateActivity } from "../support/app";
import { openCamera, openLogForm } from "../support/logForm";
import { createPickerResult, DENIED, native } from "../support/nativeModules";

const { imagePicker } = native;

const INTERRUPTION_MESSAGE = /closed Townkeep while you were adding a photo/;

async function destroyActivityBehindCamera(pendingResult) {
  await openCamera();
  imagePicker.getPendingResultAsync.mockResolvedValueOnce(pendingResult);
  recreateActivity();
  await waitFor(() => expect(native.core.reloadAppAsync).toHaveBeenCalled());
  killApp();
  await launchApp();
}

async function takePhoto(result) {
  imagePicker.launchCameraAsync.mockResolvedValue(result);
  await press("Take photo");
  await findText("1 of 10 photos");
}

describe("adding a photo", () => {
  test("opens the library when the camera is denied", async () => {
    imagePicker.requestCameraPermissionsAsync.mockResolvedValue(DENIED);
    imagePicker.launchImageLibraryAsync.mockResolvedValue(
      await createPickerResult(),
    );
    await openLogForm();
    await press("Take photo");
    await findText("1 of 10 photos");
    expect(imagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  test("deletes the full-size original", async () => {
    await openLogForm();
    await takePhoto(await createPickerResult());
    expect(Paths.cache.list()).toEqual([]);
  });

  test("never deletes a file that the picker did not copy", async () => {
    const result = await createPickerResult();
    const userFile = new File(Paths.document, "pothole.jpg");
    await new File(result.assets[0].uri).move(userFile);
    result.assets[0].uri = userFile.uri;
    await openLogForm();
    await takePhoto(result);
    expect(userFile.exists).toBe(true);
  });

  test("is not reported as interrupted once it has finished", async () => {
    await openLogForm();
    await takePhoto(await createPickerResult());
    killApp();
    await launchApp();
    await findText("My work orders");
    expect(screen.queryByText(INTERRUPTION_MESSAGE)).toBeNull();
  });
});

describe("when the process ends behind the camera", () => {
  test("the draft reopens and says that the photo was lost", async () => {
    await openLogForm();
    await fillFields({ Notes: "Cut out the edges" });
    await openCamera();
    killApp();
    await launchApp();
    await findText(/so it was not added. Please add it again/);
    expect(await findLabeled("Notes")).toHaveDisplayValue("Cut out the edges");
  });

  test("the form is reopened only once", async () => {
    await openLogForm();
    await openCamera();
    killApp();
    await launchApp();
    await findText(INTERRUPTION_MESSAGE);
    killApp();
    await launchApp();
    await findText("My work orders");
  });
});

describe("when only the activity is destroyed behind the camera", () => {
  test("the photo is in the form after the reload that frees the picker", async () => {
    await openLogForm();
    await destroyActivityBehindCamera(await createPickerResult());
    await findText(/The photo was kept/);
    await findText("1 of 10 photos");
  });

  test("the form says so if no photo came back", async () => {
    await openLogForm();
    await destroyActivityBehindCamera(null);
    await findText(/so it was not added/);
    await findText("0 of 10 photos");
  });
});
