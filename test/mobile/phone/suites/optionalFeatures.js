import { screen } from "@testing-library/react-native";

import { fillFields, findText, press } from "../support/actions";
import {
  admin,
  createAssignment,
  killApp,
  launchApp,
  setConnected,
} from "../support/app";
import { testScreen } from "../support/testScreen";

const {
  createAsset,
  createCompletedOrder,
  createInvoice,
  createOutsideCost,
  createWorkOrder,
  postComment,
} = globalThis.serverSide;

async function createAssetOrder() {
  return createWorkOrder(admin, { assetId: (await createAsset(admin)).id });
}

async function createDraft() {
  return createInvoice(admin, [await createCompletedOrder(admin)]);
}

const countTexts = (pattern) => screen.queryAllByText(pattern).length;

describe("in an organization that has used no optional feature", () => {
  test("the menu has neither Projects nor Timesheets", async () => {
    await launchApp({ client: admin });
    await findText("Get started");
    await press("Open menu");
    await findText("Invoices");
    expect(countTexts(/Projects|Timesheets/)).toBe(0);
  });

  testScreen("WorkOrderDetail", "shows none", async (openScreen) => {
    await openScreen(admin, await createAssetOrder());
    await findText("Status history");
    expect(countTexts(/comment|condition|outside cost|print|this place/i)).toBe(
      0,
    );
  });

  testScreen("InvoiceDetail", "shows none", async (openScreen) => {
    await openScreen(admin, await createDraft());
    await findText("Lines");
    expect(countTexts(/comment|percentage|backing sheet/i)).toBe(0);
  });

  testScreen("Reports", "shows none", async (openScreen) => {
    await openScreen(admin);
    await findText("No work in these dates");
    expect(countTexts(/response|year before/i)).toBe(0);
  });

  testScreen("Reports", "compares years on request", async (openScreen) => {
    await openScreen(admin);
    await press("More actions");
    await press("Compare with the year before");
    await findText("Year before");
  });

  testScreen("Reports", "shows response on request", async (openScreen) => {
    await openScreen(admin);
    await press("More actions");
    await press("Show response times");
    await findText("Response");
  });

  testScreen("Board", "has day sheets in its menu", async (openScreen) => {
    await openScreen(admin);
    await press("More actions");
    await press("Day sheets");
    await findText("Print day sheets");
  });

  testScreen(
    "WorkOrderDetail",
    "takes a first rating with no signal",
    async (openScreen) => {
      await openScreen(admin, await createAssetOrder());
      await press("More actions");
      setConnected(false);
      await press("Rate the asset");
      await press("Poor");
      await findText("Condition of the asset");
    },
  );

  testScreen("AssetDetail", "takes a first rating", async (openScreen) => {
    await openScreen(admin, await createAsset(admin));
    await press("More actions");
    await press("Rate the asset");
    await press("Poor");
    await findText("Rated poor");
  });

  testScreen(
    "Settings",
    "leads to a first project, which puts Projects in the menu",
    async (openScreen) => {
      await openScreen(admin);
      await press("Projects");
      await press("Add project");
      await fillFields({ Name: "January storm" });
      await press("Save");
      await findText("January storm");
      await press("Back");
      await press("Open menu");
      await press("Equipment");
      await findText("No equipment yet");
      await press("Open menu");
      await findText("Projects");
    },
  );

  testScreen(
    "Settings",
    "leads a field worker to their hours",
    async (openScreen) => {
      await openScreen((await createAssignment()).worker);
      await press("My hours");
      await press("Add hours");
      await findText("Vacation");
    },
  );
});

describe("an optional feature that was used on another order", () => {
  testScreen(
    "WorkOrderDetail",
    "offers an outside cost",
    async (openScreen) => {
      await createOutsideCost(admin, await createWorkOrder(admin));
      await openScreen(admin, await createWorkOrder(admin));
      await findText("Add outside cost");
    },
  );

  test("is offered to a field worker after a restart with no signal", async () => {
    const { worker, workOrder } = await createAssignment();
    await postComment(admin, {
      workOrderId: (await createWorkOrder(admin)).id,
    });
    await launchApp({ client: worker });
    await findText(/Ready to work offline/);
    killApp();
    setConnected(false);
    await launchApp({ path: `work-orders/${workOrder.id}` });
    await findText("Write a comment");
  });
});
