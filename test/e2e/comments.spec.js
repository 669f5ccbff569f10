import { buffer } from "node:stream/consumers";

import { PDF_BYTES } from "../support/commentFactories.js";
import { getButton, getText, openApp } from "./support/actions.js";
import { expect, PHONE_VIEWPORT, test } from "./support/fixtures.js";

test.use({ viewport: PHONE_VIEWPORT });

test("a PDF attached offline reaches the office with its name and bytes", async ({
  page,
  otherPage,
  context,
  admin,
  worker,
  workOrder,
}) => {
  const name = '桥 "north".pdf';
  const orderPath = `work-orders/${workOrder.id}`;
  await openApp(page, worker, orderPath);
  await getButton(page, "More actions").click();
  await getText(page, "Write a comment").click();
  await getButton(page, "Attach a PDF").waitFor();
  await context.setOffline(true);
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Attach a PDF").click();
  await (
    await fileChooser
  ).setFiles({ name, mimeType: "application/pdf", buffer: PDF_BYTES });
  await expect(getText(page, name)).toBeVisible();
  await getButton(page, "Post comment").click();
  const thread = page.getByRole("list", { name: "Comments" });
  await expect(thread).toContainText("Pending sync");
  await context.setOffline(false);
  await expect(thread).not.toContainText("Pending sync");

  await openApp(otherPage, admin, orderPath);
  const download = otherPage.waitForEvent("download");
  await getButton(otherPage, `Download ${name}`).click();
  expect(await buffer(await (await download).createReadStream())).toEqual(
    PDF_BYTES,
  );
});
