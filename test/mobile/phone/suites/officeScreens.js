import {
  fillFields,
  findText,
  pickDateTime,
  pickOption,
  press,
  waitFor,
} from "../support/actions";
import { admin } from "../support/app";
import { placePin } from "../support/map";
import { DENIED, native } from "../support/nativeModules";
import { testScreen } from "../support/testScreen";

const { createIssue, createWorkOrder, getWorkOrder, TEST_POSITION } =
  globalThis.serverSide;

function createSchedule() {
  return admin.post("/schedules", {
    title: "Mow the green",
    category: "common_space",
    priority: "normal",
    every: { count: 1, unit: "month" },
    firstDueDate: "2040-05-01",
    leadDays: 7,
    ...TEST_POSITION,
  });
}

describe("office screens", () => {
  testScreen("Home", "opens the inbox from its count", async (openScreen) => {
    const issue = await createIssue(admin);
    await openScreen(admin);
    await press("New resident reports");
    await findText(issue.text);
  });

  testScreen("Inbox", "opens a report", async (openScreen) => {
    const issue = await createIssue(admin, { reporterContact: "555 0100" });
    await openScreen(admin);
    await press(issue.text);
    await findText("555 0100");
  });

  testScreen(
    "TakeReport",
    "saves the reporter's contact",
    async (openScreen) => {
      await openScreen(admin);
      await press("Road");
      await fillFields({
        "What is the problem?": "Loose drain cover",
        "Reporter's contact": "555 0100",
        Address: "4 Mill Lane",
      });
      await press("Save report");
      await waitFor(async () =>
        expect((await admin.get("/issues")).items).toMatchObject([
          { reporterContact: "555 0100" },
        ]),
      );
    },
  );

  testScreen(
    "IssueDetail",
    "rejects a report with a reason",
    async (openScreen) => {
      await openScreen(admin, await createIssue(admin));
      await press("Reject");
      await press("This is on private property.");
      await press("Reject");
      await findText("1 report rejected.");
    },
  );

  testScreen("ConvertIssue", "creates a work order", async (openScreen) => {
    await openScreen(admin, await createIssue(admin));
    await press("Create work order");
    await findText("Work order #1 created.");
  });

  testScreen(
    "WorkOrders",
    "filters by a date picked inside its sheet",
    async (openScreen) => {
      const workOrder = await createWorkOrder(admin);
      await openScreen(admin);
      await findText(workOrder.title);
      await press("Filters");
      await pickDateTime("Created to", "2020-01-01T12:00");
      await press("Apply filters");
      await findText("Nothing matches");
    },
  );

  testScreen(
    "NewWorkOrder",
    "takes a manual pin when location is denied",
    async (openScreen) => {
      native.location.getForegroundPermissionsAsync.mockResolvedValue(DENIED);
      await openScreen(admin);
      await fillFields({ Title: "Clear the culvert" });
      await press("Road");
      await press("Use my location");
      await findText(/Your location is not available\. Place the pin by hand/);
      await placePin({ lat: 42.5, lng: -72.5 });
      await press("Save");
      await findText("42.50000, -72.50000");
    },
  );

  testScreen("EditWorkOrder", "saves a picked due date", async (openScreen) => {
    await openScreen(admin, await createWorkOrder(admin));
    await pickDateTime("Due date", "2040-03-31T23:30");
    await press("Save");
    await findText("Due Mar 31, 2040");
  });

  testScreen("Board", "assigns an order", async (openScreen) => {
    const workOrder = await createWorkOrder(admin);
    await openScreen(admin);
    await press(/Patch pothole/);
    await press(admin.member.name);
    await press("Save");
    await waitFor(async () =>
      expect((await getWorkOrder(admin, workOrder)).assigneeIds).toEqual([
        admin.member.id,
      ]),
    );
  });

  testScreen("Schedules", "opens a schedule", async (openScreen) => {
    const schedule = await createSchedule();
    await openScreen(admin);
    await press(schedule.title);
    await findText("Jun 1, 2040");
  });

  testScreen(
    "NewSchedule",
    "saves a schedule at the device's location",
    async (openScreen) => {
      await openScreen(admin);
      await fillFields({ Title: "Sweep Main Street" });
      await press("Road");
      await pickOption("Unit", "Weeks");
      await press("Use my location");
      await findText(/^Pin at 42.61000, -72.93000/);
      await press("Save");
      await findText(/Every week/);
    },
  );

  testScreen("EditSchedule", "pauses a schedule", async (openScreen) => {
    const schedule = await createSchedule();
    await openScreen(admin, schedule);
    await press("Paused");
    await press("Save");
    await waitFor(async () =>
      expect((await admin.get(`/schedules/${schedule.id}`)).paused).toBe(true),
    );
  });
});
