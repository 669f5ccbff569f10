import { AppState, DeviceEventEmitter } from "react-native";
import { createPhoneServices } from "@townkeep/mobile/src/platform/phone/createPhoneServices";
import { File } from "expo-file-system";

import { waitFor } from "./support/actions";
import {
  createPickerResult,
  DENIED,
  getSharedFile,
  GRANTED,
  native,
  readFile,
  SERVER_URL,
  setPickedDocument,
  UNDETERMINED,
} from "./support/nativeModules";

const { sharp, TEST_POSITION } = globalThis.serverSide;
const { appLifecycle, documents, location, network, photoPicker, photoStore } =
  createPhoneServices();

describe("photoPicker", () => {
  const { imagePicker } = native;

  test.each([
    [
      "shrinks a landscape photo to 1600 px",
      { width: 2000, height: 1000 },
      { width: 1600, height: 800 },
    ],
    [
      "shrinks a portrait photo to 1600 px",
      { width: 1000, height: 2000 },
      { width: 800, height: 1600 },
    ],
    [
      "measures a photo after its EXIF rotation",
      { width: 2000, height: 1000, orientation: 6 },
      { width: 800, height: 1600 },
    ],
    [
      "never enlarges a photo",
      { width: 640, height: 480 },
      { width: 640, height: 480 },
    ],
  ])("%s", async (description, image, expectedSize) => {
    imagePicker.launchCameraAsync.mockResolvedValue(
      await createPickerResult([image]),
    );
    const [uri] = (await photoPicker.takePhoto(10)).uris;
    expect(await sharp(readFile(uri)).metadata()).toMatchObject({
      format: "jpeg",
      ...expectedSize,
    });
  });

  test("opens the library when the camera is denied", async () => {
    imagePicker.requestCameraPermissionsAsync.mockResolvedValue(DENIED);
    imagePicker.launchImageLibraryAsync.mockResolvedValue(
      await createPickerResult(),
    );
    expect((await photoPicker.takePhoto(10)).uris).toHaveLength(1);
    expect(imagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  test.each([
    "ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT",
    "ERR_USER_REJECTED_PERMISSIONS",
  ])("opens the library when the camera fails with %s", async (code) => {
    imagePicker.launchCameraAsync.mockRejectedValue(
      Object.assign(new Error(code), { code }),
    );
    imagePicker.launchImageLibraryAsync.mockResolvedValue(
      await createPickerResult(),
    );
    expect((await photoPicker.takePhoto(10)).uris).toHaveLength(1);
  });

  test.each(["takePhoto", "choosePhotos"])(
    "%s resolves to no photos when it is canceled",
    async (methodName) => {
      expect((await photoPicker[methodName](10)).uris).toEqual([]);
    },
  );

  test("keeps to the limit when the library ignores selectionLimit", async () => {
    imagePicker.launchImageLibraryAsync.mockResolvedValue(
      await createPickerResult([{}, {}, {}]),
    );
    expect(await photoPicker.choosePhotos(2)).toMatchObject({
      uris: { length: 2 },
      excessNames: ["photo 3"],
    });
  });

  test("names a file that is not an image, and keeps the others", async () => {
    const result = await createPickerResult([{}, {}, {}]);
    result.assets[1].fileName = "notes.jpg";
    new File(result.assets[1].uri).write("not an image");
    imagePicker.launchImageLibraryAsync.mockResolvedValue(result);
    expect(await photoPicker.choosePhotos(10)).toMatchObject({
      uris: { length: 2 },
      unreadableNames: ["notes.jpg"],
    });
  });
});

describe("photoStore", () => {
  async function savePhoto(id) {
    const [{ uri }] = (await createPickerResult()).assets;
    const content = readFile(uri);
    await photoStore.save(id, uri);
    return content;
  }

  test("offers a saved photo as a multipart file", async () => {
    const content = await savePhoto("first");
    const { uri, ...part } = await photoStore.getFilePart("first");
    expect(part).toEqual({ name: "first.jpg", type: "image/jpeg" });
    expect(readFile(uri)).toEqual(content);
  });

  test("lists the photos that were not removed", async () => {
    await savePhoto("first");
    await savePhoto("second");
    await photoStore.remove("first");
    expect(await photoStore.listIds()).toEqual(["second"]);
  });

  test.each(["getUri", "getFilePart"])(
    "%s resolves to null for a missing photo",
    async (methodName) => {
      expect(await photoStore[methodName]("missing")).toBeNull();
    },
  );

  test("removing a missing photo succeeds", async () => {
    await expect(photoStore.remove("missing")).resolves.toBeUndefined();
  });
});

describe("location", () => {
  test("does not request a permission that it has", async () => {
    expect(await location.getPosition()).toEqual(TEST_POSITION);
    expect(
      native.location.requestForegroundPermissionsAsync,
    ).not.toHaveBeenCalled();
  });

  test.each([
    ["the position when the prompt is accepted", GRANTED, TEST_POSITION],
    ["null when the prompt is declined", DENIED, null],
  ])("resolves to %s", async (description, response, expectedPosition) => {
    native.location.getForegroundPermissionsAsync.mockResolvedValue(
      UNDETERMINED,
    );
    native.location.requestForegroundPermissionsAsync.mockResolvedValue(
      response,
    );
    expect(await location.getPosition()).toEqual(expectedPosition);
  });

  test("resolves to null when location services are off", async () => {
    native.location.getCurrentPositionAsync.mockRejectedValue(
      new Error("Location is unavailable"),
    );
    expect(await location.getPosition()).toBeNull();
  });

  test("resolves to null when no fix arrives before the timeout", async () => {
    native.location.getCurrentPositionAsync.mockReturnValue(
      new Promise(() => {}),
    );
    const position = location.getPosition();
    await jest.runAllTimersAsync();
    expect(await position).toBeNull();
  });
});

describe("documents", () => {
  const CSV_FILE = { fileName: "costs.csv", mimeType: "text/csv" };
  const DOWNLOAD = {
    ...CSV_FILE,
    uri: `${SERVER_URL}/export`,
    headers: { Authorization: "Bearer token" },
  };

  test("sharePdf shares the printed HTML under its file name", async () => {
    await documents.sharePdf({
      html: "<h1>Invoice</h1>",
      fileName: "Invoice 7.pdf",
    });
    expect(getSharedFile()).toEqual({
      name: "Invoice 7.pdf",
      mimeType: "application/pdf",
      text: "<h1>Invoice</h1>",
    });
  });

  test("sharePdf replaces an earlier file of the same name", async () => {
    await documents.sharePdf({ html: "Draft", fileName: "Invoice 7.pdf" });
    await documents.sharePdf({ html: "Issued", fileName: "Invoice 7.pdf" });
    expect(getSharedFile().text).toBe("Issued");
  });

  test("shareText shares UTF-8 text", async () => {
    await documents.shareText({ ...CSV_FILE, text: "Café,€5" });
    expect(getSharedFile()).toEqual({
      name: "costs.csv",
      mimeType: "text/csv",
      text: "Café,€5",
    });
  });

  test("a file name cannot name a directory", async () => {
    await documents.shareText({
      ...CSV_FILE,
      text: "",
      fileName: "../Roads 2026/27 #2.csv",
    });
    expect(getSharedFile().name).toBe("..-Roads 2026-27 -2.csv");
  });

  const downloadAsync = native.legacyFileSystem.downloadResumableStartAsync;
  const SERVER_HEADERS = { "X-Server-Time": "2026-01-05T12:00:00.000Z" };

  function setDownloadResponse(body, response) {
    downloadAsync.mockImplementation(async (url, fileUri) => {
      new File(fileUri).write(body);
      return { status: 200, headers: SERVER_HEADERS, ...response };
    });
  }

  test("shareDownload fetches with the headers and shares the body", async () => {
    setDownloadResponse("Road,100");
    await documents.shareDownload(DOWNLOAD);
    const [url, , , { headers }] = downloadAsync.mock.lastCall;
    expect([url, headers]).toEqual([DOWNLOAD.uri, DOWNLOAD.headers]);
    expect(getSharedFile().text).toBe("Road,100");
  });

  test("shareDownload reports a lost connection", async () => {
    downloadAsync.mockRejectedValue(
      new Error("The Internet connection appears to be offline."),
    );
    await expect(documents.shareDownload(DOWNLOAD)).rejects.toMatchObject({
      code: "network",
    });
  });

  test.each([403, 500])(
    "shareDownload reports the status %i",
    async (status) => {
      setDownloadResponse('{"message":"Refused."}', { status });
      await expect(documents.shareDownload(DOWNLOAD)).rejects.toMatchObject({
        status,
        message: "Refused.",
      });
    },
  );

  test("shareDownload does not share a Wi-Fi sign-in page", async () => {
    setDownloadResponse("<h1>Sign in</h1>", { headers: {} });
    await expect(documents.shareDownload(DOWNLOAD)).rejects.toMatchObject({
      code: "network",
    });
    expect(native.sharing.shareAsync).not.toHaveBeenCalled();
  });

  test("pickFile gives a file of unknown type the content type that Android's upload needs", async () => {
    setPickedDocument({ name: "lights.geojson", text: "{}" });
    expect(await documents.pickFile()).toEqual({
      uri: expect.any(String),
      name: "lights.geojson",
      size: 2,
      filePart: {
        uri: expect.any(String),
        name: "lights.geojson",
        type: "application/octet-stream",
      },
    });
  });

  test("pickFile resolves to null when it is canceled", async () => {
    expect(await documents.pickFile()).toBeNull();
  });
});

describe("network", () => {
  async function subscribe() {
    const onChange = jest.fn();
    const unsubscribe = network.subscribe(SERVER_URL, onChange);
    await waitFor(() => expect(onChange).toHaveBeenCalled());
    return { onChange, unsubscribe };
  }

  function emitState(state) {
    DeviceEventEmitter.emit("netInfo.networkStatusDidChange", state);
  }

  test.each([
    [false, false],
    [null, true],
  ])("reports isConnected %j as %j", async (isConnected, expectedHint) => {
    const { onChange } = await subscribe();
    emitState({ isConnected, isInternetReachable: false });
    expect(onChange).toHaveBeenLastCalledWith(expectedHint);
  });

  test("reports nothing after it is unsubscribed", async () => {
    const { onChange, unsubscribe } = await subscribe();
    unsubscribe();
    emitState({ isConnected: false, isInternetReachable: false });
    expect(onChange).not.toHaveBeenCalledWith(false);
  });

  test("probes only the town's server", async () => {
    const fetch = jest
      .spyOn(globalThis, "fetch")
      .mockResolvedValue({ status: 200 });
    await subscribe();
    emitState({ isConnected: true });
    expect(fetch.mock.calls.map(([url]) => url)).toEqual([
      `${SERVER_URL}/healthz`,
    ]);
    fetch.mockRestore();
  });
});

test("appLifecycle.onForeground fires only when the app becomes active", () => {
  const listener = jest.fn();
  appLifecycle.onForeground(listener);
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  for (const state of ["inactive", "background", "active"]) emitAppState(state);
  expect(listener).toHaveBeenCalledTimes(1);
});
