import { screen } from "@testing-library/react-native";
import times from "lodash/times";

import {
  fillFields,
  findLabeled,
  findText,
  press,
  waitFor,
} from "../support/actions";
import { admin, createAssignment, launchApp } from "../support/app";
import {
  getSharedFile,
  native,
  setPickedDocument,
} from "../support/nativeModules";
import { testScreen } from "../support/testScreen";

const {
  allocateEquipment,
  createEquipment,
  createOutsideCost,
  createProject,
  createWorkOrder,
  getWorkOrder,
  logWork,
} = globalThis.serverSide;

function expectOrder(workOrder, expected) {
  return waitFor(async () =>
    expect(await getWorkOrder(admin, workOrder)).toMatchObject(expected),
  );
}

/** A project whose one order has two hours by the administrator, at 50. */
async function createStorm() {
  const project = await createProject(admin);
  const workOrder = await createWorkOrder(admin, { projectId: project.id });
  await logWork(admin, workOrder);
  return { project, workOrder, claimPath: `projects/${project.id}/claim` };
}

async function openClaimWithMaterials(materialCount) {
  const { workOrder, claimPath } = await createStorm();
  const materials = times(materialCount, (index) => ({
    desc: `Sandbag ${index}`,
    qty: 1,
    unitCost: 2,
  }));
  await logWork(admin, workOrder, { start: "2026-01-13T13:00:00Z", materials });
  await launchApp({ client: admin, path: claimPath });
}

describe("projects", () => {
  testScreen("Projects", "lists progress", async () => {
    await createStorm();
    await launchApp({ client: admin, path: "projects" });

    await findText("0 of 1 work order completed");
  });

  testScreen("NewProject", "opens the saved project", async () => {
    await launchApp({ client: admin, path: "projects/new" });
    await fillFields({ Name: "March flood" });
    await press("Save");

    await findText("No work planned");
  });

  testScreen("EditProject", "saves the reference", async () => {
    const { id } = await createProject(admin);
    await launchApp({ client: admin, path: `projects/${id}/edit` });
    await fillFields({ Reference: "DR-4651" });
    await press("Save");

    await findText("DR-4651");
  });

  testScreen(
    "ProjectDetail",
    "starts a work order in the project",
    async () => {
      const { project } = await createStorm();
      await launchApp({ client: admin, path: `projects/${project.id}` });
      await findText("Prepare a claim");
      await press("New work order");

      await findLabeled("Project: January storm");
    },
  );

  test("add no field to the forms of an organization that has none", async () => {
    await launchApp({ client: admin, path: "equipment/new" });
    await findLabeled("Name");

    expect(screen.queryByLabelText("Cost code")).toBeNull();
  });
});

describe("claims", () => {
  testScreen(
    "Claim",
    "returns from supplying a missing job title",
    async () => {
      const { claimPath } = await createStorm();
      await launchApp({ client: admin, path: claimPath });
      await press("Ruth Admin: no job title");
      await fillFields({ "Job title": "Director" });
      await press("Save");

      await findText("Regular · Director");
    },
  );

  test("lead to naming a missing operator", async () => {
    const { workOrder, claimPath } = await createStorm();
    await allocateEquipment(admin, workOrder, await createEquipment(admin));
    await launchApp({ client: admin, path: claimPath });
    await press("Dump truck: no operator");
    await findText("Operator");
    await press("Ruth Admin");
    await press("Save");

    await expectOrder(workOrder, {
      equipmentUses: [{ operatorName: "Ruth Admin" }],
    });
  });

  test("list the first ten lines of a sheet on a phone", async () => {
    await openClaimWithMaterials(12);
    await findText("Show more (2 left)");

    expect(screen.getAllByText(/^Sandbag/)).toHaveLength(10);
  });

  test("list the remaining lines of a sheet on request", async () => {
    await openClaimWithMaterials(12);
    await press("Show more (2 left)");

    await waitFor(() =>
      expect(screen.getAllByText(/^Sandbag/)).toHaveLength(12),
    );
  });

  test("narrow to a window of time", async () => {
    const { workOrder, claimPath } = await createStorm();
    await logWork(admin, workOrder, {
      start: "2026-01-13T13:00:00Z",
      hours: 1,
    });
    await launchApp({ client: admin, path: claimPath });
    await findText("$150.00");
    await press("Limit to a window of time");
    await press("24 h");
    await press("Apply window");
    await findText("Whole project");

    expect(screen.queryByText("$150.00")).toBeNull();
  });

  test("are shared as a workbook", async () => {
    await launchApp({ client: admin, path: (await createStorm()).claimPath });
    await press("Download workbook");

    await waitFor(() =>
      expect(getSharedFile().name).toBe("claim-january-storm.xlsx"),
    );
  });

  test("print many days in tables of their own", async () => {
    const { workOrder, claimPath } = await createStorm();
    for (const day of [13, 14, 15, 16, 17])
      await logWork(admin, workOrder, { start: `2026-01-${day}T13:00:00Z` });
    await launchApp({ client: admin, path: claimPath });
    await press("Print");

    await waitFor(() =>
      expect(native.print.printToFileAsync.mock.lastCall[0].html).toMatch(
        /Hours by day.*Jan 17.*\$600\.00/s,
      ),
    );
  });
});

describe("outside costs", () => {
  testScreen(
    "NewOutsideCost",
    "records a bill with its PDF, and offers to log checking time",
    async () => {
      const workOrder = await createWorkOrder(admin);
      setPickedDocument({ name: "bill.pdf", text: "%PDF-1.7" });
      await launchApp({ client: admin, path: `work-orders/${workOrder.id}` });
      await press("More actions");
      await press("Add outside cost");
      await fillFields({ Vendor: "Acme", Amount: "1,200.50" });
      await press("Attach a PDF");
      await findText("bill.pdf");
      await press("Save");

      await findText("Log checking time");
      await expectOrder(workOrder, {
        outsideCosts: [{ amount: 1200.5, files: [{ name: "bill.pdf" }] }],
      });
    },
  );

  test("logs checking time for the person who checks, not the assignees", async () => {
    const { workOrder } = await createAssignment();
    await createOutsideCost(admin, workOrder);
    await launchApp({ client: admin, path: `work-orders/${workOrder.id}` });
    await press("Log checking time");
    await press("Save and complete");

    await expectOrder(workOrder, {
      logEntries: [{ memberId: admin.member.id }],
    });
  });

  testScreen(
    "EditOutsideCost",
    "makes a credit without a minus key",
    async () => {
      const workOrder = await createWorkOrder(admin);
      const { id } = await createOutsideCost(admin, workOrder);
      await launchApp({
        client: admin,
        path: `work-orders/${workOrder.id}/outside-costs/${id}`,
      });
      await press("Make it a credit");
      await press("Save");

      await expectOrder(workOrder, { costTotal: -500 });
    },
  );

  test("are left out of a field worker's total, which says so", async () => {
    const { worker, workOrder } = await createAssignment();
    await createOutsideCost(admin, workOrder);
    await launchApp({ client: worker, path: `work-orders/${workOrder.id}` });
    await findText("Total cost without outside costs");

    expect(screen.queryByText(/500|Acme|Add outside cost/)).toBeNull();
  });
});

test("a machine ticked in the log form gets its operator from the crew", async () => {
  const { worker, workOrder } = await createAssignment();
  await createEquipment(admin);
  await launchApp({ client: worker, path: `work-orders/${workOrder.id}/log` });
  await press("Add equipment");
  await press("Dump truck");
  await press("Save");

  await expectOrder(workOrder, {
    equipmentUses: [{ operatorId: worker.member.id }],
  });
});
