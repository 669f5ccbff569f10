import {
  createAsset,
  createIssue,
  createWorkOrder,
  logWork,
  TEST_POSITION,
} from "../support/factories.js";
import {
  attachPhoto,
  clickInDialog,
  fillFields,
  getButton,
  getCheckbox,
  getField,
  getRadio,
  getSummary,
  getText,
  getTitle,
  openApp,
} from "./support/actions.js";
import { expect, PHONE_VIEWPORT, test } from "./support/fixtures.js";

const POSITION_22_METERS_NORTH = { lat: TEST_POSITION.lat + 0.0002 };

const getRow = (page, text) => page.getByRole("button", { name: text });
const getIssue = (client, { id }) => client.get(`/issues/${id}`);
const listIssues = async (client, state) =>
  (await client.get("/issues", { state })).items;
const listWorkOrders = async (client) =>
  (await client.get("/work-orders")).items;

async function createIssuesWithTexts(client, texts) {
  for (const text of texts) await createIssue(client, { text });
}

test("a report is converted and assigned in four clicks", async ({
  page,
  admin,
  worker,
}) => {
  const issue = await createIssue(admin);
  await openApp(page, admin, "inbox");

  await getRow(page, issue.text).click();
  await getButton(page, "Convert").click();
  await getCheckbox(page, worker.member.name).click();
  await getButton(page, "Create work order").click();

  await expect(getText(page, "No resident reports")).toBeVisible();
  expect(await listWorkOrders(admin)).toMatchObject([
    {
      ...TEST_POSITION,
      sourceIssueId: issue.id,
      assigneeIds: [worker.member.id],
    },
  ]);
  await getRadio(page, "Converted").click();
  await expect(getRow(page, issue.text)).toContainText("Converted");
});

test("an asset lists its work order and lifetime cost", async ({
  page,
  admin,
}) => {
  const asset = await createAsset(admin);
  await logWork(
    admin,
    await createWorkOrder(admin, {
      title: "Replace the bulb",
      assetId: asset.id,
    }),
  );
  await createWorkOrder(admin, { title: "Unrelated work" });
  await openApp(page, admin, "assets");

  await getRow(page, asset.name).click();

  await expect(getRow(page, "Replace the bulb")).toBeVisible();
  await expect(getRow(page, "Unrelated work")).toBeHidden();
  await expect(getText(page, "Lifetime cost").locator("..")).toContainText(
    "$100.00",
  );
});

test("a suggested duplicate takes two clicks, and the next report opens", async ({
  page,
  admin,
}) => {
  const workOrder = await createWorkOrder(admin, POSITION_22_METERS_NORTH);
  await createIssue(admin, { category: "lighting", text: "Dark corner" });
  const issue = await createIssue(admin);
  await openApp(page, admin, "inbox");

  await getRow(page, issue.text).click();
  await expect(getText(page, "22 m away")).toBeVisible();
  await getButton(page, "Mark as duplicate of #1").click();

  await expect(getSummary(page)).toContainText("Dark corner");
  expect(await getIssue(admin, issue)).toMatchObject({
    state: "duplicate",
    workOrderId: workOrder.id,
  });
});

test("a rejected report shows its reason and can return to the inbox", async ({
  page,
  admin,
}) => {
  const issue = await createIssue(admin);
  await openApp(page, admin, `inbox/${issue.id}`);

  await getButton(page, "Reject").click();
  await expect(getText(page, "Residents see this reason.")).toBeVisible();
  await getField(page, "Reason").fill("This is a state road.");
  await clickInDialog(page, "Reject");

  await getRadio(page, "Rejected").click();
  await getRow(page, issue.text).click();
  await expect(getSummary(page)).toContainText("This is a state road.");
  await getButton(page, "Return to inbox").click();
  await expect(getButton(page, "Convert")).toBeVisible();
});

test("one conversion takes in the similar reports nearby", async ({
  page,
  admin,
}) => {
  await createIssuesWithTexts(admin, ["Lost a hubcap", "Bad for bikes"]);
  await openApp(page, admin, `inbox/${(await createIssue(admin)).id}`);

  await getButton(page, "Select all 2").click();
  await getButton(page, "Convert").click();
  await getButton(page, "Create work order").click();

  await expect(getText(page, "No resident reports")).toBeVisible();
  expect(await listIssues(admin, "duplicate")).toHaveLength(2);
});

test("conversion suggests the nearest asset", async ({ page, admin }) => {
  const asset = await createAsset(admin, POSITION_22_METERS_NORTH);
  const issue = await createIssue(admin, { category: "lighting" });
  await openApp(page, admin, `inbox/${issue.id}/convert`);

  await expect(getText(page, "Suggested: 22 m from the report.")).toBeVisible();
  await getButton(page, "Create work order").click();

  await expect
    .poll(() => listWorkOrders(admin))
    .toMatchObject([{ assetId: asset.id }]);
});

test("reports selected in the list are marked as duplicates together, and undone together", async ({
  page,
  admin,
}) => {
  await createWorkOrder(admin);
  await createIssuesWithTexts(admin, [
    "First hole",
    "Second hole",
    "Third hole",
  ]);
  await openApp(page, admin, "inbox");

  await getCheckbox(page, "Select First hole").click();
  await getCheckbox(page, "Select Second hole").click();
  await getButton(page, "Duplicate").click();
  await getText(page.getByRole("dialog"), "Patch pothole").click();
  await expect(getRow(page, /\w+ hole/)).toHaveText([/Third hole/]);

  await getButton(page, "Undo").click();
  await expect(getRow(page, /\w+ hole/)).toHaveCount(3);
});

test("several reports are rejected together on a phone", async ({
  page,
  admin,
}) => {
  await createIssuesWithTexts(admin, ["First hole", "Second hole"]);
  await page.setViewportSize(PHONE_VIEWPORT);
  await openApp(page, admin, "inbox");

  await getButton(page, "More actions").click();
  await clickInDialog(page, /Select several/);
  await getRow(page, "First hole").click();
  await getRow(page, "Second hole").click();
  await getButton(page, "Reject").click();
  await clickInDialog(page, "This is on private property.");
  await clickInDialog(page, "Reject");

  await expect(getText(page, "2 reports rejected.")).toBeVisible();
  expect(await listIssues(admin, "rejected")).toHaveLength(2);
});

test("the office takes a report with an address and a contact", async ({
  page,
  admin,
}) => {
  await openApp(page, admin, "inbox");

  await getButton(page, "Take a report").first().click();
  await getRadio(page, "Lighting").click();
  await fillFields(page, {
    "What is the problem?": "The lamp is out",
    "Reporter's contact": "413-555-0188",
    Address: "9 Mill Road",
  });
  await getButton(page, "Save report").click();

  await expect(getRow(page, "The lamp is out")).toContainText("9 Mill Road");
  expect(await listIssues(admin, "new")).toMatchObject([
    { category: "lighting", reporterContact: "413-555-0188" },
  ]);
});

test("a problem reported offline reaches the inbox with its photo", async ({
  page,
  context,
  admin,
  worker,
}) => {
  await page.setViewportSize(PHONE_VIEWPORT);
  await openApp(page, worker, "report-a-problem");
  await getRadio(page, "Lighting").click();
  await fillFields(page, {
    "What is the problem?": "The lamp is out",
    Address: "9 Mill Road",
  });
  await attachPhoto(page);

  await context.setOffline(true);
  await getButton(page, "Save report").click();
  await expect(getText(page, "Report saved for the inbox.")).toBeVisible();
  await context.setOffline(false);

  await expect
    .poll(() => listIssues(admin, "new"))
    .toMatchObject([
      { createdBy: worker.member.id, photoKeys: [expect.any(String)] },
    ]);
});

test("converting a report that has only an address asks for a pin", async ({
  page,
  admin,
}) => {
  const issue = await createIssue(admin, {
    lat: null,
    lng: null,
    address: "9 Mill Road",
  });
  await openApp(page, admin, `inbox/${issue.id}/convert`);

  await getButton(page, "Create work order").click();
  await expect(getText(page, "Place a pin on the map.")).toBeVisible();
  await page.getByRole("img", { name: "Map" }).click();
  await getButton(page, "Create work order").click();

  await expect(getText(page, "Work order #1 created.")).toBeVisible();
});

test("the inbox map lists the new reports that share a spot, and a pin opens its report", async ({
  page,
  admin,
}) => {
  await createIssuesWithTexts(admin, ["First hole", "Second hole"]);
  await admin.post(`/issues/${(await createIssue(admin)).id}/reject`, {
    reason: "Private",
  });
  await createIssue(admin, {
    text: "Dark corner",
    address: "9 Mill Road",
    lat: TEST_POSITION.lat + 0.01,
  });
  await openApp(page, admin, "inbox?view=map");

  await getButton(page, "2 reports").click();
  await expect(getRow(page.getByRole("dialog"), /\w+ hole/)).toHaveCount(2);
  await clickInDialog(page, "Close");

  await getButton(page, "9 Mill Road").click();
  await expect(getTitle(page)).toHaveText(/^Report #\d+$/);
  await expect(getSummary(page)).toContainText("Dark corner");
});
