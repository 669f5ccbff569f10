import { createImage, createIssue } from "../support/factories.js";
import { getButton, openApp } from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";

for (const scheme of ["http", "https"]) {
  test(`a resident's photo loads from another ${scheme} host`, async ({
    page,
    admin,
  }) => {
    const photoUrl = `${scheme}://photos.example/1.jpg`;
    const body = await createImage({ width: 200 }).jpeg().toBuffer();
    await page.route(photoUrl, (route) =>
      route.fulfill({ body, contentType: "image/jpeg" }),
    );
    const issue = await createIssue(admin, { photoUrls: [photoUrl] });

    await openApp(page, admin, `inbox/${issue.id}`);

    await expect(
      getButton(page, "View photo 1").locator("img"),
    ).toHaveJSProperty("naturalWidth", 200);
  });
}

test("an inline script does not run", async ({ context }) => {
  // Not the `page` fixture, which fails a test on the violation that Chromium logs.
  const page = await context.newPage();
  await page.goto("/app/");

  await expect(
    page.addScriptTag({ content: "document.title = 'Ran'" }),
  ).rejects.toThrow(/Content Security Policy/);
});
