/** Installs the native fakes, and fails any test during which the app logs an error or warning. */
import "react-native-gesture-handler/jestSetup";

import { format } from "node:util";

import { Dimensions, NativeModules, UIManager } from "react-native";
import AsyncStorage from "@react-native-async-storage/async-storage";
import memoize from "lodash/memoize";
import ReactNativeFormData from "react-native/Libraries/Network/FormData";

import {
  EXPO_MODULES,
  native,
  resetNativeModules,
  TURBO_MODULES,
} from "./nativeModules";

// Replaces the preset's mock, so that the module runs against the native fake.
jest.mock("expo-file-system/legacy", () =>
  jest.requireActual("expo-file-system/legacy"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual(
    "@react-native-async-storage/async-storage/jest/async-storage-mock",
  ),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () =>
  jest.requireActual("react-native-worklets/src/mock"),
);
jest.mock("react-native-reanimated", () =>
  jest.requireActual("react-native-reanimated/mock"),
);
jest.mock("react-native/Libraries/Modal/Modal", () =>
  jest.requireActual("./FakeModal"),
);
// The preset's mock hides how each platform passes a source's headers to its native view.
jest.unmock("react-native/Libraries/Image/Image");

const PHONE_DIMENSIONS = { width: 390, height: 844, scale: 3, fontScale: 1 };
// Logged by react-native-drawer-layout when it is imported.
const DRAWER_WARNING = "InteractionManager has been deprecated";

function installNativeModules() {
  const expoModulesCore = jest.requireMock("expo-modules-core");
  for (const functionName of [
    "requireNativeModule",
    "requireOptionalNativeModule",
  ]) {
    const requirePresetMock = expoModulesCore[functionName];
    expoModulesCore[functionName] = (name) =>
      name in EXPO_MODULES ? EXPO_MODULES[name] : requirePresetMock(name);
  }
  for (const [name, value] of Object.entries(TURBO_MODULES))
    Object.defineProperty(NativeModules, name, { value });
  UIManager.getViewManagerConfig.mockReturnValue({});
  UIManager.hasViewManagerConfig.mockImplementation(
    (name) => name === "AIRGoogleMap",
  );
  jest.requireActual(
    "react-native/Libraries/ReactNative/RendererImplementation",
  ).dispatchCommand = native.views.dispatchCommand;
}

// A call to one of these would pass in Node and throw on a phone.
function removeApisMissingFromHermes() {
  delete globalThis.crypto;
  delete Array.prototype.toSorted;
  delete Intl.NumberFormat.prototype.formatToParts;
  for (const name of [
    "DisplayNames",
    "ListFormat",
    "PluralRules",
    "RelativeTimeFormat",
    "Segmenter",
  ])
    delete Intl[name];
}

// Each export of react-native is a getter that calls Jest's slow require().
function cacheReactNativeExports() {
  const reactNative = jest.requireActual("react-native");
  const descriptors = Object.getOwnPropertyDescriptors(reactNative);
  for (const [name, { get, configurable }] of Object.entries(descriptors)) {
    if (get && configurable)
      Object.defineProperty(reactNative, name, { get: memoize(get) });
  }
}

cacheReactNativeExports();
installNativeModules();
removeApisMissingFromHermes();
globalThis.FormData = ReactNativeFormData;

// The preset's performance.now is a mock that would record each of React's many calls.
performance.now = Date.now;

// React's development build captures a stack for each element, and Jest's stacks have 100 frames.
// This waits for the imports, during which the preset finds its mocks through the stack.
beforeAll(() => {
  Error.stackTraceLimit = Number(process.env.STACK_FRAMES ?? 1);
});

const consoleMessages = [];
for (const level of ["error", "warn"]) {
  jest.spyOn(console, level).mockImplementation((...args) => {
    const message = format(...args);
    if (!message.startsWith(DRAWER_WARNING)) consoleMessages.push(message);
  });
}

beforeEach(async () => {
  // Responses arrive outside act(), and React schedules their updates as it does on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  // These timers follow real time, and a test can also advance or discard them.
  jest.useFakeTimers({
    advanceTimers: 5,
    doNotFake: [
      "nextTick",
      "performance",
      "queueMicrotask",
      "setImmediate",
      "clearImmediate",
    ],
  });
  Dimensions.set({ window: PHONE_DIMENSIONS, screen: PHONE_DIMENSIONS });
  resetNativeModules();
  await AsyncStorage.clear();
});

afterEach(() => {
  jest.clearAllTimers();
  // Recorded listeners would keep each test's whole app in memory.
  jest.clearAllMocks();
  expect(consoleMessages.splice(0)).toEqual([]);
});
