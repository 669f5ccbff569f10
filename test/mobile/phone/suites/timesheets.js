import { screen } from "@testing-library/react-native";
import { getLocalDate } from "@townkeep/domain/calendar.js";

import {
  approvePeriod,
  enterOtherHours,
} from "../../../support/timesheetFactories";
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
  server,
  setConnected,
} from "../support/app";
import { native } from "../support/nativeModules";
import { testScreen } from "../support/testScreen";

const { createStaffClient, logWork } = globalThis.serverSide;

const WEEK = { from: "2026-01-12", to: "2026-01-18" };
const WEEK_QUERY = { date: WEEK.from };

async function createWorkedWeek() {
  const { worker, workOrder } = await createAssignment();
  await logWork(worker, workOrder, { hours: 6 });
  return { worker, workOrder, leave: await enterOtherHours(worker) };
}

async function createSharedAssignment() {
  const { worker, workOrder } = await createAssignment();
  const colleague = await admin.post("/members", {
    name: "Ben",
    role: "field",
  });
  await admin.patch(`/work-orders/${workOrder.id}`, {
    assigneeIds: [worker.member.id, colleague.id],
  });
  return { worker, colleague, workOrder };
}

async function openOrderOffline(worker, workOrder) {
  await launchApp({ client: worker });
  await findText("All work sent. Ready to work offline.");
  setConnected(false);
  killApp();
  await launchApp({ client: worker, path: `work-orders/${workOrder.id}` });
}

async function reassignEntry(currentName, newName) {
  await press(`Edit ${currentName}, 2 h`);
  await findText("Who worked");
  await press(newName);
  await press("Save");
  await findLabeled(`Edit ${newName}, 2 h`);
}

function expectOtherHours(range, expected) {
  return waitFor(async () => {
    const { rows } = await admin.get("/timesheets", range);
    expect(rows.map(({ otherHours }) => otherHours)).toEqual(expected);
  });
}

testScreen(
  "Timesheets",
  "opens the entries behind a flagged cell",
  async (openScreen) => {
    await createWorkedWeek();
    await openScreen(admin, {}, WEEK_QUERY);
    await press("Ana Field, Mon, Jan 12: 6 regular · Short day");

    await findText("8:00 AM – 2:00 PM");
  },
);

testScreen(
  "Timesheets",
  "approves a period, and shows late hours on the next",
  async (openScreen) => {
    const { worker } = await createWorkedWeek();
    await openScreen(admin, {}, WEEK_QUERY);
    await press("Approve period");
    await press("Approve");
    await findText(/^Approved by Ruth Admin/);
    await enterOtherHours(worker, { code: "yard", date: WEEK.from, hours: 2 });
    await press("Next period");

    await findText("Yard +2 h");
  },
);

testScreen(
  "Timesheets",
  "removes the refusal of a stale approval once the period is approved",
  async (openScreen) => {
    const { worker } = await createWorkedWeek();
    await openScreen(admin, {}, WEEK_QUERY);
    await press("Approve period");
    await enterOtherHours(worker, { code: "yard", date: WEEK.from, hours: 2 });
    await press("Approve");
    await findText(/changed after you opened it/);
    await findText("2 Y");
    await press("Approve period");
    await press("Approve");
    await findText(/^Approved by Ruth Admin/);

    expect(screen.queryByText(/changed after you opened it/)).toBeNull();
  },
);

testScreen(
  "Timesheets",
  "counts the adjustments before it approves them",
  async (openScreen) => {
    await approvePeriod(admin, WEEK);
    await createWorkedWeek();
    await openScreen(admin, {}, { date: "2026-01-19" });
    await press("Approve period");

    await findText(/That includes 2 adjustments to earlier periods/);
  },
);

testScreen(
  "Timesheets",
  "does not approve figures that the office has not seen",
  async (openScreen) => {
    const { worker } = await createWorkedWeek();
    await openScreen(admin, {}, WEEK_QUERY);
    await press("Approve period");
    await enterOtherHours(worker, { date: "2026-01-14" });
    await press("Approve");

    await findText(/changed after you opened it/);
    await findLabeled("Ana Field, Wed, Jan 14: 8 V · 8 other");
  },
);

testScreen(
  "Timesheets",
  "withdraws the latest approval",
  async (openScreen) => {
    await approvePeriod(admin, WEEK);
    await openScreen(admin, {}, WEEK_QUERY);
    await press("Withdraw approval");
    await press("Withdraw");

    await findText("Not approved");
  },
);

testScreen("Timesheets", "changes the pay period", async (openScreen) => {
  await openScreen(admin, {}, WEEK_QUERY);
  await press("Pay period");
  await press("Monthly");
  await press("Save");

  await findText("Jan 1 – Jan 31, 2026");
});

testScreen(
  "Timesheets",
  "prints one person's sheet to sign",
  async (openScreen) => {
    await createWorkedWeek();
    await openScreen(admin, {}, WEEK_QUERY);
    await press("Print the sheet of Ana Field");

    await waitFor(() =>
      expect(native.print.printToFileAsync.mock.lastCall[0].html).toMatch(
        /Ana Field.*Vacation 8 h.*Supervisor/s,
      ),
    );
  },
);

testScreen(
  "NewOtherHours",
  "enters a week of leave for every field worker",
  async (openScreen) => {
    await createStaffClient(server, admin);
    await admin.post("/members", { name: "Marcus Bell" });
    await openScreen(admin, {}, WEEK_QUERY);
    await press("All field workers");
    await press("Holiday");
    await pickDateTime("Last day", `${WEEK.to}T12:00`);
    await findText("8 h a day on 5 days, for each of 2 people");
    await press("Save");

    await expectOtherHours(WEEK, [40, 40]);
  },
);

testScreen(
  "NewOtherHours",
  "reads 1:30 as an hour and a half",
  async (openScreen) => {
    await openScreen(await createStaffClient(server, admin), {}, WEEK_QUERY);
    await press("Yard");
    await fillFields({ Hours: "1:30" });
    await press("Save");

    await expectOtherHours(WEEK, [1.5]);
  },
);

testScreen(
  "MyHours",
  "shows stored and unsent hours offline, and sends them later",
  async (openScreen) => {
    const { worker, workOrder } = await createAssignment();
    const { start } = await logWork(worker, workOrder, {
      start: new Date().toISOString(),
    });
    await launchApp({ client: worker });
    await findText("All work sent. Ready to work offline.");
    setConnected(false);
    killApp();
    await openScreen(worker);
    await press("Add hours");
    await press("Yard");
    await fillFields({ Hours: "1.5" });
    await press("Save");
    await findText("2 regular · 1.5 other");

    setConnected(true);
    const today = getLocalDate(start, admin.organization.timeZone);
    await expectOtherHours({ from: today, to: today }, [1.5]);
  },
);

testScreen("MyHours", "includes an unsent log entry", async (openScreen) => {
  const { worker, workOrder } = await createAssignment();
  await launchApp({ client: worker, path: `work-orders/${workOrder.id}/log` });
  await findText("Save");
  setConnected(false);
  await press("Save");
  await waitFor(() => expect(screen.queryByText("Save")).toBeNull());
  killApp();
  await openScreen(worker);

  await findText("#1 Patch pothole");
  await findText("Pending sync");
});

testScreen("MyHours", "includes an unsent correction", async (openScreen) => {
  const { worker, workOrder } = await createAssignment();
  await logWork(worker, workOrder, { start: new Date().toISOString() });
  await openOrderOffline(worker, workOrder);
  await press("Edit Ana Field, 2 h");
  await fillFields({ Hours: "3" });
  await press("Save");
  await findLabeled("Edit Ana Field, 3 h");
  killApp();
  await openScreen(worker);

  await findText("3 regular");
});

testScreen(
  "MyHours",
  "includes a colleague's entry that an unsent correction gives to the worker",
  async (openScreen) => {
    const { worker, colleague, workOrder } = await createSharedAssignment();
    await logWork(worker, workOrder, {
      start: new Date().toISOString(),
      memberId: colleague.id,
    });
    await openOrderOffline(worker, workOrder);
    await reassignEntry("Ben", "Ana Field");
    killApp();
    await openScreen(worker);

    await findText("2 regular");
  },
);

testScreen(
  "MyHours",
  "includes overtime that unsent corrections give away and take back",
  async (openScreen) => {
    const { worker, workOrder } = await createSharedAssignment();
    await logWork(worker, workOrder, {
      start: new Date().toISOString(),
      overtime: true,
    });
    await openOrderOffline(worker, workOrder);
    await reassignEntry("Ana Field", "Ben");
    await reassignEntry("Ben", "Ana Field");
    killApp();
    await openScreen(worker);

    await findText("2 overtime");
  },
);

testScreen(
  "MyHours",
  "leaves late hours out of an approved period's total",
  async (openScreen) => {
    const { worker, workOrder } = await createWorkedWeek();
    await approvePeriod(admin, WEEK);
    await logWork(worker, workOrder, { start: "2026-01-14T13:00:00.000Z" });
    await openScreen(worker, {}, WEEK_QUERY);
    await findText("8 regular · 8 other");

    expect(await findLabeled("Total hours")).toHaveTextContent("14Total");
  },
);

testScreen(
  "EditOtherHours",
  "lets the office delete a worker's entry",
  async (openScreen) => {
    const { leave } = await createWorkedWeek();
    await openScreen(admin, leave);
    await press("Delete entry");
    await press("Delete");

    await expectOtherHours(WEEK, [0]);
  },
);

testScreen(
  "EditOtherHours",
  "explains a change that an approval refused",
  async (openScreen) => {
    const { worker, leave } = await createWorkedWeek();
    await approvePeriod(admin, WEEK);
    await openScreen(worker, leave);
    await fillFields({ Hours: "4" });
    await press("Save");
    await press(/needs attention/);

    await findText(/approved Jan 12 – Jan 18, 2026 for payroll/);
    await findText("Ask the office to make the correction, then discard this.");
  },
);

testScreen(
  "MyHours",
  "refuses at once a change to hours that it knows are approved",
  async (openScreen) => {
    const { worker } = await createAssignment();
    const { from, to } = (await worker.get("/timesheets/mine")).periods[0];
    await enterOtherHours(worker, { date: from });
    await approvePeriod(admin, { from, to });
    await openScreen(worker, undefined, { date: from });
    await press(/^Vacation/);
    await fillFields({ Hours: "4" });
    await press("Save");

    await findText("Not saved. Ask the office to make this correction.");
  },
);

testScreen(
  "EditLogEntry",
  "does not offer a worker the deletion of approved hours",
  async (openScreen) => {
    const { worker, workOrder } = await createAssignment();
    const { from, to } = (await worker.get("/timesheets/mine")).periods[0];
    const entry = await logWork(worker, workOrder, {
      start: `${from}T13:00:00.000Z`,
    });
    await approvePeriod(admin, { from, to });
    await openScreen(worker, entry);
    await findText(/approved for payroll/);

    expect(screen.queryByText("Delete entry")).toBeNull();
  },
);
