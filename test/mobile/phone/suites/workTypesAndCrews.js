import { screen } from "@testing-library/react-native";
import { addDays, getLocalDate } from "@townkeep/domain/calendar.js";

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
  killApp,
  launchApp,
  setConnected,
} from "../support/app";
import { testScreen } from "../support/testScreen";

const {
  changeStatus,
  createEquipment,
  createIssue,
  createWorkOrder,
  getWorkOrder,
  logWork,
} = globalThis.serverSide;

const POTHOLE_TYPE = {
  name: "Pothole patching",
  category: "road",
  unit: "each",
  targetDays: 3,
  checklist: ["Set out cones"],
};

const createWorkType = (fields) =>
  admin.post("/work-types", { ...POTHOLE_TYPE, ...fields });
const listItems = async (path) => (await admin.get(path)).items;
const getFieldValue = async (label) => (await findLabeled(label)).props.value;
const getDateIn = (dayCount) =>
  addDays(
    getLocalDate(new Date().toISOString(), admin.organization.timeZone),
    dayCount,
  );

async function createRoadCrew(fields) {
  const { id } = await admin.post("/members", { name: "Tom Whitaker" });
  return admin.post("/crews", {
    name: "Road crew",
    memberIds: [id],
    ...fields,
  });
}

function waitForItems(path, expectedItems) {
  return waitFor(async () =>
    expect(await listItems(path)).toMatchObject(expectedItems),
  );
}

describe("work types and crews", () => {
  testScreen(
    "WorkTypes",
    "adds the starter list in one tap",
    async (openScreen) => {
      await openScreen(admin);
      await press("Add the starter list");
      await findText("Crack sealing");
    },
  );

  testScreen("NewWorkType", "creates a type", async (openScreen) => {
    await openScreen(admin);
    await fillFields({ Name: "Mowing", Unit: "acre", "Target days": "7" });
    await press("Common space");
    await press("Save");
    await findText("Common space · acre · Within 7 days");
  });

  testScreen(
    "EditWorkType",
    "archives a type in use, and keeps its budgets",
    async (openScreen) => {
      const budgets = [{ fiscalYear: 2027, amount: 900 }];
      const workType = await createWorkType({ budgets });
      await createWorkOrder(admin, { workTypeId: workType.id });
      await openScreen(admin, workType);
      await press("Archived");
      expect(screen.queryByText("Delete work type")).toBeNull();
      await press("Save");
      await waitForItems("/work-types", [{ archived: true, budgets }]);
    },
  );

  testScreen("Crews", "names each crew's people", async (openScreen) => {
    await createRoadCrew();
    await openScreen(admin);
    await findText("Tom Whitaker");
  });

  testScreen(
    "NewCrew",
    "creates a crew with its machine",
    async (openScreen) => {
      const truck = await createEquipment(admin);
      await openScreen(admin);
      await fillFields({ Name: "Parks" });
      await press(admin.member.name);
      await press(truck.name);
      await press("Save");
      await waitForItems("/crews", [
        { memberIds: [admin.member.id], equipmentIds: [truck.id] },
      ]);
    },
  );

  testScreen("EditCrew", "deletes a crew after asking", async (openScreen) => {
    await openScreen(admin, await createRoadCrew());
    await press("Delete crew");
    await press("Delete");
    await findText("No crews yet");
  });

  testScreen(
    "NewWorkOrder",
    "has no type field until there is a type",
    async (openScreen) => {
      await openScreen(admin);
      await findText(admin.member.name);
      expect(screen.queryByText("Work type")).toBeNull();
    },
  );

  testScreen(
    "NewWorkOrder",
    "replaces what one type filled in with the next type's",
    async (openScreen) => {
      await createWorkType();
      await createWorkType({ name: "Mowing", checklist: [] });
      await openScreen(admin);
      await press("No type");
      await press("Pothole patching");
      await press("Work type: Pothole patching");
      await press("Mowing");
      expect(await getFieldValue("Title")).toBe("Mowing");
      expect(screen.queryByDisplayValue("Set out cones")).toBeNull();
    },
  );

  testScreen(
    "NewWorkOrder",
    "drops the type for another category",
    async (openScreen) => {
      await createWorkType();
      await openScreen(admin);
      await press("No type");
      await press("Pothole patching");
      await findLabeled("Work type: Pothole patching");
      await press("Lighting");
      await findText("No type");
    },
  );

  testScreen(
    "EditWorkOrder",
    "fills in from a type around the typed title",
    async (openScreen) => {
      await createWorkType();
      const workOrder = await createWorkOrder(admin, {
        title: "By the bakery",
        category: "other",
      });
      await openScreen(admin, workOrder);
      await press("No type");
      await press("Pothole patching");
      await press("Save");
      await findText("Target date");
      expect(await getWorkOrder(admin, workOrder)).toMatchObject({
        title: "By the bakery",
        category: "road",
        dueDate: getDateIn(3),
        checklist: [{ text: "Set out cones" }],
      });
    },
  );

  testScreen(
    "ConvertIssue",
    "suggests the report's type",
    async (openScreen) => {
      const { id: workTypeId } = await createWorkType();
      await openScreen(admin, await createIssue(admin));
      await press("Create work order");
      await waitForItems("/work-orders", [
        { workTypeId, dueDate: getDateIn(3) },
      ]);
    },
  );

  testScreen(
    "IssueDetail",
    "counts the due date from the earliest of the reports that are converted together",
    async (openScreen) => {
      await createWorkType();
      await createIssue(admin, { submittedAt: "2026-01-12T15:00:00Z" });
      await createIssue(admin);
      await openScreen(admin, await createIssue(admin));
      await press("Select all 2");
      await press("Convert");
      await press("Create work order");
      await waitForItems("/work-orders", [
        { targetDate: "2026-01-15", dueDate: "2026-01-15" },
      ]);
    },
  );

  testScreen(
    "ConvertIssue",
    "remembers the last crew and date",
    async (openScreen) => {
      const { memberIds } = await createRoadCrew();
      await Promise.all([createIssue(admin), createIssue(admin)]);
      await launchApp({ client: admin, path: "inbox" });
      for (const name of [
        "Select all",
        "Convert",
        "Road crew",
        "Tomorrow",
        "Create work orders",
      ])
        await press(name);
      await findText("2 work orders created.");
      killApp();

      await openScreen(admin, await createIssue(admin));
      await press("Create work order");
      const dispatch = { assigneeIds: memberIds, dueDate: getDateIn(1) };
      await waitForItems("/work-orders", [dispatch, dispatch, dispatch]);
    },
  );

  testScreen(
    "WorkOrders",
    "edits several, and names the cancelled one",
    async (openScreen) => {
      await changeStatus(admin, await createWorkOrder(admin), "cancelled");
      await createWorkOrder(admin, { title: "Mend bench" });
      await openScreen(admin);
      for (const name of [
        "More actions",
        "Select several",
        "Patch pothole",
        "Mend bench",
        "Edit",
        "Urgent",
        "Apply to all",
      ])
        await press(name);
      await findText("1 work order changed. Skipped #1: cancelled.");
      await waitForItems("/work-orders", [
        { priority: "urgent" },
        { priority: "normal" },
      ]);
    },
  );

  test("a crew's quantity is logged offline, and counted once", async () => {
    const { id: workTypeId } = await createWorkType();
    const { worker, workOrder } = await createAssignment({ workTypeId });
    const memberIds = [worker.member.id, admin.member.id];
    await admin.patch(`/work-orders/${workOrder.id}`, {
      assigneeIds: memberIds,
    });
    await createRoadCrew({
      memberIds,
      equipmentIds: [(await createEquipment(admin)).id],
    });
    await launchApp({ client: worker });
    await findText(/Ready to work offline/);

    setConnected(false);
    for (const name of [
      workOrder.title,
      "Log work",
      "Road crew",
      "One more",
      "One more",
      "Save",
    ])
      await press(name);
    await findText("2 each");
    setConnected(true);
    await waitFor(async () =>
      expect(await getWorkOrder(admin, workOrder)).toMatchObject({
        quantity: 2,
        logEntries: [{ quantity: 2 }, { quantity: null }],
        equipmentUses: [{ equipmentName: "Dump truck" }],
      }),
    );
  });

  testScreen(
    "LogWork",
    "keeps the quantity in the draft",
    async (openScreen) => {
      const { worker, workOrder } = await createAssignment({
        workTypeId: (await createWorkType()).id,
      });
      await openScreen(worker, { workOrderId: workOrder.id });
      await fillFields({ "How many?": "12,5" });
      await press("Back");
      killApp();
      await openScreen(worker, { workOrderId: workOrder.id });
      expect(await getFieldValue("How many?")).toBe("12,5");
    },
  );

  testScreen("EditLogEntry", "corrects the quantity", async (openScreen) => {
    const { worker, workOrder } = await createAssignment({
      workTypeId: (await createWorkType()).id,
    });
    await openScreen(worker, await logWork(worker, workOrder, { quantity: 5 }));
    await press("One fewer");
    await press("Save");
    await waitForItems("/work-orders", [{ quantity: 4 }]);
  });
});
