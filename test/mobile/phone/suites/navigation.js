import { DeviceEventEmitter, Dimensions, Platform } from "react-native";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { REFRESH_INTERVAL_MS } from "@townkeep/mobile/src/store/backgroundSync";

import {
  fillFields,
  findLabeled,
  findText,
  listNativeViews,
  press,
  waitFor,
} from "../support/actions";
import { admin, createAssignment, launchApp } from "../support/app";

const TABLET_DIMENSIONS = { width: 1180, height: 820, scale: 2, fontScale: 1 };
const LANDSCAPE_PHONE_DIMENSIONS = {
  width: 956,
  height: 440,
  scale: 3,
  fontScale: 1,
};

function pressHardwareBack() {
  act(() => DeviceEventEmitter.emit("hardwareBackPress"));
}

describe("navigation", () => {
  test("the drawer opens a section", async () => {
    await launchApp({ client: admin });
    await press("Open menu");
    await press("Equipment");
    await findText("No equipment yet");
  });

  test("a field worker's drawer has no office sections", async () => {
    await launchApp({ client: (await createAssignment()).worker });
    await press("Open menu");
    await findText("Settings");
    expect(screen.queryAllByText(/^(Staff|Invoices|Inbox)$/)).toHaveLength(0);
  });

  test("the drawer signs out", async () => {
    await launchApp({ client: admin });
    await press("Open menu");
    await press("Sign out");
    await findText("Forgot password?");
  });

  test("a deactivated member is returned to Sign in from an inner screen", async () => {
    const { worker, workOrder } = await createAssignment();
    await launchApp({ client: worker, path: `work-orders/${workOrder.id}` });
    await findText("Work order #1");
    await admin.patch(`/members/${worker.member.id}`, { active: false });
    act(() => jest.advanceTimersByTime(REFRESH_INTERVAL_MS));
    await findText("Forgot password?");
  });

  test("the raised tab button opens the log form of a chosen order", async () => {
    await launchApp({ client: (await createAssignment()).worker });
    await press("Log work");
    await press(/Patch pothole/);
    await findText("Who worked");
  });

  test("a large phone in landscape keeps the phone layout", async () => {
    Dimensions.set({
      window: LANDSCAPE_PHONE_DIMENSIONS,
      screen: LANDSCAPE_PHONE_DIMENSIONS,
    });
    await launchApp({ client: admin });
    await findLabeled("Open menu");
  });

  test("a multiline field leaves scrolling to its form, which the keyboard then moves", async () => {
    await launchApp({ client: admin, path: "work-orders/new" });
    expect((await findLabeled("Description")).props).toMatchObject({
      multiline: true,
      scrollEnabled: false,
    });
  });

  test("turning a tablet keeps an open sheet and its text", async () => {
    const { worker, workOrder } = await createAssignment({
      checklist: ["Caps"],
    });
    await launchApp({ client: worker, path: `work-orders/${workOrder.id}` });
    await press("Fail: Caps");
    await fillFields({ "What is wrong?": "Seized" });
    act(() =>
      Dimensions.set({ window: TABLET_DIMENSIONS, screen: TABLET_DIMENSIONS }),
    );
    await findText("Settings");
    expect((await findLabeled("What is wrong?")).props.value).toBe("Seized");
  });

  test("a tablet has a permanent sidebar", async () => {
    Dimensions.set({ window: TABLET_DIMENSIONS, screen: TABLET_DIMENSIONS });
    await launchApp({ client: admin });
    await press("Equipment");
    await findText("No equipment yet");
  });
});

if (Platform.OS === "android") {
  describe("the hardware back button", () => {
    test("closes the drawer", async () => {
      await launchApp({ client: admin });
      await press("Open menu");
      await findText("Sign out");
      pressHardwareBack();
      await waitFor(() =>
        expect(screen.queryAllByText("Sign out").length).toBe(0),
      );
    });

    test("asks before it leaves a changed form", async () => {
      await launchApp({ client: admin, path: "equipment/new" });
      await fillFields({ Name: "Mower" });
      pressHardwareBack();
      await findText("Discard your changes?");
    });
  });
}

if (Platform.OS === "ios") {
  describe("the back swipe", () => {
    const getTopScreen = () => listNativeViews("RNSScreen").at(-1);

    test("starts only at the screen's edge", async () => {
      await launchApp({ client: admin, path: "equipment/new" });
      await findLabeled("Name");
      expect(getTopScreen().props.fullScreenSwipeEnabled).toBe("false");
    });

    test("asks before it leaves a changed form", async () => {
      await launchApp({ client: admin, path: "equipment/new" });
      await fillFields({ Name: "Mower" });
      await waitFor(() =>
        expect(getTopScreen().props.preventNativeDismiss).toBe(true),
      );
      fireEvent(getTopScreen(), "nativeDismissCancelled", {
        nativeEvent: { dismissCount: 1 },
      });
      await findText("Discard your changes?");
    });
  });
}
