/** Locators and steps shared by the browser tests. Covered screens stay in the DOM, hidden. */
import { createImage, TEST_PASSWORD } from "../../support/factories.js";

/** A document without scripts. It has the app's headers, so Chromium keeps the same renderer. */
export const BLANK_PATH = "/app/manifest.webmanifest";

export function getButton(scope, name) {
  return scope.getByRole("button", { name, exact: true });
}

export function getCheckbox(scope, name) {
  return scope.getByRole("checkbox", { name });
}

export function getRadio(scope, name) {
  return scope.getByRole("radio", { name, exact: true });
}

export function getField(scope, label) {
  return scope.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function getText(scope, text) {
  return scope.getByText(text).filter({ visible: true });
}

export function getTitle(page) {
  return page.getByRole("heading", { level: 1 });
}

export function getMenuItem(page, title) {
  return page
    .getByRole("navigation", { name: "Menu" })
    .getByRole("button", { name: title });
}

export function getTotalCost(page) {
  return page.getByRole("group", { name: "Total cost" });
}

export function getSummary(page) {
  return page.getByRole("region", { name: "Summary" });
}

export async function fillFields(scope, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel))
    await getField(scope, label).fill(value);
}

export function clickInDialog(page, name) {
  return getButton(page.getByRole("dialog"), name).click();
}

/** Signs in through the form that the page shows. */
export async function signIn(page, { email, password = TEST_PASSWORD }) {
  await fillFields(page, { "E-mail": email, Password: password });
  await getButton(page, "Sign in").click();
}

/** Opens `/app/<path>` with the session of an API `client`, without going through Sign in. */
export async function openApp(page, client, path = "") {
  const { member = null, organization = null } = (
    await client.request("GET", "/me")
  ).body;
  const session = { token: client.token, member, organization };
  if (!page.url().endsWith(BLANK_PATH)) await page.goto(BLANK_PATH);
  await page.evaluate(
    (stored) =>
      localStorage.setItem(
        "townkeep:session",
        JSON.stringify({ ...stored, serverUrl: location.origin }),
      ),
    session,
  );
  await page.goto(`/app/${path}`);
}

/** Waits on a field worker's Home until the device holds everything that it needs offline. */
export function waitUntilReadyOffline(page) {
  return getText(page, "Ready to work offline").waitFor();
}

export async function attachPhoto(page, image = createImage()) {
  const chooser = page.waitForEvent("filechooser");
  await getButton(page, "Take photo").click();
  await (
    await chooser
  ).setFiles({
    name: "photo.jpg",
    mimeType: "image/jpeg",
    buffer: await image.jpeg().toBuffer(),
  });
  await getButton(page, "View photo 1").waitFor();
}
