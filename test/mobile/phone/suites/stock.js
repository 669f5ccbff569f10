import {
  fillFields,
  findLabeled,
  findText,
  pickDateTime,
  press,
  waitFor,
} from "../support/actions";
import {
  admin,
  createAssignment,
  killApp,
  launchApp,
  setAppTime,
  setConnected,
} from "../support/app";
import { testScreen } from "../support/testScreen";

const {
  createCompletedOrder,
  createStockItem,
  getWorkOrder,
  logWork,
  recordMovement,
} = globalThis.serverSide;

const createSalt = (fields) =>
  createStockItem(admin, { name: "Road salt", ...fields });

function logTypedSalt() {
  return createCompletedOrder(admin, {
    materials: [{ desc: "rock salt", qty: 2, unitCost: 64 }],
  });
}

function waitForOnHand(expectedOnHand) {
  return waitFor(async () =>
    expect((await admin.get("/stock-items")).items[0].onHand).toBe(
      expectedOnHand,
    ),
  );
}

function waitForMaterials(workOrder, expectedMaterials) {
  return waitFor(async () =>
    expect(
      (await getWorkOrder(admin, workOrder)).logEntries[0].materials,
    ).toMatchObject(expectedMaterials),
  );
}

async function openPicker() {
  await press("Add material");
  await findText("Choose a material");
}

describe("logging a listed material", () => {
  testScreen(
    "LogWork",
    "sends an item that was archived and repriced while offline",
    async (openScreen) => {
      const item = await createSalt();
      const { worker, workOrder } = await createAssignment();
      await openScreen(worker, { workOrderId: workOrder.id });
      await openPicker();
      setConnected(false);
      await press("Road salt");
      await fillFields({ "Road salt (ton)": "2,5" });
      await press("Save");
      await findText("Road salt, 2.5 × $70.00");

      await admin.patch(`/stock-items/${item.id}`, {
        unitCost: 90,
        archived: true,
      });
      setConnected(true);
      await waitForMaterials(workOrder, [{ stockItemId: item.id, qty: 2.5 }]);
    },
  );

  testScreen(
    "LogWork",
    "keeps a picked item in the draft",
    async (openScreen) => {
      await createSalt();
      const { worker, workOrder } = await createAssignment();
      await openScreen(worker, { workOrderId: workOrder.id });
      await openPicker();
      await press("Road salt");
      await fillFields({ "Road salt (ton)": "3" });
      await press("Back");
      killApp();
      await launchApp({ path: `work-orders/${workOrder.id}/log` });

      expect(await findLabeled("Road salt (ton)")).toHaveDisplayValue("3");
    },
  );

  testScreen("LogWork", "still offers free text", async (openScreen) => {
    await createSalt();
    const { worker, workOrder } = await createAssignment();
    await openScreen(worker, { workOrderId: workOrder.id });
    await openPicker();
    await press("Something else");
    await fillFields({ Description: "Bolts", "Unit cost": "3" });
    await press("Save");

    await waitForMaterials(workOrder, [{ desc: "Bolts", qty: 1, unitCost: 3 }]);
  });

  testScreen(
    "EditLogEntry",
    "corrects its quantity at the old price",
    async (openScreen) => {
      const item = await createSalt();
      const { worker, workOrder } = await createAssignment();
      const entry = await logWork(worker, workOrder, {
        materials: [{ stockItemId: item.id, qty: 1 }],
      });
      await admin.patch(`/stock-items/${item.id}`, { unitCost: 90 });
      await openScreen(worker, entry);
      await fillFields({ "Road salt (ton)": "4" });
      await press("Save");

      await waitForMaterials(workOrder, [{ qty: 4, unitCost: 70 }]);
    },
  );
});

describe("the materials list", () => {
  testScreen("NewStockItem", "adds an item", async (openScreen) => {
    await openScreen(admin);
    await fillFields({
      Name: "Sand",
      Unit: "ton",
      "Price per unit (USD)": "21.50",
    });
    await press("Save");
    await findText("$21.50 / ton");
  });

  testScreen("EditStockItem", "changes the price", async (openScreen) => {
    await openScreen(admin, await createSalt());
    await fillFields({ "Price per unit (USD)": "82" });
    await press("Save");
    await findText("$82.00 / ton");
  });

  testScreen(
    "StockItems",
    "starts from what was logged",
    async (openScreen) => {
      await logTypedSalt();
      await openScreen(admin);
      await press("Start from what was logged");
      await press("rock salt");
      await fillFields({ Name: "Road salt", Unit: "ton" });
      await press("Save");
      await findText("Nothing left to match");
      await waitForOnHand(-2);
    },
  );

  testScreen(
    "TypedMaterials",
    "matches free text to an item",
    async (openScreen) => {
      await createSalt();
      await logTypedSalt();
      await openScreen(admin);
      await press("rock salt");
      await press("Road salt");
      await waitForOnHand(-2);
    },
  );

  testScreen("StockItemDetail", "records a delivery", async (openScreen) => {
    await openScreen(admin, await createSalt());
    await press("Record delivery");
    await fillFields({ "Quantity (ton)": "22" });
    await press("Save delivery");
    await findText("22 ton");
  });

  testScreen(
    "StockItemDetail",
    "refuses a delivery dated a few minutes ahead",
    async (openScreen) => {
      await openScreen(admin, await createSalt());
      await press("Record delivery");
      await fillFields({ "Quantity (ton)": "22" });
      setConnected(false);
      setAppTime("2026-01-13T07:30:00-05:00");
      await press("Earlier");
      await pickDateTime("Time delivered", "2001-01-15T07:40");
      await press("Save delivery");
      await findText("Choose a time that has already passed.");
    },
  );

  testScreen("StockItemDetail", "removes a wrong count", async (openScreen) => {
    const item = await createSalt();
    await recordMovement(admin, item, "count", 400);
    await openScreen(admin, item);
    await press(/= 400/);
    await press("Remove count");
    await findText("No movements yet");
  });

  testScreen("Home", "links to what is running low", async (openScreen) => {
    await createSalt({ reorderLevel: 5 });
    await openScreen(admin);
    await press("Materials running low");
    await findText(/0 ton on hand/);
  });
});
