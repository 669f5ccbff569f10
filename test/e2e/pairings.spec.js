import {
  createOpen311Client,
  createPairedApp,
} from "../support/open311Client.js";
import {
  clickInDialog,
  getButton,
  getField,
  getMenuItem,
  getText,
  openApp,
} from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";

test("the endpoint and key of a new pairing bring a report to the inbox", async ({
  page,
  admin,
}) => {
  await openApp(page, admin, "settings");
  await getButton(page, /Residents' apps/).click();
  await getButton(page, "Pair an app").first().click();
  await getField(page, "App name").fill("Fix It");
  await clickInDialog(page, "Create pairing");

  const dialog = page.getByRole("dialog");
  const app = createOpen311Client({
    endpoint: await dialog.getByText(/^http/).textContent(),
    apiKey: await dialog.getByText(/^[0-9a-f]{64}$/).textContent(),
  });
  await clickInDialog(page, "Done");
  await app.submitReport({ description: "Deep pothole" });

  await getMenuItem(page, "Inbox").click();
  await getButton(page, /Deep pothole/).click();
  await expect(getText(page, "Sent from Fix It")).toBeVisible();
});

test("revoking a pairing refuses its next report", async ({ page, admin }) => {
  const app = await createPairedApp(admin);
  await openApp(page, admin, "settings/pairings");

  await getButton(page, "Revoke").click();
  await clickInDialog(page, "Revoke");

  await expect(getText(page, "No paired apps")).toBeVisible();
  expect((await app.post()).status).toBe(403);
});
