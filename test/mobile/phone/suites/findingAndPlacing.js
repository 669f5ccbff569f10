import { fireEvent } from "@testing-library/react-native";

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
  launchApp,
  setConnected,
} from "../support/app";
import { getCameraRegion, loadMap } from "../support/map";
import { appConfig, getSharedFile } from "../support/nativeModules";

const { createAsset, createWorkOrder, logWork, TEST_POSITION } =
  globalThis.serverSide;

const NO_PIN = { lat: null, lng: null, address: "Mill Road" };
const DISTANT_POSITION = { lat: 10, lng: 10 };

const openPath = (path) => launchApp({ client: admin, path });

async function fillAddressOnlyForm(path) {
  await openPath(path);
  await fillFields({ Title: "Clear the culvert", Address: "Mill Road" });
  await press("Road");
}

async function enterCoordinates(text) {
  await press("Enter coordinates");
  await fillFields({ "Latitude and longitude": text });
  await press("Place pin");
}

describe("the work order list", () => {
  test("shows its count and cost", async () => {
    await logWork(admin, await createWorkOrder(admin));
    await openPath("work-orders");
    await findText("1 work order · $100.00");
  });

  test("names each order's asset", async () => {
    const asset = await createAsset(admin, { name: "Hydrant", tag: "H-7" });
    await createWorkOrder(admin, { assetId: asset.id });
    await openPath("work-orders");
    await findText("Hydrant (H-7)");
  });

  test("filters by a record, which its chip names", async () => {
    await createAsset(admin, { name: "Hydrant" });
    await createWorkOrder(admin);
    await openPath("work-orders");
    await press("Filters");
    await press("Asset: Any asset");
    await press("Hydrant");
    await press("Apply filters");
    await findLabeled("Remove filter: Hydrant");
    await findText("Nothing matches");
  });

  test("filters a field worker's stored orders with no signal", async () => {
    const { worker, workOrder } = await createAssignment();
    await launchApp({ client: worker });
    await findText(/Ready to work offline/);
    setConnected(false);
    await press("Work orders");
    await press("On hold");
    await findText("Nothing matches");
    await press("Unfinished");
    await press(workOrder.title);
    await findText("Work order #1");
  });
});

describe("the work order map", () => {
  async function panToDistantPosition() {
    await openPath("work-orders?view=map");
    const region = {
      latitude: DISTANT_POSITION.lat,
      longitude: DISTANT_POSITION.lng,
      latitudeDelta: 1,
      longitudeDelta: 1,
    };
    fireEvent(await loadMap(), "regionChangeComplete", {
      nativeEvent: { region },
    });
  }

  test("moves to the orders that lie outside", async () => {
    await createWorkOrder(admin);
    await createAsset(admin, DISTANT_POSITION);
    await panToDistantPosition();
    await press("Show 1 outside");
    expect(getCameraRegion().latitude).toBeCloseTo(TEST_POSITION.lat);
  });

  test("exports only the orders in view", async () => {
    await createWorkOrder(admin, { title: "Near gate" });
    await createWorkOrder(admin, { title: "Far gate", ...DISTANT_POSITION });
    await panToDistantPosition();
    await findText("1 work order in view");
    await press("More actions");
    await press("Export this area");
    const { text } = await waitFor(getSharedFile);
    expect(text.match(/\w+ gate/g)).toEqual(["Far gate"]);
  });

  test("leads to the orders that have no pin", async () => {
    await createWorkOrder(admin);
    await createWorkOrder(admin, NO_PIN);
    await openPath("work-orders?view=map");
    await press("Show list");
    await findText("1 work order · $0.00");
  });
});

describe("placing work", () => {
  test("needs a pin as well as an address while the map works", async () => {
    await fillAddressOnlyForm("work-orders/new");
    await loadMap();
    await press("Save");
    await findText("Place a pin on the map.");
  });

  test("needs only an address when maps are not set up", async () => {
    appConfig.extra.hasMapsKey = {};
    await fillAddressOnlyForm("work-orders/new");
    await findText(/The address below is enough/);
    await press("Save");
    await findText("Work order #1");
    await findText("No pin");
  });

  test("needs only an address for a schedule too", async () => {
    appConfig.extra.hasMapsKey = {};
    await fillAddressOnlyForm("schedules/new");
    await findText(/The address below is enough/);
    await press("Save");
    await waitFor(async () =>
      expect((await admin.get("/work-orders")).items[0]).toMatchObject(NO_PIN),
    );
  });

  test("lets an order without a pin be edited while the map works", async () => {
    const { id } = await createWorkOrder(admin, NO_PIN);
    await openPath(`work-orders/${id}/edit`);
    await loadMap();
    await fillFields({ Title: "Clear the ditch" });
    await press("Save");
    await findText("Clear the ditch");
  });

  test("takes pasted coordinates for an asset", async () => {
    appConfig.extra.hasMapsKey = {};
    await openPath("assets/new");
    await fillFields({ Name: "Culvert" });
    await enterCoordinates("42.5° N, 72.25° W");
    await press("Save");
    await findText("42.50000, -72.25000");
  });
});

describe("changing a new order's asset", () => {
  async function openFormOnFirstAsset() {
    const { id } = await createAsset(admin, {
      name: "Pump",
      address: "1 Quay",
    });
    await createAsset(admin, {
      name: "Gate",
      address: "2 Hill",
      ...DISTANT_POSITION,
    });
    await openPath(`work-orders/new?assetId=${id}`);
  }

  async function chooseSecondAsset() {
    await press("Asset: Pump");
    await press("Gate");
  }

  test("moves the pin and address that came from the first asset", async () => {
    await openFormOnFirstAsset();
    await chooseSecondAsset();
    await findText(/^Pin at 10.00000, 10.00000/);
    expect((await findLabeled("Address")).props.value).toBe("2 Hill");
  });

  test("keeps a typed address", async () => {
    await openFormOnFirstAsset();
    await fillFields({ Address: "Behind the depot" });
    await chooseSecondAsset();
    await findText(/^Pin at 10.00000, 10.00000/);
    expect((await findLabeled("Address")).props.value).toBe("Behind the depot");
  });

  test("moves a pin that was placed by hand only on request", async () => {
    await openFormOnFirstAsset();
    await enterCoordinates("42.5, -72.25");
    await chooseSecondAsset();
    await findText(/^Pin at 42.50000/);
    await press("Move pin");
    await findText(/^Pin at 10.00000, 10.00000/);
  });
});
