/** What a user does on screen. Each action waits for its target, and reaches only the top modal. */
import { Platform } from "react-native";
import { act, fireEvent, screen } from "@testing-library/react-native";
import moment from "moment-timezone";

import { hasOpenModal } from "./FakeModal";
import { native } from "./nativeModules";
import {
  filterByLabel,
  filterByText,
  listVisibleElements,
} from "./visibleElements";

const isIos = Platform.OS === "ios";
// Not the zone of the JavaScript engine, which on a phone can also disagree with the native picker.
const NATIVE_TIME_ZONE = "Pacific/Marquesas";

/** Calls `check` until it stops throwing, and resolves to its result. */
export async function waitFor(check) {
  let result;
  let lastError;
  async function attemptCheck() {
    try {
      result = await check();
      return true;
    } catch (error) {
      lastError = error;
      return false;
    }
  }
  await globalThis.serverSide.waitUntil(attemptCheck).catch(() => {
    throw lastError;
  });
  return result;
}

/** The mounted native views named `viewName`, on covered screens too. */
export function listNativeViews(viewName) {
  return screen.UNSAFE_root.findAll(({ type }) => type === viewName);
}

function listTopLayerElements() {
  const elements = listVisibleElements(screen.UNSAFE_root);
  if (!hasOpenModal()) return elements;
  const modal = elements.findLast(({ type }) => type === "Modal");
  // A modal that a covered screen has left open blocks everything.
  return modal ? listVisibleElements(modal) : [];
}

function listRawTexts(node) {
  if (typeof node === "string") return [node];
  if (!node || node.type === "Text") return [];
  return (Array.isArray(node) ? node : (node.children ?? [])).flatMap(
    listRawTexts,
  );
}

async function findLast(listElements, description) {
  const element = await globalThis.serverSide
    .waitUntil(() => listElements().at(-1))
    .catch(() => {
      const texts = filterByText(listTopLayerElements(), /\w/).map(
        ({ children }) => children.join(""),
      );
      throw new Error(
        `Found no ${description}. Visible text: ${texts.join(" | ")}`,
      );
    });
  // The test renderer accepts a string outside Text, which React Native does not.
  expect(listRawTexts(screen.toJSON())).toEqual([]);
  return element;
}

export function findNativeView(viewName) {
  return findLast(() => listNativeViews(viewName), `${viewName} view`);
}

export function findText(text) {
  return findLast(
    () => filterByText(listVisibleElements(screen.UNSAFE_root), text),
    `text ${text}`,
  );
}

export function findLabeled(label) {
  return findLast(
    () => filterByLabel(listTopLayerElements(), label),
    `label ${label}`,
  );
}

function getPressableAncestor(element) {
  if (!element || element.props.onClick) return element;
  return getPressableAncestor(element.parent);
}

function listEnabledControls(elements) {
  return elements.map(getPressableAncestor).filter((control) => {
    const { disabled, busy } = control?.props.accessibilityState ?? {};
    return control && !disabled && !busy;
  });
}

/** Presses the last enabled control that has the accessibility label or text `name`. */
export async function press(name) {
  function listControls() {
    const elements = listTopLayerElements();
    const labeledControls = listEnabledControls(filterByLabel(elements, name));
    return labeledControls.length > 0
      ? labeledControls
      : listEnabledControls(filterByText(elements, name));
  }
  fireEvent.press(await findLast(listControls, `enabled control ${name}`));
  // No user presses twice within one turn of the event loop.
  await act(() => new Promise(setImmediate));
}

export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel))
    fireEvent.changeText(await findLabeled(label), text);
}

/** Chooses with the wheel on iOS and the dropdown on Android. */
export async function pickOption(label, optionLabel) {
  if (isIos) await press(label);
  const picker = await findLast(
    () =>
      filterByLabel(listTopLayerElements(), label).filter(
        ({ props }) => props.items,
      ),
    `picker ${label}`,
  );
  const index = picker.props.items.findIndex(
    (item) => item.label === optionLabel,
  );
  if (isIos) {
    const newValue = picker.props.items[index].value;
    fireEvent(picker, "change", { nativeEvent: { newIndex: index, newValue } });
    await press("Done");
  } else {
    fireEvent(picker, "select", { nativeEvent: { position: index } });
  }
}

/** Confirms the reading `wallTime` (YYYY-MM-DDTHH:mm) in the date or time picker `label`. */
export async function pickDateTime(label, wallTime) {
  const getTimestamp = ({ timeZoneName }) =>
    moment.tz(wallTime, timeZoneName ?? NATIVE_TIME_ZONE).valueOf();
  native.dateDialog.open.mockImplementation(async (options) => ({
    action: "dateSetAction",
    timestamp: getTimestamp(options),
  }));
  native.timeDialog.open.mockImplementation(async (options) => ({
    action: "timeSetAction",
    timestamp: getTimestamp(options),
  }));
  await press(label);
  if (!isIos) return;
  const picker = await findNativeView("RNDateTimePicker");
  fireEvent(picker, "change", {
    nativeEvent: { timestamp: getTimestamp(picker.props) },
  });
  await press("Done");
}
