import { addDays } from "@townkeep/domain/calendar.js";

import { createAssetClass } from "../../../support/assetFactories";
import {
  fillFields,
  findText,
  pickDateTime,
  press,
  waitFor,
} from "../support/actions";
import { admin, api, server } from "../support/app";
import { testScreen } from "../support/testScreen";

const {
  allocateEquipment,
  changeStatus,
  createAsset,
  createEquipment,
  createIssue,
  createWorkOrder,
  getWorkOrder,
  logWork,
  TEST_POSITION,
} = globalThis.serverSide;

const patchOrder = ({ id }, patch) => admin.patch(`/work-orders/${id}`, patch);

function expectStoredOrder(workOrder, expected) {
  return waitFor(async () =>
    expect(await getWorkOrder(admin, workOrder)).toMatchObject(expected),
  );
}

async function saveWithLostReply() {
  api.switches.dropsReplies = true;
  await press("Save");
  await findText(/A connection is needed for this/);
  api.switches.dropsReplies = false;
}

describe("an edit whose reply was lost", () => {
  testScreen("EditWorkOrder", "can be changed back", async (openScreen) => {
    const workOrder = await createWorkOrder(admin, { title: "First" });
    await openScreen(admin, workOrder);
    await fillFields({ Title: "Second" });
    await saveWithLostReply();
    await fillFields({ Title: "First" });
    await press("Save");
    await expectStoredOrder(workOrder, { title: "First" });
  });

  testScreen(
    "EditWorkOrder",
    "is no conflict for the next one",
    async (openScreen) => {
      const workOrder = await createWorkOrder(admin, { title: "First" });
      await openScreen(admin, workOrder);
      await fillFields({ Title: "Second" });
      await saveWithLostReply();
      await fillFields({ Title: "Third" });
      await press("Save");
      await expectStoredOrder(workOrder, { title: "Third" });
    },
  );
});

describe("concurrent edits", () => {
  testScreen(
    "EditWorkOrder",
    "counts the conflicts that are left",
    async (openScreen) => {
      const workOrder = await createWorkOrder(admin);
      await openScreen(admin, workOrder);
      await fillFields({ Title: "Mine", Description: "Call first" });
      await patchOrder(workOrder, { title: "Theirs", description: "Gas line" });
      await press("Save");
      await press("Keep both");
      await findText("1 left to choose");
    },
  );

  testScreen(
    "CorrectIssue",
    "keeps both clerks' additions to a report",
    async (openScreen) => {
      const issue = await createIssue(admin, { text: "Hole" });
      await openScreen(admin, issue);
      await fillFields({ "What is the problem?": "Hole\nDeep" });
      await admin.patch(`/issues/${issue.id}`, { text: "Hole\nWide" });
      await press("Save");
      await press("Keep both");
      await press("Save choice");
      await findText(`Report #${issue.number} is corrected.`);
      expect((await admin.get(`/issues/${issue.id}`)).text).toBe(
        "Hole\nWide\nDeep",
      );
    },
  );

  const DESCRIPTIONS_BY_CHOICE = {
    "Keep theirs": "Deep\nGas line",
    "Keep mine": "Deep\nCall first",
    "Keep both": "Deep\nGas line\nCall first",
  };
  for (const [choice, description] of Object.entries(DESCRIPTIONS_BY_CHOICE)) {
    testScreen(
      "EditWorkOrder",
      `resolves a conflict with "${choice}"`,
      async (openScreen) => {
        const workOrder = await createWorkOrder(admin, { description: "Deep" });
        await openScreen(admin, workOrder);
        await fillFields({ Title: "Renamed", Description: "Deep\nCall first" });
        await patchOrder(workOrder, { description: "Deep\nGas line" });
        await press("Save");
        await press(choice);
        await press("Save choice");
        await expectStoredOrder(workOrder, { title: "Renamed", description });
      },
    );
  }

  testScreen(
    "EditWorkOrder",
    "rewords an item and keeps the one a colleague added",
    async (openScreen) => {
      const workOrder = await createWorkOrder(admin, {
        checklist: ["Gate", "Swngs"],
      });
      await openScreen(admin, workOrder);
      await press("Remove item 1");
      await fillFields({ "Checklist item 2": "Swings" });
      await patchOrder(workOrder, { checklistEdits: [{ to: "Slide" }] });
      await press("Save");
      await expectStoredOrder(workOrder, {
        checklist: [
          { id: workOrder.checklist[1].id, text: "Swings" },
          { text: "Slide" },
        ],
      });
    },
  );

  const ITEM_TEXTS_BY_CHOICE = {
    "Keep theirs": ["Swings", "Slide"],
    "Keep mine": ["Swing chains", "Slide"],
    "Keep both": ["Swings", "Slide", "Swing chains"],
  };
  for (const [choice, texts] of Object.entries(ITEM_TEXTS_BY_CHOICE)) {
    testScreen(
      "EditWorkOrder",
      `resolves two rewordings of one item with "${choice}"`,
      async (openScreen) => {
        const workOrder = await createWorkOrder(admin, {
          checklist: ["Gate", "Swngs"],
        });
        await openScreen(admin, workOrder);
        await press("Remove item 1");
        await fillFields({ "Checklist item 2": "Swing chains" });
        await patchOrder(workOrder, { checklist: ["Gate", "Swings", "Slide"] });
        await press("Save");
        await press(choice);
        await press("Save choice");
        await expectStoredOrder(workOrder, {
          checklist: texts.map((text) => ({ text })),
        });
      },
    );
  }

  testScreen(
    "EditAssetClass",
    "keeps the choice that each of two people added",
    async (openScreen) => {
      const { id } = await createAssetClass(admin);
      await openScreen(admin, { id });
      await press("Edit Make");
      await fillFields({ Choices: "Clow\nAVK" });
      await press("Keep field");
      await admin.patch(`/asset-classes/${id}`, {
        fieldEdits: { make: { choices: ["Clow", "Waterous"] } },
      });
      await press("Save");
      await press("Keep both");
      await press("Save choice");
      await findText(/4 fields/);
      const { fields } = await admin.get(`/asset-classes/${id}`);
      expect(fields[0].choices).toEqual(["Clow", "Waterous", "AVK"]);
    },
  );

  testScreen(
    "EditEquipmentUse",
    "asks the office about a machine that a colleague has changed",
    async (openScreen) => {
      const workOrder = await createWorkOrder(admin);
      const [truck, loader, roller] = await Promise.all(
        ["Truck", "Loader", "Roller"].map((name) =>
          createEquipment(admin, { name }),
        ),
      );
      const equipmentUse = await allocateEquipment(admin, workOrder, truck);
      await openScreen(admin, equipmentUse);
      await press(/Roller/);
      await admin.patch(`/equipment-uses/${equipmentUse.id}`, {
        equipmentId: loader.id,
      });
      await press("Save");
      await press("Keep mine");
      await press("Save choice");
      await expectStoredOrder(workOrder, {
        equipmentUses: [{ equipmentId: roller.id }],
      });
    },
  );

  testScreen(
    "EditOtherHours",
    "asks the office about hours that a colleague has changed",
    async (openScreen) => {
      const { id } = await admin.post("/other-hours", {
        code: "yard",
        date: "2026-01-12",
        hours: 8,
      });
      await openScreen(admin, { id });
      await fillFields({ Hours: "6" });
      await admin.patch(`/other-hours/${id}`, { hours: 7 });
      await press("Save");
      await press("Keep mine");
      await press("Save choice");
      await waitFor(async () =>
        expect(await admin.get(`/other-hours/${id}`)).toMatchObject({
          hours: 6,
        }),
      );
    },
  );

  testScreen(
    "EditMember",
    "reassigns work past an ended schedule, and keeps a new assignee",
    async (openScreen) => {
      const walter = await admin.post("/members", { name: "Walter" });
      const successor = await admin.post("/members", { name: "Sue Next" });
      const assigneeIds = [walter.id];
      const workOrder = await createWorkOrder(admin, { assigneeIds });
      const schedule = await admin.post("/schedules", {
        title: "Plow",
        category: "road",
        priority: "normal",
        onDemand: true,
        assigneeIds,
        ...TEST_POSITION,
      });
      await admin.post(`/schedules/${schedule.id}/end`);
      await admin.patch(`/members/${walter.id}`, { active: false });
      await openScreen(admin, walter);
      await press("Reassign their work");
      await patchOrder(workOrder, { addAssigneeIds: [admin.member.id] });
      await press("Sue Next");
      await expectStoredOrder(workOrder, {
        assigneeIds: [admin.member.id, successor.id],
      });
    },
  );

  testScreen(
    "EditLogEntry",
    "asks the office about notes that a colleague has changed",
    async (openScreen) => {
      const workOrder = await createWorkOrder(admin);
      const entry = await logWork(admin, workOrder, { notes: "Patched" });
      await openScreen(admin, entry);
      await fillFields({ Notes: "Patched\nSwept" });
      await admin.patch(`/log-entries/${entry.id}`, { notes: "Patched twice" });
      await press("Save");
      await press("Keep both");
      await press("Save choice");
      await expectStoredOrder(workOrder, {
        logEntries: [{ notes: "Patched twice\nSwept" }],
      });
    },
  );

  testScreen(
    "Board",
    "leaves an order that was cancelled meanwhile",
    async (openScreen) => {
      const workOrder = await createWorkOrder(admin);
      await openScreen(admin);
      await press("#1 Patch pothole");
      await press(admin.member.name);
      await changeStatus(admin, workOrder, "cancelled");
      await press("Save");
      await findText(/#1 has been completed or cancelled/);
      await expectStoredOrder(workOrder, { assigneeIds: [] });
    },
  );

  testScreen(
    "WorkOrders",
    "keeps a tick through a search, and names the skipped order",
    async (openScreen) => {
      await changeStatus(admin, await createWorkOrder(admin), "cancelled");
      await createWorkOrder(admin, { title: "Mend bench" });
      await openScreen(admin);
      await press("More actions");
      await press("Select several");
      await press("Select #1 Patch pothole");
      await fillFields({ "Search work orders": "bench" });
      await findText("Untick 1 not in this list");
      await press("Select #2 Mend bench");
      await press("Assign");
      await press(admin.member.name);
      await press("Set assignees");
      await findText("Assignees set on 1 work order. Skipped #1: cancelled.");
    },
  );

  testScreen(
    "WorkOrderDetail",
    "shows the end of a long edit and the former asset",
    async (openScreen) => {
      const description = "A long description. ".repeat(20).trim();
      const asset = await createAsset(admin);
      const workOrder = await createWorkOrder(admin, {
        description,
        assetId: asset.id,
      });
      await patchOrder(workOrder, {
        description: `${description} Gas line.`,
        assetId: null,
      });
      await openScreen(admin, workOrder);
      await findText("+Gas line.");
      await findText(/Asset: Main Street light 1 → none/);
    },
  );

  testScreen(
    "WorkOrderDetail",
    "tells a former asset from a new one of the same name",
    async (openScreen) => {
      const formerAsset = await createAsset(admin, {
        name: "Pole",
        tag: "P-7",
      });
      const newAsset = await createAsset(admin, { name: "Pole", tag: "P-8" });
      const workOrder = await createWorkOrder(admin, {
        assetId: formerAsset.id,
      });
      await patchOrder(workOrder, { assetId: newAsset.id });
      await openScreen(admin, workOrder);
      await findText("Asset: Pole (P-7) → Pole (P-8)");
    },
  );

  testScreen(
    "WorkOrderDetail",
    "tells a former assignee from a new one of the same name",
    async (openScreen) => {
      const formerMember = await admin.post("/members", { name: "Lee" });
      const newMember = await admin.post("/members", { name: "Lee" });
      const workOrder = await createWorkOrder(admin, {
        assigneeIds: [formerMember.id],
      });
      await patchOrder(workOrder, { assigneeIds: [newMember.id] });
      await openScreen(admin, workOrder);
      await findText("Assignees: Lee (1) → Lee (2)");
    },
  );

  testScreen(
    "EditSchedule",
    "says which orders a new date moves",
    async (openScreen) => {
      const schedule = await admin.post("/schedules", {
        title: "Mow the green",
        category: "common_space",
        priority: "normal",
        every: { count: 1, unit: "month" },
        firstDueDate: addDays(server.context.clock.now().slice(0, 10), 2),
        leadDays: 7,
        ...TEST_POSITION,
      });
      await openScreen(admin, schedule);
      await pickDateTime("First due date", "2040-05-01T12:00");
      await press("Save");
      await findText("Moves 1 work order to May 1, 2040.");
      await press("Save");
      const [workOrder] = (await admin.get("/work-orders")).items;
      await expectStoredOrder(workOrder, { dueDate: "2040-05-01" });
    },
  );
});
