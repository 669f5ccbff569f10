/** Fakes of the native halves of the app's libraries. Their JavaScript halves run unchanged. */
import { Buffer } from "node:buffer";
import { randomUUID } from "node:crypto";

import createAppConfig from "@townkeep/mobile/app.config";
import { File, Paths } from "expo-file-system";

const { sharp, createImage, TEST_POSITION } = globalThis.serverSide;

export const SERVER_URL = "https://works.town.example";
export const TASK_EVENT_NAME = "TaskManager.executeTask";
export const GRANTED = { granted: true, canAskAgain: true };
export const UNDETERMINED = { granted: false, canAskAgain: true };
export const DENIED = { granted: false, canAskAgain: false };

const CANCELED = { canceled: true, assets: null };

export function readFile(uri) {
  return Buffer.from(new File(uri).bytesSync());
}

export function emptyDirectory(directory) {
  for (const entry of directory.list()) entry.delete();
}

function writeFile(uri, content) {
  new File(uri).write(content);
  return uri;
}

function writeCacheFile(content) {
  return writeFile(`${Paths.cache.uri}${randomUUID()}`, content);
}

/** An image picker's result, with one JPEG for each `{ width, height, orientation }`. */
export async function createPickerResult(images = [{}]) {
  const assets = [];
  for (const { orientation = 1, ...size } of images) {
    const jpeg = await createImage(size)
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();
    assets.push({ uri: writeCacheFile(jpeg), ...size });
  }
  return { canceled: false, assets };
}

function createManipulatorContext(uri) {
  const pipeline = sharp(readFile(uri)).autoOrient();
  return {
    resize: (size) => pipeline.resize(size),
    release() {},
    async renderAsync() {
      const { data, info } = await pipeline
        .clone()
        .toBuffer({ resolveWithObject: true });
      return {
        width: info.width,
        height: info.height,
        release() {},
        async saveAsync({ format, base64 }) {
          const content = await sharp(data).toFormat(format).toBuffer();
          return {
            uri: writeCacheFile(content),
            base64: base64 ? content.toString("base64") : undefined,
          };
        },
      };
    },
  };
}

function createMocks(...functionNames) {
  return Object.fromEntries(functionNames.map((name) => [name, jest.fn()]));
}

export const appConfig = createAppConfig({ projectRoot: process.cwd() });

export const native = {
  imagePicker: createMocks(
    "requestCameraPermissionsAsync",
    "launchCameraAsync",
    "launchImageLibraryAsync",
    "getPendingResultAsync",
  ),
  location: createMocks(
    "getForegroundPermissionsAsync",
    "requestForegroundPermissionsAsync",
    "getCurrentPositionAsync",
  ),
  // The rest of the file system is the in-memory mock that expo-file-system ships.
  fileSystem: { downloadFileAsync: jest.spyOn(File, "downloadFileAsync") },
  legacyFileSystem: createMocks("downloadResumableStartAsync", "addListener"),
  core: { reloadAppAsync: jest.spyOn(globalThis.expo, "reloadAppAsync") },
  image: createMocks("clearDiskCache"),
  backgroundTask: createMocks("getStatusAsync", "registerTaskAsync"),
  taskManager: createMocks(
    "isTaskRegisteredAsync",
    "notifyTaskFinishedAsync",
    "addListener",
    "removeListeners",
  ),
  print: createMocks("printToFileAsync"),
  sharing: createMocks("shareAsync"),
  documentPicker: createMocks("getDocumentAsync"),
  clipboard: createMocks("setStringAsync"),
  netInfo: createMocks(
    "configure",
    "getCurrentState",
    "addListener",
    "removeListeners",
  ),
  dateDialog: createMocks("open"),
  timeDialog: createMocks("open"),
  views: createMocks("dispatchCommand"),
};

/** By the names that `requireNativeModule` takes. */
export const EXPO_MODULES = {
  ExponentConstants: { manifest: appConfig, executionEnvironment: "bare" },
  ExponentFileSystem: native.legacyFileSystem,
  ExponentImagePicker: native.imagePicker,
  ExpoImageManipulator: { manipulate: createManipulatorContext },
  ExpoImage: native.image,
  ExpoBackgroundTask: native.backgroundTask,
  ExpoTaskManager: { ...native.taskManager, EVENT_NAME: TASK_EVENT_NAME },
  ExpoLocation: native.location,
  ExpoPrint: native.print,
  ExpoSharing: native.sharing,
  ExpoDocumentPicker: native.documentPicker,
  ExpoClipboard: native.clipboard,
  ExpoCrypto: { randomUUID },
  // The preset mocks these, but they are not in a build of the app.
  ExpoGo: null,
  ExpoObserve: null,
};

/** By their names in React Native's module registry. */
export const TURBO_MODULES = {
  RNCNetInfo: native.netInfo,
  RNCDatePicker: native.dateDialog,
  RNCTimePicker: native.timeDialog,
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNMapsAirModule: {},
};

/** A connected phone with no files and every permission, whose user cancels each picker. */
export function resetNativeModules() {
  emptyDirectory(Paths.cache);
  emptyDirectory(Paths.document);
  for (const mock of Object.values(native).flatMap(Object.values))
    mock.mockReset();
  appConfig.extra = {
    serverUrl: SERVER_URL,
    hasMapsKey: { ios: true, android: true },
  };

  native.imagePicker.requestCameraPermissionsAsync.mockResolvedValue(GRANTED);
  native.imagePicker.launchCameraAsync.mockResolvedValue(CANCELED);
  native.imagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELED);
  native.imagePicker.getPendingResultAsync.mockResolvedValue(null);
  native.location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  native.location.getCurrentPositionAsync.mockResolvedValue({
    coords: {
      latitude: TEST_POSITION.lat,
      longitude: TEST_POSITION.lng,
      accuracy: 5,
    },
  });
  native.fileSystem.downloadFileAsync.mockImplementation(
    async (url, file) => new File(writeFile(file.uri, `Body of ${url}`)),
  );
  // The "PDF" holds the HTML that it was printed from.
  native.print.printToFileAsync.mockImplementation(async ({ html }) => ({
    uri: writeCacheFile(html),
  }));
  native.documentPicker.getDocumentAsync.mockResolvedValue(CANCELED);
  native.clipboard.setStringAsync.mockResolvedValue(true);
  native.netInfo.getCurrentState.mockResolvedValue({
    isConnected: true,
    isInternetReachable: true,
  });
}

/** The name, type and text of the file that was last handed to the share sheet. */
export function getSharedFile() {
  expect(native.sharing.shareAsync).toHaveBeenCalled();
  const [uri, { mimeType }] = native.sharing.shareAsync.mock.lastCall;
  return {
    name: decodeURIComponent(uri.slice(Paths.cache.uri.length)),
    mimeType,
    text: readFile(uri).toString(),
  };
}

export function setPickedDocument({ name, text, mimeType }) {
  native.documentPicker.getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: writeCacheFile(text), name, size: text.length, mimeType }],
  });
}
