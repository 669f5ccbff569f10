import { screen } from "@testing-library/react-native";

import {
  createAssetClass,
  setFieldAssetAccess,
} from "../../../support/assetFactories";
import {
  fillFields,
  findLabeled,
  findText,
  pickOption,
  press,
  waitFor,
} from "../support/actions";
import {
  admin,
  createAssignment,
  killApp,
  launchApp,
  setConnected,
} from "../support/app";
import { placePin } from "../support/map";
import { testScreen } from "../support/testScreen";

const { changeStatus, createAsset, logWork, TEST_POSITION } =
  globalThis.serverSide;

async function createHydrant(fields) {
  const { id: classId } = await createAssetClass(admin, { name: "Hydrant" });
  return createAsset(admin, {
    name: "Elm hydrant",
    tag: "HY-1",
    classId,
    attributes: { make: "Clow", flow: 950 },
    ...fields,
  });
}

async function openChangeClassSheet(asset) {
  await launchApp({ client: admin, path: "assets" });
  await press("More actions");
  await press("Select several");
  await press(`Select ${asset.name}`);
  await press("Change class");
}

const fetchAsset = ({ id }) => admin.get(`/assets/${id}`);

describe("asset register in the office", () => {
  testScreen("AssetClasses", "opens a class", async (openScreen) => {
    await createHydrant();
    await openScreen(admin);
    await press("Hydrant");
    await findLabeled("Retire Flow");
  });

  testScreen("NewAssetClass", "saves a choice field", async (openScreen) => {
    await openScreen(admin);
    await fillFields({ Name: "Sign" });
    await press("Add a field");
    await fillFields({ "Field name": "Post type" });
    await pickOption("Kind", "Choice");
    await fillFields({ Choices: "Wood\n\nSteel " });
    await press("Keep field");
    await press("Save");
    await findText(/1 field/);
    expect((await admin.get("/asset-classes")).items[0].fields).toEqual([
      {
        key: "post_type",
        label: "Post type",
        kind: "choice",
        choices: ["Wood", "Steel"],
      },
    ]);
  });

  testScreen(
    "EditAssetClass",
    "retires a field while someone renames another",
    async (openScreen) => {
      const { id } = await createAssetClass(admin);
      await openScreen(admin, { id });
      await press("Retire Flow");
      await admin.patch(`/asset-classes/${id}`, {
        fieldEdits: { make: { label: "Maker" } },
      });
      await press("Save");
      await findText(/3 fields/);
      const { fields } = await admin.get(`/asset-classes/${id}`);
      expect(fields[0].label).toBe("Maker");
    },
  );

  testScreen(
    "EditAsset",
    "asks about the one field that both people changed",
    async (openScreen) => {
      const hydrant = await createHydrant();
      await openScreen(admin, hydrant);
      await fillFields({ Flow: "1100", "Valve location": "North curb" });
      await admin.patch(`/assets/${hydrant.id}`, {
        attributes: { make: "Kennedy", flow: 700 },
      });
      await press("Save");
      await press("Keep mine");
      await press("Save choice");
      await findText("Linked work orders");
      expect((await fetchAsset(hydrant)).attributes).toEqual({
        make: "Kennedy",
        flow: 1100,
        valve: "North curb",
      });
    },
  );

  testScreen("EditAsset", "keeps a removed choice", async (openScreen) => {
    const hydrant = await createHydrant();
    await admin.patch(`/asset-classes/${hydrant.classId}`, {
      fieldEdits: { make: { choices: ["Mueller"] } },
    });
    await openScreen(admin, hydrant);
    await fillFields({ Flow: "lots" });
    await press("Save");
    await findText("Enter a number, such as 12.50.");
    await fillFields({ Flow: "" });
    await press("Save");
    await findText("Linked work orders");
    await findText("Clow");
    expect((await fetchAsset(hydrant)).attributes).toEqual({ make: "Clow" });
  });

  testScreen("Assets", "totals a filtered list", async (openScreen) => {
    const { classId } = await createHydrant({ installYear: 1970 });
    await createAsset(admin, { classId, installYear: 1970 });
    await openScreen(admin);
    await findText(/^2 assets/);
    await press("Filters");
    await press("Class: Any class");
    await press("Hydrant");
    await pickOption("Field", "Make");
    await pickOption("Value", "Clow");
    await fillFields({ "Due for replacement by": "2020" });
    await press("Apply filters");
    await findText("1 asset · $4,321.09 to replace");
    await findLabeled("Remove filter: Make: Clow");
  });

  testScreen("Assets", "changes the class of ticked assets", async () => {
    const { classId } = await createHydrant();
    const light = await createAsset(admin);
    await openChangeClassSheet(light);
    await press("Class: Choose one");
    await press("Hydrant");
    await press("Save");
    await findText("1 asset changed.");
    expect(await fetchAsset(light)).toMatchObject({ classId, type: "other" });
  });

  test("does not take an empty choice for removing the class", async () => {
    await openChangeClassSheet(await createHydrant());
    await press("Save");
    await findText("Choose a class.");
  });

  test("removes the class of ticked assets", async () => {
    const hydrant = await createHydrant();
    await openChangeClassSheet(hydrant);
    await press("Remove their class");
    await findText("1 asset changed.");
    expect((await fetchAsset(hydrant)).classId).toBeNull();
  });

  test("lists an asset with its replacement year", async () => {
    await createHydrant({ installYear: 1970 });
    await launchApp({ client: admin, path: "assets?replaceBy=2025" });
    await findText("Replace in 2020");
  });

  testScreen(
    "AssetDetail",
    "follows a failed inspection to its repair",
    async (openScreen) => {
      const hydrant = await createHydrant();
      const { worker, workOrder } = await createAssignment({
        assetId: hydrant.id,
        checklist: ["Drains"],
      });
      await worker.patch(`/checklist-items/${workOrder.checklist[0].id}`, {
        result: "fail",
        note: "Barrel stays full",
      });
      await logWork(worker, workOrder);
      await changeStatus(worker, workOrder, "completed");
      const [report] = (await admin.get("/issues")).items;
      await admin.post("/issues/convert-each", { issueIds: [report.id] });
      await openScreen(admin, hydrant);
      await findText("Drains: Barrel stays full");
      await press("Repair #2");
      await findText("Work order #2");
    },
  );
});

describe("asset register in the field", () => {
  async function restartOffline() {
    await setFieldAssetAccess(admin, true);
    const { worker } = await createAssignment();
    await launchApp({ client: worker });
    await findText("All work sent. Ready to work offline.");
    killApp();
    setConnected(false);
    await launchApp();
    await press("Find an asset");
  }

  test("rates a kept asset after a restart with no signal", async () => {
    const hydrant = await createHydrant();
    await restartOffline();
    await press("Elm hydrant");
    await findText("Clow");
    await press("Poor");
    await findText("Rated poor");
    expect(screen.queryByText(/\$/)).toBeNull();

    setConnected(true);
    await waitFor(async () =>
      expect((await fetchAsset(hydrant)).condition).toBe("poor"),
    );
  });

  test("starts a job on an asset that is still unsent", async () => {
    await createHydrant();
    await restartOffline();
    await press("Add a missing asset");
    await press("Class: No class");
    await press("Hydrant");
    await fillFields({ Name: "Oak hydrant", Tag: "hy-1", Flow: "800" });
    await placePin(TEST_POSITION);
    await press("Save asset");
    await findText("Elm hydrant already has this tag.");
    await fillFields({ Tag: "HY-2" });
    await press("Save asset");
    await press("Start a job");
    await press("Start job");
    await findText("Log work");

    setConnected(true);
    await waitFor(async () => {
      const { items } = await admin.get("/work-orders", { q: "HY-2" });
      expect(await fetchAsset({ id: items[0].assetId })).toMatchObject({
        name: "Oak hydrant",
        attributes: { flow: 800 },
      });
    });
  });

  testScreen("FieldAsset", "shows the class's fields", async (openScreen) => {
    await setFieldAssetAccess(admin, true);
    await openScreen((await createAssignment()).worker, await createHydrant());
    await findText("Clow");
  });

  testScreen("AddFieldAsset", "sends the new asset", async (openScreen) => {
    await createHydrant();
    await setFieldAssetAccess(admin, true);
    await openScreen((await createAssignment()).worker);
    await press("Class: No class");
    await press("Hydrant");
    await fillFields({ Name: "Oak hydrant" });
    await placePin(TEST_POSITION);
    await press("Save asset");
    await waitFor(async () =>
      expect((await admin.get("/assets", { q: "Oak" })).items).toHaveLength(1),
    );
  });

  testScreen("FindAssets", "is closed by default", async (openScreen) => {
    await openScreen((await createAssignment()).worker);
    await findText("Not available");
  });
});
