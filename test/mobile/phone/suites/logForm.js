import { screen } from "@testing-library/react-native";
import {
  getDurationMs,
  HOUR_MS,
  MINUTE_MS,
} from "@townkeep/domain/timeSpans.js";
import { File } from "expo-file-system";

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
  launchApp,
  server,
  setAppTime,
  setConnected,
} from "../support/app";
import { createPickerResult, native } from "../support/nativeModules";

const {
  createEquipment,
  createStaffClient,
  createWorkOrder,
  getWorkOrder,
  logWork,
} = globalThis.serverSide;

/** Starts the worker's app on Home, with an order for each of `helperIdsByTitle`. */
async function launchWithStops(helperIdsByTitle) {
  const worker = await createStaffClient(server, admin);
  const stops = [];
  for (const [title, helperIds] of Object.entries(helperIdsByTitle))
    stops.push(
      await createWorkOrder(admin, {
        title,
        assigneeIds: [worker.member.id, ...helperIds],
      }),
    );
  await launchApp({ client: worker });
  await findText(/Ready to work offline/);
  return stops;
}

async function openLogForm(title) {
  await press(title);
  await press("Log work");
  await findText("Who worked");
}

async function saveAndReturnHome() {
  await press("Save");
  await findText("Work log");
  await press("Back");
}

function listCharges() {
  return screen
    .getAllByLabelText(/^Remove /)
    .map(({ props }) => props.accessibilityLabel.replace("Remove ", ""));
}

function waitForEntries(workOrder, expectedCount) {
  return waitFor(async () => {
    const { logEntries } = await getWorkOrder(admin, workOrder);
    expect(logEntries).toHaveLength(expectedCount);
    return logEntries;
  });
}

describe("the log form", () => {
  test("ticks three again after a stop for the lead alone", async () => {
    const helperIds = [];
    for (const name of ["Tom", "Luis"])
      helperIds.push((await admin.post("/members", { name })).id);
    await launchWithStops({ First: helperIds, Alone: [], Third: helperIds });
    await openLogForm("First");
    await press("Tom");
    await press("Luis");
    await saveAndReturnHome();
    await openLogForm("Alone");
    expect(listCharges()).toEqual(["Ana Field"]);
    await saveAndReturnHome();

    await openLogForm("Third");
    expect(listCharges()).toEqual(["Ana Field", "Tom", "Luis"]);
  });

  test("names a remembered truck beside Save, where a tap removes it", async () => {
    await createEquipment(admin);
    const [, inspection] = await launchWithStops({
      Paving: [],
      Inspection: [],
    });
    await openLogForm("Paving");
    await press("Add equipment");
    await press("Dump truck");
    await saveAndReturnHome();

    await openLogForm("Inspection");
    await press("Remove Dump truck");
    await saveAndReturnHome();
    await findText(/All work sent/);
    expect((await getWorkOrder(admin, inspection)).costTotal).toBe(30);
  });

  test("ticks the assignees for an office user who is not one", async () => {
    const { workOrder } = await createAssignment();
    await launchApp({ client: admin, path: `work-orders/${workOrder.id}/log` });
    await findText("Who worked");
    expect(listCharges()).toEqual(["Ana Field"]);
  });

  test("shows the identifiers of machines that share a name", async () => {
    for (const identifier of ["T-1", "T-2"])
      await createEquipment(admin, { identifier });
    await launchWithStops({ Paving: [] });
    await openLogForm("Paving");
    await press("Add equipment");
    await press("Dump truck · T-2");
    expect(listCharges()).toContain("Dump truck · T-2");
  });

  test("warns of hours that someone else logged on another order", async () => {
    const { worker, workOrder } = await createAssignment();
    await logWork(admin, await createWorkOrder(admin), {
      memberId: worker.member.id,
      start: new Date(Date.now() - 2 * HOUR_MS).toISOString(),
    });
    await launchApp({
      client: worker,
      path: `work-orders/${workOrder.id}/log`,
    });
    await findText(/Ana Field already has time logged/);
  });

  test("warns of unsent hours on another order with no signal", async () => {
    await launchWithStops({ First: [], Second: [] });
    setConnected(false);
    await openLogForm("First");
    await saveAndReturnHome();
    await openLogForm("Second");
    await findText(/Ana Field already has time logged/);
  });

  test("ends a duration now, although the draft is three hours old", async () => {
    const [workOrder] = await launchWithStops({ Paving: [] });
    setConnected(false);
    await openLogForm("Paving");
    await fillFields({ Notes: "Before" });
    await press("Back");
    jest.setSystemTime(Date.now() + 3 * HOUR_MS);
    const finishedAtMs = Date.now();
    await press("Finish it");
    await press("3 h");
    await press("Save");
    setConnected(true);

    const [{ end }] = await waitForEntries(workOrder, 1);
    expect(Math.abs(Date.parse(end) - finishedAtMs)).toBeLessThan(
      2 * MINUTE_MS,
    );
  });

  test("takes a night shift that has not begun as last night's", async () => {
    const [workOrder] = await launchWithStops({ Plowing: [] });
    setConnected(false);
    setAppTime("2026-01-13T07:30:00-05:00");
    await openLogForm("Plowing");
    await press(/Exact times/);
    await pickDateTime("Start time", "2001-01-15T22:00");
    await pickDateTime("End time", "2001-01-15T06:00");
    await press("Save");
    setConnected(true);

    expect(await waitForEntries(workOrder, 1)).toMatchObject([
      { start: "2026-01-13T03:00:00.000Z", end: "2026-01-13T11:00:00.000Z" },
    ]);
  });

  test("reads 1:30 as an hour and a half", async () => {
    await launchWithStops({ Paving: [] });
    await openLogForm("Paving");
    await fillFields({ Hours: "1:30" });
    await findText("1 h 30 min for");
  });

  test("says how to write hours that it cannot read", async () => {
    await launchWithStops({ Paving: [] });
    await openLogForm("Paving");
    await fillFields({ Hours: "1:75" });
    await press("Save");
    await findText("Enter the hours, such as 1.5 or 1:30.");
  });

  test("keeps ten good photos of twelve, and names the other two", async () => {
    const result = await createPickerResult(
      Array(12).fill({ width: 8, height: 8 }),
    );
    new File(result.assets[0].uri).write("not an image");
    native.imagePicker.launchImageLibraryAsync.mockResolvedValue(result);
    await launchWithStops({ Paving: [] });
    await openLogForm("Paving");
    await press("Choose photos");
    await findText("10 of 10 photos");
    await findText(/Could not be read: photo 1\. Left out.*: photo 12\./);
  });
});

describe("the timer", () => {
  test("asks before it replaces entered hours, and can keep both", async () => {
    const [workOrder] = await launchWithStops({ Paving: [] });
    await openLogForm("Paving");
    await press("4 h");
    await press("Start timer");
    await press("Stop timer");
    await press("Keep both");
    expect(await findLabeled("Hours")).toHaveDisplayValue("4");
    await press("Save");
    await press("Finish it");
    await findText("The timer's time is filled in.");
    await press("Save");

    expect((await waitForEntries(workOrder, 2)).map(getDurationMs)).toEqual([
      4 * HOUR_MS,
      MINUTE_MS,
    ]);
  });

  test("can be discarded after it was stopped by mistake", async () => {
    await launchWithStops({ Paving: [] });
    await press("Paving");
    await press("Start timer");
    await press("Stop and log time");
    await findText("Who worked");
    await press("Back");
    await press("Discard draft");
    await press("Discard");

    await waitFor(() =>
      expect(screen.queryByText(/is not saved yet/)).toBeNull(),
    );
  });
});
