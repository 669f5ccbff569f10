import {
  fillFields,
  findText,
  pickOption,
  press,
  waitFor,
} from "../support/actions";
import { admin, createAssignment } from "../support/app";
import { placePin } from "../support/map";
import { testScreen } from "../support/testScreen";

const {
  allocateEquipment,
  createAsset,
  createEquipment,
  createWorkOrder,
  TEST_POSITION,
} = globalThis.serverSide;

describe("record screens", () => {
  testScreen("Assets", "searches the server", async (openScreen) => {
    const asset = await createAsset(admin);
    await openScreen(admin);
    await findText(asset.name);
    await fillFields({ "Search assets": "bandstand" });
    await findText("Nothing matches");
  });

  testScreen(
    "NewAsset",
    "saves a picked type and a pin",
    async (openScreen) => {
      await openScreen(admin);
      await fillFields({ Name: "Bandstand" });
      await pickOption("Type", "Common space");
      await placePin(TEST_POSITION);
      await press("Save");
      await findText("Linked work orders");
      expect((await admin.get("/assets")).items).toMatchObject([
        { type: "common_space", ...TEST_POSITION },
      ]);
    },
  );

  testScreen(
    "AssetDetail",
    "asks to archive once its menu has closed",
    async (openScreen) => {
      await openScreen(admin, await createAsset(admin));
      await press("More actions");
      await press("Archive");
      await findText(/^Archive .*\?$/);
      await press("Archive");
      await findText("Archived");
    },
  );

  testScreen("EditAsset", "renames an asset", async (openScreen) => {
    await openScreen(admin, await createAsset(admin));
    await fillFields({ Name: "Elm Street light" });
    await press("Save");
    await findText("Elm Street light");
  });

  testScreen("Equipment", "opens an item", async (openScreen) => {
    const truck = await createEquipment(admin);
    await openScreen(admin);
    await press(truck.name);
    await findText("Not used yet");
  });

  testScreen("NewEquipment", "adds an item to the list", async (openScreen) => {
    await openScreen(admin);
    await fillFields({
      Name: "Mower",
      Type: "Ride-on",
      Identifier: "M-1",
      "Hourly rate (USD)": "18.5",
    });
    await press("Save");
    await findText("$18.50/h");
  });

  testScreen(
    "EquipmentDetail",
    "opens the order of a use",
    async (openScreen) => {
      const truck = await createEquipment(admin);
      await allocateEquipment(admin, await createWorkOrder(admin), truck);
      await openScreen(admin, truck);
      await press(/Patch pothole/);
      await findText("Work order #1");
    },
  );

  testScreen(
    "EditEquipment",
    "takes an item out of service",
    async (openScreen) => {
      const truck = await createEquipment(admin);
      await openScreen(admin, truck);
      await pickOption("Status", "Out of service");
      await press("Save");
      await waitFor(async () =>
        expect((await admin.get(`/equipment/${truck.id}`)).status).toBe(
          "out_of_service",
        ),
      );
    },
  );

  testScreen("Staff", "opens a member", async (openScreen) => {
    await openScreen(admin);
    await press(admin.member.name);
    await findText("Used to sign in. Its owner can change it under Settings.");
  });

  testScreen("NewMember", "sends an invite", async (openScreen) => {
    await openScreen(admin);
    await fillFields({ Name: "Nell New", "E-mail": "nell@town.example" });
    await press("Invite");
    await findText("An invite is on its way to nell@town.example.");
  });

  testScreen(
    "EditMember",
    "deactivates a member after a confirmation",
    async (openScreen) => {
      const { member } = (await createAssignment()).worker;
      await openScreen(admin, member);
      await press("Active");
      await press("Save");
      await press("Deactivate");
      await waitFor(async () =>
        expect((await admin.get(`/members/${member.id}`)).active).toBe(false),
      );
    },
  );
});
