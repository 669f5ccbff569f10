import { screen } from "@testing-library/react-native";

import {
  fillFields,
  findText,
  pickOption,
  press,
  waitFor,
} from "../support/actions";
import { admin, killApp, launchApp, server } from "../support/app";
import { getSharedFile } from "../support/nativeModules";
import { testScreen } from "../support/testScreen";

const { createWards, createWorkOrder, logWork } = globalThis.serverSide;

const POTHOLE_REPORT = {
  groupBy: "workType",
  measures: "cost,quantity",
  from: "2026-01-01",
  to: "2026-12-31",
};

/** Four potholes for $100, in January 2026. */
async function createPotholeWork(fields) {
  const workType = await admin.post("/work-types", {
    name: "Potholes",
    category: "road",
    unit: "each",
    ...fields,
  });
  const workOrder = await createWorkOrder(admin, { workTypeId: workType.id });
  await logWork(admin, workOrder, { quantity: 4 });
  return workType;
}

/** Every report then finds its orders queued for a new time zone, as after its wait has timed out. */
function keepRefreshesQueued() {
  const { db, taskRunner } = server.context;
  const { runTask } = taskRunner;
  taskRunner.runTask = (...args) => {
    db.exec(
      "INSERT OR IGNORE INTO order_refreshes (kind, work_order_seq) SELECT 'timeZone', seq FROM work_orders",
    );
    return runTask(...args);
  };
}

describe("reports for the council", () => {
  testScreen("Reports", "filters by work type", async (openScreen) => {
    await createPotholeWork();
    await logWork(admin, await createWorkOrder(admin), { hours: 1 });
    await openScreen(admin, {}, { ...POTHOLE_REPORT, groupBy: "category" });
    await findText("$150.00");
    await press("Filter");
    await press("Work type: Any work type");
    await press("Potholes");
    await press("Done");
    await findText("$100.00");
    expect(screen.queryByText("$150.00")).toBeNull();
  });

  testScreen(
    "Reports",
    "keeps its choices after a restart",
    async (openScreen) => {
      await openScreen(admin, {}, { groupBy: "assignee" });
      await findText("By assignee");
      await killApp();
      await launchApp({ path: "reports" });
      await findText("By assignee");
    },
  );

  testScreen("Reports", "prints its chart and figures", async (openScreen) => {
    await createPotholeWork({
      name: "<b>Potholes</b>",
      budgets: [{ fiscalYear: 2026, amount: 400 }],
    });
    await openScreen(admin, {}, POTHOLE_REPORT);
    await press("More actions");
    await press("Print");
    const { text: html } = await waitFor(getSharedFile);
    for (const text of ["&lt;b&gt;Potholes", "width: 25%", "4 each", "$25.00"])
      expect(html).toContain(text);
  });

  testScreen(
    "Home",
    "shows the budget used once a budget exists",
    async (openScreen) => {
      const fiscalYear = new Date().getFullYear();
      await admin.post("/work-types", {
        name: "Mowing",
        category: "common_space",
        budgets: [{ fiscalYear, amount: 900 }],
      });
      await openScreen(admin);
      await findText("$0.00 of $900.00");
    },
  );

  testScreen(
    "Home",
    "says when the year's and the month's figures are not final",
    async (openScreen) => {
      await createPotholeWork({ targetDays: 3 });
      keepRefreshesQueued();
      await openScreen(admin);
      await waitFor(() =>
        expect(screen.getAllByText(/these figures are not final/)).toHaveLength(
          2,
        ),
      );
    },
  );

  testScreen(
    "Reports",
    "says when an empty report is not final",
    async (openScreen) => {
      await createPotholeWork();
      keepRefreshesQueued();
      await openScreen(admin, {}, { ...POTHOLE_REPORT, to: "2026-01-11" });
      await findText("No work in these dates");
      await findText(/these figures are not final/);
    },
  );

  testScreen("EditWorkType", "adds a budget", async (openScreen) => {
    const workType = await createPotholeWork();
    await openScreen(admin, workType);
    await press("Add a budget");
    await fillFields({
      "Fiscal year of budget 1": "2030",
      "Amount of budget 1": "12000",
    });
    await press("Save");
    await waitFor(async () =>
      expect((await admin.get(`/work-types/${workType.id}`)).budgets).toEqual([
        { fiscalYear: 2030, amount: 12000 },
      ]),
    );
  });

  testScreen(
    "OrganizationSettings",
    "sets the fiscal year",
    async (openScreen) => {
      await openScreen(admin);
      await pickOption("Fiscal year starts in", "July");
      await press("Save");
      await waitFor(async () =>
        expect(
          await admin.get(`/organizations/${admin.organization.id}`),
        ).toMatchObject({ fiscalYearStartMonth: 7 }),
      );
    },
  );

  testScreen("Districts", "opens a district's orders", async (openScreen) => {
    await createWorkOrder(admin);
    await createWards(server.context, admin);
    await openScreen(admin);
    await press("Ward 1");
    await findText(/Patch pothole/);
  });
});
