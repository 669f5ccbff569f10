import sortBy from "lodash/sortBy";

import { fillFields, findText, press, waitFor } from "../support/actions";
import { admin, createAssignment, server } from "../support/app";
import { saveEntryOffline } from "../support/logForm";
import { getSharedFile } from "../support/nativeModules";
import { testScreen } from "../support/testScreen";

const {
  changeStatus,
  createAsset,
  createIssue,
  createStaffClient,
  createWorkOrder,
  importFile,
  logWork,
  uploadPhoto,
} = globalThis.serverSide;

const REPORTER_CONTACT = "resident@town.example";
const MARKUP = "<b>Hole</b> & </style>";
const ESCAPED_MARKUP = "&lt;b&gt;Hole&lt;/b&gt; &amp; &lt;/style&gt;";

async function printDocument(buttonName = "Print") {
  await press(buttonName);
  return (await waitFor(getSharedFile)).text;
}

async function printFromMenu() {
  await press("More actions");
  return printDocument();
}

function expectInOrder(html, texts) {
  const indexes = texts.map((text) => html.indexOf(text));
  expect(indexes).not.toContain(-1);
  expect(indexes).toEqual(sortBy(indexes));
}

/** An order from a report, with two hours each from the worker ($60) and the admin ($100). */
async function createWorkedOrder() {
  const worker = await createStaffClient(server, admin);
  const issue = await createIssue(admin, {
    text: MARKUP,
    address: "14 Elm Street",
    reporterContact: REPORTER_CONTACT,
    submittedAt: "2026-01-05T15:00:00Z",
  });
  const workOrder = await admin.post(`/issues/${issue.id}/convert`, {
    title: "Patch pothole",
    category: "road",
    assigneeIds: [worker.member.id],
    checklist: ["Set out cones"],
  });
  await logWork(worker, workOrder, {
    notes: "Filled and rolled",
    photoKeys: [await uploadPhoto(worker)],
  });
  await logWork(admin, workOrder);
  return { worker, workOrder };
}

describe("a printed work order", () => {
  testScreen(
    "WorkOrderDetail",
    "has an imported order's old number, dates and crew",
    async (openScreen) => {
      await importFile(admin, "workOrders", [
        "Number,Title,Created,Finished,Assignees",
        "X-7,Old patch,2019-03-14,2019-03-20,Walt Gone",
      ]);
      const { items } = await admin.get("/work-orders", { q: "X-7" });
      await openScreen(admin, items[0]);
      expectInOrder(await printFromMenu(), [
        "Created in another system",
        "Old number X-7",
        "Mar 20, 2019",
        "Walt Gone",
      ]);
    },
  );

  testScreen(
    "WorkOrderDetail",
    "has its costs, photos and history",
    async (openScreen) => {
      const { workOrder } = await createWorkedOrder();
      await changeStatus(admin, workOrder, "completed", { note: "Road open" });
      await openScreen(admin, workOrder);
      expectInOrder(await printFromMenu(), [
        ESCAPED_MARKUP,
        "Set out cones",
        "$160.00",
        "Filled and rolled",
        '<img src="data:image/jpeg',
        "Road open",
      ]);
    },
  );

  testScreen(
    "WorkOrderDetail",
    "hides contacts and others' rates from a worker",
    async (openScreen) => {
      const { worker, workOrder } = await createWorkedOrder();
      await openScreen(worker, workOrder);
      const html = await printFromMenu();
      expect(html).toContain("$60.00");
      for (const text of [REPORTER_CONTACT, "$50.00", "$100.00", "$160.00"])
        expect(html).not.toContain(text);
    },
  );

  test("has a photo that is not sent yet", async () => {
    await saveEntryOffline({ photoCount: 1 });
    expect(await printFromMenu()).toContain('<img src="data:image/jpeg');
  });
});

describe("a printed list", () => {
  testScreen(
    "WorkOrders",
    "has the filtered orders, and names the filters",
    async (openScreen) => {
      const { worker } = await createAssignment({ title: MARKUP });
      await createWorkOrder(admin, { title: "Mow the green" });
      await openScreen(
        admin,
        {},
        { status: "open", assigneeId: worker.member.id },
      );
      const html = await printFromMenu();
      expectInOrder(html, ["Open · Assignee: Ana Field", ESCAPED_MARKUP]);
      expect(html).not.toContain("Mow the green");
    },
  );
});

describe("day sheets", () => {
  testScreen(
    "DaySheets",
    "prints the job and blanks, without rates or contacts",
    async (openScreen) => {
      await createWorkedOrder();
      await openScreen(admin);
      const html = await printDocument("Print day sheets");
      expectInOrder(html, [
        "<h1>Ana Field",
        "#1 Patch pothole",
        "14 Elm Street",
        ESCAPED_MARKUP,
        "Set out cones",
        "Machines",
      ]);
      for (const text of [REPORTER_CONTACT, "$"])
        expect(html).not.toContain(text);
    },
  );

  testScreen(
    "DaySheets",
    "keeps apart two crews that share a person",
    async (openScreen) => {
      const worker = await createStaffClient(server, admin);
      for (const [name, assignees] of [
        ["Roads", [worker, admin]],
        ["Parks", [worker]],
      ]) {
        await admin.post("/crews", {
          name,
          memberIds: assignees.map(({ member }) => member.id),
        });
        await createWorkOrder(admin, { title: `${name} job`, assignees });
      }
      await openScreen(admin);
      await press("Roads");
      const html = await printDocument("Print day sheets");
      expect(html).toContain("Roads job");
      expect(html).not.toContain("Parks job");
    },
  );

  testScreen(
    "DaySheets",
    "counts a working administrator among everyone with work",
    async (openScreen) => {
      await createWorkOrder(admin, { assignees: [admin] });
      await openScreen(admin);
      expect(await printDocument("Print day sheets")).toContain(
        "<h1>Ruth Admin",
      );
    },
  );

  testScreen(
    "DaySheets",
    "tells namesakes apart without their contacts",
    async (openScreen) => {
      const worker = await createStaffClient(server, admin);
      await createStaffClient(server, admin);
      await createWorkOrder(admin, { assignees: [worker] });
      await openScreen(admin);
      const html = await printDocument("Print day sheets");
      expect(html).toContain("<h1>Ana Field (1)");
      expect(html).not.toContain(worker.email);
    },
  );

  testScreen("DaySheets", "says when nobody has work", async (openScreen) => {
    await openScreen(admin);
    await press("Print day sheets");
    await findText(/Nobody has work for this day/);
  });
});

describe("the history of a place", () => {
  testScreen(
    "PlaceHistory",
    "finds a rejected report by its address",
    async (openScreen) => {
      const issue = await createIssue(admin, {
        address: "14 Elm Street",
        lat: null,
        lng: null,
      });
      await admin.post(`/issues/${issue.id}/reject`, { reason: "State road" });
      await openScreen(admin);
      await fillFields({ Address: "14 elm st" });
      await press("Show history");
      await findText(/Report #1 · Ruth Admin\sState road/);
    },
  );

  testScreen(
    "WorkOrderDetail",
    "leads to a printed history that states its search",
    async (openScreen) => {
      const { workOrder } = await createWorkedOrder();
      await changeStatus(admin, workOrder, "completed");
      await openScreen(admin, workOrder);
      await press("More actions");
      await press("History of this place");
      await findText("1 report and 1 work order");
      const html = await printDocument();
      expectInOrder(html, [
        "14 Elm Street",
        "50 m of 42.61",
        "All dates",
        "Report received · Phone",
        ESCAPED_MARKUP,
        "Filled and rolled",
        "Completed",
      ]);
      for (const text of [REPORTER_CONTACT, "$"])
        expect(html).not.toContain(text);
    },
  );

  testScreen(
    "PlaceHistory",
    "prints a failed inspection, its rating and its report",
    async (openScreen) => {
      const { id: assetId, lat, lng } = await createAsset(admin);
      const inspection = await createWorkOrder(admin, {
        assetId,
        checklist: ["Cap turns"],
      });
      await admin.patch(`/checklist-items/${inspection.checklist[0].id}`, {
        result: "fail",
        note: "Seized",
      });
      await admin.post("/condition-ratings", { assetId, condition: "poor" });
      await logWork(admin, inspection);
      await changeStatus(admin, inspection, "completed");
      await openScreen(admin, {}, { lat, lng, radius: 10 });
      await findText("Checked 1 of 1 · 1 failed");
      expectInOrder(await printDocument(), [
        "Fail: Cap turns · Seized",
        "Found on work order #1",
        "Condition rated: Poor",
        "Completed · 1 failed",
      ]);
    },
  );
});
