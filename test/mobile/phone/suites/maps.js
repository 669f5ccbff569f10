import { act, fireEvent, screen } from "@testing-library/react-native";

import {
  fillFields,
  findLabeled,
  findText,
  listNativeViews,
  press,
  waitFor,
} from "../support/actions";
import { admin, launchApp, setConnected } from "../support/app";
import {
  findMap,
  getCameraRegion,
  loadMap,
  MAP_VIEW_NAME,
  placePin,
} from "../support/map";
import { appConfig, native } from "../support/nativeModules";

const { createWorkOrder, TEST_POSITION } = globalThis.serverSide;

const FAILURE_MESSAGE = /The map could not load/;
const LOAD_TIMEOUT_MS = 20_000;

function openOrderMap() {
  return launchApp({ client: admin, path: "work-orders?view=map" });
}

function openPinForm() {
  return launchApp({ client: admin, path: "assets/new" });
}

async function timeOutMap() {
  await findMap();
  // The first act() runs the effect that starts the timeout.
  await act(() => new Promise(setImmediate));
  act(() => jest.advanceTimersByTime(LOAD_TIMEOUT_MS));
  await findText(FAILURE_MESSAGE);
}

function waitForRecovery() {
  return waitFor(() =>
    expect(screen.queryAllByText(FAILURE_MESSAGE).length).toBe(0),
  );
}

describe("the phone's map", () => {
  test("opens on the organization's area", async () => {
    await createWorkOrder(admin);
    await openOrderMap();
    expect((await findMap()).props.initialRegion).toMatchObject({
      latitude: expect.closeTo(TEST_POSITION.lat),
      longitude: expect.closeTo(TEST_POSITION.lng),
    });
  });

  test("a pin opens its order", async () => {
    await createWorkOrder(admin);
    await openOrderMap();
    await loadMap();
    fireEvent.press(await findLabeled(/Patch pothole/));
    await findText("Work order #1");
  });

  test("a cluster on one spot lists its orders", async () => {
    await createWorkOrder(admin);
    await createWorkOrder(admin);
    await openOrderMap();
    await loadMap();
    fireEvent.press(await findLabeled("2 work orders"));
    await findText("2 work orders here");
  });

  test("panning loads the pins of the new region", async () => {
    await createWorkOrder(admin);
    await openOrderMap();
    const map = await loadMap();
    await findText("1 work order in view");
    const region = {
      latitude: 10,
      longitude: 10,
      latitudeDelta: 1,
      longitudeDelta: 1,
    };
    fireEvent(map, "regionChangeComplete", { nativeEvent: { region } });
    await findText("0 work orders in view");
  });

  test("is unmounted while another screen covers it", async () => {
    await createWorkOrder(admin);
    await openOrderMap();
    const map = await loadMap();
    fireEvent.press(await findLabeled(/Patch pothole/));
    await findText("Work order #1");
    expect(listNativeViews(MAP_VIEW_NAME).includes(map)).toBe(false);
  });

  test("returns to the region that it was panned to", async () => {
    const region = {
      latitude: TEST_POSITION.lat,
      longitude: TEST_POSITION.lng,
      latitudeDelta: 0.5,
      longitudeDelta: 0.5,
    };
    await createWorkOrder(admin);
    await openOrderMap();
    fireEvent(await loadMap(), "regionChangeComplete", {
      nativeEvent: { region },
    });
    fireEvent.press(await findLabeled(/Patch pothole/));
    await findText("Work order #1");
    await press("Back");
    await findText("1 work order in view");
    await loadMap();
    expect(getCameraRegion()).toEqual(region);
  });

  test("takes no gestures where it only shows a position", async () => {
    const workOrder = await createWorkOrder(admin);
    await launchApp({ client: admin, path: `work-orders/${workOrder.id}` });
    expect((await findMap()).props).toMatchObject({
      scrollEnabled: false,
      zoomEnabled: false,
    });
  });

  test("stops redrawing a cluster's badge", async () => {
    await createWorkOrder(admin);
    await createWorkOrder(admin);
    await openOrderMap();
    await loadMap();
    await waitFor(async () =>
      expect((await findLabeled("2 work orders")).props.tracksViewChanges).toBe(
        false,
      ),
    );
  });

  test("moves to a position that arrived before it was ready", async () => {
    await openPinForm();
    await findMap();
    await press("Use my location");
    await findText(/^Pin at/);
    native.views.dispatchCommand.mockClear();
    await loadMap();
    expect(getCameraRegion().latitude).toBeCloseTo(TEST_POSITION.lat);
  });

  test("is never mounted in a build without a key", async () => {
    appConfig.extra.hasMapsKey = {};
    await openOrderMap();
    await findText(/^Maps are not set up/);
    expect(listNativeViews(MAP_VIEW_NAME).length).toBe(0);
  });

  test("leaves the list usable when its tiles never load", async () => {
    const workOrder = await createWorkOrder(admin);
    await openOrderMap();
    await timeOutMap();
    await press("List");
    await findText(workOrder.title);
  });

  test("appears when its tiles load after the timeout", async () => {
    await openPinForm();
    await timeOutMap();
    await loadMap();
    await waitForRecovery();
  });

  test("stops requiring an order's pin when its tiles never load", async () => {
    await launchApp({ client: admin, path: "work-orders/new" });
    await fillFields({ Title: "Clear the culvert", Address: "Mill Road" });
    await press("Road");
    await press("Save");
    await findText("Place a pin on the map.");
    await timeOutMap();
    await waitFor(() =>
      expect(screen.queryAllByText(/^Not saved yet/).length).toBe(0),
    );
    await press("Save");
    await findText("Work order #1");
  });

  test("takes a pin once the connection returns", async () => {
    setConnected(false);
    await openPinForm();
    await timeOutMap();
    setConnected(true);
    await waitForRecovery();
    await placePin(TEST_POSITION);
    await findText(/^Pin at 42.61000, -72.93000/);
  });
});
