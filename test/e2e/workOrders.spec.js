import {
  createWorkOrder,
  getWorkOrder,
  TEST_POSITION,
} from "../support/factories.js";
import { insertManyWorkOrders } from "../support/bulkRecords.js";
import {
  clickInDialog,
  fillFields,
  getButton,
  getCheckbox,
  getField,
  getMenuItem,
  getRadio,
  getSummary,
  getText,
  getTitle,
  openApp,
} from "./support/actions.js";
import { expect, PHONE_VIEWPORT, test } from "./support/fixtures.js";

async function fillNewWorkOrder(page, admin) {
  await openApp(page, admin, "work-orders/new");
  await getField(page, "Title").fill("Fallen sign");
  await getRadio(page, "Road").click();
}

const placePin = (page) => page.getByRole("img", { name: "Map" }).click();

test.describe("the editor", () => {
  test("with location denied, requires a manual pin and then saves", async ({
    page,
    context,
    admin,
  }) => {
    await context.grantPermissions([]);
    await fillNewWorkOrder(page, admin);
    await getButton(page, "Use my location").click();
    await expect(getText(page, "Place the pin by hand")).toBeVisible();
    await getButton(page, "Save").click();
    await expect(getText(page, "Place a pin on the map.")).toBeVisible();

    await placePin(page);
    await getButton(page, "Save").click();
    await expect(getTitle(page)).toHaveText("Work order #1");
  });

  test("takes the device's location", async ({ page, context, admin }) => {
    await context.grantPermissions(["geolocation"]);
    await context.setGeolocation({ latitude: 42.5, longitude: -72.25 });
    await fillNewWorkOrder(page, admin);
    await getButton(page, "Use my location").click();
    await expect(getText(page, "Pin at 42.50000, -72.25000")).toBeVisible();
  });

  test("saves once on a double click", async ({ page, admin }) => {
    await fillNewWorkOrder(page, admin);
    await placePin(page);
    await getButton(page, "Save").dblclick();
    await expect(getTitle(page)).toHaveText("Work order #1");
    expect((await admin.get("/work-orders")).items).toHaveLength(1);
  });

  test("offline, says that a connection is needed and keeps the form", async ({
    page,
    context,
    admin,
  }) => {
    await fillNewWorkOrder(page, admin);
    await placePin(page);
    await context.setOffline(true);
    await getButton(page, "Save").click();

    await expect(page.getByRole("alert")).toContainText(
      "A connection is needed",
    );
    await expect(getField(page, "Title")).toHaveValue("Fallen sign");
  });

  test("asks before the menu leaves a changed form", async ({
    page,
    admin,
  }) => {
    await fillNewWorkOrder(page, admin);
    await getMenuItem(page, "Assets").click();
    await clickInDialog(page, "Keep editing");
    await expect(getField(page, "Title")).toHaveValue("Fallen sign");

    await getMenuItem(page, "Assets").click();
    await clickInDialog(page, "Discard");
    await expect(getTitle(page)).toHaveText("Assets");
  });

  test("asks before the browser's Back leaves a changed form", async ({
    page,
    admin,
  }) => {
    await openApp(page, admin);
    await getButton(page, "New work order").click();
    await getField(page, "Title").fill("Fallen sign");
    await page.waitForURL(/work-orders\/new$/);
    await page.goBack();
    await clickInDialog(page, "Keep editing");

    await expect(getField(page, "Title")).toHaveValue("Fallen sign");
    await expect(page).toHaveURL(/work-orders\/new$/);
  });

  test("sends only the changed field, so another person's edit survives", async ({
    page,
    admin,
  }) => {
    const workOrder = await createWorkOrder(admin);
    await openApp(page, admin, `work-orders/${workOrder.id}/edit`);
    await getField(page, "Title").fill("My title");
    await admin.patch(`/work-orders/${workOrder.id}`, { priority: "urgent" });
    await getButton(page, "Save").click();

    await expect(getSummary(page)).toContainText(/Urgent.*My title/);
  });
});

test.describe("the list", () => {
  test("opens filtered from a count on Home, and keeps the filter in the URL", async ({
    page,
    admin,
  }) => {
    await createWorkOrder(admin, {
      title: "Order that is late",
      dueDate: "2026-01-01",
    });
    await createWorkOrder(admin, { title: "Order on time" });
    await openApp(page, admin);
    await page.getByRole("button", { name: "Overdue" }).click();
    await expect(page).toHaveURL(/overdue=true/);
    await page.reload();
    await expect(getText(page, /^Order /)).toHaveText(["Order that is late"]);
  });

  test("combines search with a filter from the sheet", async ({
    page,
    admin,
    worker,
  }) => {
    await createWorkOrder(admin, {
      title: "Order at Café Street",
      assignees: [worker],
    });
    await createWorkOrder(admin, { title: "Order at Café Square" });
    await createWorkOrder(admin, {
      title: "Order at Mill Road",
      assignees: [worker],
    });
    await openApp(page, admin, "work-orders");
    await page.getByRole("searchbox").fill("cafe");
    await getButton(page, "Filters").click();
    await getButton(page, "Assignee: Anyone").click();
    await page
      .getByRole("dialog", { name: "Assignee" })
      .getByRole("button", { name: worker.member.name })
      .click();
    await getButton(page, "Apply filters").click();

    await expect(getText(page, /^Order at/)).toHaveText([
      "Order at Café Street",
    ]);
  });

  test("loads further pages while scrolling", async ({
    page,
    server,
    admin,
  }) => {
    await createWorkOrder(admin, { title: "The oldest order" });
    await insertManyWorkOrders(server, admin, 70);
    await openApp(page, admin, "work-orders");
    await getText(page, "#71").hover();

    await expect(async () => {
      await page.mouse.wheel(0, 2000);
      await expect(getText(page, "The oldest order")).toBeVisible({
        timeout: 300,
      });
    }).toPass({ intervals: [100] });
  });

  test("assigns several orders at once", async ({ page, admin, worker }) => {
    await Promise.all([
      createWorkOrder(admin),
      createWorkOrder(admin),
      createWorkOrder(admin),
    ]);
    await openApp(page, admin, "work-orders");
    await getCheckbox(page, "Select #1").click();
    await getCheckbox(page, "Select #3").click();
    await getButton(page, "Assign").click();
    await getCheckbox(page.getByRole("dialog"), worker.member.name).click();
    await clickInDialog(page, "Set assignees");

    await expect(
      getText(page, "Assignees set on 2 work orders."),
    ).toBeVisible();
    expect(
      (await worker.get("/work-orders")).items.map(({ number }) => number),
    ).toEqual([3, 1]);
  });

  test.describe("with a fake clock", () => {
    test.use({ needsNewContext: true });

    test("shows someone else's change within half a minute, and keeps the typed search", async ({
      page,
      admin,
    }) => {
      await page.clock.install();
      await createWorkOrder(admin, { title: "Other work" });
      await openApp(page, admin, "work-orders");
      await page.getByRole("searchbox").fill("sinkhole");
      await expect(getText(page, "Nothing matches")).toBeVisible();
      await createWorkOrder(admin, { title: "Sinkhole on Elm" });
      await page.clock.fastForward(30_000);

      await expect(getText(page, "Sinkhole on Elm")).toBeVisible();
      await expect(page.getByRole("searchbox")).toHaveValue("sinkhole");
    });
  });
});

test.describe("the map", () => {
  test("lists the orders of a cluster that share one spot, under the list's filters", async ({
    page,
    admin,
  }) => {
    for (const category of ["road", "road", "lighting"])
      await createWorkOrder(admin, { category });
    await openApp(page, admin, "work-orders?view=map&category=road");
    await getButton(page, "2 work orders").click();
    await expect(
      page.getByRole("dialog").getByRole("button", { name: "Patch pothole" }),
    ).toHaveCount(2);
  });

  test("zooms in on a cluster, and a pin opens its order", async ({
    page,
    admin,
  }) => {
    await createWorkOrder(admin, { title: "First pin" });
    await createWorkOrder(admin, { lat: TEST_POSITION.lat + 0.0004 });
    await createWorkOrder(admin, { lat: TEST_POSITION.lat + 0.3 });
    await openApp(page, admin, "work-orders?view=map");
    await getButton(page, "2 work orders").click();
    await getButton(page, "First pin").click();
    await expect(getTitle(page)).toHaveText("Work order #1");
  });
});

test("cancelling asks first and records the reason", async ({
  page,
  admin,
}) => {
  const workOrder = await createWorkOrder(admin);
  await openApp(page, admin, `work-orders/${workOrder.id}`);
  await getButton(page, "Cancel").click();
  await getField(page, "Reason (optional)").fill("Already repaired");
  await clickInDialog(page, "Cancel work order");

  await expect
    .poll(async () => (await getWorkOrder(admin, workOrder)).statusChanges)
    .toMatchObject([{ to: "cancelled", note: "Already repaired" }]);
});

test("the equipment editor reads a decimal comma", async ({ page, admin }) => {
  await openApp(page, admin, "equipment/new");
  await fillFields(page, {
    Name: "Plate compactor",
    "Hourly rate (USD)": "12,50",
  });
  await getButton(page, "Save").click();
  await expect(
    page.getByRole("button", { name: "Plate compactor" }),
  ).toContainText("$12.50/h");
});

test("the browser's Back retraces the screens that were opened", async ({
  page,
  admin,
}) => {
  const titles = ["Home", "Work orders", "Assets", "Inbox", "Staff"];
  await openApp(page, admin);
  for (const title of titles.slice(1)) {
    await getMenuItem(page, title).click();
    await expect(getTitle(page)).toHaveText(title);
  }
  await page.waitForURL(/staff$/);
  for (const title of titles.slice(0, -1).reverse()) {
    await page.goBack();
    await expect(getTitle(page)).toHaveText(title);
  }
});

test("on a phone, the drawer moves between sections", async ({
  page,
  admin,
}) => {
  await page.setViewportSize(PHONE_VIEWPORT);
  await openApp(page, admin);
  for (const title of ["Assets", "Staff", "Inbox"]) {
    await getButton(page, "Open menu").click();
    await getMenuItem(page, title).click();
    await expect(getTitle(page)).toHaveText(title);
  }
});

test("a link to a missing order says so", async ({ page, admin }) => {
  await openApp(page, admin, "work-orders/missing");
  await expect(getText(page, "Not available")).toBeVisible();
});
