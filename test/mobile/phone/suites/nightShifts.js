import {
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
  setAppTime,
  setConnected,
} from "../support/app";

const { getWorkOrder } = globalThis.serverSide;

/** Opens the log form of an order for two people at `timestamp`, with no signal. */
async function openLogFormAt(timestamp) {
  const { worker, workOrder } = await createAssignment();
  await admin.patch(`/work-orders/${workOrder.id}`, {
    assigneeIds: [worker.member.id, admin.member.id],
  });
  await launchApp({ client: worker });
  await findText(/Ready to work offline/);
  setConnected(false);
  await press(workOrder.title);
  setAppTime(timestamp);
  await press("Log work");
  await findText("Who worked");
  return workOrder;
}

describe("a night shift", () => {
  test("keeps its crew through a timer of eight hours", async () => {
    await openLogFormAt("2026-01-12T20:00:00-05:00");
    await press("Ruth Admin");
    await press("Save");
    await findText("Work order #1");
    await press("Start timer");
    await findText("Stop and log time");

    setAppTime("2026-01-13T04:00:00-05:00");
    await press("Stop and log time");

    await findLabeled("Remove Ruth Admin");
  });

  test.each([
    ["an end time", () => pickDateTime("End time", "2001-01-15T00:35")],
    ["a duration", () => press("30 min")],
  ])(
    "gets the new day's date with %s, in a form that was opened before midnight",
    async (name, enterEnd) => {
      const workOrder = await openLogFormAt("2026-01-12T23:50:00-05:00");

      setAppTime("2026-01-13T00:40:00-05:00");
      await press(/Exact times/);
      await pickDateTime("Start time", "2001-01-15T00:05");
      await enterEnd();
      await press("Save");
      setConnected(true);

      await waitFor(async () =>
        expect((await getWorkOrder(admin, workOrder)).logEntries).toMatchObject(
          [{ start: "2026-01-13T05:05:00.000Z" }],
        ),
      );
    },
  );
});
