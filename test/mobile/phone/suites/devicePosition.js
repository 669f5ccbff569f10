import { act, screen } from "@testing-library/react-native";

import { findText, press, waitFor } from "../support/actions";
import { admin, launchApp } from "../support/app";
import { openLogForm } from "../support/logForm";
import { native, UNDETERMINED } from "../support/nativeModules";

const { getWorkOrder } = globalThis.serverSide;
const { getCurrentPositionAsync, requestForegroundPermissionsAsync } =
  native.location;

const SAVED_LOCATION_TEXT = "Your location is saved with this entry.";
const APPROXIMATE_FIX = {
  coords: { latitude: 42.6, longitude: -72.9, accuracy: 2000 },
};

function advanceSeconds(seconds) {
  return act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

describe("an approximate location", () => {
  beforeEach(() => {
    getCurrentPositionAsync.mockResolvedValue(APPROXIMATE_FIX);
  });

  test("places no pin, and says how to get a precise one", async () => {
    await launchApp({ client: admin, path: "assets/new" });
    await press("Use my location");
    await findText(/only approximate. Allow precise location/);
    expect(screen.queryByText(/^Pin at/)).toBeNull();
  });

  test("is not saved with a log entry", async () => {
    const workOrder = await openLogForm();
    await waitFor(() => expect(getCurrentPositionAsync).toHaveBeenCalled());
    await press("Save");
    await waitFor(async () =>
      expect((await getWorkOrder(admin, workOrder)).logEntries).toMatchObject([
        { lat: null, lng: null },
      ]),
    );
  });
});

describe("the log form's position", () => {
  test("is read again after a fix times out", async () => {
    getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => {}));
    await openLogForm();
    await waitFor(() => expect(getCurrentPositionAsync).toHaveBeenCalled());
    await advanceSeconds(36);
    await findText(SAVED_LOCATION_TEXT);
  });

  test("is read again when a browser's first fix fails during its prompt", async () => {
    native.location.getForegroundPermissionsAsync.mockResolvedValueOnce(
      UNDETERMINED,
    );
    requestForegroundPermissionsAsync.mockResolvedValue({
      status: "granted",
      granted: false,
    });
    getCurrentPositionAsync.mockRejectedValueOnce(new Error("No fix"));
    await openLogForm();
    await advanceSeconds(1);
    await advanceSeconds(21);
    await findText(SAVED_LOCATION_TEXT);
  });

  test("is no longer promised once the last fix is too old", async () => {
    await openLogForm();
    await findText(SAVED_LOCATION_TEXT);
    getCurrentPositionAsync.mockRejectedValue(new Error("No fix"));
    await advanceSeconds(1);
    await advanceSeconds(120);
    expect(screen.queryByText(SAVED_LOCATION_TEXT)).toBeNull();
  });

  test("is requested once from someone who declines", async () => {
    native.location.getForegroundPermissionsAsync.mockResolvedValue(
      UNDETERMINED,
    );
    requestForegroundPermissionsAsync.mockResolvedValue(UNDETERMINED);
    await openLogForm();
    await advanceSeconds(45);
    expect(requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  });
});
