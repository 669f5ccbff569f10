import { readFile } from "node:fs/promises";

import {
  getButton,
  getField,
  getRadio,
  getText,
  openApp,
} from "./support/actions.js";
import { listWcagViolations } from "./support/audit.js";
import { expect, test } from "./support/fixtures.js";

const GRID_FILE_LINES = [
  "Lighting register",
  "Ref;Site;Easting;Northing",
  "001;Café corner;651409,903;313177,27",
  "002;Mill Lane;651600;313400",
  "003;Depot;Error;Error",
];

async function readDownload(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    getButton(page, buttonName).click(),
  ]);
  return readFile(await download.path(), "utf8");
}

test("an administrator imports assets from a Windows file on a map grid, then exports them", async ({
  page,
  admin,
}) => {
  await test.step("choose the file", async () => {
    await openApp(page, admin, "assets");
    await getButton(page, "Import").first().click();
    const [chooser] = await Promise.all([
      page.waitForEvent("filechooser"),
      getButton(page, "Choose a file").click(),
    ]);
    await chooser.setFiles({
      name: "lights.csv",
      mimeType: "text/csv",
      buffer: Buffer.from(GRID_FILE_LINES.join("\r\n"), "latin1"),
    });
  });

  await test.step("answer what the file leaves open", async () => {
    await getButton(page, "Excel on Windows").click();
    await getField(page, "EPSG code").fill("27700");
    await getButton(page, "Convert positions").click();
    await expect(
      getText(page, "3 rows · OSGB36 / British National Grid"),
    ).toBeVisible();
  });

  await test.step("change a column and the default type", async () => {
    await getButton(page, "Name: No column").click();
    await page
      .getByRole("dialog")
      .getByRole("button", { name: "Site" })
      .click();
    await getRadio(page, "Lighting").click();
    await expect(
      getText(page, /Tag 001 · Lighting · 52\.65\d+, 1\.716\d+/),
    ).toBeVisible();
  });

  await test.step("the preview is accessible", async () => {
    expect(await listWcagViolations(page)).toEqual([]);
  });

  await test.step("import, and download the skipped row", async () => {
    await getButton(page, "Import 2 assets").click();
    await expect(getText(page, "2 assets imported")).toBeVisible();
    expect(await readDownload(page, "Download skipped rows")).toContain(
      "5,Latitude: “Error” is not a coordinate.,003,Depot",
    );
  });

  await test.step("see the assets in their list and its export", async () => {
    await getButton(page, "View assets").click();
    await expect(getText(page, "Mill Lane")).toBeVisible();
    expect(await readDownload(page, "Export CSV")).toContain(
      "Café corner,001,Lighting",
    );
  });
});
