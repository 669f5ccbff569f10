import {
  allocateEquipment,
  createEquipment,
  createWorkOrder,
  getWorkOrder,
  logWork,
} from "../support/factories.js";
import {
  clickInDialog,
  fillFields,
  getButton,
  getCheckbox,
  getField,
  getRadio,
  getSummary,
  getText,
  getTotalCost,
  openApp,
} from "./support/actions.js";
import { expect, PHONE_VIEWPORT, test } from "./support/fixtures.js";

test.use({ viewport: PHONE_VIEWPORT });

function pollLogEntries(admin, workOrder) {
  return expect.poll(
    async () => (await getWorkOrder(admin, workOrder)).logEntries,
  );
}

test("Complete is refused without an entry, and succeeds at 60.00 after two hours at 30", async ({
  page,
  admin,
  worker,
  workOrder,
}) => {
  await openApp(page, worker, `work-orders/${workOrder.id}`);
  await getButton(page, "Complete").click();
  await expect(page.getByRole("alert")).toContainText(
    "Add at least one log entry",
  );

  await getButton(page, "Log work").click();
  await getRadio(page, "2 h").click();
  await getButton(page, "Save").click();
  await getButton(page, "Complete").click();

  await expect(getSummary(page)).toContainText("Completed");
  await expect(getTotalCost(page)).toContainText("$60.00");
  await expect
    .poll(() => getWorkOrder(admin, workOrder))
    .toMatchObject({ status: "completed", costTotal: 60 });
});

test("allocating 11–13 warns of the 9–12 allocation before saving, and still saves", async ({
  page,
  admin,
  worker,
  workOrder,
}) => {
  const excavator = await createEquipment(admin, { name: "Excavator" });
  await allocateEquipment(admin, await createWorkOrder(admin), excavator, {
    start: "2026-01-12T09:00:00-05:00",
    hours: 3,
  });
  await openApp(page, worker, `work-orders/${workOrder.id}/equipment`);
  await getRadio(page, "Excavator").click();
  await fillFields(page, {
    Date: "2026-01-12",
    "Start time": "11:00",
    Hours: "2",
  });

  await expect(page.getByRole("alert")).toContainText(
    "Excavator is already allocated Jan 12, 2026, 9:00 AM – 12:00 PM",
  );
  await getButton(page, "Save").click();
  await expect(getTotalCost(page)).toContainText("$130.00");
});

test("equipment that is out of service cannot be picked", async ({
  page,
  admin,
  worker,
  workOrder,
}) => {
  await createEquipment(admin, { name: "Sweeper", status: "out_of_service" });
  await openApp(page, worker, `work-orders/${workOrder.id}/equipment`);
  await getButton(page, "More equipment").click();
  await expect(page.getByRole("button", { name: "Sweeper" })).toBeDisabled();
});

test("a second stop for three people and a truck takes three taps", async ({
  page,
  admin,
  worker,
}) => {
  const crew = [
    worker.member,
    await admin.post("/members", { name: "Tom", hourlyRate: 28 }),
    await admin.post("/members", { name: "Luis", hourlyRate: 24 }),
  ];
  const assigneeIds = crew.map(({ id }) => id);
  const [firstStop, secondStop] = [
    await createWorkOrder(admin, { assigneeIds }),
    await createWorkOrder(admin, { assigneeIds }),
  ];
  await createEquipment(admin);
  await openApp(page, worker, `work-orders/${firstStop.id}/log`);
  await getButton(page, "Add equipment").click();
  for (const name of ["Tom", "Luis", "Dump truck"])
    await getCheckbox(page, name).click();
  await getButton(page, "Save").click();
  await expect(getTotalCost(page)).toContainText(
    "without other people's labor",
  );

  await page.goto(`/app/work-orders/${secondStop.id}`);
  await getButton(page, "Log work").click();
  await getRadio(page, "2 h").click();
  await getButton(page, "Save").click();

  await expect
    .poll(async () => (await getWorkOrder(admin, secondStop)).costTotal)
    .toBe(2 * (30 + 28 + 24 + 65));
});

test("a timer and a draft outlive a reload", async ({
  page,
  server,
  admin,
  worker,
  workOrder,
}) => {
  await openApp(page, worker, `work-orders/${workOrder.id}/log`);
  await getButton(page, "Start timer").click();
  await getField(page, "Notes").fill("Half done");
  await expect(page.getByRole("timer")).toBeVisible();
  await page.goto("/healthz");
  server.clock.advance(40 * 60_000);

  await page.goto("/app/");
  await expect(page.getByRole("timer")).toContainText("0:40:");
  await getButton(page, "Stop and log time").click();
  await getButton(page, "Save").click();
  await pollLogEntries(admin, workOrder).toMatchObject([
    { laborCost: 20, notes: "Half done" },
  ]);
});

test("a night shift says that it ends the next day, and counts the clock change", async ({
  page,
  worker,
  workOrder,
}) => {
  await openApp(page, worker, `work-orders/${workOrder.id}/log`);
  await getText(page, "Exact times").click();
  await fillFields(page, {
    Date: "2026-03-07",
    "Start time": "22:00",
    "End time": "06:00",
  });

  await expect(getText(page, "Ends the next day")).toBeVisible();
  await expect(getField(page, "Hours")).toHaveValue("7");
});

test("a shift over 16 hours is refused until it is split", async ({
  page,
  admin,
  worker,
  workOrder,
}) => {
  await openApp(page, worker, `work-orders/${workOrder.id}/log`);
  await getField(page, "Hours").fill("20");
  await getButton(page, "Save").click();
  await expect(
    getText(page, "An entry can last at most 16 hours."),
  ).toBeVisible();

  await getCheckbox(page, "Split into 2 entries").click();
  await getButton(page, "Save").click();
  await pollLogEntries(admin, workOrder).toMatchObject([
    { laborCost: 480 },
    { laborCost: 120 },
  ]);
});

test("a suggested material brings its last price", async ({
  page,
  admin,
  worker,
  workOrder,
}) => {
  await logWork(admin, await createWorkOrder(admin), {
    materials: [{ desc: "Cold patch", qty: 1, unitCost: 18.5 }],
  });
  await openApp(page, worker, `work-orders/${workOrder.id}/log`);
  await getButton(page, "Add material").click();
  await getButton(page, "Cold patch · $18.50").click();
  await getField(page, "Quantity").fill("2,5");
  await getButton(page, "Save").click();

  await expect(getTotalCost(page)).toContainText("$76.25");
});

test("an entry records the device's location", async ({
  page,
  context,
  admin,
  worker,
  workOrder,
}) => {
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: 42.5, longitude: -72.25 });
  await openApp(page, worker, `work-orders/${workOrder.id}/log`);
  await expect(
    getText(page, "Your location is saved with this entry."),
  ).toBeVisible();
  await getButton(page, "Save").click();

  await pollLogEntries(admin, workOrder).toMatchObject([
    { lat: 42.5, lng: -72.25 },
  ]);
});

test("an entry can be corrected", async ({
  page,
  admin,
  worker,
  workOrder,
}) => {
  await logWork(worker, workOrder);
  await openApp(page, worker, `work-orders/${workOrder.id}`);
  await getButton(page, "Edit Ana Field, 2 h").click();
  await getRadio(page, "3 h").click();
  await getButton(page, "Save").click();

  await pollLogEntries(admin, workOrder).toMatchObject([{ laborCost: 90 }]);
});

test("an entry can be deleted", async ({ page, admin, worker, workOrder }) => {
  const entry = await logWork(worker, workOrder);
  await openApp(page, worker, `work-orders/${workOrder.id}/log/${entry.id}`);
  await getButton(page, "Delete entry").click();
  await clickInDialog(page, "Delete");

  await pollLogEntries(admin, workOrder).toEqual([]);
});

test.describe("with a fake clock", () => {
  test.use({ needsNewContext: true });

  test("a double tap on Complete does not reopen the order", async ({
    page,
    admin,
    worker,
    workOrder,
  }) => {
    await logWork(worker, workOrder);
    await openApp(page, worker, `work-orders/${workOrder.id}`);
    await getButton(page, "Complete").hover();
    // The paused clock keeps the two taps close together on a slow machine.
    await page.clock.pauseAt(Date.now() + 10_000);

    await page.mouse.down();
    await page.mouse.up();
    await expect(async () => {
      await page.clock.runFor(10);
      expect(await getSummary(page).textContent()).toContain("Completed");
    }).toPass();
    await page.mouse.down({ clickCount: 2 });
    await page.mouse.up({ clickCount: 2 });
    await page.clock.resume();

    await expect(getSummary(page)).not.toContainText("Pending sync");
    await expect
      .poll(async () => (await getWorkOrder(admin, workOrder)).status)
      .toBe("completed");
  });

  test("a double tap on Log work does not save the form that it opens", async ({
    page,
    admin,
    worker,
    workOrder,
  }) => {
    await openApp(page, worker, `work-orders/${workOrder.id}`);
    await getButton(page, "Log work").hover();
    await page.clock.pauseAt(Date.now() + 10_000);

    await page.mouse.down();
    await page.mouse.up();
    await getButton(page, "Save").waitFor();
    await page.mouse.down({ clickCount: 2 });
    await page.mouse.up({ clickCount: 2 });
    await page.clock.resume();
    await getRadio(page, "2 h").click();
    await getButton(page, "Save").click();

    await expect
      .poll(async () => (await getWorkOrder(admin, workOrder)).costTotal)
      .toBe(60);
  });
});

test("timed work is accepted after the worker is taken off the order", async ({
  page,
  admin,
  worker,
  workOrder,
}) => {
  await openApp(page, worker, `work-orders/${workOrder.id}`);
  await getButton(page, "Start timer").click();
  await expect
    .poll(async () => (await getWorkOrder(admin, workOrder)).status)
    .toBe("in_progress");
  await admin.patch(`/work-orders/${workOrder.id}`, { assigneeIds: [] });
  await page.goto("/app/home");
  await expect(getText(page, "No work orders yet")).toBeVisible();
  await page.reload();

  await getButton(page, "Stop and log time").click();
  await getButton(page, "Save").click();
  await expect(getText(page, "Your work on #1 is saved.")).toBeVisible();
  await expect
    .poll(async () => (await getWorkOrder(admin, workOrder)).logEntries)
    .toHaveLength(1);
});
